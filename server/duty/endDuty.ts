import { CLOCK_AHEAD_MS } from '@guard/core/judge/limits';
import { SHIFT_MIN_LENGTH } from '@guard/core/schemas/shiftLength';
import type { EndDuty } from '@guard/core/schemas/duty';
import { toIso } from '@guard/core/time/units';
import { touchRosters } from '../agency/versions';
import { detailsOf, recordAudit } from '../audit/recordAudit';
import type { Caller } from '../auth/callers';
import type { Db } from '../db/tables';
import { refusal } from '../http/errors';
import { rejudgeShifts } from '../judging/rejudge';
import { assertPeriodsOpen } from '../periods/periodAccess';
import { nameShift, type ShiftRow } from '../shifts/queries';
import { changeShift, createShifts } from '../shifts/saveShifts';

function endTimeOf(shift: ShiftRow, asked: string | undefined, now: number) {
  if (shift.status !== 'active' || shift.clockInAt === null) {
    throw refusal('not_active', 'Only a duty that is going on can be ended.');
  }
  // A clock-in from a fast clock may itself be a few seconds ahead.
  const present = Math.max(now, shift.clockInAt);
  const at = asked ? Date.parse(asked) : present;
  if (at > now + CLOCK_AHEAD_MS) {
    throw refusal('invalid', 'A duty cannot be ended at a future time.', 'at');
  }
  if (at < shift.clockInAt) {
    throw refusal('invalid', 'A duty cannot end before its clock-in.', 'at');
  }
  return Math.min(at, present);
}

/** Frees the rest of the shift's time, and gives it to a shift at another post. */
async function moveGuard(
  tx: Db,
  caller: Caller,
  shift: ShiftRow,
  move: NonNullable<EndDuty['moveTo']> & { from: number },
  now: number,
) {
  const startAt = Math.max(move.from, shift.startAt + SHIFT_MIN_LENGTH);
  if (startAt < shift.endAt) {
    await changeShift(tx, caller, shift, { endAt: toIso(startAt) }, now);
  }
  const { postId, endAt } = move;
  const next = {
    postId,
    memberId: shift.memberId,
    startAt: toIso(startAt),
    endAt,
  };
  await createShifts(tx, caller, next, now);
}

export async function endDuty(
  tx: Db,
  caller: Caller,
  shift: ShiftRow,
  { note, at, moveTo }: EndDuty,
  now: number,
) {
  const endedAt = endTimeOf(shift, at, now);
  await assertPeriodsOpen(tx, shift.agencyId, [shift.startAt]);
  await tx
    .updateTable('shifts')
    .set({ endedAt, endNote: note })
    .where('key', '=', shift.key)
    .execute();
  await rejudgeShifts(tx, shift.agencyId, [shift.id], now);
  await touchRosters(tx, [shift.memberId]);
  await recordAudit(tx, caller, {
    at: now,
    action: 'shift.ended',
    subjectId: shift.id,
    subject: nameShift(shift),
    details: detailsOf({ endedAt: toIso(endedAt), note }),
  });
  if (moveTo) {
    await moveGuard(tx, caller, shift, { ...moveTo, from: endedAt }, now);
  }
}
