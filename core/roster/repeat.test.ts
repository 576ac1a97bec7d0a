import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  dateAt,
  formatInstant,
  instantAt,
  weekdayOf,
} from '../time/calendar';
import { repeatedTimes } from './repeat';

test('repeats keep their times of day and fall on every chosen weekday, across clock changes', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('Asia/Manila', 'Europe/London', 'America/Los_Angeles'),
      fc.nat(365),
      fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      fc.integer({ min: 1, max: 10 }),
      (zone, dayOfYear, weekdays, weeks) => {
        const date = addDays('2027-01-01', dayOfYear);
        const first = {
          startAt: instantAt(date, '19:00', zone),
          endAt: instantAt(addDays(date, 1), '07:00', zone),
        };
        const until = addDays(date, 7 * weeks - 1);
        const times = repeatedTimes(first, { weekdays, until }, zone);

        expect(times).toHaveLength(weeks * weekdays.length);
        for (const { startAt, endAt } of times) {
          expect(weekdays).toContain(weekdayOf(dateAt(startAt, zone)));
          expect(formatInstant(startAt, zone, 'HH:mm')).toBe('19:00');
          expect(formatInstant(endAt, zone, 'HH:mm')).toBe('07:00');
        }
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
