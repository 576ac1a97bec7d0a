import { Kysely, type CompiledQuery, type Dialect } from 'kysely';
import type { DialectWords } from './dialect';
import { migrate } from './migrate';
import type { Db, Tables } from './tables';
import { createWriteQueue, type Write } from './writeQueue';

export interface Database {
  /** Sees what is committed, and never waits for a write. */
  read: Db;
  /**
   * Runs `job` all or nothing, and resolves once it is on disk. Jobs run one
   * at a time across every server, so a check inside one cannot be raced.
   * A job should await nothing but `tx`.
   */
  write: Write;
  close(): Promise<void>;
}

export interface Connections {
  reader: Dialect;
  writer: Dialect;
  /** Starts a transaction and takes the write lock. */
  begin: CompiledQuery;
  words: DialectWords;
}

/** Opens the database and brings its tables up to date. */
export async function openDatabase(connections: Connections) {
  const read = new Kysely<Tables>({ dialect: connections.reader });
  const writer = new Kysely<Tables>({ dialect: connections.writer });
  const { write, finished } = createWriteQueue(writer, connections.begin);
  const database: Database = {
    read,
    write,
    async close() {
      await finished();
      await read.destroy();
      await writer.destroy();
    },
  };
  try {
    await write(tx => migrate(tx, connections.words));
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
