import { expect, test } from 'vitest';
import { parseTimeOfDay } from './parseTimeOfDay';

test.each([
  ['18:00', '18:00'],
  [' 6 ', '06:00'],
  ['630', '06:30'],
  ['1800H', '18:00'],
  ['18.30', '18:30'],
  ['6pm', '18:00'],
  ['6:30 P.M.', '18:30'],
  ['12 am', '00:00'],
  ['12:15pm', '12:15'],
  ['24:00', '00:00'],
  ['2400H', '00:00'],
  ['12MN', '00:00'],
  ['12:00 m.n.', '00:00'],
  ['Midnight', '00:00'],
  ['12NN', '12:00'],
  ['12 noon', '12:00'],
])('%j is %s', (typed, time) => {
  expect(parseTimeOfDay(typed)).toBe(time);
});

test.each([
  '',
  '24:01',
  '6NN',
  'pm',
  '18:60',
  '6:3',
  '6.5',
  '18pm',
  '0am',
  '12m',
  '12345',
])('%j is not a time', typed => {
  expect(parseTimeOfDay(typed)).toBeNull();
});
