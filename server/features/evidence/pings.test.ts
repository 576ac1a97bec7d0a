import { evidenceCalls } from '@guard/core/api/evidence';
import { DAY, toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import {
  at,
  dutyForTest,
  shiftForTest,
  watchShift,
} from '../../testing/shiftForTest';
import { OUTSIDE } from '../../testing/testPhone';
import { MAX_PINGS_PER_SHIFT } from './storePings';

const { sendPings, trail } = evidenceCalls;

test('the first of 100 queued pings is refused, and the rest and the clock-out are stored', async () => {
  const { server, hr, params, phone, status } = await dutyForTest();
  await server.advanceTo(at('08:00'));
  const tooOld = phone.ping(at('07:59') - 7 * DAY);
  expect(
    await phone.send([tooOld, ...phone.pings(at('06:01'), at('07:39'))]),
  ).toMatchObject({
    accepted: 99,
    rejected: [{ id: tooOld.id, code: 'ping_too_old' }],
  });
  await phone.clockOut({ at: at('07:40'), queuedOffline: true });
  expect(await status()).toBe('completed');
  expect((await hr.call(trail, { params })).points).toHaveLength(101);
});

test('a batch resent after a lost reply changes nothing, however late', async () => {
  const { server, hr, params, phone, flags } = await dutyForTest();
  await server.advanceTo(at('06:30'));
  const batch = phone.pings(at('06:01'), at('06:30'), OUTSIDE);
  await phone.send(batch);
  const seen = async () => [await flags(), await hr.call(trail, { params })];

  for (const wait of [0, 2 * DAY]) {
    await server.advance(wait);
    const before = await seen();
    expect(await phone.send(batch)).toMatchObject({
      accepted: 30,
      rejected: [],
    });
    expect(await seen()).toEqual(before);
  }
});

test('of two pings at one time, the first to arrive stands', async () => {
  const { server, phone, live } = await dutyForTest();
  await server.advanceTo(at('06:01'));
  const first = phone.ping(at('06:01'), OUTSIDE);
  expect(await phone.send([first, phone.ping(at('06:01'))])).toMatchObject({
    accepted: 2,
  });
  await phone.send([phone.ping(at('06:01'))]);
  expect(await live()).toMatchObject({
    state: 'outside',
    lastPing: { id: first.id },
  });
});

test('each bad ping is rejected with its own reason, and the good one is kept', async () => {
  const world = await dutyForTest();
  const { phone, agency } = world;
  const others = await agency.addShift({
    ...world,
    guard: await agency.addGuard(),
  });
  const good = phone.ping(at('06:01'), { batteryPct: null, accuracyM: 1e300 });
  const { accepted, rejected } = await phone.send([
    null,
    { ...good, id: 'off-the-map', lat: 91 },
    { ...phone.ping(0), at: 'yesterday' },
    phone.ping(at('06:00'), { batteryPct: 101 }),
    phone.ping(at('06:01:01')),
    phone.ping(at('05:29')),
    phone.ping(at('06:00:30'), { shiftId: others.id }),
    good,
  ]);
  expect(accepted).toBe(1);
  expect(rejected).toMatchObject([
    { id: null, code: 'malformed' },
    { id: 'off-the-map', code: 'malformed' },
    { message: expect.stringContaining('offset') },
    { message: expect.stringContaining('battery') },
    { code: 'in_future' },
    { code: 'before_shift' },
    { code: 'not_found' },
  ]);
  expect(await world.live()).toMatchObject({
    lastPing: { id: good.id, batteryPct: null },
  });
});

test('nothing dated after the clock-out is stored', async () => {
  const { server, phone } = await dutyForTest();
  await server.advanceTo(at('06:10'));
  await phone.clockOut({ at: at('06:05') });
  expect(
    await phone.send([phone.ping(at('06:04')), phone.ping(at('06:06'))]),
  ).toMatchObject({
    accepted: 1,
    rejected: [{ code: 'after_close' }],
  });
});

test('an upload, and a shift, hold a limited number of pings', async () => {
  const { guard, phone } = await dutyForTest();
  const burst = (from: number, length: number) =>
    Array.from({ length }, (_, index) =>
      phone.ping(at('06:00') + from + index),
    );
  expect(await phone.send([])).toMatchObject({ accepted: 0, rejected: [] });
  expect(
    await guard.refused(sendPings, { body: { pings: burst(1, 2001) } }),
  ).toMatchObject({ status: 422, field: 'pings' });

  for (let sent = 0; sent < MAX_PINGS_PER_SHIFT; sent += 2000) {
    expect(await phone.send(burst(sent + 1, 2000))).toMatchObject({
      accepted: 2000,
    });
  }
  expect(await phone.send(burst(MAX_PINGS_PER_SHIFT, 2))).toMatchObject({
    accepted: 1,
    rejected: [{ code: 'too_many' }],
  });
});

test('requests that arrive together each get their own answer', async () => {
  const world = await dutyForTest();
  const guard = await world.agency.addGuard();
  const second = watchShift(
    world,
    guard,
    await world.agency.addShift({ ...world, guard }),
  );
  await second.phone.clockIn();
  await world.server.advanceTo(at('06:02'));

  const replies = await Promise.all([
    world.phone.send([world.phone.ping(at('06:02'), OUTSIDE)]),
    second.phone.send([
      world.phone.ping(at('06:01:30')),
      second.phone.ping(at('06:02')),
    ]),
    world.phone.send([world.phone.ping(at('06:01'), OUTSIDE)]),
  ]);
  expect(
    replies.map(({ accepted, rejected }) => [accepted, rejected.length]),
  ).toEqual([
    [1, 0],
    [1, 1],
    [1, 0],
  ]);
  expect(await world.live()).toMatchObject({
    state: 'outside',
    outsideSince: toIso(at('06:01')),
  });
  expect(await second.live()).toMatchObject({ state: 'on_post' });
});

test('large uploads that arrive together each get their own answer, the bad ones too', async () => {
  const { server, guard, params, phone, flagLines } = await dutyForTest();
  server.clock.set(at('12:00'));
  const hours = ['06', '07', '08', '09', '10', '11'].map(hour =>
    phone.pings(at(`${hour}:00:30`), at(`${hour}:59:30`)),
  );
  const cutShort = JSON.stringify({ pings: hours[0] }).slice(0, -1);
  const [malformed, misnamed, ...receipts] = await Promise.all([
    guard.send(sendPings, { body: {} }, { payload: cutShort }),
    guard.refused(sendPings, { body: { fixes: hours[0] } }),
    ...hours.map(pings => phone.send([...pings, { id: 'no ping' }])),
  ]);
  expect([malformed.statusCode, malformed.json().code]).toEqual([
    422,
    'malformed',
  ]);
  expect(misnamed).toMatchObject({ status: 422, field: 'pings' });
  expect(receipts).toMatchObject(
    hours.map(() => ({ accepted: 60, rejected: [{ id: 'no ping' }] })),
  );
  expect((await guard.call(trail, { params })).points).toHaveLength(361);
  expect((await flagLines()).filter(line => !/withdrawn/.test(line))).toEqual(
    [],
  );
});

test('the trail gives back what was sent, with what counted and how far out', async () => {
  const { server, guard, hr, params, phone } = await dutyForTest();
  await server.advanceTo(at('06:05'));
  const sent = phone.ping(at('06:01'), {
    lat: 14.5574114,
    lng: 121.0244,
    accuracyM: 12.34,
    clockUnverified: true,
  });
  await phone.send([
    phone.ping(at('05:59')),
    sent,
    phone.ping(at('06:02'), { mocked: true }),
  ]);

  expect(await hr.call(trail, { params })).toMatchObject({
    aor: { shape: 'circle', radiusM: 100 },
    points: [
      { source: 'ping', onTrail: false },
      { source: 'clock_in', onTrail: true, outsideM: 0 },
      { ...sent, verdict: 'outside', outsideM: 200, onTrail: true },
      { mocked: true, verdict: 'outside', outsideM: 0 },
    ],
  });
  const query = { from: sent.at, to: sent.at };
  expect((await hr.call(trail, { params, query })).points).toMatchObject([
    { id: sent.id },
  ]);
  expect((await guard.call(trail, { params })).points).toHaveLength(4);
});

test('a guard sees the positions that their statement says were sent with no clock-in', async () => {
  const { guard, params, phone } = await shiftForTest();
  await phone.stay(at('06:00'), at('06:30'));

  const { points } = await guard.call(trail, {
    params,
    query: {},
  });

  expect(points).toHaveLength(31);
});

test("a guard sees no stray pings on a shift that may have been another guard's", async () => {
  const { agency, guard, params, phone } = await shiftForTest();
  await phone.stay(at('06:00'), at('06:30'));
  const other = await agency.addGuard();
  const body = phone.event('clock_in', { queuedOffline: true });
  await other.send(evidenceCalls.sendEvent, { body });

  expect((await guard.call(trail, { params })).points).toEqual([]);
});
