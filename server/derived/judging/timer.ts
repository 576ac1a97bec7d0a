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

/** Enough to fill a job for one agency, though ten have shifts due. */
const LOOK_AHEAD = 10 * SHIFTS_PER_JOB;

const dueShifts = (db: Db, now: number) =>
  db
    .selectFrom('judgings')
    .select(['shiftKey', 'agencyId'])
    .where('deadline', '<=', now);

/** A job's worth of the agency that has waited longest. */
async function nextDue(db: Db, now: number) {
  const due = await dueShifts(db, now)
    .orderBy('deadline')
    .limit(LOOK_AHEAD)
    .execute();
  const agencyId = due[0]?.agencyId;
  const own = due.filter(row => row.agencyId === agencyId);
  return {
    agencyId,
    keys: own.slice(0, SHIFTS_PER_JOB).map(row => row.shiftKey),
  };
}

/** Next to nothing, unless the shift ends now or its state is unreadable. */
function workOf({ state }: JudgedShift, now: number) {
  if (!state) {
    return WORK_OF_A_REFOLD;
  }
  const { status } = judgeShift(state.facts, state.trail, now);
  return hasLine(status) ? WORK_OF_A_LINE + state.storedPings : 0;
}

async function judgeSomeDue(tx: Tx, found: number[], now: number) {
  // Asked again under the write lock: another server may have got there first.
  const due = await dueShifts(tx, now).where('shiftKey', 'in', found).execute();
  const keys = due.map(row => row.shiftKey);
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
    for (;;) {
      const { agencyId, keys } = await nextDue(database.read, dueBy());
      if (!agencyId) {
        return;
      }
      await database.writeUnhurried(
        tx => judgeSomeDue(tx, keys, clock.now()),
        agencyId,
      );
    }
  };
}
