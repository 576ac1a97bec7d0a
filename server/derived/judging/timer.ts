import { judgeShift } from '@guard/core/judge/judgeShift';
import { hasLine } from '@guard/core/pay/hasLine';
import { chunksOf } from '../../platform/db/chunks';
import type { Database } from '../../platform/db/database';
import { groupBy } from '../../platform/db/groupBy';
import type { Db, Tx } from '../../platform/db/types';
import type { Clock } from '../../platform/scheduling/clock';
import { createSemaphore } from '../../platform/scheduling/semaphore';
import {
  loadJudgedShiftsByKey,
  type JudgedShift,
} from '../../records/judgedShifts';
import { foldsOf } from './fold';
import { judgeAndSave } from './judgeAndSave';

// Uploads wait behind each job, so its work is bounded, counted in pings read.
const SHIFTS_PER_JOB = 100;
const WORK_PER_JOB = 15_000;
const WORK_OF_A_LINE = 150;
const WORK_OF_A_REFOLD = 1000;

/** Enough to fill a job for each agency, though ten have shifts due. */
const LOOK_AHEAD = 10 * SHIFTS_PER_JOB;
/** So that PostgreSQL stores one agency's job while another's is worked out. */
const AGENCIES_AT_ONCE = 3;

const longestDue = (db: Db, now: number) =>
  db
    .selectFrom('judgings')
    .select(['shiftKey', 'agencyId'])
    .where('deadline', '<=', now)
    .orderBy('deadline')
    .limit(LOOK_AHEAD)
    .execute();

/** Next to nothing, unless the shift ends now or its state is unreadable. */
function workOf({ state }: JudgedShift, now: number) {
  if (!state) {
    return WORK_OF_A_REFOLD;
  }
  const { status } = judgeShift(state.facts, state.trail, now);
  return hasLine(status) ? WORK_OF_A_LINE + state.storedPings : 0;
}

/** Those that do not fit into the job stay due. */
async function judgeSomeDue(tx: Tx, keys: number[], now: number) {
  let budget = WORK_PER_JOB;
  const shifts: JudgedShift[] = [];
  for (const shift of await loadJudgedShiftsByKey(tx, keys)) {
    // Asked again under the write lock: another server may have got there first.
    if (budget > 0 && shift.deadline !== null && shift.deadline <= now) {
      budget -= workOf(shift, now);
      shifts.push(shift);
    }
  }
  await judgeAndSave(tx, await foldsOf(tx, shifts), now, 'time');
}

/** Brings what time alone brings, to the shifts whose deadline has come. */
export function createJudgingTimer(database: Database, clock: Clock) {
  const agencies = createSemaphore(AGENCIES_AT_ONCE);

  async function judgeAgency(agencyId: string, due: { shiftKey: number }[]) {
    for (const keys of chunksOf(
      due.map(row => row.shiftKey),
      SHIFTS_PER_JOB,
    )) {
      await database.writeUnhurried(
        tx => judgeSomeDue(tx, keys, clock.now()),
        agencyId,
      );
    }
  }

  return async () => {
    const startedAt = clock.now();
    for (;;) {
      // The clock may be put right halfway through.
      const due = await longestDue(
        database.read,
        Math.min(startedAt, clock.now()),
      );
      if (due.length === 0) {
        return;
      }
      const judged = [...groupBy(due, row => row.agencyId)].map(
        ([agencyId, own]) => agencies.run(() => judgeAgency(agencyId, own)),
      );
      // No job may still be waiting when a failure ends the tick.
      await Promise.allSettled(judged);
      await Promise.all(judged);
    }
  };
}
