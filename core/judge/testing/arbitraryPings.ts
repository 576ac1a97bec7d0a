import fc from 'fast-check';
import { MINUTE, SECOND } from '../../time/units';
import { FIXES, samplePing, type Sort } from './sampleFixes';

/** Mostly lengths on or a millisecond beside a limit, where mistakes hide. */
export const arbitraryGap = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .tuple(
        fc.constantFrom(15, 30, 60, 60, 60, 120, 300, 600),
        fc.constantFrom(0, 0, 0, 1, -1),
      )
      .map(([seconds, nudge]) => seconds * SECOND + nudge),
  },
  fc.integer({ min: 1, max: 15 * MINUTE }),
);

const stretch = fc.record({
  sort: fc.oneof(
    fc.constantFrom<Sort>('inside', 'outside', 'near', 'far'),
    fc.constantFrom(...(Object.keys(FIXES) as Sort[])),
  ),
  gaps: fc.array(arbitraryGap, { minLength: 1, maxLength: 6 }),
});

/** Stretches of pings of one sort each, in order, after `from`. */
export const arbitraryPings = (from: number) =>
  fc.array(stretch, { maxLength: 16, size: 'max' }).map(stretches => {
    let at = from;
    return stretches.flatMap(({ sort, gaps }) =>
      gaps.map(gap => samplePing(sort, (at += gap))),
    );
  });
