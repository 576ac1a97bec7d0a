import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/calendar';
import {
  changeCycle,
  type Cycle,
  type PayCalendar,
  periodHolding,
} from './payCalendar';

const always = (first: Cycle): PayCalendar => ({ first, changes: [] });
const datesOf = (calendar: PayCalendar, date: string) =>
  Object.values(periodHolding(calendar, date));

test.each<[Cycle, string, string, string]>([
  ['15_end', '2027-01-15', '2027-01-01', '2027-01-15'],
  ['15_end', '2027-01-31', '2027-01-16', '2027-01-31'],
  ['15_end', '2028-02-16', '2028-02-16', '2028-02-29'],
  ['10_25', '2027-01-10', '2026-12-26', '2027-01-10'],
  ['10_25', '2027-01-11', '2027-01-11', '2027-01-25'],
  ['10_25', '2027-01-31', '2027-01-26', '2027-02-10'],
  ['5_20', '2027-03-05', '2027-02-21', '2027-03-05'],
  ['5_20', '2027-03-06', '2027-03-06', '2027-03-20'],
  ['weekly', '2027-01-03', '2026-12-28', '2027-01-03'],
])('under %s, %s lies in %s to %s', (cycle, date, ...period) => {
  expect(datesOf(always(cycle), date)).toEqual(period);
});

test('a change waits for the last period in use, and a shorter one bridges', () => {
  const calendar = changeCycle(always('15_end'), 'weekly', '2027-01-04');
  expect(datesOf(calendar, '2027-01-15')).toEqual(['2027-01-01', '2027-01-15']);
  expect(datesOf(calendar, '2027-01-16')).toEqual(['2027-01-16', '2027-01-17']);
  expect(datesOf(calendar, '2027-01-18')).toEqual(['2027-01-18', '2027-01-24']);
});

test('changing back before the change was used leaves no trace', () => {
  const changed = changeCycle(always('15_end'), '5_20', '2027-01-04');
  expect(changeCycle(changed, '15_end', '2027-01-04')).toEqual(
    always('15_end'),
  );
});

test('periods tile the calendar across any changes of setting', () => {
  const anyCycle = fc.constantFrom<Cycle>('15_end', '10_25', '5_20', 'weekly');
  const dayNumber = (days: number) => addDays('2027-12-01', days);
  fc.assert(
    fc.property(
      anyCycle,
      fc.array(fc.tuple(anyCycle, fc.nat(100)), { maxLength: 6 }),
      (first, changes) => {
        let calendar = always(first);
        for (const [cycle, days] of changes) {
          const changed = changeCycle(calendar, cycle, dayNumber(days));
          for (let day = 0; day <= days; day += 3) {
            expect(datesOf(changed, dayNumber(days - day))).toEqual(
              datesOf(calendar, dayNumber(days - day)),
            );
          }
          calendar = changed;
        }
        let period = periodHolding(calendar, dayNumber(-1));
        for (let day = 0; day < 140; day += 1) {
          const date = dayNumber(day);
          const holding = periodHolding(calendar, date);
          expect(holding).toEqual(
            date <= period.endDate ? period : { ...holding, startDate: date },
          );
          expect(holding.endDate >= date).toBe(true);
          expect(holding.endDate <= addDays(holding.startDate, 15)).toBe(true);
          period = holding;
        }
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
