import type { Db } from '../db/tables';
import { refusal } from '../http/errors';

type Counter = 'liveNo' | 'flagsNo';

/** Raises one counter of each agency, and returns the new values. */
export async function raiseCounters(
  tx: Db,
  counter: Counter,
  agencyIds: string[],
) {
  if (agencyIds.length === 0) {
    return new Map<string, number>();
  }
  const first = { liveNo: 0, flagsNo: 0, [counter]: 1 };
  const raised = await tx
    .insertInto('changeCounters')
    .values([...new Set(agencyIds)].map(agencyId => ({ agencyId, ...first })))
    .onConflict(conflict =>
      conflict.column('agencyId').doUpdateSet(eb => ({
        [counter]: eb(`changeCounters.${counter}`, '+', 1),
      })),
    )
    .returningAll()
    .execute();
  return new Map(raised.map(row => [row.agencyId, row[counter]]));
}

/** Read these before the rows they count: a change between is then sent twice, not lost. */
export async function readCounters(db: Db, agencyId: string) {
  const { setupVersion, liveNo, flagsNo } = await db
    .selectFrom('agencies')
    .leftJoin('changeCounters', 'changeCounters.agencyId', 'agencies.id')
    .select(['setupVersion', 'liveNo', 'flagsNo'])
    .where('agencies.id', '=', agencyId)
    .executeTakeFirstOrThrow();
  return { setupVersion, liveNo: liveNo ?? 0, flagsNo: flagsNo ?? 0 };
}

/** The numbers in a poll's cursor; none on a first poll. */
export function readSince(since: string | undefined) {
  if (since && !/^\d{1,15}(\.\d{1,15})?$/.test(since)) {
    throw refusal('invalid', 'That cursor is not from this call.', 'since');
  }
  return since ? since.split('.').map(Number) : [];
}
