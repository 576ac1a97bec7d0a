import type { Member } from '@guard/core/schemas/member';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FileDown from 'lucide-react-native/icons/file-down';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { membersApi } from '../../redux/endpoints/members';
import { MenuRow } from '../buttons/MenuRow';
import { PillButton } from '../buttons/PillButton';
import { FailureNotice } from '../feedback/FailureNotice';
import { Notice } from '../feedback/Notice';
import { DeactivateDialog } from './DeactivateDialog';
import { ExportShiftsDialog } from './ExportShiftsDialog';
import { InviteDialog } from './InviteDialog';

export function MemberActions({ member }: { member: Member }) {
  const { t } = useTranslation(['guards', 'timesheets']);
  const navigation = useNavigation();
  const [invite, invitation] = membersApi.useInviteMemberMutation();
  const [update, reactivation] = membersApi.useUpdateMemberMutation();
  const [isDeactivating, setDeactivating] = useState(false);
  const [isExporting, setExporting] = useState(false);
  const params = { id: member.id };
  const open = (screen: 'MemberForm' | 'ReferenceSelfie' | 'AdoptSelfie') =>
    navigation.navigate(screen, { memberId: member.id });

  return (
    <>
      {member.active && member.role !== 'guard' && !member.hasPassword && (
        <Notice tone="warn" message={t('invite.staffNeedOne')} />
      )}
      {member.active ? (
        <PillButton
          variant={member.hasPassword ? 'secondary' : 'primary'}
          icon={Send}
          label={t(member.hasPassword ? 'invite.reset' : 'invite.create')}
          busy={invitation.isLoading}
          onPress={() => invite({ params })}
        />
      ) : (
        <PillButton
          icon={UserCheck}
          label={t('detail.reactivate')}
          busy={reactivation.isLoading}
          onPress={() => update({ params, body: { active: true } })}
        />
      )}
      <FailureNotice
        error={(member.active ? invitation : reactivation).error}
      />
      <View>
        <MenuRow
          icon={Pencil}
          label={t('detail.edit')}
          onPress={() => open('MemberForm')}
        />
        {member.role === 'guard' && (
          <>
            <MenuRow
              icon={Camera}
              label={t('selfie.take')}
              detail={t('selfie.takeHint')}
              onPress={() => open('ReferenceSelfie')}
            />
            <MenuRow
              icon={Images}
              label={t('selfie.adopt')}
              detail={t('selfie.adoptHint')}
              onPress={() => open('AdoptSelfie')}
            />
            <MenuRow
              icon={FileDown}
              label={t('timesheets:proof.exportShifts')}
              detail={t('timesheets:proof.anyDates')}
              onPress={() => setExporting(true)}
            />
          </>
        )}
        {member.active && (
          <MenuRow
            icon={UserX}
            tone="bad"
            label={t('deactivate.action')}
            onPress={() => setDeactivating(true)}
          />
        )}
      </View>
      {invitation.data && (
        <InviteDialog
          member={member}
          invite={invitation.data}
          onClose={invitation.reset}
        />
      )}
      {isExporting && (
        <ExportShiftsDialog
          member={member}
          onClose={() => setExporting(false)}
        />
      )}
      {isDeactivating && (
        <DeactivateDialog
          member={member}
          onClose={() => setDeactivating(false)}
        />
      )}
    </>
  );
}
