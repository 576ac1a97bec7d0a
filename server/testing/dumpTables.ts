import { sql } from 'kysely';
import type { Database } from '../platform/db/database';

/** Every row of every table, in an order that is the same on both databases. */
export async function dumpTables({ read }: Database) {
  const rowsOf = <Row>(query: string) =>
    read
      .selectFrom(sql.raw<Row>(`(${query})`).as('found'))
      .selectAll()
      .execute();
  const tables = await rowsOf<{ name: string }>(
    'select tablename as name from pg_tables where schemaname = current_schema()',
  ).catch(() =>
    rowsOf<{ name: string }>(
      "select name from sqlite_schema where type = 'table'",
    ),
  );
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const rows = await rowsOf(`select * from "${name}"`);
    dump[name] = rows.map(row => JSON.stringify(row)).sort();
  }
  return dump;
}
