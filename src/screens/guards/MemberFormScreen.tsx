import type { Member } from '@guard/core/schemas/member';
import { ROLES, STAFF } from '@guard/core/schemas/role';
import { skipToken } from '@reduxjs/toolkit/query';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { GuardTermsFields } from '../../components/guards/GuardTermsFields';
import { useMemberForm } from '../../components/guards/useMemberForm';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ChoiceChips } from '../../components/inputs/Chips';
import { FormField } from '../../components/inputs/FormField';
import { FormTextField } from '../../components/inputs/FormTextField';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { AskedDialog } from '../../components/sheets/ConfirmHost';
import { EmailField } from '../../components/sign-in/CredentialFields';
import type { ScreenProps } from '../../constants/routes';
import { useFreshData } from '../../hooks/useFreshData';
import { useSession } from '../../hooks/useSession';
import { membersApi } from '../../redux/endpoints/members';

type Props = ScreenProps<'MemberForm'>;

export function MemberFormScreen(props: Props) {
  const { t } = useTranslation('guards');
  const id = props.route.params?.memberId;
  const query = membersApi.useMemberQuery(id ? { params: { id } } : skipToken);
  const member = useFreshData(query);
  return id && !member ? (
    <ScreenFrame header={<ScreenHeader back title={t('detail.edit')} />}>
      <Pending error={query.error} onRetry={query.refetch} />
    </ScreenFrame>
  ) : (
    <MemberEditor {...props} member={member} />
  );
}

function MemberEditor({
  route,
  navigation,
  member,
}: Props & { member?: Member }) {
  const { t } = useTranslation(['guards', 'app', 'common']);
  const isAdmin = useSession().member.role === 'admin';
  const kind = route.params?.kind === 'staff' && isAdmin ? 'staff' : 'guard';
  const form = useMemberForm(
    member,
    kind === 'staff' ? 'commander' : 'guard',
    saved => {
      toast.success(t('form.saved', { name: saved.fullName }));
      // From a new member's form, their page takes its place.
      navigation.popTo('MemberDetail', { memberId: saved.id });
    },
  );
  const role = useWatch({ control: form.control, name: 'role' });
  const roles = (member ? ROLES : STAFF).map(value => ({
    value,
    label: t(`app:role.${value}`),
  }));

  return (
    <ScreenFrame
      header={
        <ScreenHeader back title={t(member ? 'detail.edit' : `${kind}.add`)} />
      }
      footer={
        <>
          <FailureNotice error={form.failure} />
          <PillButton
            label={t('common:save')}
            busy={form.saving}
            onPress={form.submit}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="fullName"
        label={t('field.fullName')}
        icon={User}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('mobile')}
      />
      <FormTextField
        control={form.control}
        name="mobile"
        label={t('field.mobile')}
        hint={t(role === 'guard' ? 'field.mobileHint' : 'field.optional')}
        icon={Phone}
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        autoComplete="off"
        hint={t(role === 'guard' ? 'field.guardEmailHint' : 'field.emailHint')}
      />
      {isAdmin && (member || kind === 'staff') && (
        <FormField
          control={form.control}
          name="role"
          render={field => (
            <ChoiceChips
              {...field}
              label={t('field.role')}
              hint={t(`roleHint.${role}`)}
              choices={roles}
            />
          )}
        />
      )}
      {role === 'guard' && <GuardTermsFields form={form} isChange={!!member} />}
      <AskedDialog asked={form.asked} />
    </ScreenFrame>
  );
}
