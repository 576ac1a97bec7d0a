import { setImmediate } from 'node:timers/promises';
import { auditCalls } from '@guard/core/api/audit';
import { periodCalls } from '@guard/core/api/periods';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { on, payrollForTest } from '../../testing/payrollForTest';
import { serverForTest } from '../../testing/serverForTest';
import { createSharedStorage } from '../../testing/sharedStorage';
import { signInAs } from '../../testing/testAgency';

const LOCKED = { status: 422, code: 'period_locked' };

test('acceptance check 9: locked period', async () => {
  const { work, lock, hr, admin } = await payrollForTest();
  const { line } = await work('01-18 06:00', '01-18 14:00');
  expect(await lock()).toMatchObject({
    state: 'locked',
    lockedByName: hr.member.fullName,
  });
  const before = await line();
  for (const member of [hr, admin]) {
    expect(
      await member.refused(timesheetCalls.override, {
        params: { lineId: before.id },
        body: { overrideMin: 0, overrideReason: 'Too late' },
      }),
    ).toMatchObject(LOCKED);
  }
  expect(await line()).toEqual(before);
});

test('a period locks once it is over and no shift is scheduled or active', async () => {
  const { server, agency, schedule, miss, hr, admin, period } =
    await payrollForTest();
  const params = { id: period.id };
  const check = () => hr.call(periodCalls.lockCheck, { params });
  await miss('01-18 06:00', '01-18 07:00');
  const night = await schedule('01-31 23:00', '02-01 03:00');
  await schedule('01-31 23:30', '02-01 02:00', {
    guard: await agency.addGuard(),
  });
  await schedule('02-01 06:00', '02-01 14:00');
  await server.advanceTo(on('01-31 23:00'));
  await night.phone.clockIn();

  await server.advanceTo(on('02-01 00:00') - 1);
  expect(await hr.refused(periodCalls.lock, { params })).toMatchObject({
    code: 'period_not_over',
  });
  await server.advance(1);
  expect(await hr.refused(periodCalls.lock, { params })).toMatchObject({
    code: 'period_has_open_shifts',
  });
  expect(await check()).toMatchObject({
    canLock: false,
    ended: true,
    activeShifts: 1,
    scheduledShifts: 1,
    blockingShifts: [{ shiftId: night.shift.id }, { status: 'scheduled' }],
    unreviewedLines: 1,
    incompleteHolidayYears: [2027],
  });

  await server.advanceTo(on('02-01 04:00'));
  expect(await check()).toMatchObject({ canLock: true, unreviewedLines: 3 });
  const locked = await hr.call(periodCalls.lock, { params });
  expect(await admin.call(periodCalls.lock, { params })).toEqual(locked);
  const audit = await admin.call(auditCalls.list, {
    query: { subjectId: period.id },
  });
  expect(audit.items).toMatchObject([
    { action: 'period.locked', actorId: hr.id },
  ]);
});

test('a locked period refuses every edit', async () => {
  const { work, miss, schedule, lock, admin, guard, post, period } =
    await payrollForTest();
  const worked = await work('01-18 06:00', '01-18 08:00', {
    outside: ['01-18 07:00', '01-18 07:10'],
  });
  const missed = await miss('01-19 06:00', '01-19 08:00');
  const later = await schedule('02-03 06:00', '02-03 08:00');
  const adjustment = {
    periodId: period.id,
    memberId: guard.id,
    amount: '10',
    reason: 'Uniform',
  };
  const adjusted = await admin.call(timesheetCalls.adjust, {
    body: adjustment,
  });
  await lock();
  const line = await worked.line();
  const overrideReason = 'Too late';
  const times = {
    startAt: toIso(on('01-20 06:00')),
    endAt: toIso(on('01-20 08:00')),
  };

  for (const [call, params, body] of [
    [
      timesheetCalls.overrideTimes,
      { lineId: line.id },
      { from: line.startAt, to: line.endAt, overrideReason },
    ],
    [
      timesheetCalls.giveBack,
      {},
      { flagIds: [line.deductions[0].flagId], overrideReason },
    ],
    [timesheetCalls.setReviewed, {}, { lines: [{ id: line.id }] }],
    [timesheetCalls.adjust, {}, adjustment],
    [timesheetCalls.removeAdjustment, { id: adjusted.id }, undefined],
    [shiftCalls.create, {}, { ...times, memberId: guard.id, postId: post.id }],
    [shiftCalls.update, { id: later.shift.id }, times],
    [
      shiftCalls.update,
      { id: worked.shift.id },
      { endAt: toIso(on('01-18 09:00')) },
    ],
    [shiftCalls.cancel, { id: missed.shift.id }, { reason: overrideReason }],
  ] as const) {
    expect(await admin.refused(call, { params, body })).toMatchObject(LOCKED);
  }
});

test('evidence after the lock shows as a difference, until an adjustment settles it', async () => {
  const { agency, work, lock, toReview, rows, hr, period } =
    await payrollForTest();
  const guard = await agency.addGuard({ hourlyRate: '100' });
  const first = await work('01-31 06:00', '01-31 14:00', {
    guard,
    silent: ['01-31 10:00', '01-31 11:00'],
  });
  await work('01-31 14:00', '01-31 16:00', { guard });
  await lock();

  await first.phone.send(
    first.phone.pings(on('01-31 10:01'), on('01-31 10:59')),
  );

  // The hour found pushes an hour of the second shift into overtime.
  const difference = {
    verifiedMin: 480,
    differenceMin: 60,
    differencePay: '125.00',
  };
  const { line, afterLock } = await first.statement();
  expect(line).toMatchObject({ paidMin: 420 });
  expect(afterLock).toMatchObject({ ...difference, unsettledPay: '125.00' });
  expect(
    await hr.call(periodCalls.lockCheck, { params: { id: period.id } }),
  ).toMatchObject({ linesChangedAfterLock: 1 });

  await hr.call(timesheetCalls.adjust, {
    body: {
      periodId: period.nextId,
      memberId: guard.id,
      lineId: line!.id,
      amount: '125',
      reason: 'Late pings',
    },
  });
  expect(await toReview('after_lock')).toMatchObject([
    {
      afterLock: { ...difference, settledPay: '125.00', unsettledPay: '0.00' },
    },
  ]);
  expect(await rows({ period: period.nextId })).toMatchObject([
    { adjustments: '125.00', totalPay: '0.00' },
  ]);
});

test('a missed shift uploaded after the lock stays missed, with what it would have paid', async () => {
  const { miss, lock } = await payrollForTest();
  const { phone, statement } = await miss('01-31 06:00', '01-31 07:00');
  await lock();
  await phone.clockIn({ at: on('01-31 06:00'), queuedOffline: true });
  await phone.send(phone.pings(on('01-31 06:01'), on('01-31 06:59')));
  await phone.clockOut({ at: on('01-31 07:00'), queuedOffline: true });
  expect(await statement()).toMatchObject({
    status: 'missed',
    line: { paidMin: 0 },
    afterLock: { paidMin: 60, differencePay: '86.88' },
  });
});

test.each([-8, -1, 0, 1, 8])(
  'a lock on one server that races an override and an upload on another leaves one result (%i turns apart)',
  async headStart => {
    const storage = await createSharedStorage();
    const { server, work, miss, csv, hr, period } = await payrollForTest(
      await storage.serverOptions(),
    );
    const other = await serverForTest({
      ...(await storage.serverOptions()),
      clock: server.clock,
    });
    const locker = await signInAs(other.app, hr.id);
    const silent = await work('01-31 06:00', '01-31 08:00', {
      silent: ['01-31 07:00', '01-31 07:30'],
    });
    const missed = await miss('01-31 10:00', '01-31 11:00');
    const lineId = (await missed.line()).id;
    await server.advanceTo(on('02-01 00:00'));

    const turns = async (count: number) => {
      for (let turn = 0; turn < count; turn += 1) {
        await setImmediate();
      }
    };
    const racing = turns(-headStart).then(() =>
      Promise.all([
        hr.send(timesheetCalls.override, {
          params: { lineId },
          body: { overrideMin: 60, overrideReason: 'On post' },
        }),
        silent.phone.send(
          silent.phone.pings(on('01-31 07:01'), on('01-31 07:29')),
        ),
      ]),
    );
    await turns(headStart);
    await locker.call(periodCalls.lock, { params: { id: period.id } });
    const atLock = await csv('guards');
    const [overridden] = await racing;

    const { line, afterLock } = await silent.statement();
    expect([200, 422]).toContain(overridden.statusCode);
    expect(line!.paidMin + (afterLock?.differenceMin ?? 0)).toBe(120);
    expect(atLock).toMatchObject([
      {
        'Verified Minutes': String(
          line!.paidMin + (overridden.statusCode === 200 ? 60 : 0),
        ),
      },
    ]);
    expect(await csv('guards')).toEqual(atLock);
  },
);
