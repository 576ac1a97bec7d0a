import { FIXES } from '@guard/core/judge/testing/sampleFixes';
import { WORKED_EXAMPLES } from '@guard/core/judge/testing/workedExamples';
import { HOUR } from '@guard/core/time/units';
import { at, guardAtPost, place } from '../duty/testing/guardAtPost';
import { playFixes } from './testing/playFixes';

test.each(WORKED_EXAMPLES)('$name', async example => {
  const { clockInAt, clockOutAt, heldUp, pings, verifiedMin } = example;
  const duty = await guardAtPost({
    now: clockInAt,
    settings: { pingIntervalSec: example.everyMs / 1000 },
  });
  await duty.clock('clock_in');

  async function workOfflineUntil(instant: number) {
    await duty.set({ radio: 'airplane' });
    await playFixes(
      duty,
      pings
        .filter(ping => ping.at > duty.now() && ping.at <= instant)
        .map(ping => ({ ...FIXES[ping.sort], at: ping.at })),
    );
    jest.advanceTimersByTime(instant - duty.now());
    await duty.waitForIdle();
  }

  if (heldUp) {
    await workOfflineUntil(heldUp.from);
    await duty.set({ radio: 'online' });
    await workOfflineUntil(heldUp.to);
    await duty.server.app.runDue();
  }
  const raised = (await duty.stored.flags()).filter(flag => !flag.withdrawn);
  await workOfflineUntil(clockOutAt ?? at('14:30'));
  expect(duty.app.trackingStore.get()?.verifiedMin).toBe(verifiedMin);

  await duty.set({ radio: 'online' });
  if (clockOutAt === null) {
    await duty.pass(HOUR, HOUR);
  } else {
    await duty.set({ position: place(0), accuracyM: 10 });
    await duty.clock('clock_out');
  }

  // The parts of a backlog may raise and withdraw flags of their own.
  const flagLines = (await duty.stored.flags())
    .filter(flag => !flag.withdrawn || raised.some(({ id }) => id === flag.id))
    .map(
      flag => `${flag.kind} ${flag.withdrawn ? 'withdrawn' : flag.durationSec}`,
    );
  expect(flagLines.reverse()).toEqual(example.flags);
  expect(await duty.stored.verifiedMin()).toBe(verifiedMin);
});
