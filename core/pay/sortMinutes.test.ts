import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../time/units';
import { addBuckets, bucketNumber, listBuckets } from './buckets';
import { DAY_TYPES, type DayType } from '../schemas/holiday';
import { dayPartsIn } from './dayParts';
import { payFor } from './money';
import { paidMinutes, paidSpans } from './paidTime';
import { type PaidShift, sortMinutes, type WorkDay } from './sortMinutes';
import type { Span } from '../time/spans';
import { anyJudgedTime, anyOverride, manila, span } from './testing/times';

const worked = (time: Span, more: Partial<PaidShift> = {}): PaidShift => ({
  startAt: time.from,
  endAt: time.to,
  paid: [time],
  restDay: null,
  dayTypeOn: () => 'ordinary',
  ...more,
});

function sortAll(shifts: PaidShift[], zone = 'Asia/Manila') {
  let workDay: WorkDay | null = null;
  return shifts.map(shift => {
    const sorted = sortMinutes(shift, workDay, dayPartsIn(zone));
    workDay = sorted.workDay;
    return sorted.buckets;
  });
}

const overtimeOf = (shifts: PaidShift[]) =>
  sortAll(shifts).map(buckets =>
    listBuckets(buckets)
      .filter(bucket => bucket.overtime)
      .reduce((sum, bucket) => sum + bucket.minutes, 0),
  );

test('an ordinary 18:00 to 06:00 shift at 100.00 is 1,200.00 gross and 1,390.00 in all', () => {
  const [buckets] = sortAll([worked(span('01-11 18:00', '01-12 06:00'))]);
  expect(payFor([{ hourlyRate: 10_000_000, buckets }])).toEqual({
    grossPay: 120000,
    premiumPay: 19000,
    totalPay: 139000,
  });
});

test('the day type and the rest day change at midnight, and overtime does not', () => {
  const [buckets] = sortAll([
    worked(span('01-10 18:00', '01-11 06:00'), {
      restDay: 7,
      dayTypeOn: date =>
        date === '2027-01-11' ? 'regular_holiday' : 'ordinary',
    }),
  ]);
  expect(listBuckets(buckets).map(Object.values)).toEqual([
    ['ordinary', true, false, false, 240],
    ['ordinary', true, false, true, 120],
    ['regular_holiday', false, false, true, 120],
    ['regular_holiday', false, true, true, 240],
  ]);
});

test('a second shift in the same work day is overtime', () => {
  expect(
    overtimeOf([
      worked(span('01-11 06:00', '01-11 14:00')),
      worked(span('01-11 14:00', '01-11 22:00')),
      worked(span('01-12 06:00', '01-12 14:00')),
    ]),
  ).toEqual([0, 480, 0]);
});

test('the next work day can begin in the middle of a shift', () => {
  expect(
    overtimeOf([
      worked(span('01-11 08:00', '01-11 16:00')),
      worked(span('01-12 06:00', '01-12 14:00')),
      worked(span('01-13 05:00', '01-13 13:00')),
    ]),
  ).toEqual([0, 120, 60]);
});

test('a shift with no paid minutes starts no work day', () => {
  expect(
    overtimeOf([
      worked(span('01-11 06:00', '01-11 14:00'), { paid: [] }),
      worked(span('01-11 22:00', '01-12 10:00')),
    ]),
  ).toEqual([0, 240]);
});

const dayTypeOn = (date: string): DayType =>
  DAY_TYPES[Number(date.slice(8)) % DAY_TYPES.length];

/** Back-to-back and spaced shifts, over a weekend on which New York changes its clocks. */
const anyRoster = fc
  .array(fc.tuple(fc.nat(120), fc.integer({ min: 4, max: 96 })), {
    minLength: 1,
    maxLength: 4,
  })
  .map(steps => {
    let to = manila('03-13 00:00');
    return steps.map(([gap, length]) => {
      const from = to + (gap * HOUR) / 4;
      to = from + (length * HOUR) / 4;
      return { from, to };
    });
  });

const anyZone = fc.constantFrom(
  'Asia/Manila',
  'America/New_York',
  'Asia/Kathmandu',
);

test('buckets add up to the paid minutes, under any evidence and override', () => {
  const anyLines = anyRoster.chain(roster =>
    fc.tuple(
      ...roster.map(time => fc.tuple(anyJudgedTime(time), anyOverride(time))),
    ),
  );
  fc.assert(
    fc.property(anyLines, anyZone, (lines, zone) => {
      const shifts = lines.map(([time, override]) => ({
        ...time,
        paid: paidSpans(time, override),
        restDay: 7,
        dayTypeOn,
      }));
      sortAll(shifts, zone).forEach((buckets, index) => {
        const [time, override] = lines[index];
        const minutes = Object.values(buckets);
        expect(minutes.every(each => Number.isInteger(each) && each > 0)).toBe(
          true,
        );
        expect(minutes.reduce((sum, each) => sum + each, 0)).toBe(
          override?.kind === 'minutes'
            ? override.minutes
            : override
              ? paidMinutes(time, override)
              : time.verifiedMin,
        );
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('buckets agree with reading the clock every quarter of an hour', () => {
  fc.assert(
    fc.property(anyRoster, anyZone, (roster, zone) => {
      const quarters = [];
      let dayStart = -Infinity;
      let paidMin = 0;
      for (const { from, to } of roster) {
        for (let at = from; at < to; at += 15 * MINUTE, paidMin += 15) {
          if (at >= dayStart + DAY) {
            [dayStart, paidMin] = [at, 0];
          }
          const clock = moment.tz(at, zone);
          const number = bucketNumber({
            dayType: dayTypeOn(clock.format('YYYY-MM-DD')),
            restDay: clock.isoWeekday() === 7,
            overtime: paidMin >= 480,
            night: clock.hour() >= 22 || clock.hour() < 6,
          });
          quarters.push({ [number]: 15 });
        }
      }
      const shifts = roster.map(time =>
        worked(time, { restDay: 7, dayTypeOn }),
      );
      expect(addBuckets(sortAll(shifts, zone))).toEqual(addBuckets(quarters));
    }),
    { seed: 1, numRuns: 300 },
  );
});
