import { prepareForList, type List } from '../db/prepared';
import type { Db } from '../db/tables';
import { refusal } from '../http/errors';

type Counter = 'liveNo' | 'flagsNo';

const raiserOf = (counter: Counter) =>
  prepareForList('text', (tx, agencyIds: List<string>) =>
    tx
      .insertInto('changeCounters')
      .columns(['agencyId', 'liveNo', 'flagsNo'])
      .expression(
        tx
          .selectFrom('agencies')
          .select(eb => [
            'id',
            eb.lit(Number(counter === 'liveNo')).as('liveNo'),
            eb.lit(Number(counter === 'flagsNo')).as('flagsNo'),
          ])
          .where('id', 'in', agencyIds),
      )
      .onConflict(conflict =>
        conflict.column('agencyId').doUpdateSet(eb => ({
          [counter]: eb(`changeCounters.${counter}`, '+', 1),
        })),
      )
      .returning(['agencyId', 'liveNo', 'flagsNo']),
  );

const RAISERS = { liveNo: raiserOf('liveNo'), flagsNo: raiserOf('flagsNo') };

/** Raises one counter of each agency, and returns the new values. */
export async function raiseCounters(
  tx: Db,
  counter: Counter,
  agencyIds: string[],
) {
  const raised = await RAISERS[counter](tx, [...new Set(agencyIds)]);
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
