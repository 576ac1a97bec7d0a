import type { Member } from '@guard/core/schemas/member';
import { useTranslation } from 'react-i18next';
import { membersApi } from '../../redux/endpoints/members';
import { Pending } from '../feedback/Pending';
import { ConfirmDialog } from '../sheets/ConfirmDialog';
import { RosterEffect } from './RosterEffect';

interface Props {
  member: Member;
  onClose: () => void;
}

export function DeactivateDialog({ member, onClose }: Props) {
  const { t } = useTranslation('guards');
  const input = { params: { id: member.id } };
  const { data, isFetching, error, refetch } =
    membersApi.useDeactivationEffectQuery(input);
  const [deactivate] = membersApi.useDeactivateMemberMutation();
  // A count from an earlier look may be out of date.
  const effect = isFetching || error ? undefined : data;

  return (
    <ConfirmDialog
      danger
      title={t('deactivate.title', { name: member.fullName })}
      message={t('deactivate.message')}
      confirmLabel={t('deactivate.action')}
      disabled={!effect}
      onConfirm={() => deactivate(input).unwrap()}
      onClose={onClose}
    >
      {!effect && <Pending error={error} onRetry={refetch} />}
      {effect && member.role === 'guard' && <RosterEffect {...effect} />}
    </ConfirmDialog>
  );
}
