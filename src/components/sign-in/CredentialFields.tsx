import { PASSWORD_MIN_LENGTH } from '@guard/core/schemas/session';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../inputs/FormTextField';

type Props<Values extends FieldValues, Parsed> = ComponentProps<
  typeof FormTextField<Values, Parsed>
>;

export function EmailField<Values extends FieldValues, Parsed>(
  field: Omit<Props<Values, Parsed>, 'label'> & { label?: string },
) {
  const { t } = useTranslation('signIn');
  return (
    <FormTextField
      label={t('email')}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}

export function PasswordField<Values extends FieldValues, Parsed>({
  isNew,
  ...field
}: Props<Values, Parsed> & { isNew?: boolean }) {
  const { t } = useTranslation('signIn');
  return (
    <FormTextField
      password
      icon={Lock}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={
        isNew ? t('passwordHint', { length: PASSWORD_MIN_LENGTH }) : undefined
      }
      {...field}
    />
  );
}
