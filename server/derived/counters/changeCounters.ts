import { prepareForList, type List } from '../../platform/db/prepared';
import type { Tx } from '../../platform/db/types';

type Counter = 'liveVersion' | 'flagsVersion';

const prepareIncrement = (counter: Counter) =>
  prepareForList('text', (tx: Tx, agencyIds: List<string>) =>
    tx
      .insertInto('changeCounters')
      .columns(['agencyId', 'liveVersion', 'flagsVersion'])
      .expression(
        tx
          .selectFrom('agencies')
          .select(eb => [
            'id',
            eb.lit(Number(counter === 'liveVersion')).as('liveVersion'),
            eb.lit(Number(counter === 'flagsVersion')).as('flagsVersion'),
          ])
          .where('id', 'in', agencyIds),
      )
      .onConflict(conflict =>
        conflict.column('agencyId').doUpdateSet(eb => ({
          [counter]: eb(`changeCounters.${counter}`, '+', 1),
        })),
      )
      .returning(['agencyId', 'liveVersion', 'flagsVersion']),
  );

const INCREMENTS = {
  liveVersion: prepareIncrement('liveVersion'),
  flagsVersion: prepareIncrement('flagsVersion'),
};

/** Raises one counter of each agency, and returns the new values. */
export async function incrementCounters(
  tx: Tx,
  counter: Counter,
  agencyIds: string[],
) {
  const raised = await INCREMENTS[counter](tx, [...new Set(agencyIds)]);
  return new Map(raised.map(row => [row.agencyId, row[counter]]));
}
