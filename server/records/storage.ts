import { openDatabase, type Database } from '../platform/db/database';
import { connectPostgres } from '../platform/db/postgres';
import { connectSqlite } from '../platform/db/sqlite';
import { databaseFileIn } from '../platform/storage/dataDir';
import { makePrivateFolder } from '../platform/storage/durableFiles';
import { SCHEMA_VERSIONS } from './schema/versions';

export const openSqlite = (file: string) =>
  openDatabase(connectSqlite(file), SCHEMA_VERSIONS);

export const openPostgres = (url: string) =>
  openDatabase(connectPostgres(url), SCHEMA_VERSIONS);

export interface StorageSettings {
  dataDir: string;
  databaseUrl?: string | undefined;
}

export async function openStorage({ dataDir, databaseUrl }: StorageSettings) {
  await makePrivateFolder(dataDir).catch((error: Error) => {
    throw new Error(`DATA_DIR cannot be used: ${error.message}`);
  });
  return databaseUrl
    ? openPostgres(databaseUrl)
    : openSqlite(databaseFileIn(dataDir));
}

export async function withStorage<Result>(
  settings: StorageSettings,
  work: (database: Database) => Promise<Result>,
) {
  const database = await openStorage(settings);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
