import { authCalls } from '@guard/core/api/auth';
import { signInSchema } from '@guard/core/schemas/session';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Notice } from '../../components/feedback/Notice';
import {
  EmailField,
  PasswordField,
} from '../../components/sign-in/CredentialFields';
import { DemoAccounts } from '../../components/sign-in/DemoAccounts';
import { WelcomeFrame } from '../../components/sign-in/WelcomeFrame';
import { Txt } from '../../components/text/Txt';
import type { ScreenProps } from '../../constants/routes';
import { useApiForm } from '../../hooks/useApiForm';
import { callApi } from '../../services/api/callApi';
import { signInWith } from '../../services/account/account';
import { sessionExpired } from '../../services/session/session';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('signIn');
  const form = useApiForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    save: body => signInWith(callApi(authCalls.signIn, { body })),
    askBeforeLeaving: false,
  });

  return (
    <WelcomeFrame title={t('welcome')} subtitle={t('subtitle')}>
      {sessionExpired() && <Notice tone="warn" message={t('expired')} />}
      <DemoAccounts />
      <EmailField
        control={form.control}
        name="email"
        label={t('signInName')}
        icon={User}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FailureNotice error={form.failure} />
      <PillButton
        label={t('signIn')}
        busy={form.saving}
        onPress={form.submit}
      />
      <PillButton
        variant="secondary"
        label={t('haveInvite')}
        onPress={() => navigation.navigate('AcceptInvite')}
      />
      <Txt variant="caption" tone="muted" align="center">
        {t('forgot')}
      </Txt>
    </WelcomeFrame>
  );
}
