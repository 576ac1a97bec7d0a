import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { addDays, dateAt, instantAt, mondayOf, weekdayOf } from './calendar';

test('dates step over month ends and know their weekday', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(weekdayOf('2027-01-10')).toBe(7);
  expect(mondayOf('2027-01-10')).toBe('2027-01-04');
});

test('dates and wall times agree with moment, daylight saving included', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2030, 0) }),
      fc.constantFrom('Asia/Manila', 'America/New_York', 'Asia/Kathmandu'),
      fc.constantFrom('00:00', '02:30', '22:00'),
      (instant, zone, time) => {
        const date = dateAt(instant, zone);
        expect(date).toBe(moment.tz(instant, zone).format('YYYY-MM-DD'));
        expect(instantAt(date, time, zone)).toBe(
          moment.tz(`${date} ${time}`, zone).valueOf(),
        );
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
