import { HOUR, MINUTE, SECOND } from '@guard/core/time/units';
import { LRUCache } from 'lru-cache';
import { slowDown } from '../../platform/http/errors';
import { createMinuteCounter } from '../../platform/http/rateLimit';
import type { Clock } from '../../platform/scheduling/clock';

const FREE_FAILURES = 5;
const LONGEST_WAIT = MINUTE;
const FORGET_AFTER = HOUR;
/** High, because a whole detachment shares one carrier address. */
const FAILURES_PER_ADDRESS_PER_MIN = 300;

/**
 * Slows password guessing. Failures are counted for an account *from one
 * address*, so a stranger's guesses do not hold up its owner elsewhere, and the
 * wait is never more than a minute.
 */
export function createGuessLimit(clock: Clock) {
  const failures = new LRUCache<string, { count: number; lastAt: number }>({
    max: 50_000,
  });
  const byAddress = createMinuteCounter(clock, FAILURES_PER_ADDRESS_PER_MIN);
  const inProgress = new Map<string, Promise<unknown>>();

  async function attempt(
    key: string,
    address: string,
    check: () => Promise<boolean>,
  ) {
    const { count: counted = 0, lastAt = 0 } = failures.get(key) ?? {};
    const elapsed = clock.now() - lastAt;
    const count = elapsed >= 0 && elapsed < FORGET_AFTER ? counted : 0;
    const pause = Math.min(2 ** (count - FREE_FAILURES) * SECOND, LONGEST_WAIT);
    const waitMs = Math.max(
      count < FREE_FAILURES ? 0 : pause - elapsed,
      byAddress.waitFor(address),
    );
    if (waitMs > 0) {
      throw slowDown('Too many wrong passwords.', waitMs);
    }
    if (await check()) {
      failures.delete(key);
      return true;
    }
    failures.set(key, { count: count + 1, lastAt: clock.now() });
    byAddress.count(address);
    return false;
  }

  /** Runs `check` after earlier guesses, so sending many at once gains nothing. */
  return async (
    account: string,
    address: string,
    check: () => Promise<boolean>,
  ) => {
    const key = `${account} ${address}`;
    const run = () => attempt(key, address, check);
    const result = (inProgress.get(key) ?? Promise.resolve()).then(run, run);
    inProgress.set(key, result);
    try {
      return await result;
    } finally {
      if (inProgress.get(key) === result) {
        inProgress.delete(key);
      }
    }
  };
}
