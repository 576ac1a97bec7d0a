import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldButton } from './FieldButton';
import type { FieldProps } from './FieldFrame';
import { PickerSheet, type PickerChoices } from './PickerSheet';

interface Props<Value> extends FieldProps, PickerChoices<Value> {
  icon?: LucideIcon;
  placeholder?: string;
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  disabled?: boolean;
}

export function PickerField<Value>({
  choices,
  loadError,
  onRetry,
  value,
  onChange,
  placeholder,
  ...field
}: Props<Value>) {
  const { t } = useTranslation('common');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <FieldButton
        {...field}
        shown={choices?.find(choice => choice.value === value)?.label}
        placeholder={placeholder ?? t('choose')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={field.label}
          {...{ choices, loadError, onRetry }}
          isChosen={each => each === value}
          onPick={picked => {
            setOpen(false);
            onChange(picked);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
