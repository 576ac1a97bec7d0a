import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { advanceSequences } from '../../../features/maintenance/moveToPostgres';
import { postgresDdl, sqliteDdl } from '../../../platform/db/ddl';
import { migrate } from '../../../platform/db/migrate';
import { databaseFileIn } from '../../../platform/storage/dataDir';
import { makePrivateFolder } from '../../../platform/storage/durableFiles';
import { createSharedStorage } from '../../../testing/sharedStorage';
import { SCHEMA_VERSIONS } from '../versions';

/** A database as its release left it, which this program has not yet opened. */
export async function storageAtVersion(
  version: number,
  stored: Record<string, any[]>,
) {
  const storage = await createSharedStorage();
  const connectionString = storage.env.DATABASE_URL;
  await makePrivateFolder(storage.dataDir);
  const db = new Kysely<any>({
    dialect: connectionString
      ? new PostgresDialect({ pool: new pg.Pool({ connectionString }) })
      : new SqliteDialect({
          database: new Sqlite(databaseFileIn(storage.dataDir)),
        }),
  });
  await migrate(
    db,
    connectionString ? postgresDdl : sqliteDdl,
    SCHEMA_VERSIONS.slice(0, version),
  );
  const pings = stored.pings!.map(ping => ({
    ...ping,
    id: Buffer.from(ping.id, 'hex'),
  }));
  const tables = { ...stored, pings, schemaVersions: [] };
  for (const [table, rows] of Object.entries(tables)) {
    if (rows.length > 0) {
      await db.insertInto(table).values(rows).execute();
    }
  }
  if (connectionString) {
    await advanceSequences(db);
  }
  await db.destroy();
  return storage;
}
