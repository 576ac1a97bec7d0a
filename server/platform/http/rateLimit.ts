import { MINUTE } from '@guard/core/time/units';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../scheduling/clock';

/** Counts per key, in windows of a minute that start at the key's first use. */
export function createMinuteCounter(clock: Clock, limit: number) {
  const windows = new LRUCache<string, { endsAt: number; count: number }>({
    max: 50_000,
  });

  function windowOf(key: string) {
    const now = clock.now();
    let window = windows.get(key);
    if (!window || now >= window.endsAt || now < window.endsAt - MINUTE) {
      window = { endsAt: now + MINUTE, count: 0 };
      windows.set(key, window);
    }
    return window;
  }

  return {
    count(key: string) {
      windowOf(key).count += 1;
    },
    /** Milliseconds until `key` is under the limit again; 0 if it is now. */
    waitFor(key: string) {
      const { count, endsAt } = windowOf(key);
      return count < limit ? 0 : endsAt - clock.now();
    },
  };
}
