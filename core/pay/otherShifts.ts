// No minute of a guard's is paid twice.
import { minutesIn } from '../judge/minutes';
import type { ShiftStatus } from '../schemas/shift';
import { intersectSpans, type Span, subtractSpans } from '../time/spans';

/** What one shift has of its guard's time. */
export interface ShiftShare {
  startAt: number;
  status: ShiftStatus;
  held: Span[];
  earned: Span[];
}

/** The time that no override or claim of a further shift may pay. */
export const takenBy = (shifts: readonly ShiftShare[]) =>
  shifts.flatMap(({ status, held, earned }) =>
    status === 'missed' && earned.length === 0 ? [] : [...held, ...earned],
  );

/** Seconds that round to nothing are no overlap: a move falls in mid-minute. */
export function overlapOf(a: readonly Span[], b: readonly Span[]) {
  const overlap = intersectSpans(a, b);
  return minutesIn(overlap) > 0 ? overlap : [];
}

/**
 * Late evidence can verify time that HR has already paid on another line. That
 * line keeps it, since only HR takes away what HR granted.
 */
export const paidElsewhere = (own: ShiftShare, others: readonly ShiftShare[]) =>
  overlapOf(
    own.earned,
    others.flatMap(({ startAt, held, earned }) => {
      const beyond = subtractSpans(earned, held);
      return startAt < own.startAt ? beyond : intersectSpans(beyond, own.held);
    }),
  );
