import { agencyCalls } from '@guard/core/api/agency';
import { FIXES } from '@guard/core/judge/testing/sampleFixes';
import { MINUTE, toIso } from '@guard/core/time/units';
import { describe, expect, test } from 'vitest';
import { payrollForTest } from '../../testing/payrollForTest';
import { at, dutyForTest } from '../../testing/shiftForTest';

test('a guard who walks back into a basement is on post again, and not drawn outside', async () => {
  const { phone, live, flagLines } = await dutyForTest();
  await phone.stay(at('06:01'), at('06:05'), FIXES.outside);
  await phone.stay(at('06:06'), at('06:16'), FIXES.near);
  expect(await live()).toMatchObject({ state: 'outside', inBreach: true });

  await phone.stay(at('06:17'), at('06:17'), FIXES.near);
  expect(await flagLines()).toEqual(['aor_breach 300']);
  expect(await live()).toMatchObject({
    state: 'on_post',
    position: null,
    weakSince: toIso(at('06:06')),
    lastPing: { verdict: 'unknown', outsideM: 240, accuracyM: 700 },
  });
});

test('a guard who was probably away is listed for HR, with the minutes at stake', async () => {
  const { schedule, toReview } = await payrollForTest();
  const { phone } = await schedule('01-18 06:00', '01-18 07:00');
  await phone.clockIn();
  await phone.stay(at('06:01'), at('06:20'), FIXES.far);
  await phone.stay(at('06:21'), at('07:00'));
  await phone.clockOut();
  expect(await toReview()).toMatchObject([
    { verifiedMin: 60, marks: ['probably_away'], stakeMin: 20 },
  ]);
});

describe('gaps that are too short to be stale', () => {
  /** So many gaps from 07:00, in a shift that otherwise has a ping each minute. */
  async function shiftWithGaps(
    count: number,
    gapMs: number,
    [before, after = before]: number[],
  ) {
    const { server, admin, phone, statement } = await dutyForTest(
      {},
      { pingIntervalSec: before },
    );
    await phone.stay(at('06:01'), at('07:00'));
    await admin.call(agencyCalls.update, { body: { pingIntervalSec: after } });
    const times = Array.from(
      { length: count },
      (_, index) => at('07:00') + (index + 1) * gapMs,
    );
    server.clock.set(at('14:00'));
    await phone.send(times.map(time => phone.ping(time)));
    await phone.stay(times.at(-1)!, at('14:00'));
    await admin.call(agencyCalls.update, { body: { pingIntervalSec: 300 } });
    await phone.clockOut();
    return (await statement()).line;
  }

  test.each([
    ['a clock stepped by 9 min 26 times', 26, 9 * MINUTE, [60], true],
    ['exactly an hour of them', 6, 10 * MINUTE, [60], false],
    ['exactly three intervals each', 40, 3 * MINUTE, [60], false],
    ['just over both limits', 20, 3 * MINUTE + 1, [60], true],
    ['an interval that was lengthened', 26, 5 * MINUTE, [60, 300], false],
    [
      'one that was shortened, unknown to the phone',
      26,
      5 * MINUTE,
      [300, 60],
      false,
    ],
  ])('%s', async (_name, count, gapMs, intervals, needsReview) => {
    expect(await shiftWithGaps(count, gapMs, intervals)).toMatchObject({
      verifiedMin: 480,
      marks: needsReview ? ['sparse_pings'] : [],
      needsReview,
    });
  });
});
