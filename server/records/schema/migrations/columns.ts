import { sql, type ColumnDefinitionBuilder } from 'kysely';
import type { Ddl } from '../../../platform/db/ddl';
import type { Tx } from '../../../platform/db/types';

type Column = ColumnDefinitionBuilder;

export const required = (column: Column) => column.notNull();

export const primaryKey = (column: Column) => column.notNull().primaryKey();

export const counter = (column: Column) => column.notNull().defaultTo(0);

/** A required reference to `table.column`. */
export const belongsTo = (target: string) => (column: Column) =>
  column.notNull().references(target);

export const addIndex = (tx: Tx, table: string, columns: string[]) =>
  tx.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();

export async function makeAppendOnly(tx: Tx, ddl: Ddl, table: string) {
  for (const statement of ddl.appendOnly(table)) {
    await sql.raw(statement).execute(tx);
  }
}
