import type { Db } from '../platform/db/types';
import { refusal } from '../platform/http/errors';

/** Read these before the rows they count: a change between is then sent twice, not lost. */
export async function readCounters(db: Db, agencyId: string) {
  const { setupVersion, liveVersion, flagsVersion } = await db
    .selectFrom('agencies')
    .leftJoin('changeCounters', 'changeCounters.agencyId', 'agencies.id')
    .select(['setupVersion', 'liveVersion', 'flagsVersion'])
    .where('agencies.id', '=', agencyId)
    .executeTakeFirstOrThrow();
  return {
    setupVersion,
    liveVersion: liveVersion ?? 0,
    flagsVersion: flagsVersion ?? 0,
  };
}

/** The numbers in a poll's cursor; none on a first poll. */
export function readSince(since: string | undefined) {
  if (since && !/^\d{1,15}(\.\d{1,15})?$/.test(since)) {
    throw refusal('invalid', 'That cursor is not from this call.', 'since');
  }
  return since ? since.split('.').map(Number) : [];
}
