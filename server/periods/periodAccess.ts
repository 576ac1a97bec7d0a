import type { Db } from '../db/tables';

export async function assertPeriodsOpen(
  _tx: Db,
  _agencyId: string,
  _startAts: number[],
) {}
