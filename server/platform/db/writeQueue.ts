import { setImmediate } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { giveWay } from '../scheduling/giveWay';
import { isFailedSync, stopAfterFailedSync } from '../storage/diskFaults';
import { DatabaseOutage, isOutage } from './outage';
import type { Tx } from './types';

type Enqueue = <Result>(job: (tx: Tx) => Promise<Result>) => Promise<Result>;

interface Transactions {
  /** Lends a connection for one transaction. */
  connect(work: (tx: Tx) => Promise<void>): Promise<void>;
  /** Starts it, and takes the lock that this queue's jobs need. */
  begin: CompiledQuery;
  sync?(): Promise<void>;
  /** Called when jobs that could see one another's work are undone together. */
  onRollback(): void;
}

interface Waiting {
  /** Does the work, and returns what to call once it is committed. */
  run(tx: Tx): Promise<() => void>;
  reject(error: unknown): void;
}

/** A commit takes no more jobs after this long, so that replies keep flowing. */
const COMMIT_BUDGET_MS = 20;

const SAVEPOINT = CompiledQuery.raw('savepoint job');
const UNDO = CompiledQuery.raw('rollback to savepoint job');
const RELEASE = CompiledQuery.raw('release savepoint job');
const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

/** Runs write jobs one at a time, and lets those that wait together share a commit. */
export function createWriteQueue({
  connect,
  begin,
  sync,
  onRollback,
}: Transactions) {
  const waiting: Waiting[] = [];
  const unhurried: Waiting[] = [];
  let draining: Promise<void> | null = null;

  async function runBehindSavepoint(tx: Tx, job: Waiting) {
    await tx.executeQuery(SAVEPOINT);
    const answer = await job.run(tx).catch(async (error: unknown) => {
      if (isOutage(error)) {
        throw error;
      }
      await tx.executeQuery(UNDO);
      return () => job.reject(error);
    });
    await tx.executeQuery(RELEASE);
    return answer;
  }

  /** Adds each job to `taken` as it starts, and answers none before the commit. */
  async function transact(tx: Tx, line: Waiting[], taken: Waiting[]) {
    try {
      await tx.executeQuery(begin);
      const deadline = performance.now() + COMMIT_BUDGET_MS;
      const answers: (() => void)[] = [];
      do {
        const job = (taken.length === 0 ? line : waiting).shift()!;
        taken.push(job);
        // If the first job fails, there is nothing else to keep.
        answers.push(
          await (taken.length === 1
            ? job.run(tx)
            : runBehindSavepoint(tx, job)),
        );
      } while (waiting.length > 0 && performance.now() < deadline);
      await tx
        .executeQuery(COMMIT)
        .then(sync)
        .catch((error: unknown) => {
          throw isOutage(error) ? error : new DatabaseOutage(error);
        });
      answers.forEach(answer => answer());
    } catch (error) {
      if (isFailedSync(error)) {
        stopAfterFailedSync(error);
      }
      if (taken.length > 1) {
        onRollback();
      }
      // A full disk or a lost connection has ended the transaction already.
      await tx.executeQuery(ROLLBACK).catch(() => {});
      throw error;
    }
  }

  async function drain() {
    let line = unhurried;
    while (waiting.length + unhurried.length > 0) {
      // Lets the requests that have already arrived join this commit.
      await setImmediate();
      // The lines alternate while both are busy, so that neither starves.
      const isDue = waiting.length === 0 || line === waiting;
      line = isDue && unhurried.length > 0 ? unhurried : waiting;
      const taken: Waiting[] = [];
      try {
        await connect(tx => transact(tx, line, taken));
      } catch (error) {
        const failed = taken.length > 0 ? taken : line.splice(0);
        failed.forEach(job => job.reject(error));
      }
    }
    draining = null;
  }

  const writeIn =
    (line: Waiting[]): Enqueue =>
    job =>
      new Promise((resolve, reject) => {
        line.push({
          async run(tx) {
            const result = await job(tx);
            return () => resolve(result);
          },
          reject,
        });
        draining ??= drain();
      });

  const writeUnhurried: Enqueue = job =>
    writeIn(unhurried)(job).finally(giveWay);

  return {
    write: writeIn(waiting),
    writeUnhurried,
    isBusy: () => draining !== null,
    finished: async () => draining,
  };
}
export type WriteQueue = ReturnType<typeof createWriteQueue>;
