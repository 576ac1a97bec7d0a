import { existsSync } from 'node:fs';
import { chmod, copyFile, readdir } from 'node:fs/promises';
import { databaseFileIn } from '../../platform/storage/dataDir';
import { publishDurably } from '../../platform/storage/durableFiles';
import { copyPhotos } from './copyPhotos';
import { existingSnapshotsIn } from './snapshots';
import { withSqliteFile } from './sqliteFile';

const isSound = (file: string) =>
  withSqliteFile(
    file,
    copy =>
      copy.pragma('integrity_check', { simple: true }) === 'ok' &&
      !!copy.prepare('select version from "schemaVersions"').get(),
  ).catch(() => false);

async function soundSnapshot(backupDir: string, number?: string) {
  const snapshot = (await existingSnapshotsIn(backupDir)).findLast(
    each => number === undefined || each.number === Number(number),
  );
  const advice =
    'List the snapshots with the snapshots command, and give the number of one to --snapshot.';
  if (!snapshot) {
    throw new Error(
      `There is no snapshot ${number} in ${backupDir}. ${advice}`,
    );
  }
  if (!(await isSound(snapshot.file))) {
    throw new Error(
      `${snapshot.file} is damaged, so nothing was restored. ${advice}`,
    );
  }
  return snapshot;
}

/** Any of them may have been ended or spent since the snapshot. */
const endSessionsAndLinks = (file: string) =>
  withSqliteFile(
    file,
    copy => void copy.exec('delete from sessions; delete from links'),
    { readonly: false },
  );

/** Fills an empty data folder from the snapshot with that number, or the newest. */
export async function restore(
  backupDir: string,
  dataDir: string,
  number?: string,
) {
  if (existsSync(dataDir) && (await readdir(dataDir)).length > 0) {
    throw new Error(`${dataDir} is not empty. Restore into an empty DATA_DIR.`);
  }
  const snapshot = await soundSnapshot(backupDir, number);
  const photos = await copyPhotos(snapshot.file, backupDir, dataDir);
  await publishDurably(databaseFileIn(dataDir), async draft => {
    await copyFile(snapshot.file, draft);
    // An archived backup may be read-only.
    await chmod(draft, 0o600);
    await endSessionsAndLinks(draft);
  });
  return { snapshot, photos };
}
