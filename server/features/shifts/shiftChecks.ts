import type { ShiftTimes } from '@guard/core/roster/repeat';
import { shiftLengthProblem } from '@guard/core/schemas/shiftLength';
import type { Db } from '../../platform/db/types';
import { refusal } from '../../platform/http/errors';
import { findMember } from '../../records/members';
import { findPost } from '../../records/posts';
import type { ShiftRow } from '../../records/shifts';

export function assertLength({ startAt, endAt }: ShiftTimes) {
  const problem = shiftLengthProblem(startAt, endAt);
  if (problem) {
    throw refusal('invalid', problem, 'endAt');
  }
}

export async function nameOfOpenPost(db: Db, agencyId: string, postId: string) {
  const { name, active } = await findPost(db, agencyId, postId);
  if (!active) {
    throw refusal('inactive', `${name} is deactivated.`, 'postId');
  }
  return name;
}

export async function nameOfActiveGuard(
  db: Db,
  agencyId: string,
  memberId: string,
) {
  const { fullName, role, active } = await findMember(db, agencyId, memberId);
  if (role !== 'guard') {
    throw refusal('not_a_guard', `${fullName} is not a guard.`, 'memberId');
  }
  if (!active) {
    throw refusal('inactive', `${fullName} is deactivated.`, 'memberId');
  }
  return fullName;
}

export function assertNotCancelled({ status }: ShiftRow) {
  if (status === 'cancelled') {
    throw refusal('shift_cancelled', 'This shift is cancelled. Add a new one.');
  }
}

export function assertNotBegun(shift: ShiftRow, now: number) {
  if (shift.clockInAt !== null || now >= shift.startAt) {
    throw refusal(
      'shift_started',
      `${shift.memberName}'s shift has already begun.`,
    );
  }
}

/** What HR granted, only HR takes away. */
export function assertNotOverridden({ overriddenLineId }: ShiftRow) {
  if (overriddenLineId !== null) {
    throw refusal(
      'shift_overridden',
      'HR has set the pay of this shift. Ask HR to clear that override first.',
    );
  }
}
