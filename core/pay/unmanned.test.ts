import fc from 'fast-check';
import { expect, test } from 'vitest';
import { subtractSpans, type Span } from '../time/spans';
import { MINUTE } from '../time/units';
import { unmannedTimes } from './unmanned';

const span = fc
  .tuple(fc.nat(60 * MINUTE), fc.nat(30 * MINUTE))
  .map(([from, length]) => ({ from, to: from + length }));

const holds = (spans: Span[], instant: number) =>
  spans.some(({ from, to }) => from < instant && instant <= to);

test('a minute is unmanned when at its middle someone is rostered and nobody is on post', () => {
  const duty = fc.record({
    rostered: span,
    onPost: fc.array(span, { maxLength: 2 }),
  });
  fc.assert(
    fc.property(fc.array(duty, { maxLength: 4 }), span, (duties, cover) => {
      const shifts = duties.map(({ rostered, onPost }, guard) => ({
        onPost,
        absences: subtractSpans([rostered], onPost).map(away => ({
          ...away,
          cause: 'absent' as const,
          guard,
        })),
      }));
      const gaps = unmannedTimes(shifts, [cover]);
      const middles = Array.from(
        { length: 90 },
        (_, minute) => (minute + 0.5) * MINUTE,
      );
      expect(middles.filter(middle => holds(gaps, middle))).toEqual(
        middles.filter(
          middle =>
            holds(
              duties.map(each => each.rostered),
              middle,
            ) &&
            !holds([cover, ...duties.flatMap(each => each.onPost)], middle),
        ),
      );
      for (const gap of gaps) {
        expect(subtractSpans([gap], gap.absences)).toEqual([]);
      }
    }),
    { seed: 1 },
  );
});
