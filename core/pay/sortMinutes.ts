import { roundToMinutes } from '../judge/minutes';
import type { RestDayRule } from '../schemas/agency';
import type { Span } from '../time/spans';
import { DAY } from '../time/units';
import { type BucketMinutes, bucketNumber } from './buckets';
import { type DayType } from '../schemas/holiday';
import type { DayParts } from './dayParts';

const MINUTES_BEFORE_OVERTIME = 8 * 60;

/** The 24 hours over which overtime is counted, and its paid minutes so far. */
export interface WorkDay {
  startAt: number;
  paidMin: number;
}

export interface PaidShift {
  startAt: number;
  endAt: number;
  paid: readonly Span[];
  restDay: number | null;
  restDayRule: RestDayRule;
  dayTypeOn: (date: string) => DayType;
}

/**
 * Sorts a shift's paid minutes into buckets. Take a guard's shifts in order,
 * handing each the work day that the one before left.
 */
export function sortMinutes(
  shift: PaidShift,
  before: WorkDay | null,
  dayPartAt: DayParts,
): { buckets: BucketMinutes; workDay: WorkDay | null } {
  const buckets: BucketMinutes = {};
  if (shift.paid.length === 0) {
    return { buckets, workDay: before };
  }
  const first =
    before && shift.startAt < before.startAt + DAY
      ? { ...before }
      : { startAt: shift.startAt, paidMin: 0 };
  // Only scheduled time starts a work day, and a shift lasts 24 h at most.
  const turnsMidShift = first.startAt + DAY < shift.endAt;
  const second = {
    startAt: turnsMidShift ? first.startAt + DAY : Infinity,
    paidMin: 0,
  };

  const isRestDay = (instant: number) =>
    dayPartAt(shift.restDayRule === 'shift_start' ? shift.startAt : instant)
      .weekday === shift.restDay;

  let elapsed = 0;
  for (const span of shift.paid) {
    for (let from = span.from; from < span.to;) {
      const { date, night, until } = dayPartAt(from);
      const workDay = from < second.startAt ? first : second;
      const to = Math.min(
        span.to,
        until,
        workDay === first ? second.startAt : Infinity,
      );
      // A paid minute that straddles an edge goes where its middle is.
      const minutes =
        roundToMinutes(elapsed + to - from) - roundToMinutes(elapsed);
      const regular = Math.min(
        minutes,
        Math.max(0, MINUTES_BEFORE_OVERTIME - workDay.paidMin),
      );
      const add = (overtime: boolean, count: number) => {
        if (count > 0) {
          const number = bucketNumber({
            dayType: shift.dayTypeOn(date),
            restDay: isRestDay(from),
            overtime,
            night,
          });
          buckets[number] = (buckets[number] ?? 0) + count;
        }
      };
      add(false, regular);
      add(true, minutes - regular);
      workDay.paidMin += minutes;
      elapsed += to - from;
      from = to;
    }
  }
  return { buckets, workDay: turnsMidShift ? second : first };
}
