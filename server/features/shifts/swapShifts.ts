import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import type { ShiftRow } from '../../records/shifts';
import { cancelShift } from './cancelShifts';
import { giveOwnShift } from './relieve';
import { assertNotBegun, assertNotCancelled } from './shiftChecks';

const reason = 'Swapped with another guard.';

/** Cancels both shifts, and returns the new ones that the other guard has in place of each. */
export async function swapShifts(
  tx: Tx,
  caller: Caller,
  [one, other]: [ShiftRow, ShiftRow],
  now: number,
) {
  if (one.memberId === other.memberId) {
    throw refusal('invalid', "Choose another guard's shift.", 'withShiftId');
  }
  for (const shift of [one, other]) {
    assertNotCancelled(shift);
    assertNotBegun(shift, now);
    await cancelShift(tx, caller, shift, reason, now);
  }
  const give = (shift: ShiftRow, { memberId }: ShiftRow) =>
    giveOwnShift(tx, caller, shift, { memberId, reason }, now);
  return [await give(one, other), await give(other, one)];
}
