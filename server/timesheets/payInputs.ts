import type { Db } from '../db/tables';
import { followSettings } from '../periods/followSettings';
import { markStale } from './pricing/staleness';

// Call these in the job that makes the change, after it. Locked periods are left alone.

/** A guard's name, employee number, rate or rest day. */
export const guardChanged = (tx: Db, agencyId: string, memberId: string) =>
  markStale(tx, agencyId, [memberId]);

/** A post's name or client. */
export async function postChanged(tx: Db, agencyId: string, postId: string) {
  const openPeriods = tx
    .selectFrom('payPeriods')
    .select('id')
    .where('agencyId', '=', agencyId)
    .where('lock', 'is', null);
  await tx
    .insertInto('staleTimesheets')
    .columns(['periodId', 'memberId'])
    .expression(
      tx
        .selectFrom('timesheetRows')
        .select(['periodId', 'memberId'])
        .where('periodId', 'in', openPeriods)
        .where('scope', '=', 'post')
        .where('scopeKey', '=', postId),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Any setting, and also once when the agency is created. */
export const agencyChanged = followSettings;
