import { auditCalls } from '@guard/core/api/audit';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { on, payrollForTest } from '../../testing/payrollForTest';
import { OUTSIDE } from '../../testing/testPhone';

const overrideReason = 'The logbook shows the guard on post';

test('an override can be set, changed and cleared, and each step is kept', async () => {
  const { work, override, rows, hr, admin } = await payrollForTest();
  const worked = await work('01-18 06:00', '01-18 14:00', {
    clockIn: '01-18 06:30',
  });
  const line = await worked.line();
  expect(await override(line, 480, ' Gate was locked ')).toMatchObject({
    verifiedMin: 450,
    overrideMin: 480,
    paidMin: 480,
    overrideReason: 'Gate was locked',
  });
  await override(line, 480, 'Gate was locked');
  await override(line, 0, 'Wrong line');
  expect(await rows()).toMatchObject([
    { verifiedMin: 450, paidMin: 0, grossPay: '0.00' },
  ]);
  await hr.call(timesheetCalls.override, {
    params: { lineId: line.id },
    body: { overrideMin: null },
  });

  expect(await worked.statement()).toMatchObject({
    line: { overrideMin: null, overrideReason: null, paidMin: 450 },
    overrides: [
      {
        fromMin: 450,
        toMin: 480,
        reason: 'Gate was locked',
        byName: hr.member.fullName,
        at: toIso(on('01-18 14:00')),
      },
      { fromMin: 480, toMin: 0 },
      { fromMin: 0, toMin: 450, kind: 'cleared' },
    ],
  });
  const audit = await admin.call(auditCalls.list, {
    query: { subjectId: line.id },
  });
  expect(audit.items.map(entry => entry.action)).toEqual([
    'line.override_cleared',
    'line.overridden',
    'line.reviewed',
    'line.overridden',
  ]);
});

test('an override needs whole minutes up to a day, and a reason', async () => {
  const { miss, hr } = await payrollForTest();
  const { line } = await miss('01-18 06:00', '01-18 14:00');
  const params = { lineId: (await line()).id };
  for (const [field, body] of [
    ['overrideMin', { overrideMin: 1441, overrideReason }],
    ['overrideMin', { overrideMin: -1, overrideReason }],
    ['overrideMin', { overrideMin: 7.5, overrideReason }],
    ['overrideMin', { overrideReason }],
    ['overrideReason', { overrideMin: 480, overrideReason: '  ' }],
    ['overrideReason', { overrideMin: 480 }],
  ] as const) {
    expect(
      await hr.refused(timesheetCalls.override, { params, body }),
    ).toMatchObject({ status: 422, field });
  }
  expect((await line()).overrideMin).toBeNull();
});

test('a guard who could not clock in is paid the very times that HR enters', async () => {
  const { agency, miss, schedule, hr } = await payrollForTest();
  const guard = await agency.addGuard({ hourlyRate: '100' });
  const { line } = await miss('01-18 18:00', '01-19 06:00', { guard });
  await schedule('01-19 08:00', '01-19 12:00', { guard });
  const params = { lineId: (await line()).id };
  const times = (from: string, to: string) => ({
    params,
    body: {
      from: toIso(on(from)),
      to: toIso(on(to)),
      overrideReason,
      markReviewed: true,
    },
  });
  expect(
    await hr.call(
      timesheetCalls.overrideTimes,
      times('01-18 22:00', '01-19 07:00'),
    ),
  ).toMatchObject({
    overrideKind: 'times',
    overrideFrom: toIso(on('01-18 22:00')),
    paidMin: 540,
    totalPay: '1005.00',
    needsReview: false,
  });

  for (const [from, to, cause] of [
    ['01-18 22:00', '01-18 18:00', 'after the start'],
    ['01-18 05:00', '01-19 06:00', '24 hours'],
    ['01-18 06:00', '01-18 18:00', 'cover some of the scheduled shift'],
    ['01-18 18:00', '01-19 08:01', "another of this guard's shifts"],
  ]) {
    const { message } = await hr.refused(
      timesheetCalls.overrideTimes,
      times(from, to),
    );
    expect(message).toContain(cause);
  }
});

test('flags on many lines are given back at once, all or none', async () => {
  const { work, override, hr } = await payrollForTest();
  const duties = [];
  for (const day of ['01-18', '01-19', '01-20']) {
    duties.push(
      await work(`${day} 06:00`, `${day} 09:00`, {
        silent: [`${day} 07:00`, `${day} 07:25`],
        outside: [`${day} 08:00`, `${day} 08:10`],
      }),
    );
  }
  const lines = await Promise.all(duties.map(duty => duty.line()));
  const silences = lines.map(line => line.deductions[0].flagId!);
  const giveBack = (flagIds: string[]) => ({
    body: { flagIds, overrideReason },
  });

  await override(lines[2], 100);
  expect(
    await hr.refused(timesheetCalls.giveBack, giveBack(silences)),
  ).toMatchObject({ code: 'already_overridden' });
  expect((await duties[0].line()).paidMin).toBe(145);

  const { items } = await hr.call(
    timesheetCalls.giveBack,
    giveBack(silences.slice(0, 2)),
  );
  const given = {
    paidMin: 170,
    overrideKind: 'flags',
    deductions: [{ givenBack: true }, { givenBack: false }],
  };
  expect(items).toMatchObject([given, given]);
  await hr.call(
    timesheetCalls.giveBack,
    giveBack([lines[0].deductions[1].flagId!]),
  );
  expect((await duties[0].line()).paidMin).toBe(180);
});

test('minutes given back stay paid, once, when the missing pings arrive', async () => {
  const { work, hr } = await payrollForTest();
  const { phone, line } = await work('01-18 06:00', '01-18 09:00', {
    silent: ['01-18 07:00', '01-18 08:00'],
  });
  const body = {
    flagIds: [(await line()).deductions[0].flagId!],
    overrideReason,
  };
  await hr.call(timesheetCalls.giveBack, { body });

  await phone.send([phone.ping(on('01-18 07:30'))]);
  expect(await line()).toMatchObject({ verifiedMin: 120, paidMin: 180 });
  await phone.send(phone.pings(on('01-18 07:01'), on('01-18 07:59')));
  expect(await line()).toMatchObject({
    verifiedMin: 180,
    paidMin: 180,
    needsReview: true,
  });
  expect(await hr.refused(timesheetCalls.giveBack, { body })).toMatchObject({
    code: 'nothing_to_give_back',
  });
});

test('a breach that late evidence reveals is deducted despite an earlier give-back', async () => {
  const { work, hr } = await payrollForTest();
  const { phone, line } = await work('01-18 06:00', '01-18 09:00', {
    outside: ['01-18 06:30', '01-18 06:40'],
    silent: ['01-18 07:00', '01-18 07:10'],
  });
  const flagIds = [(await line()).deductions[0].flagId!];
  await hr.call(timesheetCalls.giveBack, { body: { flagIds, overrideReason } });
  await phone.send(phone.pings(on('01-18 07:01'), on('01-18 07:09'), OUTSIDE));
  expect(await line()).toMatchObject({ verifiedMin: 161, paidMin: 171 });
});

test('adjustments have a column of their own, and can be taken back', async () => {
  const { agency, work, rows, period, guard, hr } = await payrollForTest();
  const idle = await agency.addGuard({ fullName: 'Zed Sample' });
  const { line } = await work('01-18 06:00', '01-18 07:00');
  const adjust = (memberId: string, amount: string, lineId?: string) => ({
    body: {
      periodId: period.id,
      memberId,
      amount,
      reason: 'December was short',
      lineId,
    },
  });
  await hr.call(timesheetCalls.adjust, adjust(guard.id, '₱1,200.50'));
  await hr.call(timesheetCalls.adjust, adjust(guard.id, '-200'));
  const mistake = await hr.call(timesheetCalls.adjust, adjust(idle.id, '50'));
  expect(await rows()).toMatchObject([
    { grossPay: '86.88', totalPay: '86.88', adjustments: '1000.50' },
    { lines: 0, totalPay: '0.00', adjustments: '50.00' },
  ]);
  const own = await guard.call(timesheetCalls.adjustments, {
    query: { period: period.id },
  });
  expect(own.items.map(each => each.amount)).toEqual(['1200.50', '-200.00']);

  await hr.call(timesheetCalls.removeAdjustment, {
    params: { id: mistake.id },
  });
  expect(await rows()).toHaveLength(1);
  expect(
    await hr.refused(timesheetCalls.adjust, adjust(guard.id, '0')),
  ).toMatchObject({ field: 'amount' });
  expect(
    await hr.refused(
      timesheetCalls.adjust,
      adjust(idle.id, '5', (await line()).id),
    ),
  ).toMatchObject({ field: 'lineId' });
});
