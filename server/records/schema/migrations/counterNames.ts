import type { Tx } from '../../../platform/db/types';

export async function renameCounters(tx: Tx) {
  for (const [table, from, to] of [
    ['changeCounters', 'liveNo', 'liveVersion'],
    ['changeCounters', 'flagsNo', 'flagsVersion'],
    ['judgings', 'liveNo', 'liveVersion'],
    ['judgings', 'leftMapNo', 'removedVersion'],
    ['flags', 'raisedNo', 'raisedVersion'],
  ] as const) {
    await tx.schema.alterTable(table).renameColumn(from, to).execute();
  }
}
