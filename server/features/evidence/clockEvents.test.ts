import { evidenceCalls } from '@guard/core/api/evidence';
import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { DAY, HOUR, SECOND, toIso } from '@guard/core/time/units';
import { describe, expect, test } from 'vitest';
import { sampleSelfie } from '../../demo/sampleSelfie';
import {
  at,
  dutyForTest,
  shiftForTest,
  watchShift,
} from '../../testing/shiftForTest';
import { OUTSIDE, WEAK } from '../../testing/testPhone';

const { sendEvent, events, attempts, selfie } = evidenceCalls;

test('acceptance check 1: clock-in inside the AOR', async () => {
  const { hr, params, phone, status, live } = await shiftForTest();
  const sent = phone.event('clock_in');
  await phone.sendEvent(sent);

  expect(await status()).toBe('active');
  expect(await live()).toMatchObject({ state: 'on_post' });
  expect((await hr.call(events, { params })).items).toMatchObject([
    { id: sent.id, kind: 'clock_in', insideAor: true, at: toIso(at('06:00')) },
  ]);
  const photo = await hr.call(selfie, { params: { id: sent.id } });
  expect(photo.toString('base64')).toBe(sent.selfieBase64);
});

const cutShort = Buffer.from(sampleSelfie(), 'base64').subarray(0, -2);
const markersOnly = Buffer.from(
  'ffd8ffe000104a46494600010100000100010000ffd9',
  'hex',
);

test.each([
  [
    'outside, whatever it claims',
    { ...OUTSIDE, insideAor: true },
    'outside_aor',
  ],
  ['with a weak fix', WEAK, 'weak_gps'],
  ['without the biometric check', { biometricOk: false }, 'no_biometric'],
  ['dated over a minute ahead', { at: toIso(at('06:01:01')) }, 'in_future'],
  ['dated before the window opens', { at: toIso(at('05:29:59')) }, 'too_early'],
  ['without a selfie', { selfieBase64: '' }, 'invalid'],
  [
    'with half a selfie',
    { selfieBase64: cutShort.toString('base64') },
    'invalid',
  ],
  [
    'with a selfie that holds no picture',
    { selfieBase64: markersOnly.toString('base64') },
    'invalid',
  ],
])(
  'a clock-in %s is refused and leaves nothing',
  async (_name, fields, code) => {
    const { guard, hr, params, phone, status } = await shiftForTest();
    const body = { ...phone.event('clock_in'), ...fields };
    expect(await guard.refused(sendEvent, { body })).toMatchObject({
      status: 422,
      code,
    });
    expect(await status()).toBe('scheduled');
    expect((await hr.call(events, { params })).items).toEqual([]);
    expect((await hr.call(attempts, { params })).items).toEqual([]);
  },
);

test('of two clock-ins that arrive together one counts, and its repeat succeeds', async () => {
  const { server, guard, hr, params, phone } = await shiftForTest();
  const both = [phone.event('clock_in'), phone.event('clock_in')];
  const replies = await Promise.all(
    both.map(body => guard.send(sendEvent, { body })),
  );
  const statuses = replies.map(reply => reply.statusCode);
  expect(statuses.toSorted()).toEqual([201, 422]);

  const counted = both[statuses.indexOf(201)]!;
  await server.advance(2 * DAY);
  expect(await phone.sendEvent(counted)).toMatchObject({
    id: counted.id,
    receivedAt: toIso(at('06:00')),
  });
  expect((await hr.call(events, { params })).items).toHaveLength(1);
});

test('the same event sent twice at once succeeds twice', async () => {
  const { phone } = await shiftForTest();
  const sent = phone.event('clock_in', { queuedOffline: true });
  const [first, second] = await Promise.all([
    phone.sendEvent(sent),
    phone.sendEvent(sent),
  ]);
  expect(second).toEqual(first);
});

test("a selfie cannot be used again, nor another guard's event id", async () => {
  const world = await shiftForTest();
  const { id, selfieBase64 } = world.phone.event('clock_in');
  await world.phone.clockIn({ id, selfieBase64 });
  const other = await world.agency.addGuard();
  const shift = await world.agency.addShift({ ...world, guard: other });
  const { phone } = watchShift(world, other, shift);

  const refusalOf = (fields: object) =>
    other.refused(sendEvent, { body: phone.event('clock_in', fields) });
  expect(await refusalOf({ selfieBase64 })).toMatchObject({
    code: 'selfie_reused',
  });
  expect(await refusalOf({ id })).toMatchObject({ code: 'id_taken' });
  expect(await other.refused(selfie, { params: { id } })).toMatchObject({
    status: 404,
  });
});

test('a mocked event is saved and flagged, but neither starts nor ends the shift', async () => {
  const { server, phone, status, flagLines } = await shiftForTest();
  expect(await phone.clockIn({ mocked: true })).toMatchObject({
    insideAor: false,
    mocked: true,
  });
  expect([await status(), await flagLines()]).toEqual([
    'scheduled',
    ['mock_location lasting'],
  ]);

  await server.advance(90 * SECOND);
  await phone.clockIn();
  await server.advance(30 * SECOND);
  await phone.clockOut({ mocked: true });
  expect([await status(), await flagLines()]).toEqual([
    'active',
    ['mock_location 90', 'mock_location lasting'],
  ]);
});

test('a shift that is still open does not block the next clock-in', async () => {
  const world = await dutyForTest();
  const shift = await world.agency.addShift({ ...world, startAt: at('14:00') });
  const next = watchShift(world, world.guard, shift);
  await world.phone.stay(at('06:01'), at('13:45'));
  await next.phone.clockIn();
  expect([await world.status(), await next.status()]).toEqual([
    'active',
    'active',
  ]);
});

test('a new phone is flagged against the clock-in before it in time, whenever that arrives', async () => {
  const world = await shiftForTest();
  const shift = await world.agency.addShift({ ...world, startAt: at('14:00') });
  const next = watchShift(world, world.guard, shift);
  await world.server.advanceTo(at('14:00'));
  await next.phone.clockIn({ deviceId: 'borrowed-phone' });
  expect(await next.flagLines()).toEqual([]);

  await world.phone.clockIn({ at: at('06:00'), queuedOffline: true });
  expect(await next.flagLines()).toEqual(['new_device 0']);
  expect(await world.flagLines()).not.toContain('new_device 0');
});

describe('a refused offline event is kept, once, as an attempt', () => {
  type World = Awaited<ReturnType<typeof shiftForTest>>;

  test.each<[string, (world: World) => Promise<unknown>, number, string]>([
    ['too old', ({ server }) => server.advance(25 * HOUR), 422, 'too_old'],
    [
      'AOR redrawn',
      ({ admin, post }) =>
        admin.call(postCalls.update, {
          params: { id: post.id },
          body: { center: OUTSIDE },
        }),
      422,
      'outside_aor',
    ],
    [
      'shift cancelled',
      ({ admin, params }) =>
        admin.call(shiftCalls.cancel, { params, body: {} }),
      422,
      'shift_cancelled',
    ],
  ])('%s', async (_name, meanwhile, status, code) => {
    const world = await shiftForTest();
    const { guard, hr, params } = world;
    const body = world.phone.event('clock_in', { queuedOffline: true });
    await meanwhile(world);
    const refusal = await guard.refused(sendEvent, { body });
    expect(refusal).toMatchObject({ status, code });
    expect(await guard.refused(sendEvent, { body })).toEqual(refusal);

    expect((await hr.call(events, { params })).items).toEqual([]);
    expect((await hr.call(attempts, { params })).items).toMatchObject([
      { id: body.id, memberId: guard.id, code, reason: refusal.message },
    ]);
    const photo = await hr.call(selfie, { params: { id: body.id } });
    expect(photo.toString('base64')).toBe(body.selfieBase64);
  });

  test('until it is sent again and taken', async () => {
    const { guard, hr, params, phone, status } = await shiftForTest();
    const body = phone.event('clock_out', { queuedOffline: true });
    expect(await guard.refused(sendEvent, { body })).toMatchObject({
      code: 'not_clocked_in',
    });
    await phone.clockIn();
    await phone.sendEvent(body);
    expect(await status()).toBe('completed');
    expect((await hr.call(attempts, { params })).items).toEqual([]);
  });
});

test('another agency can neither clock in to a shift nor see its evidence', async () => {
  const { server, hr, params, phone } = await shiftForTest();
  const strangers = await server.createAgency();
  const stranger = await strangers.addGuard();
  const body = phone.event('clock_in', { queuedOffline: true });
  expect(await stranger.refused(sendEvent, { body })).toMatchObject({
    status: 404,
  });
  expect((await hr.call(attempts, { params })).items).toEqual([]);

  const { id } = await phone.clockIn();
  expect(await strangers.hr.refused(selfie, { params: { id } })).toMatchObject({
    status: 404,
  });
  for (const call of [events, attempts, evidenceCalls.trail]) {
    expect(await strangers.hr.refused(call, { params })).toMatchObject({
      status: 404,
    });
  }
});
