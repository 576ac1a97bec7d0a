import { paidMinutes } from '@guard/core/pay/paidTime';
import type { Period } from '@guard/core/periods/periodBook';
import type { AfterLock } from '@guard/core/schemas/statement';
import type { Db } from '../platform/db/types';
import { linesIn } from './currentLines';
import { differenceOf, presentDifference } from './differences';
import { contentOf, type LineRecord, overrideOf } from './lines';

/** How a locked line's copy differs from it. The guard's pricing must be up to date. */
export async function afterLockOf(
  db: Db,
  period: Period,
  shiftId: string,
): Promise<AfterLock | null> {
  const find = (table: Parameters<typeof linesIn>[1]) =>
    linesIn(db, table)
      .where('shiftId', '=', shiftId)
      .where('standing', '=', 1)
      .executeTakeFirst();
  const late = period.lock && (await find('lateLines'));
  if (!late) {
    return null;
  }
  const paidOn = (line?: LineRecord) =>
    line ? paidMinutes(contentOf(line).time, overrideOf(line)) : 0;
  return {
    ...presentDifference(await differenceOf(db, period.id, late.memberId)),
    lineId: late.id,
    revision: late.revision,
    verifiedMin: contentOf(late).time.verifiedMin,
    paidMin: paidOn(late),
    claimedMin: late.claimedMin ?? 0,
    differenceMin: paidOn(late) - paidOn(await find('timesheetLines')),
  };
}
