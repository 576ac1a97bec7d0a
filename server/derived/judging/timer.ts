import { judgeShift } from '@guard/core/judge/judgeShift';
import { hasLine } from '@guard/core/pay/hasLine';
import type { Database } from '../../platform/db/database';
import type { Db, Tx } from '../../platform/db/types';
import type { Clock } from '../../platform/scheduling/clock';
import {
  loadJudgedShiftsByKey,
  type JudgedShift,
} from '../../records/judgedShifts';
import { foldsOf } from './fold';
import { judgeAndSave } from './judgeAndSave';

// Uploads wait behind each job, so its work is bounded, counted in pings read.
const SHIFTS_PER_JOB = 25;
const WORK_PER_JOB = 10_000;
const WORK_OF_A_LINE = 300;
const WORK_OF_A_REFOLD = 1000;

const dueKeys = async (db: Db, now: number, limit: number) =>
  (
    await db
      .selectFrom('judgings')
      .select('shiftKey')
      .where('deadline', '<=', now)
      .orderBy('deadline')
      .limit(limit)
      .execute()
  ).map(row => row.shiftKey);

/** Next to nothing, unless the shift ends now or its state is unreadable. */
function workOf({ state }: JudgedShift, now: number) {
  if (!state) {
    return WORK_OF_A_REFOLD;
  }
  const { status } = judgeShift(state.facts, state.trail, now);
  return hasLine(status) ? WORK_OF_A_LINE + state.storedPings : 0;
}

async function judgeSomeDue(tx: Tx, now: number) {
  // Asked again under the write lock: another server may have got there first.
  const keys = await dueKeys(tx, now, SHIFTS_PER_JOB);
  let budget = WORK_PER_JOB;
  const shifts = (await loadJudgedShiftsByKey(tx, keys)).filter(shift => {
    const fits = budget > 0;
    budget -= workOf(shift, now);
    return fits;
  });
  await judgeAndSave(tx, await foldsOf(tx, shifts), now, 'time');
}

/** Brings what time alone brings, to the shifts whose deadline has come. */
export function createJudgingTimer(database: Database, clock: Clock) {
  return async () => {
    const startedAt = clock.now();
    // The clock may be put right halfway through.
    const dueBy = () => Math.min(startedAt, clock.now());
    while ((await dueKeys(database.read, dueBy(), 1)).length > 0) {
      await database.writeUnhurried(tx => judgeSomeDue(tx, clock.now()));
    }
  };
}
