import type { Member } from '@guard/core/schemas/member';
import type { Role } from '@guard/core/schemas/role';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../hooks/useQuestion';
import { membersApi } from '../../redux/endpoints/members';
import { RosterEffect } from './RosterEffect';

/** What to ask before a member is given a staff role, if that takes them off the roster. */
export function useRoleQuestion() {
  const { t } = useTranslation(['guards', 'app']);
  const [fetchEffect] = membersApi.useLazyDeactivationEffectQuery();

  return async (member: Member, role: Role): Promise<Question | undefined> => {
    const effect = await fetchEffect({ params: { id: member.id } }).unwrap();
    if (member.role !== 'guard' && effect.futureShifts === 0) {
      return undefined;
    }
    return {
      danger: true,
      title: t('roleChange.title', {
        name: member.fullName,
        role: t(`app:role.${role}`),
      }),
      message: t('roleChange.message'),
      children: <RosterEffect {...effect} />,
      confirmLabel: t('roleChange.action'),
      disabled: effect.onDuty,
    };
  };
}
