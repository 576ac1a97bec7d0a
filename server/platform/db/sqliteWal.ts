import { once } from 'node:events';
import { createReadStream, realpathSync } from 'node:fs';
import { open, writeFile, type FileHandle } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import type Sqlite from 'better-sqlite3';
import {
  isFailedSync,
  logDiskFault,
  stopAfterFailedSync,
} from '../storage/diskFaults';

/** A longer WAL copies fewer pages, but its flush holds up the commits' syncs. */
const WAL_PAGES = 8000;
/** Few enough to copy while writes wait. */
const LAST_PAGES = 200;
const MAX_ROUNDS = 5;

/**
 * Does SQLite's waiting for the disk on other threads: the sync of the WAL
 * after each commit, and the checkpoints that copy the WAL into the database.
 */
export function manageWal(connection: Sqlite.Database, walPages = WAL_PAGES) {
  // SQLite still syncs whatever keeps the file sound; `sync` adds each commit.
  connection.pragma('synchronous = NORMAL');
  connection.pragma('wal_autocheckpoint = 0');
  const status = connection.prepare<[], { log: number; checkpointed: number }>(
    'pragma wal_checkpoint(noop)',
  );

  // The WAL lies beside the real file, wherever a link to it may be.
  const file = realpathSync(connection.name);
  const walFile = `${file}-wal`;

  // Closing a handle drops this process's locks on the file, so they stay open.
  let wal: FileHandle | undefined;
  let database: FileHandle | undefined;
  let checkpointer: Worker | undefined;
  let copying: Promise<void> | undefined;
  let isCaughtUp = false;
  let copyAt = walPages;

  function pagesLeft() {
    const pages = status.get()!;
    return pages.log - pages.checkpointed;
  }

  async function checkpoint() {
    checkpointer ??= new Worker(
      new URL('./checkpointer.mjs', import.meta.url),
      {
        workerData: file,
        execArgv: [],
      },
    );
    checkpointer.postMessage('checkpoint');
    const [failure] = await once(checkpointer, 'message').catch(
      (error: unknown) => {
        checkpointer = undefined;
        throw error;
      },
    );
    if (failure) {
      throw failure;
    }
  }

  /** What could not be copied, as on a full disk, is safe in the WAL: no write fails for it. */
  function putOffCheckpoint(error: unknown) {
    if (isFailedSync(error)) {
      stopAfterFailedSync(error);
    }
    logDiskFault('A checkpoint failed, and will be tried again.', error);
    copyAt += LAST_PAGES;
  }

  /** Writes go on meanwhile, so each round leaves a shorter rest. */
  async function catchUp() {
    database ??= await open(file, 'r+');
    for (let round = 0; round < MAX_ROUNDS; round++) {
      await checkpoint();
      // SQLite would leave all of this to the last round, for which writes wait.
      await database.datasync().catch(stopAfterFailedSync);
      if (!connection.open || pagesLeft() <= LAST_PAGES) {
        break;
      }
    }
  }

  async function trim() {
    // With nothing left in it, the WAL starts over at the next write.
    await checkpoint();
    // A long reader, such as a backup, can hold it back.
    copyAt = pagesLeft() + walPages;
  }

  return {
    /**
     * After a failed sync the system still shows the pages that it could not
     * write, and no later sync writes them. So the WAL is written over itself.
     */
    recover: () =>
      writeFile(walFile, createReadStream(walFile), { flag: 'r+' }),
    /** Call it after each commit, and begin no write until it has ended. */
    async sync() {
      wal ??= await open(walFile, 'r+');
      await wal.datasync().catch(stopAfterFailedSync);
      if (isCaughtUp) {
        isCaughtUp = false;
        await trim().catch(putOffCheckpoint);
      } else if (!copying && pagesLeft() >= copyAt) {
        copying = catchUp()
          .then(() => void (isCaughtUp = true), putOffCheckpoint)
          .finally(() => (copying = undefined));
      }
    },
    async afterClose() {
      await copying;
      await checkpointer?.terminate();
      await wal?.close();
      await database?.close();
    },
  };
}
