import {
  OPEN_COUNT_MAX,
  RAISED_MAX_ITEMS,
  type FlagSummary,
} from '@guard/core/schemas/flag';
import type { Caller } from '../auth/callers';
import type { Db } from '../db/tables';
import { readCounters, readSince } from '../judging/changeCounters';
import { flagsOf, toFlag } from './queries';

async function countOpen(db: Db, agencyId: string) {
  const { count } = await db
    .selectFrom(
      db
        .selectFrom('flags')
        .select('key')
        .where('agencyId', '=', agencyId)
        .where('state', '=', 'open')
        .limit(OPEN_COUNT_MAX)
        .as('open'),
    )
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function summariseFlags(
  db: Db,
  caller: Caller,
  since: string | undefined,
): Promise<FlagSummary> {
  const { flagsNo } = await readCounters(db, caller.agencyId);
  const [seenNo = flagsNo] = readSince(since);
  const raised =
    seenNo < flagsNo
      ? await flagsOf(db, caller)
          .where('raisedNo', '>', seenNo)
          .where('raisedNo', '<=', flagsNo)
          .where('flags.state', 'not in', ['acknowledged', 'resolved'])
          .orderBy('raisedNo', 'desc')
          .limit(RAISED_MAX_ITEMS)
          .execute()
      : [];
  return {
    openCount: await countOpen(db, caller.agencyId),
    cursor: String(flagsNo),
    raised: raised.map(toFlag),
  };
}
