import type { Agency } from '@guard/core/schemas/agency';
import type { Db, Tx } from '../platform/db/types';

export async function loadAgency(db: Db, agencyId: string): Promise<Agency> {
  const row = await db
    .selectFrom('agencies')
    .select([
      'id',
      'name',
      'timezone',
      'pingIntervalSec',
      'breachGraceSec',
      'accuracyLimitM',
      'presenceChecks',
      'payPeriod',
      'cutOff',
      'restDayRule',
      'lateToleranceMin',
      'compareFaces',
    ])
    .where('id', '=', agencyId)
    .executeTakeFirstOrThrow();
  return { ...row, compareFaces: row.compareFaces === 1 };
}

/** Keeps the limits that evidence is judged by, so no edit rewrites the past. */
export async function recordLimits(
  tx: Tx,
  agency: Agency,
  effectiveAt: number,
) {
  const { breachGraceSec, accuracyLimitM, pingIntervalSec } = agency;
  const limits = { breachGraceSec, accuracyLimitM, pingIntervalSec };
  await tx
    .insertInto('agencyLimits')
    .values({ agencyId: agency.id, effectiveAt, ...limits })
    .onConflict(conflict =>
      conflict.columns(['agencyId', 'effectiveAt']).doUpdateSet(limits),
    )
    .execute();
}
