import { flagCalls } from '@guard/core/api/flags';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { on, payrollForTest } from '../../testing/payrollForTest';
import { OUTSIDE } from '../../testing/testPhone';

test('acceptance check 4: breach deduction', async () => {
  const { work, rows } = await payrollForTest();
  const { line } = await work('01-18 06:00', '01-18 14:00', {
    outside: ['01-18 10:00', '01-18 10:10'],
  });
  const figures = {
    scheduledMin: 480,
    verifiedMin: 470,
    deductedMin: 10,
    paidMin: 470,
    grossPay: '680.56',
  };
  expect(await line()).toMatchObject({ ...figures, overrideMin: null });
  expect(await rows()).toMatchObject([figures]);
});

test("a night shift's clock-out is not taken for the next day's shift", async () => {
  const { work, schedule, rows } = await payrollForTest();
  const next = await schedule('01-19 14:00', '01-19 20:00');
  const night = await work('01-18 18:00', '01-19 07:00', {
    clockIn: '01-18 18:30',
    clockOut: '01-19 07:10',
  });
  expect(await night.line()).toMatchObject({
    status: 'completed',
    verifiedMin: 750,
    lateMin: 30,
  });
  expect(await next.statement()).toMatchObject({
    status: 'scheduled',
    line: null,
    remainingMin: 360,
  });
  expect(await rows()).toMatchObject([{ lines: 1, scheduledMin: 780 }]);
});

test('back-to-back shifts with out and in at the same second pay 960 minutes', async () => {
  const { work, rows } = await payrollForTest();
  await work('01-18 06:00', '01-18 14:00');
  await work('01-18 14:00', '01-18 22:00');
  expect(await rows()).toMatchObject([
    {
      paidMin: 960,
      buckets: [
        { overtime: false, minutes: 480, multiplier: 1 },
        { overtime: true, minutes: 480, multiplier: 1.25 },
      ],
    },
  ]);
});

test('the statement explains every minute, the same to the guard and to HR', async () => {
  const { work, guard } = await payrollForTest();
  const { shift, statement } = await work('01-18 06:00', '01-18 14:00', {
    clockIn: '01-18 06:12',
    weak: ['01-18 07:00', '01-18 07:40'],
    outside: ['01-18 10:00', '01-18 10:10'],
    silent: ['01-18 12:00', '01-18 12:25'],
    clockOut: '01-18 13:40',
  });
  const seen = await statement();
  expect(
    seen.segments.map(({ kind, from, to }) => [
      kind,
      (Date.parse(to) - Date.parse(from)) / 60_000,
    ]),
  ).toEqual([
    ['late', 12],
    ['verified', 48],
    ['unconfirmed', 40],
    ['verified', 140],
    ['breach', 10],
    ['verified', 110],
    ['stale', 25],
    ['verified', 75],
    ['left_early', 20],
  ]);
  expect(seen).toMatchObject({
    scheduledMin: 480,
    verifiedMin: 413,
    unconfirmedMin: 40,
    deductions: [
      { kind: 'late', minutes: 12, flagId: null },
      { kind: 'breach', minutes: 10, flagId: expect.any(String) },
      { kind: 'stale', minutes: 25, flagId: expect.any(String) },
      { kind: 'left_early', minutes: 20 },
    ],
    line: {
      reviewReasons: ['late', 'cut_short', 'deducted', 'long_unconfirmed'],
    },
  });
  expect(
    await guard.call(timesheetCalls.statement, { params: { id: shift.id } }),
  ).toEqual(seen);
});

test('an active shift shows running figures and enters no total', async () => {
  const { schedule, rows } = await payrollForTest();
  const { phone, statement } = await schedule('01-18 06:00', '01-18 14:00');
  await phone.clockIn();
  await phone.stay(on('01-18 06:01'), on('01-18 08:00'));
  await phone.stay(on('01-18 08:01'), on('01-18 08:06'), OUTSIDE);
  expect(await statement()).toMatchObject({
    status: 'active',
    verifiedMin: 121,
    deductedMin: 5,
    remainingMin: 354,
    line: null,
  });
  expect(await rows()).toEqual([]);
});

test('a line carries the marks of its shift', async () => {
  const { server, schedule, work } = await payrollForTest();
  const stayed = await work('01-18 06:00', '01-18 07:00', {
    clockOut: '01-18 07:40',
  });
  expect((await stayed.line()).marks).toEqual(['stayed_past_end']);

  const { phone, line } = await schedule('01-18 08:00', '01-18 09:00');
  server.clock.set(on('01-18 08:05'));
  await expect(
    phone.clockIn({ ...OUTSIDE, queuedOffline: true }),
  ).rejects.toThrow('422');
  await phone.clockIn({ mocked: true });
  await phone.clockIn({
    queuedOffline: true,
    clockUnverified: true,
    deviceId: 'another-phone',
  });
  await server.advanceTo(on('01-18 10:00'));
  expect((await line()).marks).toEqual([
    'offline',
    'mock',
    'new_phone',
    'doubtful_clock',
    'auto_closed',
    'refused_attempts',
  ]);
});

test('a missed shift has a line of no minutes until it is revived or cancelled', async () => {
  const { miss, rows, commander } = await payrollForTest();
  const revived = await miss('01-18 06:00', '01-18 07:00');
  const missed = await revived.line();
  expect(missed).toMatchObject({
    status: 'missed',
    absentMin: 60,
    paidMin: 0,
    reviewReasons: ['missed'],
  });

  await revived.phone.send(
    revived.phone.pings(on('01-18 06:01'), on('01-18 06:59')),
  );
  expect((await revived.statement()).strayPings).toBe(59);
  await revived.phone.clockIn({ at: on('01-18 06:00'), queuedOffline: true });
  expect(await rows()).toEqual([]);
  await revived.phone.clockOut({ at: on('01-18 07:00'), queuedOffline: true });
  expect(await revived.line()).toMatchObject({ id: missed.id, paidMin: 60 });

  const { shift } = await miss('01-18 08:00', '01-18 09:00');
  await commander.call(shiftCalls.cancel, {
    params: { id: shift.id },
    body: { reason: 'The roster was wrong' },
  });
  expect(await rows()).toMatchObject([{ lines: 1, scheduledMin: 60 }]);
});

test("moving a shift's end pays a guard who waited for the reliever", async () => {
  const { commander, work } = await payrollForTest();
  const { shift, line } = await work('01-18 06:00', '01-18 14:00', {
    clockOut: '01-18 14:45',
  });
  expect((await line()).paidMin).toBe(480);
  await commander.call(shiftCalls.update, {
    params: { id: shift.id },
    body: { endAt: toIso(on('01-18 14:45')) },
  });
  expect(await line()).toMatchObject({ paidMin: 525, marks: [] });
});

test('the review list is largest first, with what the commander and the guard wrote', async () => {
  const { work, miss, toReview, commander, guard } = await payrollForTest();
  await work('01-18 06:00', '01-18 08:00');
  await work('01-18 09:00', '01-18 11:00', { clockIn: '01-18 09:11' });
  const breached = await work('01-18 12:00', '01-18 14:00', {
    outside: ['01-18 13:00', '01-18 13:20'],
  });
  await miss('01-18 15:00', '01-18 17:00');
  const params = { id: (await breached.line()).deductions[0].flagId! };
  await commander.call(flagCalls.update, {
    params,
    body: { state: 'resolved', note: 'Sent to the gate' },
  });
  await guard.call(flagCalls.explain, {
    params,
    body: { explanation: 'Inutusan po ako' },
  });

  expect(await toReview()).toMatchObject([
    { stakeMin: 120, reviewReasons: ['missed'] },
    {
      stakeMin: 20,
      reviewReasons: ['deducted', 'explained'],
      notes: [
        {
          kind: 'aor_breach',
          note: 'Sent to the gate',
          explanation: 'Inutusan po ako',
        },
      ],
    },
    { stakeMin: 11, reviewReasons: ['late'] },
  ]);
});

test('a line that was ticked off comes back when its evidence changes, and only then', async () => {
  const { work, toReview, rows, hr } = await payrollForTest();
  const { phone, line } = await work('01-18 06:00', '01-18 08:00', {
    silent: ['01-18 07:00', '01-18 07:25'],
  });
  const { id, revision } = await line();
  const tick = (reviewed = true, seen?: number) =>
    hr.call(timesheetCalls.setReviewed, {
      body: { lines: [{ id, revision: seen }], reviewed },
    });
  await tick();
  await phone.send([phone.ping(on('01-18 06:30') + 30_000)]);
  expect(await toReview()).toEqual([]);
  expect(await toReview('reviewed')).toMatchObject([
    { id, reviewedByName: hr.member.fullName },
  ]);
  expect(await rows()).toMatchObject([{ unreviewedLines: 0 }]);

  await phone.send(phone.pings(on('01-18 07:01'), on('01-18 07:24')));
  expect(await toReview()).toMatchObject([
    { id, paidMin: 120, reviewReasons: ['evidence_changed'] },
  ]);
  expect((await tick(true, revision)).items).toMatchObject([
    { needsReview: true },
  ]);
  expect((await tick()).items).toMatchObject([{ needsReview: false }]);
  expect((await tick(false)).items).toMatchObject([
    { needsReview: true, reviewedAt: null },
  ]);
});

test('late evidence that shrinks a breach marks the line for review', async () => {
  const { work } = await payrollForTest();
  const { phone, line } = await work('01-18 06:00', '01-18 08:00', {
    outside: ['01-18 07:00', '01-18 07:03'],
  });
  await phone.send([phone.ping(on('01-18 07:01') + 30_000)]);
  expect(await line()).toMatchObject({
    deductedMin: 0,
    reviewReasons: ['breach_shrank'],
  });
});
