import { dutyCalls } from '@guard/core/api/duty';
import { shiftCalls } from '@guard/core/api/shifts';
import { DAY, HOUR, MINUTE } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { badDay, iso, reason } from '../../testing/badDay';
import { at, watchShift } from '../../testing/shiftForTest';
import { OUTSIDE } from '../../testing/testPhone';

test('a no-show keeps their shift and flag, and the reliever starts clean', async () => {
  const day = await badDay();
  const { server, agency, commander, guard, params } = day;
  const reliever = await agency.addGuard({ fullName: 'Rey Sample' });
  await server.advanceTo(at('06:16'));
  const body = { memberId: reliever.id, reason, startAt: iso('07:00') };
  const sent = await commander.call(shiftCalls.relieve, { params, body });
  expect(await commander.call(shiftCalls.relieve, { params, body })).toEqual(
    sent,
  );
  expect(
    await commander.refused(shiftCalls.relieve, {
      params,
      body: { ...body, memberId: (await agency.addGuard()).id },
    }),
  ).toMatchObject({ code: 'already_relieved' });
  expect(await day.live()).toBeUndefined();
  expect(await guard.call(dutyCalls.myShift)).toMatchObject({
    shift: null,
    recent: [
      { endedHow: 'relieved', relieverName: 'Rey Sample', endNote: reason },
    ],
  });

  await server.advanceTo(at('07:00'));
  await expect(day.phone.clockIn()).rejects.toThrow(/relieved/);
  const relief = watchShift(day, reliever, sent);
  await relief.phone.clockIn();
  await relief.phone.stay(at('07:01'), at('14:00'));
  await relief.phone.clockOut();
  await server.advance(MINUTE);
  expect(await relief.flagLines()).toEqual([]);
  expect(await day.lines(reliever)).toMatchObject([
    { paidMin: 420, lateMin: 0, needsReview: false },
  ]);
  expect(await day.flags()).toMatchObject([
    { kind: 'missed_clock_in', memberId: guard.id, withdrawn: false },
  ]);
  expect(await day.lines()).toMatchObject([
    { status: 'missed', marks: ['relieved'] },
  ]);
});

test.each([
  ['05:00', 'cancelled', '06:00', '14:00'],
  ['13:30', 'scheduled', '13:30', '14:30'],
  ['15:00', 'cancelled', '06:00', '14:00'],
])(
  'naming another guard at %s leaves the shift %s, and gives them their own from %s to %s',
  async (now, status, from, to) => {
    const day = await badDay();
    await day.server.advanceTo(at(now));
    const { id: memberId } = await day.agency.addGuard();
    const sent = await day.change({ ...day.shift, memberId });
    expect(sent).toMatchObject({
      memberId,
      startAt: iso(from),
      endAt: iso(to),
    });
    expect(sent.id).not.toBe(day.shift.id);
    expect(await day.status()).toBe(status);
    if (now === '15:00') {
      expect(await day.flags()).toMatchObject([
        { withdrawnReason: 'shift_cancelled' },
      ]);
    }
  },
);

test('relievers are listed free first, those who know the post on top, with their warnings', async () => {
  const { agency, commander, post, params } = await badDay();
  const bank = await agency.addPost({ name: 'Sample Bank' });
  const add = async (fullName: string, startAt?: number, where = bank) => {
    const guard = await agency.addGuard({
      fullName,
      restDay: startAt ? null : 1,
    });
    return startAt && agency.addShift({ guard, post: where, startAt });
  };
  await add('A Busy', at('10:00'));
  await add('B Tired', at('04:00') - 8 * HOUR);
  await add('C Resting');
  await add('D Regular', at('06:00') - 3 * DAY, post);
  expect(
    (await commander.call(shiftCalls.relievers, { params })).items,
  ).toMatchObject([
    {
      fullName: 'D Regular',
      knowsPost: true,
      busyAt: null,
      shortRestMin: null,
    },
    { fullName: 'C Resting', onRestDay: true },
    { fullName: 'B Tired', shortRestMin: 120 },
    { fullName: 'A Busy', busyAt: 'Sample Bank' },
  ]);
});

test('a move in the first hour leaves no gap and no blame', async () => {
  const day = await badDay();
  const { server, agency, commander, guard, params, phone } = day;
  await phone.clockIn();
  await phone.stay(at('06:01'), at('06:05'));
  await commander.call(dutyCalls.end, {
    params,
    body: {
      note: reason,
      moveTo: { postId: (await agency.addPost()).id, endAt: iso('14:00') },
    },
  });
  const next = watchShift(
    day,
    guard,
    (await guard.call(dutyCalls.myShift)).shift!,
  );
  await server.advanceTo(at('06:55'));
  await next.phone.clockIn();
  await next.phone.stay(at('06:56'), at('14:00'));
  await next.phone.clockOut();

  expect([await day.flagLines(), await next.flagLines()]).toEqual([[], []]);
  const lines = await day.lines();
  expect(lines).toMatchObject([
    {
      scheduledMin: 5,
      paidMin: 5,
      leftEarlyMin: 0,
      marks: [],
      needsReview: false,
    },
    {
      scheduledMin: 475,
      lateMin: 0,
      claimedMin: 50,
      claims: [{ kind: 'on_orders', reason }],
    },
  ]);
  await day.decide(true, lines[1]);
  expect(await day.rows()).toMatchObject([
    { scheduledMin: 480, paidMin: 480, unreviewedLines: 0 },
  ]);
});

test('after End duty the guard is free for a new shift', async () => {
  const { commander, params, phone, schedule } = await badDay();
  await phone.clockIn();
  await phone.stay(at('06:01'), at('06:30'));
  await commander.call(dutyCalls.end, { params, body: { note: reason } });
  await expect(schedule('01-18 06:29', '01-18 12:00')).rejects.toThrow(
    /shift_clash/,
  );
  expect((await schedule('01-18 06:30', '01-18 12:00')).shift.status).toBe(
    'scheduled',
  );
});

test.each([
  ['13:40', '14:00', {}],
  ['14:10', '14:10', OUTSIDE],
])(
  'a clock-in to the next shift at %s hands over at %s',
  async (clockIn, close, fix) => {
    const day = await badDay();
    const next = await day.schedule('01-18 14:00', '01-18 22:00');
    await day.phone.clockIn();
    await day.phone.stay(at('06:01'), at('13:40'));
    day.server.clock.set(at(clockIn));
    await next.phone.clockIn();
    await day.phone.stay(at('13:41'), at('14:00'));
    await day.phone.stay(at('14:00'), at(close), fix);
    await day.server.advanceTo(at('15:30'));
    expect(await day.commander.call(shiftCalls.get, day)).toMatchObject({
      closedBy: 'handover',
      closedAt: iso(close),
    });
    expect((await day.flags()).filter(flag => !flag.withdrawn)).toEqual([]);
    expect(await day.line()).toMatchObject({
      paidMin: 480,
      needsReview: false,
    });
    await day.phone.clockOut({ at: at('14:30') });
  },
);

test.each<[string, string | null, number]>([
  ['auto-closed', null, 540],
  ['clocked out of', '14:00', 480],
])(
  'time added to a shift that was %s is a claim, and is not deducted',
  async (_, clockOut, verifiedMin) => {
    const day = await badDay();
    await day.phone.clockIn();
    await day.phone.stay(at('06:01'), at(clockOut ?? '14:59'));
    if (clockOut) {
      await day.phone.clockOut();
    }
    await day.server.advanceTo(at('16:00'));
    await day.change({ endAt: iso('16:00') });
    if (!clockOut) {
      await day.phone.clockOut();
    }
    expect((await day.flags()).filter(flag => !flag.withdrawn)).toEqual([]);
    expect(await day.line()).toMatchObject({
      verifiedMin,
      deductedMin: 0,
      leftEarlyMin: 0,
      claimedMin: 600 - verifiedMin,
      claims: [{ basis: 'extension' }],
    });
  },
);

test('a shift that HR has paid cannot be cancelled, given away or moved, and says so', async () => {
  const day = await badDay();
  const { server, agency, commander, params } = day;
  await server.advanceTo(at('15:00'));
  await day.override(await day.line(), 480);
  const { id: memberId } = await agency.addGuard();
  for (const [call, body] of [
    [shiftCalls.cancel, { reason }],
    [shiftCalls.relieve, { memberId, reason }],
    [shiftCalls.update, { memberId }],
    [shiftCalls.update, { startAt: iso('07:00') }],
    [shiftCalls.update, { endAt: iso('18:00') }],
  ] as const) {
    expect(await commander.refused(call, { params, body })).toMatchObject({
      code: 'shift_overridden',
    });
  }
  expect(await commander.call(shiftCalls.get, { params })).toMatchObject({
    overridden: true,
  });
  expect(await day.rows()).toMatchObject([{ paidMin: 480 }]);
});
