import { randomBytes } from 'node:crypto';
import { healthCalls } from '@guard/core/api/health';
import { isDiskFull, isOutage } from '../../platform/db/outage';
import type { Tx } from '../../platform/db/types';
import { ApiError } from '../../platform/http/errors';
import { writeWithPhoto } from '../../records/keptPhotos';
import type { Api } from '../api';

/** As much as the largest upload needs. */
const ROOM_BYTES = 2 * 1024 * 1024;

const diskFull = () =>
  new ApiError(
    503,
    'disk_full',
    "The server's disk is full, so nothing can be saved.",
  );

/** Stores a file and a row as an upload would, and keeps neither. */
async function tryWriting(api: Api) {
  const name = 'trialWrite';
  const value = randomBytes(ROOM_BYTES / 2).toString('hex');
  const clear = (tx: Tx) =>
    tx.deleteFrom('installation').where('name', '=', name).execute();
  await writeWithPhoto(api, Buffer.from(value), async tx => {
    await clear(tx);
    await tx.insertInto('installation').values({ name, value }).execute();
  });
  await api.database.write(clear);
}

/** Returns the function to tell of each failure, so that `/health` looks into it. */
export function registerHealthRoutes(api: Api, demo: boolean) {
  const { route, database, photos } = api;
  let storageFailed = false;
  let trial: Promise<void> | undefined;

  // Free space does not show a quota or PostgreSQL's disk, and once a load
  // balancer has dropped this server, no upload will show that it has recovered.
  async function checkRecovery() {
    try {
      await tryWriting(api);
      storageFailed = false;
    } catch (error) {
      throw isDiskFull(error) ? diskFull() : error;
    } finally {
      trial = undefined;
    }
  }

  route(healthCalls.reachable, async () => {});
  route(healthCalls.health, async () => {
    await database.read.selectFrom('schemaVersions').selectAll().execute();
    if ((await photos.freeBytes()) < ROOM_BYTES) {
      throw diskFull();
    }
    if (storageFailed) {
      await (trial ??= checkRecovery());
    }
    return { status: 'ok' as const, demo };
  });

  return (error: unknown) => {
    storageFailed ||= isOutage(error);
  };
}
