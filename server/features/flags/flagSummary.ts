import { setTimeout as delay } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import {
  OPEN_COUNT_MAX,
  RAISED_MAX_ITEMS,
  type FlagSummary,
  type RingingFlag,
} from '@guard/core/schemas/flag';
import { SECOND } from '@guard/core/time/units';
import type { Db } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { readCounters, readSince } from '../../records/changeCounters';
import { flagsOf, toFlag } from '../../records/flags';
import { concerns, isOnMyPost, loadRinging } from './ringing';

async function countOpen(db: Db, caller: Caller, onMyPosts: boolean) {
  const { count } = await db
    .selectFrom(
      db
        .selectFrom('flags')
        .select('key')
        .where('agencyId', '=', caller.agencyId)
        .where('state', '=', 'open')
        .$if(onMyPosts, mine => mine.where(isOnMyPost(db, caller)))
        .limit(OPEN_COUNT_MAX)
        .as('open'),
    )
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** Zero while nothing rings. */
const checksumOf = (ringing: RingingFlag[]) =>
  crc32(ringing.map(flag => flag.id).join());

/**
 * Lets a locked phone hear of a flag at once, for one request a minute. It reads
 * the database, since the flag may come from another server or from time alone.
 */
export async function waitForRinging(
  readRinging: () => Promise<RingingFlag[]>,
  { since, waitSec }: { since?: string; waitSec: number },
  isAwaited: () => boolean,
) {
  const [, heard = 0] = readSince(since);
  for (let waited = 0; since && waited < waitSec && isAwaited(); waited++) {
    if (checksumOf(await readRinging()) !== heard) {
      return;
    }
    await delay(SECOND);
  }
}

export async function summariseFlags(
  db: Db,
  caller: Caller,
  since: string | undefined,
  now: number,
): Promise<FlagSummary> {
  const { flagsVersion } = await readCounters(db, caller.agencyId);
  const [seenVersion = flagsVersion] = readSince(since);
  const raised =
    seenVersion < flagsVersion
      ? await flagsOf(db, caller)
          .where('raisedVersion', '>', seenVersion)
          .where('raisedVersion', '<=', flagsVersion)
          .where('flags.state', 'not in', ['acknowledged', 'resolved'])
          .where(concerns(db, caller))
          .orderBy('raisedVersion', 'desc')
          .limit(RAISED_MAX_ITEMS)
          .execute()
      : [];
  const ringing = await loadRinging(db, caller, now);
  const checksum = checksumOf(ringing);
  return {
    openCount: await countOpen(db, caller, false),
    myOpenCount: await countOpen(db, caller, true),
    cursor: checksum ? `${flagsVersion}.${checksum}` : String(flagsVersion),
    raised: raised.map(toFlag),
    ringing,
  };
}
