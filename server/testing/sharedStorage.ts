import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { photosIn } from '../platform/storage/dataDir';
import { createPhotoStore } from '../platform/storage/photoStore';
import { openStorage } from '../records/storage';
import { createPostgresSchema, postgresUrl } from './testDatabase';

/** An empty folder that is removed when the test ends. */
export async function folderForTest() {
  const folder = await mkdtemp(join(tmpdir(), 'guard-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A database on disk and a photo folder, which several servers can open. */
export async function createSharedStorage({ embedded = false } = {}) {
  const dataDir = join(await folderForTest(), 'data');
  const databaseUrl =
    postgresUrl && !embedded
      ? await createPostgresSchema(postgresUrl)
      : undefined;
  return storageAt(dataDir, databaseUrl);
}

export function storageAt(dataDir: string, databaseUrl?: string) {
  async function open() {
    const database = await openStorage({ dataDir, databaseUrl });
    onTestFinished(() => database.close());
    return database;
  }
  return {
    dataDir,
    /** The settings that point the command at it. */
    env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl ?? '' },
    open,
    /** The options that point a test server at it. */
    serverOptions: async () => ({
      database: await open(),
      photos: createPhotoStore(photosIn(dataDir)),
    }),
  };
}
