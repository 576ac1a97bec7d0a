import type { Tx } from '../../../platform/db/types';

export async function addBacklog(tx: Tx) {
  const shifts = tx.schema.alterTable('shifts');
  await shifts.addColumn('queuedUntil', 'bigint').execute();
  await shifts.addColumn('backlogBeganAt', 'bigint').execute();
}
