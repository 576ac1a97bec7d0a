import type { Repeat } from '../schemas/shift';
import {
  addDays,
  dateAt,
  formatInstant,
  instantAt,
  weekdayOf,
} from '../time/calendar';
import { DAY } from '../time/units';

const REPEAT_MAX_DAYS = 366;

export interface ShiftTimes {
  startAt: number;
  endAt: number;
}

/** What is wrong with repeating a shift so, as a sentence, or null. */
export function repeatProblem(first: ShiftTimes, repeat: Repeat, zone: string) {
  const firstDate = dateAt(first.startAt, zone);
  if (repeat.until < firstDate) {
    return 'The last date cannot be before the first.';
  }
  if (repeat.until > addDays(firstDate, REPEAT_MAX_DAYS)) {
    return 'A shift can be repeated for up to a year.';
  }
  return repeatedTimes(first, repeat, zone).length === 0
    ? 'None of the chosen weekdays falls within these dates.'
    : null;
}

/**
 * The first shift's times of day on each chosen weekday up to `until`. The
 * first date itself counts only if its weekday is chosen.
 */
export function repeatedTimes(
  first: ShiftTimes,
  { weekdays, until }: Repeat,
  zone: string,
): ShiftTimes[] {
  const daysLater = (instant: number, days: number) =>
    instantAt(
      addDays(dateAt(instant, zone), days),
      formatInstant(instant, zone, 'HH:mm:ss.SSS'),
      zone,
    );
  const firstDate = dateAt(first.startAt, zone);
  const dayCount = (Date.parse(until) - Date.parse(firstDate)) / DAY + 1;
  return Array.from({ length: dayCount }, (_, days) => days)
    .filter(days => weekdays.includes(weekdayOf(addDays(firstDate, days))))
    .map(days => ({
      startAt: daysLater(first.startAt, days),
      endAt: daysLater(first.endAt, days),
    }));
}
