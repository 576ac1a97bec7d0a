import { MINUTE } from '@guard/core/time/units';
import { createFormatters } from './formatters';

const english = createFormatters('Asia/Manila', 'en');
const filipino = createFormatters('Asia/Manila', 'fil');

test("an instant shows in the agency's zone, across midnight", () => {
  const start = '2027-01-15T23:00:00Z';
  expect(english.dateTime(start)).toBe('Jan 16, 07:00');
  expect(english.day(Date.parse(start))).toBe('Sat, Jan 16');
  expect(filipino.day(start)).toBe('Sab, Ene 16');
});

test('a calendar date is the same day in every zone', () => {
  const western = createFormatters('America/Los_Angeles', 'en');
  expect(western.date('2027-01-01')).toBe('Jan 1, 2027');
  expect(western.dateRange('2027-01-16', '2027-01-31')).toBe('Jan 16–31');
  expect(western.dateRange('2026-12-26', '2027-01-10')).toBe('Dec 26 – Jan 10');
});

test('lengths of time drop their empty parts', () => {
  expect([0, 59, 480, 470].map(english.minutes)).toEqual([
    '0 min',
    '59 min',
    '8 h',
    '7 h 50 min',
  ]);
  expect(english.duration(59_999)).toBe('59 s');
  expect(english.ago(0, 3.9 * MINUTE)).toBe('3 min ago');
  expect(english.ago(5000, 0)).toBe('just now');
});
