import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from '../db/database';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';
import { makePrivateFolder } from './durableFiles';

export interface StorageSettings {
  dataDir: string;
  databaseUrl?: string | undefined;
}

export const databaseFileIn = (dataDir: string) =>
  join(dataDir, 'guard-attendance.sqlite');

export const photosIn = (folder: string) => join(folder, 'photos');

export function existingDatabaseFile(dataDir: string) {
  const file = databaseFileIn(dataDir);
  if (!existsSync(file)) {
    throw new Error(`There is no database in ${dataDir}. Check DATA_DIR.`);
  }
  return file;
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
