import { FIXES } from '@guard/core/judge/testing/sampleFixes';
import { WORKED_EXAMPLES } from '@guard/core/judge/testing/workedExamples';
import { expect, test } from 'vitest';
import { at, shiftForTest } from '../../testing/shiftForTest';

/** Around ten, where the examples differ, each ping is sent and timed by itself. */
const isWatched = (time: number) => time >= at('09:59') && time <= at('10:30');

test.each(WORKED_EXAMPLES)('$name', async example => {
  const { clockInAt, clockOutAt, heldUp, pings, verifiedMin } = example;
  const { server, phone, flags, flagLines, statement } = await shiftForTest({
    now: clockInAt,
  });
  await phone.clockIn();

  const unsent = [];
  for (const ping of pings) {
    unsent.push(phone.ping(ping.at, FIXES[ping.sort]));
    const isHeldUp = heldUp && ping.at > heldUp.from && ping.at <= heldUp.to;
    if (isWatched(ping.at) || ping === pings.at(-1)) {
      server.clock.set(ping.at);
      await phone.send(isHeldUp ? [] : unsent.splice(0));
      await server.advance(1);
    }
  }
  if (clockOutAt !== null) {
    await server.advanceTo(clockOutAt);
    await phone.clockOut();
  }
  await server.advanceTo(at('16:00'));

  expect(await flagLines()).toEqual(example.flags);
  expect((await flags()).some(flag => flag.possiblyGpsError)).toBe(
    example.possiblyGpsError,
  );
  const { line } = await statement();
  expect(line).toMatchObject({ verifiedMin, deductedMin: 480 - verifiedMin });
  expect(line?.reviewReasons).not.toContain('breach_shrank');
});
