import { dutyCalls } from '@guard/core/api/duty';
import { liveCalls } from '@guard/core/api/live';
import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { agencyForTest } from '../../testing/serverForTest';
import { at, dutyForTest, watchShift } from '../../testing/shiftForTest';
import type { TestMember } from '../../testing/testAgency';
import { OUTSIDE } from '../../testing/testPhone';

function openScreen(commander: TestMember) {
  let since: string | undefined;
  return async () => {
    const live = await commander.call(liveCalls.get, { query: { since } });
    since = live.cursor;
    return live;
  };
}

test('a scheduled shift is on the map while its clock-in window is open', async () => {
  const world = await agencyForTest();
  const shift = await world.agency.addShift({ ...world, startAt: at('08:00') });
  const { live } = watchShift(world, world.guard, shift);
  const stateAt = async (time: string) => {
    await world.server.advanceTo(at(time));
    return (await live())?.state;
  };
  expect(await stateAt('07:29:59')).toBeUndefined();
  expect(await stateAt('07:30')).toBe('not_clocked_in');
  expect(await stateAt('16:00')).toBe('not_clocked_in');
  expect(await stateAt('16:00:01')).toBeUndefined();
});

test('an open screen is sent only what changed', async () => {
  const world = await dutyForTest();
  const { server, agency, commander, shift, phone } = world;
  const waiting = await agency.addShift({
    ...world,
    guard: await agency.addGuard(),
  });
  const poll = openScreen(commander);
  expect(await poll()).toMatchObject({
    full: true,
    posts: [{ id: world.post.id }],
    guards: [{ state: 'on_post' }, { state: 'not_clocked_in' }],
  });
  expect(await poll()).toMatchObject({
    full: false,
    posts: [],
    guards: [],
    removedShiftIds: [],
  });

  await phone.stay(at('06:01'), at('06:01'), { ...OUTSIDE, batteryPct: 17 });
  expect((await poll()).guards).toMatchObject([
    {
      shiftId: shift.id,
      state: 'outside',
      position: OUTSIDE,
      lastPing: { batteryPct: 17, insideAor: false },
    },
  ]);
  await server.advanceTo(at('06:12'));
  expect((await poll()).guards).toMatchObject([{ state: 'stale' }]);

  await phone.clockOut();
  await commander.call(shiftCalls.cancel, {
    params: { id: waiting.id },
    body: {},
  });
  expect(await poll()).toMatchObject({
    guards: [],
    removedShiftIds: [shift.id, waiting.id],
  });
  expect(await poll()).toMatchObject({ removedShiftIds: [] });
});

test('an edited post resends everything, and a deactivated one stays while it is manned', async () => {
  const { commander, post, phone } = await dutyForTest();
  const poll = openScreen(commander);
  await poll();
  await commander.call(postCalls.deactivate, { params: { id: post.id } });
  expect(await poll()).toMatchObject({
    full: true,
    posts: [{ active: false }],
  });
  await phone.clockOut();
  expect((await commander.call(liveCalls.get)).posts).toEqual([]);
});

test('another agency sees nobody, and a made-up cursor is refused', async () => {
  const { server } = await dutyForTest();
  const { commander } = await server.createAgency();
  expect(await commander.call(liveCalls.get)).toMatchObject({
    posts: [],
    guards: [],
  });
  expect(
    await commander.refused(liveCalls.get, { query: { since: 'noon' } }),
  ).toMatchObject({ status: 422, field: 'since' });
});

test.each(['clock_out', 'ended', 'moved'])(
  'a guard who left early (%s) is a departure until the shift’s end',
  async how => {
    const { server, agency, commander, phone, params } = await dutyForTest();
    const { id: postId } = await agency.addPost();
    await phone.stay(at('06:01'), at('08:00'));
    const poll = openScreen(commander);
    expect((await poll()).departures).toEqual([]);

    const moveTo =
      how === 'moved' ? { postId, endAt: toIso(at('14:00')) } : undefined;
    await (how === 'clock_out'
      ? phone.clockOut()
      : commander.call(dutyCalls.end, {
          params,
          body: { note: 'Sick', moveTo },
        }));
    const departures = [{ ...params, closedAt: toIso(at('08:00')) }];
    expect(await poll()).toMatchObject({ full: false, departures });
    await server.advanceTo(at('13:59'));
    expect(await commander.call(liveCalls.get)).toMatchObject({ departures });
    await server.advanceTo(at('14:00'));
    expect((await commander.call(liveCalls.get)).departures).toEqual([]);
  },
);

test('an open screen hears of a departure’s reliever, of their cancellation, and of a shift cut short', async () => {
  const { agency, commander, phone, params } = await dutyForTest();
  const { id: memberId } = await agency.addGuard({ fullName: 'Ana Cruz' });
  await phone.stay(at('06:01'), at('08:00'));
  await phone.clockOut();
  const poll = openScreen(commander);
  await poll();

  const { id } = await commander.call(shiftCalls.relieve, {
    params,
    body: { memberId, reason: 'Sick', startAt: toIso(at('10:00')) },
  });
  expect((await poll()).departures).toMatchObject([
    { relieverName: 'Ana Cruz' },
  ]);
  await commander.call(shiftCalls.cancel, { params: { id }, body: {} });
  expect((await poll()).departures).toMatchObject([{ relieverName: null }]);

  await commander.call(shiftCalls.update, {
    params,
    body: { endAt: toIso(at('08:00')) },
  });
  expect(await poll()).toMatchObject({
    departures: [],
    removedShiftIds: [params.id],
  });
});

test('a post is manned round the clock only once it is marked so', async () => {
  const { commander, post } = await agencyForTest();
  expect(post.roundTheClock).toBe(false);
  const params = { id: post.id };
  await commander.call(postCalls.update, {
    params,
    body: { roundTheClock: true },
  });
  await commander.call(postCalls.update, { params, body: { name: 'Gate' } });
  expect((await commander.call(liveCalls.get)).posts).toMatchObject([
    { name: 'Gate', roundTheClock: true },
  ]);
});
