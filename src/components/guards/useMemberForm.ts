import {
  newMemberSchema,
  type Member,
  type NewMember,
} from '@guard/core/schemas/member';
import type { Role } from '@guard/core/schemas/role';
import { useState } from 'react';
import { useApiForm } from '../../hooks/useApiForm';
import { useFormat } from '../../hooks/useFormat';
import { membersApi } from '../../redux/endpoints/members';
import { trustedNow } from '../../services/clock/trustedTime';
import { updateMember } from '../../services/session/session';

/**
 * Leaves out the pay terms that were not touched, so that a new name never
 * rewrites a rate. A new date alone moves both terms to it.
 */
function changeOf(typed: NewMember, member: Member, today: string) {
  const { hourlyRate, restDay, effectiveFrom, ...identity } = typed;
  if (typed.role !== 'guard') {
    return identity;
  }
  const terms = {
    ...(hourlyRate !== member.hourlyRate && { hourlyRate }),
    ...(restDay !== (member.restDay ?? null) && { restDay }),
  };
  if (Object.keys(terms).length > 0) {
    return { ...identity, ...terms, effectiveFrom };
  }
  return effectiveFrom === today ? identity : typed;
}

/** Edits `member`, or with none adds someone in `newRole`. */
export function useMemberForm(
  member: Member | undefined,
  newRole: Role,
  onSaved: (saved: Member) => void,
) {
  const format = useFormat();
  const [today] = useState(() => format.dateOf(trustedNow()));
  const [create] = membersApi.useCreateMemberMutation();
  const [update] = membersApi.useUpdateMemberMutation();

  return useApiForm({
    schema: newMemberSchema,
    defaultValues: {
      role: member?.role ?? newRole,
      fullName: member?.fullName ?? '',
      email: member?.email ?? '',
      employeeNo: member?.employeeNo ?? '',
      hourlyRate: member?.hourlyRate ?? '',
      restDay: member?.restDay ?? null,
      ...(member && { effectiveFrom: today }),
    },
    save: body =>
      member
        ? update({
            params: { id: member.id },
            body: changeOf(body, member, today),
          }).unwrap()
        : create({ body }).unwrap(),
    onSaved(saved) {
      onSaved(saved);
      // An admin may have edited their own record.
      updateMember(saved);
    },
  });
}

export type MemberForm = ReturnType<typeof useMemberForm>;
