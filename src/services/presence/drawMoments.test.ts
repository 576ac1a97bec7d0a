import { HOUR, MINUTE } from '@guard/core/time/units';
import fc from 'fast-check';
import { drawMoments } from './drawMoments';

test('moments keep a quarter of an hour from each other and from both ends', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 4 * HOUR + 1, max: 24 * HOUR }),
      fc.integer({ min: -1, max: 4 }),
      fc.integer({ min: -HOUR, max: 5 * HOUR }),
      (endAt, count, left) => {
        const now = endAt - left;
        const moments = drawMoments({ startAt: 0, endAt }, count, now);
        const edges = [Math.max(0, now), ...moments, endAt];
        moments.forEach((at, index) => {
          expect(
            Math.min(at - edges[index]!, edges[index + 2]! - at),
          ).toBeGreaterThanOrEqual(15 * MINUTE);
        });
        if (left >= 75 * MINUTE) {
          expect(moments).toHaveLength(Math.max(0, count));
        }
      },
    ),
    { seed: 1 },
  );
});

test('a check can come in any hour, and a shift of 4 hours has none', () => {
  const hours = Array.from({ length: 1000 }, () =>
    Math.floor(drawMoments({ startAt: 0, endAt: 8 * HOUR }, 1, 0)[0]! / HOUR),
  );
  expect(new Set(hours).size).toBe(8);
  expect(drawMoments({ startAt: 0, endAt: 4 * HOUR }, 4, 0)).toEqual([]);
});
