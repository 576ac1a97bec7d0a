import type { Db } from '../db/tables';

export async function followShifts(
  _tx: Db,
  _agencyId: string,
  _shiftIds: readonly string[],
  _now: number,
) {}
