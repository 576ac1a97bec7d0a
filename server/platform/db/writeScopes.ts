// Which writes may run side by side. A transaction waits for the database's lock
// and at most one agency's, in that order and before it does anything. Any more
// it takes only if they are free, so these locks cannot deadlock.
import type { CompiledQuery } from 'kysely';
import { createSemaphore } from '../scheduling/semaphore';
import type { Tx } from './types';
import { createWriteQueue, type WriteQueue } from './writeQueue';

/**
 * Whose rows a job reads and changes: one agency's, or those of several, which
 * are asked for as it starts. A job for several waits for none of them. It is
 * told which are `busy`, and must leave those alone.
 */
type Scope = string | (() => string[]);

export type Write = <Result>(
  job: (tx: Tx, busy: string[]) => Promise<Result>,
  scope?: Scope,
) => Promise<Result>;

export interface Locking {
  /** Starts a transaction that excludes every other. */
  begin: CompiledQuery;
  /** Where a commit does not sync itself, resolves once it is on disk. */
  sync?(): Promise<void>;
  /** Where the database has several writers. */
  agencyLocks?: {
    maxWriters: number;
    /** Starts a transaction beside others, with this agency's lock or with none yet. */
    begin(agencyId?: string): CompiledQuery;
    /** Locks the agencies that are free, and returns them. */
    tryLock(tx: Tx, agencyIds: string[]): Promise<string[]>;
    /** Whether a job may have failed only because another agency's ran beside it. */
    isCollision(error: unknown): boolean;
  };
}

/** Keeps a queue for each scope, or one for all where there is one writer. */
export function createScopedWrites(
  writer: Tx,
  { begin: beginAlone, sync, agencyLocks }: Locking,
) {
  const rollbackListeners: (() => void)[] = [];
  const shared = {
    connect: (work: (tx: Tx) => Promise<void>) =>
      writer.connection().execute(work),
    sync,
    onRollback: () => rollbackListeners.forEach(listener => listener()),
  };
  const alone = createWriteQueue({ ...shared, begin: beginAlone });
  /** By agency; under `undefined`, the jobs for several. */
  const queues = new Map<string | undefined, WriteQueue>();
  const agencyWriters = createSemaphore(agencyLocks?.maxWriters);

  function queueOf(agencyId?: string) {
    const queue =
      queues.get(agencyId) ??
      createWriteQueue({
        ...shared,
        begin: agencyLocks!.begin(agencyId),
        connect: agencyId
          ? work => agencyWriters.run(() => shared.connect(work))
          : shared.connect,
      });
    queues.set(agencyId, queue);
    return queue;
  }

  /** Returns those that it could not lock. */
  async function lockFree(tx: Tx, agencyIds: string[]) {
    const wanted = [...new Set(agencyIds)];
    // A lost connection frees its lock before `onRollback` can tell of it.
    const idle = wanted.filter(id => !queues.get(id)?.isBusy());
    const locked = await agencyLocks!.tryLock(tx, idle);
    return wanted.filter(id => !locked.includes(id));
  }

  const writeBy =
    (method: 'write' | 'writeUnhurried'): Write =>
    (job, scope) => {
      const runIn = (queue: WriteQueue) => queue[method](tx => job(tx, []));
      if (!agencyLocks || !scope) {
        return runIn(alone);
      }
      const running =
        typeof scope === 'string'
          ? runIn(queueOf(scope))
          : queueOf()[method](async tx => job(tx, await lockFree(tx, scope())));
      // Alone, its own check sees who has the e-mail address or the id.
      return running.catch((error: unknown) => {
        if (agencyLocks.isCollision(error)) {
          return runIn(alone);
        }
        throw error;
      });
    };

  const busyQueue = () =>
    [alone, ...queues.values()].find(queue => queue.isBusy());

  return {
    write: writeBy('write'),
    writeUnhurried: writeBy('writeUnhurried'),
    onRollback: (listener: () => void) => void rollbackListeners.push(listener),
    async finished() {
      for (let queue = busyQueue(); queue; queue = busyQueue()) {
        await queue.finished();
      }
    },
  };
}
