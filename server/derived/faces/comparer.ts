import { availableParallelism } from 'node:os';
import type { Database } from '../../platform/db/database';
import type { Tx } from '../../platform/db/types';
import {
  createFaceThread,
  type FaceThread,
} from '../../platform/faces/faceThread';
import { UNREADABLE, type FaceReading } from '../../platform/faces/reading';
import type { Clock } from '../../platform/scheduling/clock';
import { createTicker } from '../../platform/scheduling/ticker';
import type { PhotoStore } from '../../platform/storage/photoStore';
import { findSelfie } from '../../records/events';
import {
  freeSelfies,
  leaseSelfie,
  type QueuedSelfie,
} from '../../records/faceQueue';
import { loadReferences } from '../../records/faceReferences';
import { saveComparison, type Readings } from './saveComparison';

/** Two cores are left to requests and the database. */
const MAX_THREADS = availableParallelism() >= 4 ? 2 : 1;
/** A thread is worth starting for this many. */
const SELFIES_PER_ROUND = 50;

// A picture that stops its thread every time must not hold up the rest. It may
// be a reference, so those are given up on first.
const MAX_LEASES_FOR_REFERENCES = 4;
const MAX_LEASES = 6;

interface Parts {
  database: Database;
  photos: PhotoStore;
  clock: Clock;
  facesDir: string;
}

/** Works through the queue of selfies, beside any other server that does. */
export function createFaceComparer({
  database,
  photos,
  clock,
  facesDir,
}: Parts) {
  const threads = Array.from({ length: MAX_THREADS }, () =>
    createFaceThread(facesDir),
  );
  let isStopping = false;

  async function readPictures(
    thread: FaceThread,
    { agencyId, memberId, eventId, leases }: QueuedSelfie,
  ): Promise<Readings | undefined> {
    async function read(path: string, maxLeases: number) {
      if (leases > maxLeases) {
        return UNREADABLE;
      }
      const jpeg = await photos.read(path);
      return jpeg && thread.read(jpeg);
    }

    const references = new Map<string, FaceReading>();
    for (const each of await loadReferences(database.read, memberId)) {
      if (each.template === null) {
        const reading = await read(each.photoPath, MAX_LEASES_FOR_REFERENCES);
        references.set(each.id, reading ?? UNREADABLE);
      }
    }
    const { selfiePath } = (await findSelfie(
      database.read,
      agencyId,
      eventId,
    ))!;
    const selfie = await read(selfiePath, MAX_LEASES);
    return selfie && { photoPath: selfiePath, selfie, references };
  }

  async function workRound(thread: FaceThread, agencyId: string) {
    let left = SELFIES_PER_ROUND;
    const leaseNext = async (tx: Tx) =>
      !isStopping && left-- > 0
        ? leaseSelfie(tx, agencyId, clock.now())
        : undefined;

    // Started first, so that a lease covers only the reading.
    await thread.start();
    for (let next = await database.write(leaseNext, agencyId); next;) {
      const queued: QueuedSelfie = next;
      const readings = await readPictures(thread, queued);
      next = await database.write(async tx => {
        await saveComparison(tx, queued, readings, clock.now());
        return leaseNext(tx);
      }, agencyId);
    }
  }

  async function compareWaiting() {
    while (!isStopping) {
      const free = await freeSelfies(
        database.read,
        clock.now(),
        SELFIES_PER_ROUND * MAX_THREADS,
      )
        .select('agencyId')
        .execute();
      if (free.length === 0) {
        return;
      }
      const rounds = threads.flatMap((thread, index) => {
        const first = free[index * SELFIES_PER_ROUND];
        return first ? workRound(thread, first.agencyId) : [];
      });
      // No round may still be running when a failure lets the next call in.
      await Promise.allSettled(rounds);
      await Promise.all(rounds);
    }
  }

  // A ticker of its own, since a change of shift can keep it busy for minutes.
  const ticker = createTicker();
  ticker.add(compareWaiting);
  return {
    runDue: ticker.runDue,
    start: ticker.start,
    async stop() {
      isStopping = true;
      await ticker.stop();
      await Promise.all(threads.map(thread => thread.stop()));
    },
  };
}
