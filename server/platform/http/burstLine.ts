import { SECOND } from '@guard/core/time/units';
import { slowDown } from './errors';

/** Enough to check one upload while another is stored. */
const AT_WORK_BYTES = 256 * 1024;
/** A few seconds of work. */
export const WAITING_BYTES = 48 * 1024 * 1024;

/**
 * Lets a burst of large uploads in a few at a time. The rest wait as bytes, off
 * the heap, and past a limit their senders are asked to retry.
 */
export function createBurstLine() {
  const waiting: { bytes: number; start(): void }[] = [];
  let waitingBytes = 0;
  let atWorkBytes = 0;

  function admit() {
    while (waiting.length > 0 && atWorkBytes < AT_WORK_BYTES) {
      const { bytes, start } = waiting.shift()!;
      waitingBytes -= bytes;
      atWorkBytes += bytes;
      start();
    }
  }

  return async <Result>(bytes: number, work: () => Promise<Result>) => {
    if (waitingBytes + bytes > WAITING_BYTES) {
      throw slowDown('Many phones are uploading at once.', 5 * SECOND);
    }
    await new Promise<void>(start => {
      waiting.push({ bytes, start });
      waitingBytes += bytes;
      admit();
    });
    try {
      return await work();
    } finally {
      atWorkBytes -= bytes;
      admit();
    }
  };
}
