import { sql } from 'kysely';
import type { Database } from '../platform/db/database';

/** Every row of every table, in an order that is the same on both databases. */
export async function dumpTables({ read }: Database) {
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = current_schema()`
    .execute(read)
    .catch(() =>
      sql<{
        name: string;
      }>`select name from sqlite_schema where type = 'table'`.execute(read),
    );
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(read);
    dump[name] = rows.map(row => JSON.stringify(row)).sort();
  }
  return dump;
}
