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
  /** When a commander ended the duty, or moved or relieved the guard. */
  endedAt: number | null;
  mockedEventsAt: readonly number[];
  /** The clock-in came from another phone than the guard's previous one. */
  newDevice: boolean;
  cancelled: boolean;
  /** The clock-in came from a phone on which another guard was on duty. */
  sharedDevice?: boolean;
  /** When the phone showed presence checks, and when the guard answered. Earliest first. */
  checks?: { shownAt: readonly number[]; answeredAt: readonly number[] };
  /** When the commander gave that order, which may be after `endedAt`. */
  orderedAt?: number;
  /** When the guard clocked in to their next shift. */
  nextClockInAt?: number;
  /** It began with a move from another post. */
  afterMove?: boolean;
  /** When each selfie was taken that could not be matched to the guard. */
  faceMismatchesAt?: readonly number[];
  /** Until then, the guard went by the shift's former times or post. */
  unawareUntil?: number;
  /** The times that it had before they were cut. */
  formerly?: { startAt: number; endAt: number };
  /** Each end that was moved later, and whether the phone had stopped by then. */
  extensions?: readonly { formerEndAt: number; afterClose: boolean }[];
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
  const handoverAt = Math.max(facts.endAt, facts.nextClockInAt ?? Infinity);
  if (handoverAt <= close.at) {
    close = { at: handoverAt, by: 'handover' };
  }
  if (facts.endedAt !== null && facts.endedAt <= close.at) {
    close = { at: facts.endedAt, by: 'commander' };
  }
  if (facts.clockOutAt !== null && facts.clockOutAt <= close.at) {
    close = { at: facts.clockOutAt, by: 'clock_out' };
  }
  return close;
}

/** A close that nobody made waits for its time to come. */
export const isStillToCome = ({ at, by }: Close, now: number) =>
  (by === 'auto' || by === 'handover') && now < at;

/** Only pings after the clock-in and before the close count. */
export const isOnTrail = (facts: ShiftFacts, at: number) =>
  facts.clockInAt !== null && at > facts.clockInAt && at < closeOf(facts).at;
