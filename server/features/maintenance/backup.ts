import { existsSync } from 'node:fs';
import { copyFile, readdir, writeFile } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  databaseFileIn,
  existingDatabaseFile,
  photosIn,
} from '../../platform/storage/dataDir';
import { publishDurably } from '../../platform/storage/durableFiles';

/** Not the live file's name, so a backup can never overwrite a database in use. */
const snapshotIn = (backupDir: string) => join(backupDir, 'backup.sqlite');

const entriesOf = async (folder: string) =>
  existsSync(folder) ? readdir(folder, { recursive: true }) : [];

/** Photos never change, so one that is already there is skipped. Returns the count. */
async function copyNewPhotos(fromDir: string, toDir: string) {
  const missing = (await entriesOf(photosIn(fromDir))).filter(
    path => path.endsWith('.jpg') && !existsSync(join(photosIn(toDir), path)),
  );
  for (const path of missing) {
    await publishDurably(join(photosIn(toDir), path), draft =>
      copyFile(join(photosIn(fromDir), path), draft),
    );
  }
  return missing.length;
}

function withReadOnly<Result>(
  file: string,
  work: (connection: Sqlite.Database) => Result,
) {
  const connection = new Sqlite(file, { readonly: true });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

/** Safe while the server runs. If it is cut short, the previous backup stands. */
export async function backUp(dataDir: string, backupDir: string) {
  const file = existingDatabaseFile(dataDir);
  if ((resolve(backupDir) + sep).startsWith(resolve(dataDir) + sep)) {
    throw new Error('Choose a backup folder outside DATA_DIR.');
  }
  let newPhotos = 0;
  await publishDurably(snapshotIn(backupDir), async draft => {
    await writeFile(draft, '', { mode: 0o600 });
    withReadOnly(file, live => live.prepare('vacuum into ?').run(draft));
    // A photo is on disk before its row, so this finds all that the snapshot names.
    newPhotos = await copyNewPhotos(dataDir, backupDir);
  });
  return { newPhotos };
}

function isSound(snapshot: string) {
  try {
    return withReadOnly(
      snapshot,
      copy =>
        copy.pragma('integrity_check', { simple: true }) === 'ok' &&
        !!copy.prepare('select version from "schemaVersions"').get(),
    );
  } catch {
    return false;
  }
}

export async function restore(backupDir: string, dataDir: string) {
  const snapshot = snapshotIn(backupDir);
  if (!existsSync(snapshot)) {
    throw new Error(`There is no backup in ${backupDir}.`);
  }
  if ((await entriesOf(dataDir)).length > 0) {
    throw new Error(`${dataDir} is not empty. Restore into an empty DATA_DIR.`);
  }
  if (!isSound(snapshot)) {
    throw new Error(`${snapshot} is damaged, so nothing was restored.`);
  }
  const photos = await copyNewPhotos(backupDir, dataDir);
  await publishDurably(databaseFileIn(dataDir), draft =>
    copyFile(snapshot, draft),
  );
  return { photos };
}
