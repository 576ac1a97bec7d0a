import { agencyCalls } from '@guard/core/api/agency';
import { flagCalls } from '@guard/core/api/flags';
import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@guard/core/time/units';
import { describe, expect, test } from 'vitest';
import { agencyForTest } from '../../testing/serverForTest';
import {
  at,
  dutyForTest,
  shiftForTest,
  watchShift,
} from '../../testing/shiftForTest';
import { OUTSIDE, WEAK } from '../../testing/testPhone';

test('acceptance check 3: breach flag', async () => {
  const { server, phone, flags, live } = await dutyForTest();
  await phone.stay(at('06:01'), at('06:01'), OUTSIDE);
  expect(await live()).toMatchObject({ state: 'outside', inBreach: false });
  await phone.stay(at('06:02'), at('06:03'), OUTSIDE);
  expect(await flags()).toEqual([]);

  await server.advanceTo(at('06:01') + 150 * SECOND);
  expect(await flags()).toMatchObject([
    {
      kind: 'aor_breach',
      state: 'open',
      openedAt: toIso(at('06:01')),
      closedAt: null,
      durationSec: null,
      possiblyGpsError: false,
    },
  ]);
  expect(await live()).toMatchObject({ state: 'outside', inBreach: true });
});

test('acceptance check 4: breach deduction', async () => {
  const { phone, flagLines, statement } = await dutyForTest();
  await phone.stay(at('06:01'), at('09:59'));
  await phone.stay(at('10:00'), at('10:09'), OUTSIDE);
  await phone.stay(at('10:10'), at('14:00'));
  await phone.clockOut();
  expect(await flagLines()).toEqual(['aor_breach 600']);
  expect((await statement()).line).toMatchObject({
    verifiedMin: 470,
    deductedMin: 10,
  });
});

test('acceptance check 7: missed clock-in', async () => {
  const { server, flagLines, status } = await shiftForTest();
  await server.advanceTo(at('06:15'));
  expect(await flagLines()).toEqual([]);
  await server.advanceTo(at('06:16'));
  expect(await flagLines()).toEqual(['missed_clock_in lasting']);
  expect(await status()).toBe('scheduled');

  await server.advanceTo(at('14:00:01'));
  expect(await flagLines()).toEqual(['missed_clock_in 27900']);
  expect(await status()).toBe('missed');
});

test('a shift entered after its start is flagged at once', async () => {
  const world = await agencyForTest({ now: at('06:16') });
  const shift = await world.agency.addShift({ ...world, startAt: at('06:00') });
  const { flagLines } = watchShift(world, world.guard, shift);
  expect(await flagLines()).toEqual(['missed_clock_in lasting']);
});

test("a night shift's late clock-out does not touch the next day's shift", async () => {
  const world = await agencyForTest({ now: at('18:30') });
  const watch = async (startAt: number, endAt: number) =>
    watchShift(
      world,
      world.guard,
      await world.agency.addShift({ ...world, startAt, endAt }),
    );
  const night = await watch(at('18:00'), at('07:00') + DAY);
  const next = await watch(at('14:00') + DAY, at('20:00') + DAY);
  await night.phone.clockIn();
  await night.phone.stay(at('18:31'), at('07:10') + DAY);
  await night.phone.clockOut();
  expect(await night.statement()).toMatchObject({
    status: 'completed',
    verifiedMin: 750,
  });
  expect(await next.status()).toBe('scheduled');
});

test('five pings 2 km off with an accuracy of 17 km are no breach', async () => {
  const { phone, flags, live, statement } = await dutyForTest();
  await phone.stay(at('06:01'), at('06:05'), WEAK);
  expect(await live()).toMatchObject({
    state: 'on_post',
    lastPing: { verdict: 'unknown' },
    position: { at: toIso(at('06:00')) },
  });
  await phone.stay(at('06:06'), at('14:00'));
  await phone.clockOut();
  expect(await flags()).toEqual([]);
  expect((await statement()).line).toMatchObject({
    verifiedMin: 480,
    unconfirmedMin: 5,
  });
});

test('a phone that dies inside and wakes outside loses both stretches', async () => {
  const { server, phone, flagLines, live, statement } = await dutyForTest();
  await phone.stay(at('06:01'), at('10:00'));
  await server.advanceTo(at('10:10'));
  expect(await live()).toMatchObject({ state: 'on_post' });
  await server.advance(1);
  expect(await live()).toMatchObject({ state: 'stale' });
  await phone.stay(at('12:00'), at('12:09'), OUTSIDE);
  await phone.stay(at('12:10'), at('14:00'));
  await phone.clockOut();
  expect(await flagLines()).toEqual(['stale_location 7200', 'aor_breach 600']);
  expect((await statement()).line).toMatchObject({
    deductedMin: 130,
    verifiedMin: 350,
  });
});

describe('late evidence', () => {
  test('a shift worked offline and uploaded once it is missed is paid in full', async () => {
    const { server, phone, flags, status, statement } = await shiftForTest();
    await server.advanceTo(at('16:00'));
    expect(await status()).toBe('missed');

    await phone.clockIn({ at: at('06:00'), queuedOffline: true });
    await phone.send(phone.pings(at('06:01'), at('13:59')));
    await phone.clockOut({ at: at('14:00'), queuedOffline: true });
    expect(await statement()).toMatchObject({
      status: 'completed',
      marks: ['offline'],
      line: { verifiedMin: 480 },
    });
    const all = await flags();
    expect(all.map(flag => flag.kind)).toContain('missed_clock_in');
    for (const flag of all) {
      expect(flag).toMatchObject({
        withdrawn: true,
        durationSec: 0,
        state: 'resolved',
      });
    }
  });

  test('pings that come before their clock-in count once it does', async () => {
    const { server, phone, flagLines, live } = await shiftForTest();
    await server.advanceTo(at('06:14'));
    await phone.send(phone.pings(at('05:50'), at('06:14'), OUTSIDE));
    expect(await live()).toMatchObject({
      state: 'not_clocked_in',
      lastPing: null,
    });
    await phone.clockIn({ at: at('06:00') });
    expect(await flagLines()).toEqual(['aor_breach lasting']);
    expect(await live()).toMatchObject({ outsideSince: toIso(at('06:01')) });
  });

  test('old outside pings among live inside ones leave the map green', async () => {
    const { server, phone, flagLines, live } = await dutyForTest();
    await phone.stay(at('06:09'), at('06:10'));
    await server.advanceTo(at('06:11'));
    await phone.send([
      phone.ping(at('06:11')),
      ...phone.pings(at('06:02'), at('06:08'), OUTSIDE),
    ]);
    expect(await live()).toMatchObject({
      state: 'on_post',
      lastPing: { at: toIso(at('06:11')) },
    });
    expect(await flagLines()).toEqual(['aor_breach 420']);
  });

  test('a flag keeps its id, state and note as it moves, splits and is withdrawn', async () => {
    const { phone, commander, flags } = await dutyForTest();
    await phone.stay(at('07:00'), at('07:00'));
    const [{ id } = { id: '' }] = await flags();
    const kept = { id, state: 'acknowledged', note: 'Calling him' } as const;
    await commander.call(flagCalls.update, { params: { id }, body: kept });

    await phone.send([phone.ping(at('06:05'))]);
    expect(await flags()).toMatchObject([{ ...kept, durationSec: 55 * 60 }]);

    await phone.send([phone.ping(at('06:30'))]);
    expect(await flags()).toMatchObject([
      { ...kept, durationSec: 25 * 60 },
      { state: 'open', note: null, durationSec: 30 * 60 },
    ]);

    await phone.send(phone.pings(at('06:06'), at('06:29')));
    expect(await flags()).toMatchObject([
      { ...kept, state: 'resolved', withdrawn: true, durationSec: 0 },
      { state: 'open', withdrawn: false },
    ]);
  });

  test.each([
    ['a prompt return', at('06:20'), false],
    ['a return uploaded late', at('06:11'), true],
  ])(
    '%s marks the line for a shrunk breach: %#',
    async (_name, backAt, marked) => {
      const { server, phone, statement } = await dutyForTest();
      await phone.stay(at('06:01'), at('06:10'), OUTSIDE);
      await server.advanceTo(at('06:20'));
      await phone.send([phone.ping(backAt)]);
      await phone.stay(at('06:21'), at('14:00'));
      await phone.clockOut();
      const { line } = await statement();
      expect(line?.reviewReasons.includes('breach_shrank')).toBe(marked);
    },
  );

  test('a real clock-out replaces an auto-close', async () => {
    const { server, phone, flagLines, statement } = await dutyForTest();
    await phone.stay(at('06:01'), at('13:55'));
    await server.advanceTo(at('15:00'));
    expect(await flagLines()).toEqual([
      'stale_location 3900',
      'missed_clock_out 0',
    ]);
    expect((await statement()).line).toMatchObject({ verifiedMin: 475 });

    await phone.clockOut({ at: at('14:00'), queuedOffline: true });
    expect(await flagLines()).toEqual([
      'stale_location withdrawn',
      'missed_clock_out withdrawn',
    ]);
    expect((await statement()).line).toMatchObject({ verifiedMin: 480 });
  });
});

describe('edits', () => {
  test('a redrawn AOR and new limits judge only what comes after them', async () => {
    const { server, admin, post, phone, flagLines } = await dutyForTest();
    await server.advanceTo(at('06:09:30'));
    await admin.call(postCalls.update, {
      params: { id: post.id },
      body: { radiusM: 2000 },
    });
    await admin.call(agencyCalls.update, {
      body: { accuracyLimitM: 5, breachGraceSec: 3600 },
    });
    await phone.stay(at('06:01'), at('06:09'), OUTSIDE);
    await phone.stay(at('06:10'), at('06:10'), OUTSIDE);
    await phone.stay(at('06:11'), at('06:11'), { ...OUTSIDE, accuracyM: 5 });
    expect(await flagLines()).toEqual(['aor_breach 600']);
  });

  test('extending a shift after its auto-close reopens it', async () => {
    const { server, commander, params, phone, flagLines, statement } =
      await dutyForTest();
    await phone.stay(at('06:01'), at('15:00'));
    await server.advance(5 * MINUTE);
    const body = { endAt: toIso(at('16:00')) };
    expect(
      await commander.call(shiftCalls.update, { params, body }),
    ).toMatchObject({ status: 'active', closedAt: null });
    expect((await statement()).line).toBeNull();
    await phone.stay(at('15:05'), at('16:00'));
    await phone.clockOut();
    expect(await flagLines()).toEqual(['missed_clock_out withdrawn']);
    expect((await statement()).line).toMatchObject({ verifiedMin: 600 });
  });

  test('cancelling a missed shift withdraws its flag and its line', async () => {
    const { server, commander, params, flagLines, statement } =
      await shiftForTest();
    await server.advance(9 * HOUR);
    expect((await statement()).line).toMatchObject({ verifiedMin: 0 });
    await commander.call(shiftCalls.cancel, {
      params,
      body: { reason: 'Wrong roster' },
    });
    expect(await flagLines()).toEqual(['missed_clock_in withdrawn']);
    expect((await statement()).line).toBeNull();
  });
});
