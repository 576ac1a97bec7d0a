import { existsSync } from 'node:fs';
import { cleanSignInName } from '@guard/core/schemas/member';
import { formatInstant } from '@guard/core/time/calendar';
import { backUp } from '../features/maintenance/backup';
import type { CopiedPhotos } from '../features/maintenance/copyPhotos';
import { moveToPostgres } from '../features/maintenance/moveToPostgres';
import { restore } from '../features/maintenance/restore';
import {
  existingSnapshotsIn,
  type Snapshot,
} from '../features/maintenance/snapshots';
import { systemClock } from '../platform/scheduling/clock';
import {
  databaseFileIn,
  existingDatabaseFile,
} from '../platform/storage/dataDir';
import { createInvites, createSetUpLink } from '../records/links';
import { memberSigningInAs } from '../records/memberIdentity';
import { claimPurpose } from '../records/purpose';
import { withStorage } from '../records/storage';
import { originOf, type Settings } from './settings';

// Each command returns what it prints.

export const setUpLinkCommand = (settings: Settings) =>
  withStorage(settings, async database => {
    const { link } = await database.write(tx =>
      createSetUpLink(tx, originOf(settings), systemClock.now()),
    );
    return link;
  });

export async function inviteLinkCommand(settings: Settings, name: string) {
  if (!settings.databaseUrl) {
    existingDatabaseFile(settings.dataDir);
  }
  const [invite] = await withStorage(settings, database =>
    database.write(async tx => {
      const member = await memberSigningInAs(tx, cleanSignInName(name));
      if (!member) {
        const kind = name.includes('@') ? 'e-mail address' : 'mobile number';
        throw new Error(`No member has the ${kind} ${name}.`);
      }
      const operator = { agencyId: member.agencyId, memberId: null };
      const now = systemClock.now();
      return createInvites(tx, operator, [member], originOf(settings), now);
    }),
  );
  return invite!.link;
}

function assertEmbedded({ databaseUrl }: Settings) {
  if (databaseUrl) {
    throw new Error(
      'DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore, and copy the photos folder in DATA_DIR.',
    );
  }
}

const describe = ({ number, takenAt }: Snapshot) =>
  `${number} from ${formatInstant(takenAt, 'UTC', 'YYYY-MM-DD HH:mm')} UTC`;

const withMissing = (summary: string, { missing }: CopiedPhotos) =>
  [summary, ...missing.map(file => `Missing photo: ${file}`)].join('\n');

export async function backupCommand(settings: Settings, folder: string) {
  assertEmbedded(settings);
  const now = systemClock.now();
  const { snapshot, photos } = await backUp(settings.dataDir, folder, now);
  return withMissing(
    `Backed up the database to ${folder}. New photos: ${photos.copied}. Snapshot: ${snapshot.number}.`,
    photos,
  );
}

export const snapshotsCommand = async (_: Settings, folder: string) =>
  (await existingSnapshotsIn(folder)).map(describe).join('\n');

export async function restoreCommand(
  settings: Settings,
  folder: string,
  options: { snapshot?: string },
) {
  assertEmbedded(settings);
  const { dataDir } = settings;
  const { snapshot, photos } = await restore(folder, dataDir, options.snapshot);
  return withMissing(
    `Restored the database to ${dataDir}. Photos: ${photos.copied}. Snapshot: ${describe(snapshot)}. Everyone must sign in again.`,
    photos,
  );
}

export async function moveCommand({ dataDir, databaseUrl }: Settings) {
  if (!databaseUrl) {
    throw new Error(
      'Set DATABASE_URL to the empty PostgreSQL database to fill.',
    );
  }
  const { rows, keptAs } = await moveToPostgres(dataDir, databaseUrl);
  return `Moved ${rows} rows to PostgreSQL. The old database is kept as ${keptAs}.`;
}

/** The demo has a folder of its own, and will not empty one that holds real data. */
export async function demoSettings(settings: Settings) {
  const dataDir = `${settings.dataDir}-demo`;
  if (existsSync(databaseFileIn(dataDir))) {
    await withStorage({ dataDir }, database => claimPurpose(database, 'demo'));
  }
  return { ...settings, dataDir, databaseUrl: undefined, demo: true };
}
