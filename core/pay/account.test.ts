import fc from 'fast-check';
import { expect, test } from 'vitest';
import { figuresOf, segmentsOf, shortfallsOf } from './account';
import { anyJudgedTime, judged, lostTo, manila, span } from './testing/times';

const day = (from: string, to: string) => span(`01-11 ${from}`, `01-11 ${to}`);
const schedule = day('06:00', '14:00');

test('time under two flags is deducted once, as the breach', () => {
  const time = judged(schedule, day('06:12', '13:40'), [
    lostTo('breach', day('10:00', '10:30')),
    lostTo('stale', day('10:05', '10:30')),
  ]);
  expect(shortfallsOf(time)).toMatchObject([
    { kind: 'late', minutes: 12 },
    { kind: 'breach', minutes: 30, sharedMin: 0 },
    { kind: 'stale', minutes: 0, sharedMin: 25 },
    { kind: 'left_early', minutes: 20 },
  ]);
  expect(segmentsOf(time).map(segment => segment.kind)).toEqual([
    'late',
    'verified',
    'breach',
    'verified',
    'left_early',
  ]);
});

test('seconds that round away are not called late', () => {
  const time = judged(schedule, day('06:00:30', '14:00'));
  expect(figuresOf(time)).toMatchObject({ lateMin: 0, verifiedMin: 480 });
  expect(shortfallsOf(time)).toEqual([]);
});

test('time still to come is neither verified nor lost', () => {
  const time = {
    ...judged(schedule, day('06:00', '09:00')),
    knownUntil: manila('01-11 09:00'),
  };
  expect(figuresOf(time)).toMatchObject({
    verifiedMin: 180,
    remainingMin: 300,
    leftEarlyMin: 0,
  });
});

test('every scheduled minute is accounted for exactly once', () => {
  const schedules = fc.constantFrom(schedule, day('06:00:17', '07:10:50'));
  fc.assert(
    fc.property(schedules.chain(anyJudgedTime), time => {
      const figures = figuresOf(time);
      const { lateMin, leftEarlyMin, absentMin, deductedMin } = figures;
      const unpaid = lateMin + leftEarlyMin + absentMin + deductedMin;
      expect(Math.min(...Object.values(figures))).toBeGreaterThanOrEqual(0);
      expect(unpaid + figures.verifiedMin).toBe(figures.scheduledMin);
      expect(
        shortfallsOf(time).reduce((sum, each) => sum + each.minutes, 0),
      ).toBe(unpaid);

      const segments = segmentsOf(time);
      expect([...segments.map(each => each.from), time.endAt]).toEqual([
        time.startAt,
        ...segments.map(each => each.to),
      ]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
