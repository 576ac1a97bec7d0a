import { assessShift } from '@guard/core/judge/assessShift';
import { shiftFacts } from '@guard/core/judge/facts';
import { arbitraryPings } from '@guard/core/judge/testing/arbitraryPings';
import { inFixedOrder } from '@guard/core/judge/testing/naiveReading';
import { FIXES } from '@guard/core/judge/testing/sampleFixes';
import { DAY, HOUR, MINUTE } from '@guard/core/time/units';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupBy } from '../../platform/db/groupBy';
import { agencyForTest } from '../../testing/serverForTest';
import { at, watchShift } from '../../testing/shiftForTest';

const LENGTH = 2 * HOUR;

/** How long after it is recorded an item arrives; the same item may come again. */
const delay = fc.oneof(fc.constant(0), fc.nat(20 * MINUTE), fc.nat(6 * HOUR));
const deliveries = fc.array(delay, { minLength: 1, maxLength: 2 });

const lateMoments = fc.uniqueArray(
  fc.record({ minute: fc.integer({ min: 20, max: 60 }), late: delay }),
  { maxLength: 3, selector: ({ minute }) => minute },
);

// Times here are from the start of the shift.
const arbitraryDay = fc.record({
  pings: arbitraryPings(-10 * MINUTE),
  clockIn: fc.integer({ min: -10 * MINUTE, max: 20 * MINUTE }),
  clockOut: fc.option(fc.integer({ min: HOUR, max: LENGTH + HOUR })),
  pingDelays: fc.infiniteStream(deliveries),
  eventDelays: fc.tuple(delay, delay),
  shown: lateMoments,
  answers: lateMoments,
  /** Pings that arrive within one such slot travel in one batch. */
  slotMs: fc.constantFrom(1, 5 * MINUTE, 2 * HOUR),
});

test('no order, batching, repetition or delay changes flags or minutes', async () => {
  const world = await agencyForTest();
  const { server, agency, guard, post } = world;
  let startAt = at('06:00');

  await fc.assert(
    fc.asyncProperty(arbitraryDay, async day => {
      startAt += DAY;
      const times = { startAt, endAt: startAt + LENGTH };
      const shift = await agency.addShift({ guard, post, ...times });
      const { phone, flags, statement } = watchShift(world, guard, shift);
      const clockInAt = startAt + day.clockIn;
      const clockOutAt = day.clockOut === null ? null : startAt + day.clockOut;
      const pings = day.pings.map(ping => ({
        ...ping,
        at: startAt + ping.at,
      }));

      const copies = pings.flatMap(ping => {
        const sent = phone.ping(ping.at, FIXES[ping.sort]);
        const delays: number[] = day.pingDelays.next().value;
        return delays.map(late => ({
          sent,
          slot: Math.ceil((ping.at + late) / day.slotMs),
        }));
      });
      const arrivals = Array.from(
        groupBy(copies, copy => copy.slot),
        ([slot, batch]) => ({
          at: slot * day.slotMs,
          send: (): Promise<unknown> =>
            phone.send(batch.map(copy => copy.sent).reverse()),
        }),
      );
      const inArrivesAt = clockInAt + day.eventDelays[0];
      arrivals.push({
        at: inArrivesAt,
        send: () => phone.clockIn({ at: clockInAt }),
      });
      if (clockOutAt !== null) {
        arrivals.push({
          at: Math.max(inArrivesAt, clockOutAt + day.eventDelays[1]),
          send: () => phone.clockOut({ at: clockOutAt }),
        });
      }
      const deliver = (
        moments: typeof day.shown,
        notBefore: number,
        send: (instant: number) => Promise<unknown>,
      ) =>
        moments
          .map(({ minute, late }) => {
            const instant = startAt + minute * MINUTE;
            arrivals.push({
              at: Math.max(notBefore, instant + late),
              send: () => send(instant),
            });
            return instant;
          })
          .sort((a, b) => a - b);
      const checks = {
        shownAt: deliver(day.shown, 0, phone.showCheck),
        answeredAt: deliver(day.answers, inArrivesAt, instant =>
          phone.answerCheck({ at: instant }),
        ),
      };
      for (const arrival of arrivals.sort((a, b) => a.at - b.at)) {
        await server.advanceTo(arrival.at);
        await arrival.send();
      }
      await server.advanceTo(startAt + 23 * HOUR);

      // What the phone's judge makes of the same evidence, taken in order.
      const facts = shiftFacts({
        ...times,
        graceSec: 120,
        clockInAt,
        clockOutAt,
        checks,
      });
      const expected = assessShift(facts, pings, server.clock.now());
      const standing = (await flags())
        .filter(flag => !flag.withdrawn)
        .map(({ openedAt, closedAt, ...flag }) => ({
          ...flag,
          openedAt: Date.parse(openedAt),
          closedAt: Date.parse(closedAt!),
        }));
      expect(inFixedOrder(standing)).toEqual(inFixedOrder(expected.flags));
      const { verifiedMin, deductedMin, unconfirmedMin } = expected;
      expect((await statement()).line).toMatchObject({
        verifiedMin,
        deductedMin,
        unconfirmedMin,
      });
    }),
    { seed: 1, numRuns: 30, endOnFailure: true },
  );
});
