import { Kysely, type Dialect, type KyselyPlugin } from 'kysely';
import type { Ddl } from './ddl';
import { migrate, type SchemaVersions } from './migrate';
import type { Db, Tables } from './types';
import { createScopedWrites, type Locking, type Write } from './writeScopes';

export interface Database {
  /** Sees what is committed, at times just before it is on disk. It never waits. */
  read: Db;
  /**
   * Runs `job` all or nothing, and resolves once it is on disk. It runs alone
   * across every server, so a check inside it cannot be raced. A job should
   * await nothing but `tx`.
   *
   * One that names its agency lets other agencies' jobs run beside it. What it
   * checks across agencies needs a unique index: on tripping one it runs again, alone.
   */
  write: Write;
  /** The same, for a long job: those that `write` has waiting go first. */
  writeUnhurried: Write;
  /** Resolves once all that `read` has seen is on disk. */
  flush(): Promise<void>;
  /** Tells when jobs that could see one another's work have been undone together. */
  onRollback(listener: () => void): void;
  close(): Promise<void>;
}

export interface Connections extends Locking {
  reader: Dialect;
  writer: Dialect;
  /** Runs under the write lock, before the first commit and its sync. */
  recover?(): Promise<void>;
  afterClose?(): Promise<void>;
  ddl: Ddl;
}

/** A write through `read` would pass by the queue, its lock and its sync. */
const selectsOnly: KyselyPlugin = {
  transformQuery({ node }) {
    if (node.kind !== 'SelectQueryNode') {
      throw new Error('database.read only selects. Use database.write.');
    }
    return node;
  },
  transformResult: async ({ result }) => result,
};

/** Opens the database and brings its tables up to date. */
export async function openDatabase(
  connections: Connections,
  versions: SchemaVersions,
) {
  const read = new Kysely<Tables>({
    dialect: connections.reader,
    plugins: [selectsOnly],
  });
  const writer = new Kysely<Tables>({ dialect: connections.writer });
  const { finished, ...writing } = createScopedWrites(writer, connections);
  const database: Database = {
    read,
    ...writing,
    flush: () =>
      writing.write(
        async () => {},
        () => [],
      ),
    async close() {
      await finished();
      await read.destroy();
      await writer.destroy();
      await connections.afterClose?.();
    },
  };
  try {
    await database.write(async tx => {
      await connections.recover?.();
      await migrate(tx, connections.ddl, versions);
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
