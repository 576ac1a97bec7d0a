import { autoCloseAt } from '@guard/core/judge/facts';
import type { Api } from '../api';
import type { Db } from '../db/tables';
import { foldsOf } from './fold';
import { loadJudgedShifts, type JudgedShift } from './judgedShifts';
import { STATE_VERSION } from './judgingState';
import { settle } from './settle';

// Uploads wait behind each job, so a job is kept to some tens of milliseconds.
const SHIFTS_PER_JOB = 200;
const PINGS_READ_PER_JOB = 10_000;
const TYPICAL_PINGS_PER_SHIFT = 720;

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

/** Only a shift that closes, or whose state is unreadable, has its pings read. */
function pingsToRead(shift: JudgedShift, now: number) {
  if (!shift.state) {
    return TYPICAL_PINGS_PER_SHIFT;
  }
  return now >= autoCloseAt(shift) ? shift.state.storedPings : 0;
}

async function judgeSomeDue(tx: Db, now: number) {
  // Asked again under the write lock: another server may have got there first.
  const keys = await dueKeys(tx, now, SHIFTS_PER_JOB);
  let budget = PINGS_READ_PER_JOB;
  const shifts = (await loadJudgedShifts(tx, 'key', keys)).filter(shift => {
    const fits = budget > 0;
    budget -= pingsToRead(shift, now);
    return fits;
  });
  await settle(tx, await foldsOf(tx, shifts), now, 'time');
}

/** Makes due every unfinished shift that another release last judged. */
const wakeOtherVersions = (tx: Db) =>
  tx
    .updateTable('judgings')
    .set({ deadline: 0 })
    .where('deadline', '>', 0)
    .where('version', '<>', STATE_VERSION)
    .execute();

/** Brings what time alone brings, to the shifts whose deadline has come. */
export function registerJudgingTimer({ onTick, database, clock }: Api) {
  let isFirstTick = true;
  onTick(async () => {
    if (isFirstTick) {
      await database.write(wakeOtherVersions);
      isFirstTick = false;
    }
    const startedAt = clock.now();
    while ((await dueKeys(database.read, startedAt, 1)).length > 0) {
      await database.write(tx =>
        judgeSomeDue(tx, Math.max(startedAt, clock.now())),
      );
    }
  });
}
