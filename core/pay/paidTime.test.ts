import { expect, test } from 'vitest';
import { paidMinutes, paidSpans } from './paidTime';
import { judged, lostTo, span } from './testing/times';

const day = (from: string, to: string) => span(`01-11 ${from}`, `01-11 ${to}`);
const schedule = day('06:00', '14:00');
/** 30 min late, a 10 min breach and 60 min early: 380 verified. */
const time = judged(schedule, day('06:30', '13:00'), [
  lostTo('breach', day('10:00', '10:10')),
]);

test.each([
  [0, []],
  [200, [day('06:30', '09:50')]],
  [385, [day('06:30', '10:05'), day('10:10', '13:00')]],
  [400, [day('06:00', '06:10'), day('06:30', '13:00')]],
  [430, [day('06:00', '13:10')]],
  [600, [day('06:00', '16:00')]],
])('an override of %i minutes is laid on the timeline', (minutes, paid) => {
  expect(paidSpans(time, { kind: 'minutes', minutes })).toEqual(paid);
});

test('times pay those very minutes, whatever was verified', () => {
  const entered = day('05:00', '12:00');
  expect(paidSpans(time, { kind: 'times', ...entered })).toEqual([entered]);
});

test('giving back a flag pays its minutes and no others', () => {
  const silence = lostTo('stale', day('10:05', '10:30'));
  const twoFlags = judged(schedule, schedule, [
    lostTo('breach', day('10:00', '10:30')),
    silence,
  ]);
  expect(paidSpans(twoFlags, { kind: 'flags', spans: [silence] })).toEqual([
    day('06:00', '10:00'),
    day('10:05', '14:00'),
  ]);
});

test('a flag that was given back and later disproved is not paid twice', () => {
  const spans = [day('10:00', '10:25')];
  expect(paidMinutes(judged(schedule), { kind: 'flags', spans })).toBe(480);
});

test('the seconds of rounding are laid like an override', () => {
  const withBreachUntil = (end: string) =>
    paidSpans(
      judged(schedule, schedule, [lostTo('breach', day('10:00', end))]),
      null,
    );
  expect(withBreachUntil('10:10:20')).toEqual([
    day('06:00', '10:00:20'),
    day('10:10:20', '14:00'),
  ]);
  expect(withBreachUntil('10:10:40')).toEqual([
    day('06:00', '10:00'),
    day('10:10:40', '13:59:40'),
  ]);
});
