import { closeSync, openSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { openDatabase } from './database';
import { sqliteWords } from './dialect';

export const IN_MEMORY = ':memory:';

/** Kysely prepares every query anew, which costs more than running most of them. */
function withStatementCache(connection: Sqlite.Database) {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    maxSize: 1_000_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: text => connection.prepare(text),
  });
  return new SqliteDialect({
    database: {
      prepare: text => statements.memo(text),
      close: () => connection.close(),
      get inTransaction() {
        return connection.inTransaction;
      },
    },
  });
}

export function openSqlite(file: string) {
  const onDisk = file !== IN_MEMORY;
  if (onDisk) {
    // SQLite gives its log files the permissions of this one.
    closeSync(openSync(file, 'a', 0o600));
  }
  const writer = new Sqlite(file);
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  // A shift's pages are rewritten every minute, so a longer log copies far fewer.
  writer.pragma('wal_autocheckpoint = 16000');
  writer.pragma('foreign_keys = ON');
  writer.pragma('temp_store = MEMORY');
  return openDatabase({
    writer: withStatementCache(writer),
    reader: withStatementCache(
      onDisk ? new Sqlite(file, { readonly: true }) : writer,
    ),
    begin: CompiledQuery.raw('begin immediate'),
    words: sqliteWords,
  });
}
