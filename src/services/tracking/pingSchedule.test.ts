import { MINUTE, SECOND } from '@guard/core/time/units';
import { SILENCE_MS } from '@guard/core/judge/limits';
import fc from 'fast-check';
import { PingSchedule } from './pingSchedule';

const fixAt = (seconds: number, accuracyM = 10, mocked = false) => ({
  lat: 14.5,
  lng: 121,
  at: seconds * SECOND,
  accuracyM,
  mocked,
});

function bestOf(...fixes: ReturnType<typeof fixAt>[]) {
  const schedule = new PingSchedule(0);
  fixes.forEach(fix => schedule.offer(fix, null, fix.at));
  return schedule.due(MINUTE, MINUTE, false)?.at;
}

test('the most accurate fix of the interval is sent, and the newest of equals', () => {
  expect(bestOf(fixAt(20, 30), fixAt(40, 9), fixAt(60, 200))).toBe(40_000);
  expect(bestOf(fixAt(20), fixAt(60))).toBe(60_000);
  expect(bestOf(fixAt(20, 900), fixAt(60, -1))).toBe(20_000);
});

test('a fix at 0, 0 hides no real one, however accurate it claims to be', () => {
  expect(bestOf(fixAt(20, 40), { ...fixAt(60, 1), lat: 0, lng: 0 })).toBe(
    20_000,
  );
});

test('an accurate fix does not hide a mocked one', () => {
  expect(bestOf(fixAt(20, 80, true), fixAt(60, 3))).toBe(20_000);
});

test('nothing is sent early, or twice, or without a fix', () => {
  const schedule = new PingSchedule(0);
  schedule.offer(fixAt(10), null, 10 * SECOND);
  expect(schedule.due(59 * SECOND, MINUTE, false)).toBeNull();
  expect(schedule.due(MINUTE, MINUTE, false)).toEqual(fixAt(10));
  expect(schedule.due(2 * MINUTE, MINUTE, false)).toBeNull();
});

test('a guard on the boundary is reported leaving once in 15 s, and returning at once', () => {
  const schedule = new PingSchedule(0);
  const sent = ([1, 2, 3, 16] as const).map(seconds =>
    schedule.offer(
      fixAt(seconds),
      seconds === 2 ? 'returned' : 'left',
      seconds * SECOND,
    ),
  );
  expect(sent).toEqual([fixAt(1), fixAt(2), null, fixAt(16)]);
});

test('while fixes keep coming, no choice of them ever leaves a silence', () => {
  const fixes = fc.array(
    fc.record({
      gapSec: fc.integer({ min: 1, max: 120 }),
      accuracyM: fc.integer({ min: -1, max: 300 }),
    }),
    { minLength: 100, maxLength: 200 },
  );
  fc.assert(
    fc.property(fc.integer({ min: 15, max: 300 }), fixes, (interval, all) => {
      const schedule = new PingSchedule(0);
      let seconds = 0;
      let lastAt = 0;
      for (const { gapSec, accuracyM } of all) {
        const fix = fixAt((seconds += gapSec), accuracyM);
        schedule.offer(fix, null, fix.at);
        expect(fix.at - lastAt).toBeLessThanOrEqual(SILENCE_MS);
        lastAt = schedule.due(fix.at, interval * SECOND, false)?.at ?? lastAt;
      }
    }),
    { seed: 4, numRuns: 50 },
  );
});
