import { CLOCK_AHEAD_MS } from '@guard/core/judge/limits';
import type { EndDuty } from '@guard/core/schemas/duty';
import { SHIFT_MIN_LENGTH } from '@guard/core/schemas/shiftLength';
import { toIso } from '@guard/core/time/units';
import { shiftsChanged } from '../../derived/changes';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { detailsOf, recordAudit } from '../../records/audit';
import { assertPeriodsOpen } from '../../records/periods';
import { nameShift, type ShiftRow } from '../../records/shifts';
import { changeShift, createShifts } from './saveShifts';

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
  tx: Tx,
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
  tx: Tx,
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
  await shiftsChanged(tx, [shift], now);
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
