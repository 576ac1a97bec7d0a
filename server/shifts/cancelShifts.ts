import { NEEDS_CANCEL_REASON } from '@guard/core/schemas/shift';
import { toIso } from '@guard/core/time/units';
import { touchRosters } from '../agency/versions';
import { detailsOf, recordAudit, type Actor } from '../audit/recordAudit';
import type { Db } from '../db/tables';
import { refusal } from '../http/errors';
import { rejudgeShifts } from '../judging/rejudge';
import { assertPeriodsOpen } from '../periods/periodAccess';
import { futureShiftsOf, nameShift, type ShiftRow } from './queries';

async function markCancelled(
  tx: Db,
  actor: Actor,
  shifts: ShiftRow[],
  reason: string | undefined,
  now: number,
) {
  for (const shift of shifts) {
    await tx
      .updateTable('shifts')
      .set({ status: 'cancelled', cancelReason: reason })
      .where('id', '=', shift.id)
      .execute();
    await touchRosters(tx, [shift.memberId]);
    await recordAudit(tx, actor, {
      at: now,
      action: 'shift.cancelled',
      subjectId: shift.id,
      subject: nameShift(shift),
      details: detailsOf({ startAt: toIso(shift.startAt), reason }),
    });
  }
  const ids = shifts.map(shift => shift.id);
  await rejudgeShifts(tx, actor.agencyId, ids, now);
}

export async function cancelShift(
  tx: Db,
  actor: Actor,
  shift: ShiftRow,
  reason: string | undefined,
  now: number,
) {
  if (shift.status === 'cancelled') {
    return;
  }
  await assertPeriodsOpen(tx, shift.agencyId, [shift.startAt]);
  if (shift.clockInAt !== null) {
    throw refusal(
      'shift_started',
      'The guard has clocked in, so this shift cannot be cancelled.',
    );
  }
  if (shift.status === 'missed' && !reason) {
    throw refusal('invalid', NEEDS_CANCEL_REASON, 'reason');
  }
  await markCancelled(tx, actor, [shift], reason || undefined, now);
}

export async function cancelFutureShifts(
  tx: Db,
  actor: Actor,
  memberId: string,
  reason: string,
  now: number,
) {
  const shifts = await futureShiftsOf(tx, actor.agencyId, memberId, now);
  if (shifts.length > 0) {
    await markCancelled(tx, actor, shifts, reason, now);
  }
}
