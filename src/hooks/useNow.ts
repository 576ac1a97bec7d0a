import { SECOND } from '@guard/core/time/units';
import { useSyncExternalStore } from 'react';
import { trustedNow } from '../services/clock/trustedTime';

function everySecond(tick: () => void) {
  const timer = setInterval(tick, SECOND);
  return () => clearInterval(timer);
}

export const roundedDown = (time: number, step: number) =>
  Math.floor(time / step) * step;

/** What `read` makes of the server's time. The component redraws only when that changes. */
export const useClock = (read: (now: number) => number) =>
  useSyncExternalStore(everySecond, () => read(trustedNow()));

/** The server's time rounded down to `step`. */
export const useNow = (step = SECOND) =>
  useClock(now => roundedDown(now, step));
