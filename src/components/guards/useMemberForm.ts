import {
  newMemberSchema,
  type Member,
  type NewMember,
} from '@guard/core/schemas/member';
import type { Role } from '@guard/core/schemas/role';
import { displayMobile } from '@guard/core/text/mobile';
import { useState } from 'react';
import { useApiForm } from '../../hooks/useApiForm';
import { useFormat } from '../../hooks/useFormat';
import { membersApi } from '../../redux/endpoints/members';
import { trustedNow } from '../../services/clock/trustedTime';
import { updateMember } from '../../services/session/session';
import { questionAboutRate } from './rateWords';
import { useRoleQuestion } from './useRoleQuestion';

/** Pay terms go with their date, and only while the form shows them. */
function changeOf(
  { role, effectiveFrom }: NewMember,
  edited: Partial<NewMember>,
) {
  const { hourlyRate, restDay, ...rest } = edited;
  const hasTerms = role === 'guard' && (hourlyRate || restDay !== undefined);
  return hasTerms ? { ...edited, effectiveFrom } : rest;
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
  const questionAboutRole = useRoleQuestion();

  return useApiForm({
    schema: newMemberSchema,
    defaultValues: {
      role: member?.role ?? newRole,
      fullName: member?.fullName ?? '',
      mobile: displayMobile(member?.mobile ?? ''),
      email: member?.email ?? '',
      employeeNo: member?.employeeNo ?? '',
      hourlyRate: member?.hourlyRate ?? '',
      restDay: member?.restDay ?? null,
      ...(member && { effectiveFrom: today }),
    },
    question: ({ role }, edited) =>
      role === 'guard'
        ? questionAboutRate(edited.hourlyRate)
        : member && edited.role && questionAboutRole(member, role),
    save: (body, edited) =>
      member
        ? update({
            params: { id: member.id },
            body: changeOf(body, edited),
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
