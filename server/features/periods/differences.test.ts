import { claimCalls } from '@guard/core/api/claims';
import { holidayCalls } from '@guard/core/api/holidays';
import { memberCalls } from '@guard/core/api/members';
import { periodCalls } from '@guard/core/api/periods';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { expectSameFromScratch } from '../../derived/testing/fromScratch';
import { on, payrollForTest } from '../../testing/payrollForTest';

const reason = 'Sample reason';

/** A guard on ₱100 an hour. */
async function lockable() {
  const world = await payrollForTest();
  const { hr, period } = world;
  const guard = await world.agency.addGuard({ hourlyRate: '100' });
  const params = { id: period.id };
  return {
    ...world,
    guard,
    owed: async () =>
      (await hr.call(periodCalls.differences, { params })).items.map(
        each => `${each.unsettledPay} ${each.causes}`,
      ),
    settle: (unsettledPay?: string) =>
      hr.call(periodCalls.settle, {
        params,
        body: { periodId: period.nextId, reason, unsettledPay },
      }),
    adjust: (amount: string, { id: lineId }: { id: string }) =>
      hr.call(timesheetCalls.adjust, {
        body: {
          periodId: period.nextId,
          memberId: guard.id,
          amount,
          reason,
          lineId,
        },
      }),
    raise: (hourlyRate: string) =>
      hr.call(memberCalls.update, {
        params: { id: guard.id },
        body: { hourlyRate, effectiveFrom: '2027-01-16' },
      }),
  };
}

test('a backdated raise and a late holiday are owed until settled, once', async () => {
  const { hr, guard, period, work, lock, rows, owed, settle, raise } =
    await lockable();
  await work('01-18 06:00', '01-18 08:00', { guard });
  await lock();
  const locked = await rows();
  await raise('110');
  expect(await owed()).toEqual(['20.00 terms']);
  await hr.call(holidayCalls.create, {
    body: { date: '2027-01-18', name: 'Sample Day', kind: 'regular' },
  });
  expect(await owed()).toEqual(['240.00 terms,holiday']);
  expect((await hr.call(periodCalls.unsettled)).items).toMatchObject([
    { guards: 1, unsettledPay: '240.00' },
  ]);

  await expect(settle('20.00')).rejects.toThrow(/changed/);
  const both = await Promise.all([settle('240.00'), settle('240.00')]);
  expect(both.map(each => each.settledPay).sort()).toEqual(['0.00', '240.00']);
  expect((await hr.call(periodCalls.unsettled)).items).toEqual([]);
  expect(await rows()).toEqual(locked);
  expect(await rows({ period: period.nextId })).toMatchObject([
    { adjustments: '240.00' },
  ]);

  const { items } = await hr.call(timesheetCalls.adjustments, {
    query: { period: period.nextId },
  });
  await hr.call(timesheetCalls.removeAdjustment, { params: items[0] });
  expect(await owed()).toEqual(['240.00 terms,holiday']);
});

test('settling with one guard, then with all, leaves what pricing afresh gives', async () => {
  const { server, agency, hr, guard, period, work, lock, rows, owed, settle } =
    await lockable();
  const other = await agency.addGuard({ hourlyRate: '100' });
  await work('01-18 06:00', '01-18 08:00', { guard });
  await work('01-18 09:00', '01-18 10:00', { guard: other });
  await lock();
  const holiday = await hr.call(holidayCalls.create, {
    body: { date: '2027-01-18', name: 'Sample Day', kind: 'regular' },
  });
  const adjusted = async () =>
    (await rows({ period: period.nextId })).map(row => row.adjustments).sort();

  await hr.call(periodCalls.settle, {
    params: { id: period.id },
    body: { periodId: period.nextId, reason, memberIds: [guard.id] },
  });
  expect(await owed()).toEqual(['100.00 holiday']);
  expect(await adjusted()).toEqual(['200.00']);
  await expectSameFromScratch(server, agency);

  await settle('100.00');
  await hr.call(holidayCalls.remove, { params: holiday });
  expect(await settle()).toEqual({ guards: 2, settledPay: '-300.00' });
  expect(await adjusted()).toEqual(['0.00', '0.00']);
  await expectSameFromScratch(server, agency);
});

test("HR's own adjustment settles what is owed just then, and the rest is never asked back", async () => {
  const { guard, work, lock, owed, adjust, raise } = await lockable();
  const { line, statement } = await work('01-18 06:00', '01-18 08:00', {
    guard,
  });
  await lock();
  await adjust('500', await line());
  expect(await owed()).toEqual([]);
  await raise('110');
  await adjust('50', await line());
  expect(await owed()).toEqual([]);
  expect((await statement()).adjustments).toMatchObject([
    { amount: '500.00', settledPay: '0.00' },
    { amount: '50.00', settledPay: '20.00' },
  ]);
});

test("late evidence from before the cut-off's midnight brings the next day's overtime", async () => {
  const { guard, work, miss, lock, owed, rows, period } = await lockable();
  const { phone } = await miss('01-31 15:00', '01-31 22:00', { guard });
  await lock();
  await phone.clockIn({ at: on('01-31 15:00') });
  await phone.send(phone.pings(on('01-31 15:01'), on('01-31 21:59')));
  await phone.clockOut({ at: on('01-31 22:00') });
  expect(await owed()).toEqual(['700.00 time']);
  await work('02-01 06:00', '02-01 11:00', { guard });
  expect(await rows({ period: period.nextId })).toMatchObject([
    { totalPay: '500.00' },
  ]);
  expect(await owed()).toEqual(['800.00 time,overtime']);
});

test('claims are made and decided after the lock, on a cancelled shift too, and only accepted ones count', async () => {
  const { hr, commander, guard, period, miss, lock, owed, toReview } =
    await lockable();
  const [missed, cancelled] = [
    await miss('01-30 06:00', '01-30 08:00', { guard }),
    await miss('01-31 06:00', '01-31 09:00', { guard }),
  ];
  await commander.call(claimCalls.createForShifts, {
    body: { shiftIds: [missed.shift.id], kind: 'on_post', reason },
  });
  await commander.call(shiftCalls.cancel, {
    params: cancelled.shift,
    body: { reason },
  });
  await lock();
  const query = { period: period.id };
  const locked = await hr.call(timesheetCalls.lines, { query });
  await cancelled.phone.send(
    cancelled.phone.pings(on('01-31 06:00'), on('01-31 09:00')),
  );

  expect(await owed()).toEqual([]);
  expect((await hr.call(periodCalls.unsettled)).items).toMatchObject([
    { claimedLines: 2 },
  ]);
  expect(
    (await guard.call(timesheetCalls.lateLines, { query })).items,
  ).toMatchObject([{ claimedMin: 120 }, { claimedMin: 180 }]);
  await commander.call(claimCalls.create, {
    params: missed.shift,
    body: {
      kind: 'on_post',
      from: missed.shift.endAt,
      to: toIso(on('01-30 09:00')),
      reason,
    },
  });
  expect(
    await hr.call(claimCalls.decide, {
      body: { lines: locked.items, accept: true, reason },
    }),
  ).toMatchObject({ changedIds: [locked.items[0].id] });
  await hr.call(claimCalls.decide, {
    body: { lines: await toReview('after_lock'), accept: true, reason },
  });
  expect(await owed()).toEqual(['600.00 time']);
  expect(await cancelled.statement()).toMatchObject({
    line: null,
    afterLock: { differenceMin: 180 },
    claims: [{ state: 'accepted' }],
  });
  expect(await hr.call(timesheetCalls.lines, { query })).toEqual(locked);
});
