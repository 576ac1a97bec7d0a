import { authCalls } from '@guard/core/api/auth';
import { setUpSchema } from '@guard/core/schemas/session';
import Building from 'lucide-react-native/icons/building';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { FormTextField } from '../../components/inputs/FormTextField';
import {
  EmailField,
  PasswordField,
} from '../../components/sign-in/CredentialFields';
import { LeaveLinkButton } from '../../components/sign-in/LeaveLinkButton';
import { ReplacesMember } from '../../components/sign-in/ReplacesMember';
import { useEnterApp } from '../../components/sign-in/useEnterApp';
import { WelcomeFrame } from '../../components/sign-in/WelcomeFrame';
import type { ScreenProps } from '../../constants/routes';
import { useApiForm } from '../../hooks/useApiForm';
import { signInWith } from '../../services/account/account';
import { callApi } from '../../services/api/callApi';

const schema = setUpSchema.omit({ token: true });

export function SetUpScreen({ route }: ScreenProps<'SetUp'>) {
  const { t } = useTranslation('signIn');
  const token = route.params?.token ?? '';
  const form = useApiForm({
    schema,
    defaultValues: { agencyName: '', fullName: '', email: '', password: '' },
    save: values =>
      signInWith(callApi(authCalls.setUp, { body: { ...values, token } })),
    // Settings lists a new agency's first steps.
    onSaved: useEnterApp('Settings'),
  });

  return (
    <WelcomeFrame title={t('setUp.title')} subtitle={t('setUp.subtitle')}>
      {!form.saving && <ReplacesMember />}
      <FormTextField
        control={form.control}
        name="agencyName"
        label={t('setUp.agencyName')}
        icon={Building}
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('fullName')}
      />
      <FormTextField
        control={form.control}
        name="fullName"
        label={t('setUp.fullName')}
        icon={User}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('password')}
        onSubmitEditing={form.submit}
      />
      <FailureNotice error={form.failure} />
      <PillButton
        label={t('setUp.create')}
        busy={form.saving}
        onPress={form.submit}
      />
      <LeaveLinkButton />
    </WelcomeFrame>
  );
}
