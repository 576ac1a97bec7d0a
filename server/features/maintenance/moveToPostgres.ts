import { rename } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { sql, type Kysely } from 'kysely';
import type { Tx } from '../../platform/db/types';
import { existingDatabaseFile } from '../../platform/storage/dataDir';
import { withStorage } from '../../records/storage';

type Row = Record<string, unknown>;
type AnyTables = Kysely<Record<string, Row>>;

const ROWS_PER_INSERT = 500;

/** Fails while a server has the file open, and keeps one from opening it. */
function openAlone(file: string) {
  const source = new Sqlite(file, { timeout: 0 });
  try {
    source.pragma('locking_mode = EXCLUSIVE');
    source.exec('begin exclusive; commit');
    return source;
  } catch (cause) {
    source.close();
    throw new Error('The database is in use. Stop the server first.', {
      cause,
    });
  }
}

async function copyTable(
  source: Sqlite.Database,
  tx: AnyTables,
  table: string,
) {
  // Migrations put rows in a few tables.
  if (await tx.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
    await tx.deleteFrom(table).execute();
  }
  let count = 0;
  let rows: Row[] = [];
  const flush = async () => {
    await tx.insertInto(table).values(rows).execute();
    count += rows.length;
    rows = [];
  };
  for (const row of source
    .prepare<[], Row>(`select * from "${table}"`)
    .iterate()) {
    if (rows.push(row) === ROWS_PER_INSERT) {
      await flush();
    }
  }
  if (rows.length > 0) {
    await flush();
  }
  return count;
}

/** Makes self-numbering keys go on from the copied rows. */
export async function advanceSequences(tx: Tx) {
  const { rows } = await sql<{ table: string; column: string }>`
    select table_name as table, column_name as column
    from information_schema.columns
    where table_schema = current_schema() and column_default like 'nextval%'
  `.execute(tx);
  for (const { table, column } of rows) {
    await sql`
      select setval(pg_get_serial_sequence(${`"${table}"`}, ${column}), max(${sql.id(column)}))
      from ${sql.table(table)}
    `.execute(tx);
  }
}

async function copyAll(source: Sqlite.Database, tx: Tx) {
  if (
    await tx.selectFrom('agencies').select('id').limit(1).executeTakeFirst()
  ) {
    throw new Error(
      'The PostgreSQL database already holds an agency. Use an empty one.',
    );
  }
  // In order of creation, so that a row's references are there before it.
  const tables = source
    .prepare<[], string>(
      `select name from sqlite_schema
       where type = 'table' and name not like 'sqlite%' order by rowid`,
    )
    .pluck()
    .all();
  let rows = 0;
  for (const table of tables) {
    rows += await copyTable(source, tx as unknown as AnyTables, table);
  }
  await advanceSequences(tx);
  return rows;
}

/** Copies every row or none. The old file is then set aside, so no server uses it by mistake. */
export async function moveToPostgres(dataDir: string, databaseUrl: string) {
  const file = existingDatabaseFile(dataDir);
  // Opening it brings it to the version that PostgreSQL is about to get.
  await withStorage({ dataDir }, async () => {});
  const source = openAlone(file);
  const rows = await withStorage({ dataDir, databaseUrl }, target =>
    target.write(tx => copyAll(source, tx)),
  ).finally(() => source.close());
  const keptAs = `${file}.moved`;
  await rename(file, keptAs);
  return { rows, keptAs };
}
