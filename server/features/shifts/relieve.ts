import { isUnderWay, reliefEndAt } from '@guard/core/roster/relief';
import type { ShiftTimes } from '@guard/core/roster/repeat';
import type { Relief, ShiftChange } from '@guard/core/schemas/shift';
import { toIso } from '@guard/core/time/units';
import { shiftsChanged } from '../../derived/changes';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { detailsOf, recordAudit } from '../../records/audit';
import { assertPeriodsOpen } from '../../records/periods';
import { findShift, nameShift, type ShiftRow } from '../../records/shifts';
import { cancelShift } from './cancelShifts';
import { createShifts } from './createShifts';
import { takeGuardOff } from './endDuty';
import { assertNotCancelled, assertNotOverridden } from './shiftChecks';

/** A shift under way is taken over from now, for an hour at least; any other whole. */
export function reliefTimes(
  shift: ShiftRow,
  asked: Pick<Relief, 'startAt' | 'endAt'>,
  now: number,
): ShiftTimes {
  const usualStart = isUnderWay(shift, now)
    ? Math.max(now, shift.startAt)
    : shift.startAt;
  const startAt = asked.startAt ? Date.parse(asked.startAt) : usualStart;
  const endAt = asked.endAt
    ? Date.parse(asked.endAt)
    : reliefEndAt(shift, startAt);
  return { startAt, endAt };
}

/** The shift and its flags stay with its guard, unless it has not begun or was missed. */
async function freeGuard(
  tx: Tx,
  caller: Caller,
  shift: ShiftRow,
  reason: string,
  now: number,
) {
  if (isUnderWay(shift, now)) {
    await assertPeriodsOpen(tx, shift.agencyId, [shift.startAt]);
    assertNotOverridden(shift);
    if (shift.endedAt === null) {
      // A clock-in from a fast clock may itself be a few seconds ahead.
      const endedAt = Math.max(now, shift.clockInAt ?? now);
      await takeGuardOff(
        tx,
        shift,
        { endedAt, endedHow: 'relieved', endNote: reason },
        now,
      );
    }
  } else if (shift.clockInAt === null) {
    await cancelShift(tx, caller, shift, reason, now);
  } else {
    throw refusal(
      'shift_started',
      'This shift was worked and is over, so it cannot go to another guard.',
      'memberId',
    );
  }
}

/** Gives another guard a shift of their own in place of this one, and returns it. */
export async function relieve(
  tx: Tx,
  caller: Caller,
  shift: ShiftRow,
  relief: Relief & { postId?: string },
  now: number,
) {
  const { memberId, reason } = relief;
  if (shift.reliefShiftId && shift.relieverName) {
    const sent = await findShift(tx, caller, shift.reliefShiftId);
    if (sent.memberId === memberId) {
      return sent;
    }
    throw refusal(
      'already_relieved',
      `${sent.memberName} has already been sent to take over this shift.`,
      'memberId',
    );
  }
  assertNotCancelled(shift);
  if (memberId === shift.memberId) {
    throw refusal(
      'invalid',
      'Choose another guard as the reliever.',
      'memberId',
    );
  }
  await freeGuard(tx, caller, shift, reason, now);
  return giveOwnShift(tx, caller, shift, relief, now);
}

/** The second half of a relief, once the shift's own guard is free of it. */
export async function giveOwnShift(
  tx: Tx,
  caller: Caller,
  shift: ShiftRow,
  relief: Relief & { postId?: string },
  now: number,
) {
  const { memberId, reason, postId = shift.postId } = relief;
  const { startAt, endAt } = reliefTimes(shift, relief, now);
  const [id] = await createShifts(
    tx,
    caller,
    { postId, memberId, startAt: toIso(startAt), endAt: toIso(endAt) },
    now,
  );
  await tx
    .updateTable('shifts')
    .set({ reliefShiftId: id })
    .where('key', '=', shift.key)
    .execute();
  await shiftsChanged(tx, [shift], now);
  const sent = await findShift(tx, caller, id!);
  await recordAudit(tx, caller, {
    at: now,
    action: 'shift.relieved',
    subjectId: shift.id,
    subject: nameShift(shift),
    details: detailsOf(
      { guard: sent.memberName, startAt: toIso(startAt), reason },
      { guard: shift.memberName },
    ),
  });
  return sent;
}

/** An edit that names another guard. Times that it merely repeats are not asked for. */
export function reassign(
  tx: Tx,
  caller: Caller,
  shift: ShiftRow,
  change: ShiftChange & { memberId: string },
  now: number,
) {
  const changed = (edge: 'startAt' | 'endAt') =>
    change[edge] && Date.parse(change[edge]) !== shift[edge]
      ? change[edge]
      : undefined;
  return relieve(
    tx,
    caller,
    shift,
    {
      ...change,
      startAt: changed('startAt'),
      endAt: changed('endAt'),
      reason: 'Given to another guard.',
    },
    now,
  );
}
