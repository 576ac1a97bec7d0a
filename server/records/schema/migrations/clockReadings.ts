import type { Tx } from '../../../platform/db/types';

async function addSparseInstant(tx: Tx, table: string, column: string) {
  await tx.schema.alterTable(table).addColumn(column, 'bigint').execute();
  await tx.schema
    .createIndex(`${table}_${column}`)
    .on(table)
    .column(column)
    .where(column, 'is not', null)
    .execute();
}

/** Dates what rests on the server's clock, so that it is found if the clock was ahead. */
export async function addClockReadings(tx: Tx) {
  await addSparseInstant(tx, 'judgings', 'clockReadAt');
  await tx
    .updateTable('judgings')
    .from('shifts')
    .set(eb => ({ clockReadAt: eb.fn.coalesce('closedAt', 'endAt') }))
    .whereRef('shifts.key', '=', 'judgings.shiftKey')
    .where(eb => eb.or({ status: 'missed', closedBy: 'auto' }))
    .execute();

  await addSparseInstant(tx, 'shifts', 'breachShrankAt');
  await tx
    .withTables<{ shifts: { breachShrank: number } }>()
    .updateTable('shifts')
    .set(eb => ({ breachShrankAt: eb.ref('startAt') }))
    .where('breachShrank', '=', 1)
    .execute();
  await tx.schema.alterTable('shifts').dropColumn('breachShrank').execute();
}
