import {
  OPEN_COUNT_MAX,
  RAISED_MAX_ITEMS,
  type FlagSummary,
} from '@guard/core/schemas/flag';
import type { Db } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { readCounters, readSince } from '../../records/changeCounters';
import { flagsOf, toFlag } from '../../records/flags';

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
  const { flagsVersion } = await readCounters(db, caller.agencyId);
  const [seenVersion = flagsVersion] = readSince(since);
  const raised =
    seenVersion < flagsVersion
      ? await flagsOf(db, caller)
          .where('raisedVersion', '>', seenVersion)
          .where('raisedVersion', '<=', flagsVersion)
          .where('flags.state', 'not in', ['acknowledged', 'resolved'])
          .orderBy('raisedVersion', 'desc')
          .limit(RAISED_MAX_ITEMS)
          .execute()
      : [];
  return {
    openCount: await countOpen(db, caller.agencyId),
    cursor: String(flagsVersion),
    raised: raised.map(toFlag),
  };
}
