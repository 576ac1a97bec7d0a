import { authCalls } from '@guard/core/api/auth';
import { passwordChangeSchema } from '@guard/core/schemas/session';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { toast } from '../../components/feedback/toast';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { PasswordField } from '../../components/sign-in/CredentialFields';
import { Txt } from '../../components/text/Txt';
import type { ScreenProps } from '../../constants/routes';
import { useApiForm } from '../../hooks/useApiForm';
import { callOnce } from '../../services/api/callOnce';

export function NewPasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['profile', 'signIn']);
  const form = useApiForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    save: body => callOnce(authCalls.changePassword, { body }),
    onSaved() {
      toast.success(t('password.changed'));
      navigation.goBack();
    },
  });

  return (
    <ScreenFrame header={<ScreenHeader back title={t('password.title')} />}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('signIn:newPassword')}
        onSubmitEditing={form.submit}
      />
      <Txt tone="muted">{t('password.effect')}</Txt>
      <FailureNotice error={form.failure} />
      <PillButton
        label={t('password.title')}
        busy={form.saving}
        onPress={form.submit}
      />
    </ScreenFrame>
  );
}
