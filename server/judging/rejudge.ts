import type { Db } from '../db/tables';
import { foldAfresh } from './fold';
import { loadJudgedShifts } from './judgedShifts';
import { settle, type Cause } from './settle';

/** Judges shifts afresh after a change to anything but their pings. */
export async function rejudgeShifts(
  tx: Db,
  agencyId: string,
  shiftIds: string[],
  now: number,
  cause: Cause = 'roster',
) {
  const shifts = await loadJudgedShifts(tx, shiftIds);
  const own = shifts.filter(shift => shift.agencyId === agencyId);
  await settle(tx, await foldAfresh(tx, own), now, cause);
}
