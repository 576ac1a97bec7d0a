import type { CloseCause } from '../schemas/shift';
import { AUTO_CLOSE_MS, EARLY_CLOCK_IN_MS } from './limits';

/** All that is known of a shift apart from its pings. */
export interface ShiftFacts {
  startAt: number;
  endAt: number;
  /** The grace time in force at the clock-in. */
  graceSec: number;
  clockInAt: number | null;
  clockOutAt: number | null;
  /** When a commander ended the duty. */
  endedAt: number | null;
  mockedEventsAt: readonly number[];
  /** The clock-in came from another phone than the guard's previous one. */
  newDevice: boolean;
  cancelled: boolean;
}

/** Fills in "nothing of the kind happened" for what is left out. */
export const shiftFacts = (
  known: Pick<ShiftFacts, 'startAt' | 'endAt' | 'graceSec'> &
    Partial<ShiftFacts>,
): ShiftFacts => ({
  clockInAt: null,
  clockOutAt: null,
  endedAt: null,
  mockedEventsAt: [],
  newDevice: false,
  cancelled: false,
  ...known,
});

export const clockInOpensAt = (shift: { startAt: number }) =>
  shift.startAt - EARLY_CLOCK_IN_MS;

export const autoCloseAt = (shift: { endAt: number }) =>
  shift.endAt + AUTO_CLOSE_MS;

export interface Close {
  at: number;
  by: CloseCause;
}

/** When the shift closed, or will if nobody closes it first. */
export function closeOf(facts: ShiftFacts): Close {
  let close: Close = { at: autoCloseAt(facts), by: 'auto' };
  if (facts.endedAt !== null && facts.endedAt <= close.at) {
    close = { at: facts.endedAt, by: 'commander' };
  }
  if (facts.clockOutAt !== null && facts.clockOutAt <= close.at) {
    close = { at: facts.clockOutAt, by: 'clock_out' };
  }
  return close;
}

/** Only pings after the clock-in and before the close count. */
export const isOnTrail = (facts: ShiftFacts, at: number) =>
  facts.clockInAt !== null && at > facts.clockInAt && at < closeOf(facts).at;
