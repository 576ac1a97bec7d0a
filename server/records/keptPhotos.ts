// A photo is kept exactly while a row names it. Both halves of that rule are
// decided under the write lock, so they hold across requests and servers.
import { MINUTE } from '@guard/core/time/units';
import type { Database } from '../platform/db/database';
import type { Db, Tx } from '../platform/db/types';
import type { Clock } from '../platform/scheduling/clock';
import type { PhotoStore } from '../platform/storage/photoStore';

interface Stores {
  database: Database;
  photos: PhotoStore;
}

/** Every column that names a photo. */
export const PHOTO_COLUMNS = [
  ['attendanceEvents', 'selfiePath'],
  ['attempts', 'selfiePath'],
  ['members', 'referencePhotoPath'],
  ['faceReferences', 'photoPath'],
] as const;

async function isNamed(db: Db, path: string) {
  for (const [table, column] of PHOTO_COLUMNS) {
    const rows = db.selectFrom(table).select('id').where(column, '=', path);
    if (await rows.limit(1).executeTakeFirst()) {
      return true;
    }
  }
  return false;
}

/**
 * An unhurried job is the first of its commit, so it sees nothing that may yet be
 * undone. It names no agency, since another may be storing the same picture.
 */
const removeUnlessNamed = ({ database, photos }: Stores, path: string) =>
  database.writeUnhurried(async tx =>
    (await isNamed(tx, path)) ? photos.confirm(path) : photos.remove(path),
  );

/** Tidying up never changes an answer: the photo stays pending, for the sweep. */
const leaveToSweep = () => {};

/** Puts a photo on disk for a write that is about to name it. */
export async function stagePhoto(stores: Stores, jpeg: Buffer) {
  const { database, photos } = stores;
  const path = await photos.save(jpeg);

  async function tidyUp(isKnownNamed: boolean) {
    if (isKnownNamed || (await isNamed(database.read, path))) {
      await photos.confirm(path);
    } else {
      await removeUnlessNamed(stores, path);
    }
  }

  return {
    path,
    /** Call it in the write job: a refused request with the same photo may have removed it. */
    async ensureOnDisk() {
      if (!photos.has(path)) {
        await photos.save(jpeg);
      }
    },
    /** Call it once the write is over, however that went. */
    finish: ({ isKnownNamed = false } = {}) =>
      tidyUp(isKnownNamed).catch(leaveToSweep),
  };
}
export type StagedPhoto = Awaited<ReturnType<typeof stagePhoto>>;

/** Runs a write job with the photo on disk, and keeps it only if a row then names it. */
export async function writeWithPhoto<Result>(
  stores: Stores,
  jpeg: Buffer,
  job: (tx: Tx, path: string) => Promise<Result>,
  agencyId?: string,
) {
  const photo = await stagePhoto(stores, jpeg);
  return stores.database
    .write(async tx => {
      await photo.ensureOnDisk();
      return job(tx, photo.path);
    }, agencyId)
    .finally(photo.finish);
}

/** Call it once a committed write has taken the photo off a row. */
export const releasePhoto = (stores: Stores, path: string) =>
  stores.photos
    .markPending(path)
    .then(() => removeUnlessNamed(stores, path))
    .catch(leaveToSweep);

/** A timer's task that clears up after crashes and outages, once a minute. */
export function createPhotoSweep(stores: Stores, clock: Clock) {
  let sweptAt = -Infinity;
  return async () => {
    if (Math.abs(clock.now() - sweptAt) >= MINUTE) {
      sweptAt = clock.now();
      for await (const path of stores.photos.abandoned()) {
        await removeUnlessNamed(stores, path);
      }
    }
  };
}
