import { NAME_MAX_LENGTH } from '@guard/core/schemas/fields';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Pick<
  TextFieldProps,
  'ref' | 'autoFocus' | 'onKeyPress'
> {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange, ...input }: Props) {
  const { t } = useTranslation('common');
  return (
    <TextField
      {...input}
      label={label}
      hideLabel
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChange}
      maxLength={NAME_MAX_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label={t('clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
