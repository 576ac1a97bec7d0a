import { existsSync } from 'node:fs';
import { join } from 'node:path';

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
