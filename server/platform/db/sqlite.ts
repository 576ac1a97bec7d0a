import { closeSync, openSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteDialect } from 'kysely';
import type { Connections } from './database';
import { sqliteDdl } from './ddl';
import { manageWal } from './sqliteWal';
import { withStatementCache } from './sqliteStatements';

export function connectSqlite(file: string): Connections {
  // SQLite gives its WAL files the permissions of this one.
  closeSync(openSync(file, 'a', 0o600));
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('temp_store = MEMORY');
  const writer = withStatementCache(connection);
  const spare = withStatementCache(new Sqlite(file, { readonly: true }));
  // Any other connection loses its whole page cache at each commit.
  const reader = {
    prepare: (text: string) =>
      (writer.inTransaction ? spare : writer).prepare(text),
    close: spare.close,
  };
  return {
    writer: new SqliteDialect({ database: writer }),
    reader: new SqliteDialect({ database: reader }),
    begin: CompiledQuery.raw('begin immediate'),
    ...manageWal(connection),
    ddl: sqliteDdl,
  };
}
