import { existsSync } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';
import { existingDatabaseFile, photosIn } from '../../platform/storage/dataDir';
import {
  makePrivateFolder,
  publishDurably,
  removeDraftsIn,
} from '../../platform/storage/durableFiles';
import { copyPhotos } from './copyPhotos';
import { nextSnapshot, outdated, snapshotsIn } from './snapshots';
import { withSqliteFile } from './sqliteFile';

/** Made at an installation's first start and never changed, so it tells two apart. */
const signingSecretOf = (file: string) =>
  withSqliteFile(file, connection =>
    connection
      .prepare("select value from installation where name = 'signingSecret'")
      .pluck()
      .get(),
  );

async function assertOwnFolder(database: string, backupDir: string) {
  const own = await signingSecretOf(database);
  for (const { file } of await snapshotsIn(backupDir)) {
    // One that is damaged must not stop the next from being made.
    const secret = await signingSecretOf(file).catch(() => undefined);
    if (secret && secret !== own) {
      throw new Error(
        `${backupDir} holds another installation's backup, so nothing was written. If DATA_DIR was lost, restore it from there. Otherwise, choose another folder.`,
      );
    }
  }
}

/** SQLite's lock is the system's, so it goes with a process that is killed. */
const aloneIn = <Result>(backupDir: string, work: () => Promise<Result>) =>
  withSqliteFile(
    join(backupDir, 'backup.lock'),
    lock => {
      try {
        lock.exec('pragma journal_mode = memory; begin exclusive');
      } catch (cause) {
        throw (cause as { code?: string }).code === 'SQLITE_BUSY'
          ? new Error(`Another backup to ${backupDir} is under way.`)
          : cause;
      }
      return work();
    },
    { timeout: 0 },
  );

async function removeDrafts(backupDir: string) {
  await removeDraftsIn(backupDir);
  const photos = photosIn(backupDir);
  const entries = existsSync(photos)
    ? await readdir(photos, { withFileTypes: true })
    : [];
  for (const folder of entries.filter(entry => entry.isDirectory())) {
    await removeDraftsIn(join(photos, folder.name));
  }
}

/** Adds a snapshot while the server runs. If it is cut short, the earlier ones stand. */
export async function backUp(dataDir: string, backupDir: string, now: number) {
  const database = existingDatabaseFile(dataDir);
  if ((resolve(backupDir) + sep).startsWith(resolve(dataDir) + sep)) {
    throw new Error('Choose a backup folder outside DATA_DIR.');
  }
  await makePrivateFolder(backupDir);
  return aloneIn(backupDir, async () => {
    await assertOwnFolder(database, backupDir);
    await removeDrafts(backupDir);
    const earlier = await snapshotsIn(backupDir);
    const snapshot = nextSnapshot(backupDir, earlier, now);
    const photos = await publishDurably(snapshot.file, async draft => {
      await writeFile(draft, '', { mode: 0o600 });
      await withSqliteFile(database, live =>
        live.prepare('vacuum into ?').run(draft),
      );
      return copyPhotos(draft, dataDir, backupDir);
    });
    for (const { file } of outdated([...earlier, snapshot])) {
      await rm(file);
    }
    return { snapshot, photos };
  });
}
