import { authCalls } from '@guard/core/api/auth';
import { acceptInviteSchema } from '@guard/core/schemas/session';
import LinkIcon from 'lucide-react-native/icons/link';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { FormTextField } from '../../components/inputs/FormTextField';
import { PasswordField } from '../../components/sign-in/CredentialFields';
import { LeaveLinkButton } from '../../components/sign-in/LeaveLinkButton';
import { pastedInviteSchema } from '../../components/sign-in/pastedInvite';
import { ReplacesMember } from '../../components/sign-in/ReplacesMember';
import { useEnterApp } from '../../components/sign-in/useEnterApp';
import { WelcomeFrame } from '../../components/sign-in/WelcomeFrame';
import { APP_SCHEME, INVITE_PATH } from '../../constants/links';
import type { ScreenProps } from '../../constants/routes';
import { useApiForm } from '../../hooks/useApiForm';
import { signInWith } from '../../services/account/account';
import { callApi } from '../../services/api/callApi';

const schema = acceptInviteSchema
  .omit({ token: true })
  .extend({ link: pastedInviteSchema });

export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>) {
  const token = route.params?.token;
  // A newer link may be opened while this screen shows an older one.
  return (
    <InviteForm
      key={token}
      openedLink={token && `${APP_SCHEME}${INVITE_PATH}?token=${token}`}
    />
  );
}

function InviteForm({ openedLink = '' }: { openedLink?: string }) {
  const { t } = useTranslation('signIn');
  const form = useApiForm({
    schema,
    defaultValues: { link: openedLink, password: '' },
    save: ({ link: token, password }) =>
      signInWith(
        callApi(authCalls.acceptInvite, { body: { token, password } }),
      ),
    onSaved: useEnterApp(),
    askBeforeLeaving: false,
  });

  return (
    <WelcomeFrame title={t('invite.title')} subtitle={t('invite.subtitle')}>
      {!form.saving && <ReplacesMember />}
      {!pastedInviteSchema.safeParse(openedLink).success && (
        <FormTextField
          control={form.control}
          name="link"
          label={t('invite.link')}
          hint={t('invite.linkHint')}
          icon={LinkIcon}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('newPassword')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FailureNotice error={form.failure} />
      <PillButton
        label={t('invite.accept')}
        busy={form.saving}
        onPress={form.submit}
      />
      {Platform.OS === 'web' && !!openedLink && (
        <PillButton
          variant="secondary"
          icon={Smartphone}
          label={t('invite.openInApp')}
          onPress={() => Linking.openURL(openedLink)}
        />
      )}
      <LeaveLinkButton />
    </WelcomeFrame>
  );
}
