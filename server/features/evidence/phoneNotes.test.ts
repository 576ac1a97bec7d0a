import { randomUUID } from 'node:crypto';
import { evidenceCalls } from '@guard/core/api/evidence';
import { DAY, toIso } from '@guard/core/time/units';
import { describe, expect, test } from 'vitest';
import { at, dutyForTest, shiftForTest } from '../../testing/shiftForTest';

async function notingDuty() {
  const duty = await dutyForTest();
  return {
    ...duty,
    note: (instant: number, kind: string) => ({
      id: randomUUID(),
      shiftId: duty.shift.id,
      at: toIso(instant),
      kind,
    }),
    send: (notes: unknown[], guard = duty.guard) =>
      guard.call(evidenceCalls.sendNotes, { body: { notes } }),
  };
}

test('a note gives a silence its cause, is no ping, and changes no minute', async () => {
  const { server, phone, note, send, flags, live, statement } =
    await notingDuty();
  await phone.stay(at('06:01'), at('10:00'));
  await server.advanceTo(at('10:08'));
  await send([note(at('10:08'), 'location_off')]);

  await server.advanceTo(at('10:11'));
  expect((await live())?.state).toBe('stale');
  expect(await flags()).toMatchObject([
    { kind: 'stale_location', cause: 'location_off', batteryPct: 80 },
  ]);

  await phone.stay(at('10:25'), at('14:00'));
  await phone.clockOut();
  expect((await statement()).line).toMatchObject({
    verifiedMin: 455,
    deductions: [{ kind: 'stale', minutes: 25, cause: 'location_off' }],
  });
});

test('a flat battery needs no note, and a late note reaches the line', async () => {
  const { phone, note, send, statement } = await notingDuty();
  await phone.stay(at('06:01'), at('08:00'), { batteryPct: 2 });
  await phone.stay(at('09:00'), at('10:00'));
  await phone.stay(at('11:00'), at('14:00'));
  await phone.clockOut();
  const dead = { cause: 'battery_died', batteryPct: 2 };
  expect((await statement()).deductions).toMatchObject([dead, { cause: null }]);

  await send([note(at('09:00'), 'app_restarted'), note(at('10:58'), 'no_fix')]);

  expect((await statement()).line).toMatchObject({
    verifiedMin: 360,
    deductions: [dead, { cause: 'no_gps' }],
  });
});

test('a silence that late pings disprove has no cause', async () => {
  const { server, phone, flags } = await notingDuty();
  await phone.stay(at('06:01'), at('06:05'), { batteryPct: 4 });
  await server.advanceTo(at('06:20'));
  expect(await flags()).toMatchObject([{ cause: 'battery_died' }]);

  await phone.stay(at('06:06'), at('06:20'));

  expect(await flags()).toMatchObject([{ withdrawn: true, cause: null }]);
});

test('a bad note never fails the others, and a repeat counts as accepted', async () => {
  const { server, agency, note, send } = await notingDuty();
  const good = [note(at('06:00'), 'no_fix'), note(at('06:00'), 'a_later_kind')];

  expect(
    await send([
      ...good,
      ...good,
      'nonsense',
      note(at('06:00'), ' '),
      note(at('07:00'), 'no_fix'),
      { ...good[0], shiftId: randomUUID() },
    ]),
  ).toMatchObject({
    accepted: 4,
    rejected: [
      { id: null, code: 'malformed' },
      { message: 'Give the kind of note.' },
      { code: 'in_future' },
      { code: 'not_found' },
    ],
  });
  expect((await send(good, await agency.addGuard())).accepted).toBe(0);

  await server.advanceTo(at('06:00') + 8 * DAY);
  expect(await send([...good, note(at('06:01'), 'no_fix')])).toMatchObject({
    accepted: 2,
    rejected: [{ code: expect.stringContaining('too_old') }],
  });
});

describe('a clock-in with a backlog behind it', () => {
  async function uploadBegunAt(now: number, queuedUntil: number) {
    const world = await shiftForTest();
    await world.server.advanceTo(now);
    await world.phone.clockIn({
      at: at('06:00'),
      queuedOffline: true,
      queuedUntil: toIso(queuedUntil),
    });
    return world;
  }
  const LATE = 'missed_clock_in withdrawn';

  test('raises no flag of its own', async () => {
    const { phone, flagLines } = await uploadBegunAt(at('16:00'), at('14:00'));
    await phone.send(phone.pings(at('06:01'), at('10:00')));
    await phone.send(phone.pings(at('10:01'), at('13:59')));
    await phone.clockOut({ at: at('14:00'), queuedOffline: true });

    expect(await flagLines()).toEqual([LATE]);
  });

  test('raises the true silences as soon as the backlog is in', async () => {
    const { phone, flagLines } = await uploadBegunAt(at('09:00'), at('08:00'));
    await phone.send(phone.pings(at('06:30'), at('08:00')));

    expect(await flagLines()).toEqual([
      'stale_location 1800',
      LATE,
      'stale_location lasting',
    ]);
  });

  test('earns no minute, and is flagged after 10 min, if none comes', async () => {
    const { server, flagLines, statement } = await uploadBegunAt(
      at('16:00'),
      at('14:00'),
    );
    expect((await statement()).verifiedMin).toBe(0);

    await server.advanceTo(at('16:10'));

    expect(await flagLines()).toEqual([
      'stale_location 32400',
      LATE,
      'missed_clock_out 0',
    ]);
    expect((await statement()).deductions).toMatchObject([
      { flagId: expect.any(String) },
    ]);
  });
});
