import { CLOCK_AHEAD_MS } from '@guard/core/judge/limits';
import type { Database } from '../platform/db/database';
import type { Tx } from '../platform/db/types';
import {
  MAX_CLOCK_SKEW_MS,
  type WatchedClock,
} from '../platform/scheduling/clock';
import { redateLinks } from '../records/links';
import { redateRules } from '../records/rulesInForce';
import { redateSessions } from '../records/sessions';
import { touchAgencyRosters, touchSetup } from './counters/versions';

/**
 * A clock that ran ahead leaves missed shifts in the future. Where more of them
 * were worked, that future has happened, and it is this reading that is wrong.
 */
async function isClockBehind(tx: Tx, now: number) {
  const { worked, missed } = await tx
    .selectFrom('shifts')
    .select(({ fn }) => [
      fn
        .countAll<number>()
        .filterWhere('clockInAt', '>', now + CLOCK_AHEAD_MS)
        .as('worked'),
      fn.countAll<number>().filterWhere('status', '=', 'missed').as('missed'),
    ])
    // Spelt so that the index of agency, status and start is used.
    .where('agencyId', 'in', eb => eb.selectFrom('agencies').select('id'))
    .where('status', 'in', ['active', 'completed', 'missed'])
    .where('startAt', '>', now)
    .executeTakeFirstOrThrow();
  return worked > missed;
}

/** Makes due the shifts that were judged by a later time. False if there are none. */
async function wakeShiftsJudgedAfter(tx: Tx, instant: number) {
  const woken = await tx
    .updateTable('judgings')
    .set({ deadline: 0 })
    .where('shiftKey', 'in', eb =>
      eb
        .selectFrom('judgings')
        .select('shiftKey')
        .where('clockReadAt', '>', instant)
        .unionAll(
          eb
            .selectFrom('shifts')
            .select('key as shiftKey')
            .where('breachShrankAt', '>', instant),
        ),
    )
    .executeTakeFirstOrThrow();
  // By that clock, a prompt upload looked like late evidence.
  await tx
    .updateTable('shifts')
    .set({ breachShrankAt: null })
    .where('breachShrankAt', '>', instant)
    .execute();
  return woken.numUpdatedRows > 0;
}

async function undoTheFuture(tx: Tx, now: number) {
  if (await isClockBehind(tx, now)) {
    return;
  }
  const latestTrue = now + MAX_CLOCK_SKEW_MS;
  await redateSessions(tx, latestTrue);
  await redateLinks(tx, latestTrue);
  const rulesMoved = await redateRules(tx, latestTrue, now);
  const shiftsWoke = await wakeShiftsJudgedAfter(tx, latestTrue);
  if (rulesMoved || shiftsWoke) {
    const agencies = await tx.selectFrom('agencies').select('id').execute();
    for (const { id } of agencies) {
      await touchSetup(tx, id);
      await touchAgencyRosters(tx, id);
    }
  }
}

/**
 * Undoes what a clock that ran ahead has done, at start and whenever it is set
 * back. Not on every tick: two servers that disagree would undo each other for ever.
 */
export function createClockRecovery(database: Database, clock: WatchedClock) {
  let handled: number | undefined;
  return async () => {
    const setBacks = clock.timesSetBack();
    if (setBacks !== handled) {
      await database.write(tx => undoTheFuture(tx, clock.now()));
      handled = setBacks;
    }
  };
}
