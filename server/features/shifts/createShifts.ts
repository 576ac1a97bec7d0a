import { randomUUID } from 'node:crypto';
import {
  repeatedTimes,
  repeatProblem,
  type ShiftTimes,
} from '@guard/core/roster/repeat';
import type { NewShift, Repeat } from '@guard/core/schemas/shift';
import { toIso } from '@guard/core/time/units';
import { shiftsChanged } from '../../derived/changes';
import type { Db, Tx } from '../../platform/db/types';
import { refusal } from '../../platform/http/errors';
import { loadAgency } from '../../records/agencies';
import { type Actor, detailsOf, recordAudit } from '../../records/audit';
import { assertPeriodsOpen } from '../../records/periods';
import { nameShift } from '../../records/shifts';
import { assertNoClash } from './clashes';
import { assertLength, nameOfActiveGuard, nameOfOpenPost } from './shiftChecks';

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

export interface NamedShift extends ShiftTimes {
  postId: string;
  postName: string;
  memberId: string;
  memberName: string;
}

interface Move {
  movedByName: string;
  moveNote: string;
}

/** Stores one guard's checked shifts at one post, and returns their ids. */
export async function insertShifts(
  tx: Tx,
  actor: Actor,
  shifts: NamedShift[],
  now: number,
  move?: Move,
) {
  const rows = shifts.map(({ postId, memberId, startAt, endAt }) => ({
    ...move,
    id: randomUUID(),
    agencyId: actor.agencyId,
    postId,
    memberId,
    startAt,
    endAt,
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
    subject: nameShift(shifts[0]!),
    details: detailsOf({
      startAt: toIso(first.startAt),
      endAt: toIso(first.endAt),
      ...(rows.length > 1 && {
        shifts: rows.length,
        until: toIso(rows.at(-1)!.endAt),
      }),
    }),
  });
  return rows.map(row => row.id);
}

/** Creates a shift, or all of its repeats, and returns the ids. */
export async function createShifts(
  tx: Tx,
  actor: Actor,
  shift: NewShift & { repeat?: Repeat },
  now: number,
  move?: Move,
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

  const names = { postId, postName, memberId, memberName };
  const shifts = times.map(time => ({ ...names, ...time }));
  return insertShifts(tx, actor, shifts, now, move);
}
