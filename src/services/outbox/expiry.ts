import { EVENT_MAX_AGE_MS } from '@guard/core/judge/limits';
import { HOUR } from '@guard/core/time/units';

/** When the server stops taking an item. */
export const expiresAt = (oldestAt: number) => oldestAt + EVENT_MAX_AGE_MS;

/** Early enough to wake up, and to travel to a signal. */
export const warnsAt = (oldestAt: number) => expiresAt(oldestAt) - 6 * HOUR;

export const nearsExpiry = (oldestAt: number | null, now: number) =>
  oldestAt !== null && now >= warnsAt(oldestAt);
