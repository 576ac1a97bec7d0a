// A release with other rules judges again all that is not locked. Unfinished
// shifts are due at once. The many closed ones wait behind a deadline that never
// comes, and are taken a few at a time, so that pings and live flags go first.
import type { Period } from '@guard/core/periods/periodBook';
import type { Database } from '../../platform/db/database';
import { groupBy } from '../../platform/db/groupBy';
import type { Db, Tx } from '../../platform/db/types';
import type { Clock } from '../../platform/scheduling/clock';
import { loadJudgedShiftsByKey } from '../../records/judgedShifts';
import { STATE_VERSION } from '../../records/judgingState';
import { judgeAfresh } from './judgeAndSave';

const WHEN_IDLE = Number.MAX_SAFE_INTEGER;
const SHIFTS_PER_JOB = 4;
const JOBS_PER_TICK = 25;

/** Asked first, since queueing reads every open line with all agencies locked. */
export const hasOutdatedJudgings = async (db: Db) =>
  (await db
    .selectFrom('judgings')
    .select('shiftKey')
    .where('version', '<>', STATE_VERSION)
    .limit(1)
    .executeTakeFirst()) !== undefined;

/** Finds the shifts that another release last judged. */
export async function queueRejudging(tx: Tx) {
  const outdated = tx
    .updateTable('judgings')
    .where('version', '<>', STATE_VERSION);
  await outdated
    .set({ deadline: 0 })
    .where('deadline', '>', 0)
    .where('deadline', '<', WHEN_IDLE)
    .execute();
  const openPeriods = tx
    .selectFrom('payPeriods')
    .select('id')
    .where('lock', 'is', null);
  await outdated
    .set({ deadline: WHEN_IDLE })
    .where('deadline', 'is', null)
    .where(
      'shiftKey',
      'in',
      tx
        .selectFrom('timesheetLines')
        .innerJoin('shifts', 'shifts.id', 'timesheetLines.shiftId')
        .select('shifts.key')
        .where('periodId', 'in', openPeriods),
    )
    .execute();
}

/** Any few, or a few of those on which a period's pay depends. */
function waitingShifts(db: Db, period?: Period) {
  let waiting = db
    .selectFrom('judgings')
    .select(['shiftKey', 'agencyId'])
    .where('deadline', '=', WHEN_IDLE)
    .limit(SHIFTS_PER_JOB);
  if (period) {
    waiting = waiting.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('shifts')
          .select('key')
          .whereRef('key', '=', 'judgings.shiftKey')
          .where('shifts.agencyId', '=', period.agencyId)
          .where('startAt', '<', period.endAt),
      ),
    );
  }
  return waiting;
}

async function rejudge(
  tx: Tx,
  waiting: ReturnType<typeof waitingShifts>,
  now: number,
) {
  const keys = (await waiting.execute()).map(row => row.shiftKey);
  if (keys.length > 0) {
    await judgeAfresh(
      tx,
      await loadJudgedShiftsByKey(tx, keys),
      now,
      'upgrade',
    );
  }
  return keys.length === 0;
}

/** Does one job's worth, and says whether there was nothing left to do. */
export const rejudgeSome = (tx: Tx, now: number, period: Period) =>
  rejudge(tx, waitingShifts(tx, period), now);

export async function rejudgeAhead(database: Database, clock: Clock) {
  for (let job = 0; job < JOBS_PER_TICK; job++) {
    const found = await waitingShifts(database.read).execute();
    if (found.length === 0) {
      return;
    }
    for (const [agencyId, own] of groupBy(found, row => row.agencyId)) {
      const keys = own.map(row => row.shiftKey);
      await database.writeUnhurried(
        tx =>
          rejudge(
            tx,
            waitingShifts(tx).where('shiftKey', 'in', keys),
            clock.now(),
          ),
        agencyId,
      );
    }
  }
}
