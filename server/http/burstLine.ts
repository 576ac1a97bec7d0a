import { SECOND } from '@guard/core/time/units';
import { slowDown } from './errors';

/** Enough to check one upload while another is stored. */
const AT_WORK_CHARS = 256 * 1024;
/** A few seconds of work. */
export const WAITING_CHARS = 48 * 1024 * 1024;

/**
 * Lets a burst of large uploads in a few at a time. The rest wait as text, the
 * smallest form they have, and past a limit their senders are asked to retry.
 */
export function createBurstLine() {
  const waiting: { chars: number; start(): void }[] = [];
  let waitingChars = 0;
  let atWorkChars = 0;

  function admit() {
    while (waiting.length > 0 && atWorkChars < AT_WORK_CHARS) {
      const { chars, start } = waiting.shift()!;
      waitingChars -= chars;
      atWorkChars += chars;
      start();
    }
  }

  return async <Result>(chars: number, work: () => Promise<Result>) => {
    if (waitingChars + chars > WAITING_CHARS) {
      throw slowDown('Many phones are uploading at once.', 5 * SECOND);
    }
    await new Promise<void>(start => {
      waiting.push({ chars, start });
      waitingChars += chars;
      admit();
    });
    try {
      return await work();
    } finally {
      atWorkChars -= chars;
      admit();
    }
  };
}
