import { authCalls } from '@guard/core/api/auth';
import { acceptInviteSchema } from '@guard/core/schemas/session';
import { skipToken } from '@reduxjs/toolkit/query';
import LinkIcon from 'lucide-react-native/icons/link';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Notice } from '../../components/feedback/Notice';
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
import { membersApi } from '../../redux/endpoints/members';
import { signInWith } from '../../services/account/account';
import { hasCode } from '../../services/api/ApiError';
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
  const link = useWatch({ control: form.control, name: 'link' });
  const pasted = pastedInviteSchema.safeParse(link);
  const { currentData: invitee, error } = membersApi.useInviteeQuery(
    pasted.success ? { body: { token: pasted.data } } : skipToken,
  );
  // Sending the form uses the link up, and has an answer of its own.
  const isSent = form.saving || form.formState.isSubmitSuccessful;
  const isDead = hasCode(error, 'dead_link') && !isSent;

  return (
    <WelcomeFrame
      title={t(isDead ? 'invite.deadTitle' : 'invite.title')}
      subtitle={
        isDead
          ? t('invite.dead')
          : (invitee?.agencyName ?? t('invite.subtitle'))
      }
    >
      {!isDead && !form.saving && <ReplacesMember />}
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
      {!isDead && (
        <>
          {invitee && (
            <Notice
              icon={User}
              title={invitee.fullName}
              message={t('invite.signInAs', { name: invitee.signInName })}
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
        </>
      )}
      <LeaveLinkButton isLinkDead={isDead} />
    </WelcomeFrame>
  );
}
