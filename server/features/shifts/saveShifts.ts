import { randomUUID } from 'node:crypto';
import {
  repeatedTimes,
  repeatProblem,
  type ShiftTimes,
} from '@guard/core/roster/repeat';
import type { NewShift, Repeat, ShiftChange } from '@guard/core/schemas/shift';
import { shiftLengthProblem } from '@guard/core/schemas/shiftLength';
import { toIso } from '@guard/core/time/units';
import { shiftsChanged } from '../../derived/changes';
import type { Db, Tx } from '../../platform/db/types';
import { refusal } from '../../platform/http/errors';
import { loadAgency } from '../../records/agencies';
import { detailsOf, recordAudit, type Actor } from '../../records/audit';
import { findMember } from '../../records/members';
import { assertPeriodsOpen } from '../../records/periods';
import { findPost } from '../../records/posts';
import { nameShift, type ShiftRow } from '../../records/shifts';
import { assertNoClash } from './clashes';

/** The times of a shift and of its repeats. */
export async function timesOf(
  db: Db,
  agencyId: string,
  shift: { startAt: string; endAt: string; repeat?: Repeat | undefined },
): Promise<ShiftTimes[]> {
  const first = {
    startAt: Date.parse(shift.startAt),
    endAt: Date.parse(shift.endAt),
  };
  if (!shift.repeat) {
    return [first];
  }
  const { timezone } = await loadAgency(db, agencyId);
  const problem = repeatProblem(first, shift.repeat, timezone);
  if (problem) {
    throw refusal('invalid', problem, 'repeat.until');
  }
  return repeatedTimes(first, shift.repeat, timezone);
}

function assertLength({ startAt, endAt }: ShiftTimes) {
  const problem = shiftLengthProblem(startAt, endAt);
  if (problem) {
    throw refusal('invalid', problem, 'endAt');
  }
}

async function nameOfOpenPost(tx: Tx, agencyId: string, postId: string) {
  const { name, active } = await findPost(tx, agencyId, postId);
  if (!active) {
    throw refusal('inactive', `${name} is deactivated.`, 'postId');
  }
  return name;
}

async function nameOfActiveGuard(tx: Tx, agencyId: string, memberId: string) {
  const { fullName, role, active } = await findMember(tx, agencyId, memberId);
  if (role !== 'guard') {
    throw refusal('not_a_guard', `${fullName} is not a guard.`, 'memberId');
  }
  if (!active) {
    throw refusal('inactive', `${fullName} is deactivated.`, 'memberId');
  }
  return fullName;
}

/** Creates a shift, or all of its repeats, and returns the ids. */
export async function createShifts(
  tx: Tx,
  actor: Actor,
  shift: NewShift & { repeat?: Repeat },
  now: number,
) {
  const { agencyId } = actor;
  const { postId, memberId } = shift;
  const postName = await nameOfOpenPost(tx, agencyId, postId);
  const memberName = await nameOfActiveGuard(tx, agencyId, memberId);
  const times = await timesOf(tx, agencyId, shift);
  // A change of the clocks can stretch or shorten a repeat.
  times.forEach(assertLength);
  const starts = times.map(time => time.startAt);
  await assertPeriodsOpen(tx, agencyId, starts);
  await assertNoClash(tx, { agencyId, memberId, times });

  const rows = times.map(time => ({
    ...time,
    id: randomUUID(),
    agencyId,
    postId,
    memberId,
    status: 'scheduled' as const,
    createdAt: now,
  }));
  await tx.insertInto('shifts').values(rows).execute();
  await shiftsChanged(tx, rows, now);

  const first = rows[0]!;
  await recordAudit(tx, actor, {
    at: now,
    action: 'shift.created',
    subjectId: first.id,
    subject: nameShift({ memberName, postName }),
    details: detailsOf({
      startAt: toIso(first.startAt),
      endAt: toIso(first.endAt),
      ...(shift.repeat && { shifts: rows.length, until: shift.repeat.until }),
    }),
  });
  return rows.map(row => row.id);
}

/** The evidence belongs to this guard at this post, so only the end may move. */
function assertOnlyEndMoves(
  before: ShiftRow,
  after: ShiftRow,
  clockInAt: number,
) {
  const moved = (['postId', 'memberId', 'startAt'] as const).find(
    field => after[field] !== before[field],
  );
  if (moved) {
    throw refusal(
      'shift_started',
      'The guard has clocked in, so only the end of this shift can move.',
      moved,
    );
  }
  if (after.endAt < clockInAt) {
    throw refusal(
      'invalid',
      'The shift cannot end before its clock-in.',
      'endAt',
    );
  }
}

const auditedValues = (shift: ShiftRow) => ({
  post: shift.postName,
  guard: shift.memberName,
  startAt: toIso(shift.startAt),
  endAt: toIso(shift.endAt),
});

export async function changeShift(
  tx: Tx,
  actor: Actor,
  before: ShiftRow,
  change: ShiftChange,
  now: number,
) {
  const { id, agencyId, clockInAt } = before;
  const { postId = before.postId, memberId = before.memberId } = change;
  const startAt = change.startAt ? Date.parse(change.startAt) : before.startAt;
  const endAt = change.endAt ? Date.parse(change.endAt) : before.endAt;
  const columns = { postId, memberId, startAt, endAt };
  const after = { ...before, ...columns };

  if (before.status === 'cancelled') {
    throw refusal('shift_cancelled', 'This shift is cancelled. Add a new one.');
  }
  await assertPeriodsOpen(tx, agencyId, [before.startAt, startAt]);
  if (detailsOf(columns, before).length === 0) {
    return;
  }
  assertLength(after);
  if (clockInAt !== null) {
    assertOnlyEndMoves(before, after, clockInAt);
  } else {
    after.memberName = await nameOfActiveGuard(tx, agencyId, memberId);
  }
  if (postId !== before.postId) {
    after.postName = await nameOfOpenPost(tx, agencyId, postId);
  }
  await assertNoClash(tx, {
    agencyId,
    memberId,
    times: [after],
    exceptShiftId: id,
  });

  await tx.updateTable('shifts').set(columns).where('id', '=', id).execute();
  await shiftsChanged(tx, [before, after], now);
  await recordAudit(tx, actor, {
    at: now,
    action: 'shift.changed',
    subjectId: id,
    subject: nameShift(after),
    details: detailsOf(auditedValues(after), auditedValues(before)),
  });
}
