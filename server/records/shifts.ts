import type { Shift } from '@guard/core/schemas/shift';
import { SHIFT_MAX_LENGTH } from '@guard/core/schemas/shiftLength';
import { toIso, toIsoOrNull } from '@guard/core/time/units';
import type { InferResult } from 'kysely';
import type { Db, Tx } from '../platform/db/types';
import type { Caller } from '../platform/http/caller';
import { found } from '../platform/http/errors';
import { detailsOf, recordAudit, type Actor } from './audit';

/** An agency's shifts, with the names that `toShift` needs. */
export const shiftsOf = (db: Db, agencyId: string) =>
  db
    .selectFrom('shifts')
    .innerJoin('posts', 'posts.id', 'shifts.postId')
    .innerJoin('members', 'members.id', 'shifts.memberId')
    .selectAll('shifts')
    .select(['posts.name as postName', 'members.fullName as memberName'])
    .select(({ selectFrom }) => [
      selectFrom('shifts as relief')
        .innerJoin('members as reliever', 'reliever.id', 'relief.memberId')
        .select('reliever.fullName')
        .whereRef('relief.id', '=', 'shifts.reliefShiftId')
        .where('relief.status', '<>', 'cancelled')
        .as('relieverName'),
      selectFrom('timesheetLines as line')
        .select('line.id')
        .whereRef('line.shiftId', '=', 'shifts.id')
        .where('override', 'is not', null)
        .as('overriddenLineId'),
      selectFrom('claims')
        .select(({ fn }) => fn.min('source').as('source'))
        .whereRef('claims.shiftKey', '=', 'shifts.key')
        .where('claims.active', '=', 1)
        .as('claimedBy'),
    ])
    .where('shifts.agencyId', '=', agencyId);

type ShiftQuery = ReturnType<typeof shiftsOf>;
export type ShiftRow = InferResult<ShiftQuery>[number];

/** The bound on the start is what lets an index skip every older shift. */
export const endingAfter = (shifts: ShiftQuery, instant: number) =>
  shifts
    .where('shifts.startAt', '>', instant - SHIFT_MAX_LENGTH)
    .where('shifts.endAt', '>', instant);

/** Shifts that have yet to end, though their guard has gone. */
export const departuresOf = (db: Db, agencyId: string, now: number) =>
  shiftsOf(db, agencyId)
    // SQLite finds its partial index only with the column on the left.
    .where('shifts.endAt', '>', ({ fn }) =>
      fn.coalesce('shifts.closedAt', 'shifts.endedAt'),
    )
    .where('shifts.endAt', '>', now)
    .where('shifts.status', '<>', 'cancelled');

export const toShift = (row: ShiftRow): Shift => ({
  id: row.id,
  postId: row.postId,
  postName: row.postName,
  memberId: row.memberId,
  memberName: row.memberName,
  startAt: toIso(row.startAt),
  endAt: toIso(row.endAt),
  status: row.status,
  clockInAt: toIsoOrNull(row.clockInAt),
  closedAt: toIsoOrNull(row.closedAt),
  closedBy: row.closedBy,
  cancelReason: row.cancelReason,
  endedAt: toIsoOrNull(row.endedAt),
  endedHow: row.endedHow,
  endNote: row.endNote,
  relieverName: row.relieverName,
  afterMove: row.movedByName !== null,
  overridden: row.overriddenLineId !== null,
  claimedBy: row.claimedBy,
});

/** A shift of the caller's agency; for a guard, only their own. */
export async function findShift(db: Db, caller: Caller, id: string) {
  const shift = await shiftsOf(db, caller.agencyId)
    .where('shifts.id', '=', id)
    .$if(caller.role === 'guard', own =>
      own.where('shifts.memberId', '=', caller.memberId),
    )
    .executeTakeFirst();
  return found(shift, 'shift');
}

export const futureShiftsOf = (
  db: Db,
  agencyId: string,
  memberId: string,
  now: number,
) =>
  shiftsOf(db, agencyId)
    .where('shifts.memberId', '=', memberId)
    .where('shifts.startAt', '>', now)
    .where('shifts.status', '=', 'scheduled')
    .execute();

/** What the audit trail calls a shift. */
export const nameShift = (shift: { memberName: string; postName: string }) =>
  `${shift.memberName} · ${shift.postName}`;

export async function markCancelled(
  tx: Tx,
  actor: Actor,
  shifts: ShiftRow[],
  reason: string | undefined,
  now: number,
) {
  for (const shift of shifts) {
    await tx
      .updateTable('shifts')
      .set({
        status: 'cancelled',
        cancelReason: reason,
        orderedAt: shift.orderedAt ?? now,
      })
      .where('id', '=', shift.id)
      .execute();
    await recordAudit(tx, actor, {
      at: now,
      action: 'shift.cancelled',
      subjectId: shift.id,
      subject: nameShift(shift),
      details: detailsOf({ startAt: toIso(shift.startAt), reason }),
    });
  }
}
