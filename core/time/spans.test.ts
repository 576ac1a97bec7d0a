import fc from 'fast-check';
import { expect, test } from 'vitest';
import { subtractSpans, totalMs, type Span } from './spans';

const instant = fc.nat(40);
const spans = fc.array(fc.record({ from: instant, to: instant }), {
  maxLength: 5,
});
const covers = (some: Span[], at: number) =>
  some.some(span => span.from <= at && at < span.to);

test('subtracting leaves, once each, the instants that no hole covers', () => {
  fc.assert(
    fc.property(spans, spans, (whole, holes) => {
      const left = subtractSpans(whole, holes);
      const all = Array.from({ length: 41 }, (_, at) => at);
      const kept = all.filter(at => covers(whole, at) && !covers(holes, at));
      expect(all.filter(at => covers(left, at))).toEqual(kept);
      expect(totalMs(left)).toBe(kept.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});
