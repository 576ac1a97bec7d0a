import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../time/units';
import { assessShift } from './assessShift';
import { shiftFacts } from './facts';
import { FLAG_KINDS } from '../schemas/flagKinds';
import { judgeShift } from './judgeShift';
import { arbitraryGap, arbitraryPings } from './testing/arbitraryPings';
import { inFixedOrder, naiveReading } from './testing/naiveReading';
import { foldTrail, isInOrder, stepTrail, trailSchema } from './trail';

const startAt = Date.UTC(2027, 0, 11);
const endAt = startAt + 2 * HOUR;
const minuteMark = (from: number, to: number) =>
  fc
    .tuple(fc.integer({ min: from, max: to }), fc.constantFrom(0, 0, 0, 1, -1))
    .map(([minute, nudge]) => startAt + minute * MINUTE + nudge);

const someMoments = fc
  .uniqueArray(minuteMark(21, 70), { maxLength: 3 })
  .map(moments => moments.sort((a, b) => a - b));

const arbitraryShift = fc
  .record({
    graceSec: fc.constantFrom(0, 30, 60, 120, 120, 600),
    clockInAt: fc.option(minuteMark(-29, 20), { freq: 10 }),
    clockOutAt: fc.option(minuteMark(21, 180), { freq: 2 }),
    endedAt: fc.oneof(
      { weight: 4, arbitrary: fc.constant(null) },
      minuteMark(21, 180),
    ),
    nextClockInAt: fc.oneof(
      { weight: 4, arbitrary: fc.constant(undefined) },
      minuteMark(90, 200),
    ),
    sharedDevice: fc.boolean(),
    checks: fc.record({ shownAt: someMoments, answeredAt: someMoments }),
    mockedEventsAt: fc.array(minuteMark(-29, 120), { maxLength: 2 }),
    newDevice: fc.boolean(),
    faceMismatchesAt: someMoments,
    pings: arbitraryPings(startAt - 30 * MINUTE),
    later: fc.oneof(arbitraryGap, fc.integer({ min: -MINUTE, max: 4 * HOUR })),
  })
  .map(({ pings, later, ...known }) => ({
    facts: shiftFacts({
      startAt,
      endAt,
      ...known,
      ...(known.clockInAt === null && {
        clockOutAt: null,
        endedAt: null,
        checks: undefined,
      }),
    }),
    pings,
    now: (pings.at(-1)?.at ?? startAt) + later,
  }));

test('the fold agrees with a naive reading of the rules', () => {
  const kindsSeen = new Set<string>();
  fc.assert(
    fc.property(arbitraryShift, ({ facts, pings, now }) => {
      const judged = assessShift(facts, [...pings].reverse(), now);
      expect({ ...judged, flags: inFixedOrder(judged.flags) }).toMatchObject(
        naiveReading(facts, pings, now),
      );
      judged.flags.forEach(flag => kindsSeen.add(flag.kind));
    }),
    { seed: 1, numRuns: 4000 },
  );
  expect(kindsSeen).toEqual(new Set(FLAG_KINDS));
});

test('stepping a stored trail ping by ping equals folding it afresh', () => {
  fc.assert(
    fc.property(arbitraryShift, ({ facts, pings }) => {
      let trail = foldTrail(facts);
      pings.forEach((ping, index) => {
        const stored = trailSchema.parse(JSON.parse(JSON.stringify(trail)));
        trail = isInOrder(stored, facts, ping.at)
          ? stepTrail(stored, facts, ping)
          : foldTrail(facts, pings.slice(0, index + 1));
      });
      expect(trail).toEqual(foldTrail(facts, pings));
    }),
    { seed: 2, numRuns: 500 },
  );
});

test('nothing changes before the next deadline, and something does at it', () => {
  fc.assert(
    fc.property(arbitraryShift, ({ facts, pings, now }) => {
      const trail = foldTrail(facts, pings);
      const seenAt = (at: number) => ({
        ...judgeShift(facts, trail, at),
        nextDeadline: null,
      });
      const { nextDeadline } = judgeShift(facts, trail, now);
      const lastQuiet = (nextDeadline ?? now + 48 * HOUR) - 1;
      expect(seenAt(lastQuiet)).toEqual(seenAt(now));
      if (nextDeadline !== null) {
        expect(nextDeadline).toBeGreaterThan(now);
        expect(seenAt(nextDeadline)).not.toEqual(seenAt(now));
      }
    }),
    { seed: 3, numRuns: 2000 },
  );
});
