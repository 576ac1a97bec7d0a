import { NAME_MAX_LENGTH } from '@guard/core/schemas/fields';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props) {
  const { t } = useTranslation('common');
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChange}
      maxLength={NAME_MAX_LENGTH}
      autoFocus={autoFocus}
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
