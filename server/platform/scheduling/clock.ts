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
