import { MINUTE, SECOND } from '@guard/core/time/units';
import fc from 'fast-check';
import { at, guardAtPost, place } from '../duty/testing/guardAtPost';

const STATES = {
  inside: { position: place(20), accuracyM: 8, mocked: false },
  outside: { position: place(160), accuracyM: 12, mocked: false },
  weak: { position: place(400), accuracyM: 600, mocked: false },
  mocked: { position: place(0), accuracyM: 3, mocked: true },
  'no fix': { position: null },
};

const stretch = fc.record({
  state: fc.constantFrom(
    ...Object.values(STATES),
    STATES.inside,
    STATES.outside,
  ),
  seconds: fc.oneof(
    fc.integer({ min: 1, max: 200 }),
    fc.integer({ min: 500, max: 800 }),
  ),
  restart: fc.boolean(),
});

const shifts = fc.sample(
  fc.record({
    pingIntervalSec: fc.constantFrom(15, 60, 300),
    breachGraceSec: fc.constantFrom(0, 120, 300),
    stretches: fc.array(stretch, { minLength: 8, maxLength: 10 }),
  }),
  { seed: 3, numRuns: 6 },
);

test.each(shifts)(
  "the phone's judge agrees with the server's (every $pingIntervalSec s, grace $breachGraceSec s, run $#)",
  async ({ stretches, ...settings }) => {
    const duty = await guardAtPost({ settings });
    await duty.clock('clock_in');

    for (const { state, seconds, restart } of stretches) {
      await duty.set({ ...state, radio: 'airplane' });
      await duty.pass(seconds * SECOND, 5 * MINUTE);
      if (restart) {
        await duty.restart();
      }
      await duty.set({ radio: 'online' });
      // Returning to the app brings the banner up to this very moment.
      await duty.set({ appState: 'background' });
      await duty.set({ appState: 'active' });
      await duty.server.app.runDue();

      const { verifiedMin, outside } = duty.app.trackingStore.get()!;
      const inBreach = (await duty.stored.flags()).some(
        flag =>
          flag.kind === 'aor_breach' &&
          flag.closedAt === null &&
          !flag.withdrawn,
      );
      expect({ verifiedMin, inBreach: outside?.returnBy === null }).toEqual({
        verifiedMin: await duty.stored.verifiedMin(),
        inBreach,
      });
    }
  },
);

test('a guard who stands still indoors at a 50 m post has no breach and full pay', async () => {
  // Made-up fixes, shaped like a real Android's: one each 30 s, most within 24 m,
  // and spells of poor ones some 240 m off.
  const scatter = (max: number) => fc.noBias(fc.integer({ min: -max, max }));
  const good = fc.record({
    eastM: scatter(17),
    northM: scatter(17),
    accuracyM: fc.integer({ min: 10, max: 50 }),
  });
  const poor = fc.record({
    eastM: fc.integer({ min: 150, max: 330 }),
    northM: scatter(100),
    accuracyM: fc.integer({ min: 51, max: 1500 }),
  });
  const spell = fc.tuple(
    fc.array(good, { minLength: 20, maxLength: 60 }),
    fc.array(poor, { minLength: 1, maxLength: 15 }),
  );
  const fixes = fc
    .sample(spell, { seed: 7, numRuns: 12 })
    .flat(2)
    .slice(0, 239);
  const duty = await guardAtPost({ radiusM: 50, endAt: at('08:00') });
  await duty.clock('clock_in');
  await duty.set({ position: null, appState: 'background' });

  for (const { eastM, northM, accuracyM } of [
    ...fixes,
    { eastM: 0, northM: 0, accuracyM: 20 },
  ]) {
    await duty.pass(30 * SECOND, 30 * SECOND);
    await duty.giveOneFix({ position: place(eastM, northM), accuracyM });
  }
  await duty.clock('clock_out');

  const verdicts = (await duty.stored.pings()).map(ping => ping.verdict);
  expect(new Set(verdicts)).toEqual(new Set(['inside', 'unknown']));
  expect(await duty.stored.flags()).toEqual([]);
  expect(await duty.stored.verifiedMin()).toBe(120);
});
