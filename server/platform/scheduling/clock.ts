export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** A clock that moves only when told to. */
export function createManualClock(start: number) {
  let now = start;
  return {
    now: () => now,
    set(instant: number) {
      now = instant;
    },
  };
}
export type ManualClock = ReturnType<typeof createManualClock>;

/** How far the clocks of two servers may differ, both being right. */
export const MAX_CLOCK_SKEW_MS = 5000;

/** The same clock, counting the readings that were earlier than the one before. */
export function watchClock(clock: Clock) {
  let previous = -Infinity;
  let setBacks = 0;
  function now() {
    const reading = clock.now();
    setBacks += Number(reading < previous);
    return (previous = reading);
  }
  return {
    now,
    timesSetBack() {
      now();
      return setBacks;
    },
  };
}
export type WatchedClock = ReturnType<typeof watchClock>;
