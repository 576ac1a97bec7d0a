import { CLOCK_AHEAD_MS } from '@guard/core/judge/limits';
import type { EndDuty } from '@guard/core/schemas/duty';
import type { Ending } from '@guard/core/schemas/shift';
import { toIso } from '@guard/core/time/units';
import { shiftsChanged } from '../../derived/changes';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { detailsOf, recordAudit } from '../../records/audit';
import { nameOf } from '../../records/members';
import { assertPeriodsOpen } from '../../records/periods';
import { nameShift, type ShiftRow } from '../../records/shifts';
import { createShifts } from './createShifts';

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

/** From `endedAt` on, the shift holds none of its guard's time. */
export async function takeGuardOff(
  tx: Tx,
  shift: ShiftRow,
  ending: { endedAt: number; endedHow: Ending; endNote: string },
  now: number,
) {
  await tx
    .updateTable('shifts')
    .set({ ...ending, orderedAt: now })
    .where('key', '=', shift.key)
    .execute();
  await shiftsChanged(tx, [shift], now);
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
  await takeGuardOff(
    tx,
    shift,
    { endedAt, endedHow: moveTo ? 'moved' : 'ended', endNote: note },
    now,
  );
  await recordAudit(tx, caller, {
    at: now,
    action: 'shift.ended',
    subjectId: shift.id,
    subject: nameShift(shift),
    details: detailsOf({ endedAt: toIso(endedAt), note }),
  });
  if (moveTo) {
    const next = {
      ...moveTo,
      memberId: shift.memberId,
      startAt: toIso(endedAt),
    };
    await createShifts(tx, caller, next, now, {
      movedByName: await nameOf(tx, caller.memberId),
      moveNote: note,
    });
  }
}
