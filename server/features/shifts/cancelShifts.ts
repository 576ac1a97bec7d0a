import { NEEDS_CANCEL_REASON } from '@guard/core/schemas/shift';
import { shiftsChanged } from '../../derived/changes';
import type { Tx } from '../../platform/db/types';
import { refusal } from '../../platform/http/errors';
import type { Actor } from '../../records/audit';
import { assertPeriodsOpen } from '../../records/periods';
import { markCancelled, type ShiftRow } from '../../records/shifts';
import { assertNotOverridden } from './shiftChecks';

export async function cancelShift(
  tx: Tx,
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
  assertNotOverridden(shift);
  if (shift.status === 'missed' && !reason) {
    throw refusal('invalid', NEEDS_CANCEL_REASON, 'reason');
  }
  await markCancelled(tx, actor, [shift], reason || undefined, now);
  await shiftsChanged(tx, [shift], now);
}
