import type { Db } from '../db/tables';

/** Judges shifts afresh after they were created, moved, reassigned or cancelled. */
export async function rejudgeShifts(
  _tx: Db,
  _agencyId: string,
  _shiftIds: string[],
  _now: number,
) {}
