import { agencyCalls } from '@guard/core/api/agency';
import { auditCalls } from '@guard/core/api/audit';
import { periodCalls } from '@guard/core/api/periods';
import { wageAreaCalls } from '@guard/core/api/wageAreas';
import { expect, test } from 'vitest';
import { payrollForTest } from '../../testing/payrollForTest';

const from = (effectiveFrom: string, dailyRate: string) => ({
  effectiveFrom,
  dailyRate,
});

/** A guard on ₱75 an hour, and an area of one post at ₱695 a day from 19 January. */
async function wageArea() {
  const world = await payrollForTest();
  const { agency, hr, post, period } = world;
  const guard = await agency.addGuard({ hourlyRate: '75' });
  const area = await hr.call(wageAreaCalls.create, {
    body: {
      name: 'Sample Region',
      postIds: [post.id],
      rates: [from('2027-01-19', '₱695')],
    },
  });
  const params = { id: area.id };
  return {
    ...world,
    guard,
    area,
    params,
    day: (date: string, duty = {}) =>
      world.work(`${date} 08:00`, `${date} 16:00`, { guard, ...duty }),
    change: (body: object) => hr.call(wageAreaCalls.update, { params, body }),
    effect: (body: object) =>
      hr.call(wageAreaCalls.effect, { body: { ...params, ...body } }),
    owed: async () =>
      (await hr.call(periodCalls.differences, { params: period })).items.map(
        each => `${each.unsettledPay} ${each.causes}`,
      ),
  };
}

test("a shift pays the higher of the guard's rate and its post's minimum, from the area's first date", async () => {
  const { agency, day, csv, guard } = await wageArea();
  const shifts = [
    await day('01-18'),
    await day('01-19'),
    await day('01-20', { post: await agency.addPost() }),
    await day('01-21', { guard: await agency.addGuard({ hourlyRate: '90' }) }),
  ];
  expect(await Promise.all(shifts.map(({ line }) => line()))).toMatchObject([
    { hourlyRate: '75.00', totalPay: '600.00', wageArea: null },
    { hourlyRate: '86.875', totalPay: '695.00', wageArea: 'Sample Region' },
    { hourlyRate: '75.00', totalPay: '600.00', wageArea: null },
    { hourlyRate: '90.00', totalPay: '720.00', wageArea: null },
  ]);
  expect(
    (await csv('shifts', { memberId: guard.id })).map(
      row => row['Hourly Rate'],
    ),
  ).toEqual(['75.00', '86.875', '75.00']);
});

test('a backdated wage order counts its guards first, and owes back pay for a locked period', async () => {
  const world = await wageArea();
  const { agency, hr, day, area, params, effect, change, owed } = world;
  const { line } = await day('01-19');
  await day('01-20');
  await day('01-21', { guard: await agency.addGuard({ hourlyRate: '90' }) });
  await day('01-22', { guard: await agency.addGuard({ hourlyRate: '99' }) });
  await world.lock();
  const locked = await world.download('shifts');
  const open = await day('02-02', { guard: await agency.addGuard() });

  const rates = [from('2027-01-20', '755'), ...area.rates];
  expect(await effect({ rates })).toEqual({
    guards: 3,
    raisedGuards: 3,
    loweredGuards: 0,
    lockedGuards: 2,
  });
  expect(await owed()).toEqual([]);

  await change({ rates });
  expect((await owed()).sort()).toEqual(['35.00 terms', '60.00 terms']);
  expect((await open.line()).totalPay).toBe('755.00');
  expect((await line()).totalPay).toBe('695.00');
  expect(await world.download('shifts')).toEqual(locked);

  expect(await effect({ postIds: [] })).toMatchObject({ loweredGuards: 3 });
  await hr.call(wageAreaCalls.remove, { params });
  expect(await owed()).toEqual(['-190.00 terms']);
  expect((await hr.call(wageAreaCalls.list)).items).toEqual([]);
});

test('a rate beyond the roster counts those who stand there now', async () => {
  const { day, area, effect } = await wageArea();
  await day('01-19');
  expect(
    await effect({ rates: [...area.rates, from('2027-07-01', '755')] }),
  ).toMatchObject({ guards: 1, lockedGuards: 0 });
});

test('a post has one area, a date one rate, and an edit of what a colleague has changed is refused', async () => {
  const { hr, admin, post, area, params, change } = await wageArea();
  const adding = (body: object) =>
    hr.refused(wageAreaCalls.create, { body: { name: 'Other', ...body } });
  expect(await adding({ postIds: [post.id] })).toMatchObject({
    field: 'postIds',
    message: expect.stringContaining('Sample Region'),
  });
  expect(await adding({ name: ' sample REGION' })).toMatchObject({
    field: 'name',
  });
  expect(
    await adding({ rates: [...area.rates, from('2027-01-19', '700')] }),
  ).toMatchObject({ field: 'rates' });

  const withRate = (dailyRate: string) => ({
    revision: area.revision,
    rates: [...area.rates, from('2027-03-01', dailyRate)],
  });
  await change(withRate('755'));
  expect(
    await hr.refused(wageAreaCalls.update, { params, body: withRate('760') }),
  ).toMatchObject({ code: 'changed' });
  const trail = await admin.call(auditCalls.list, {
    query: { subjectId: area.id },
  });
  expect(trail.items[0].details).toEqual([
    { field: 'ratesAdded', to: '755.00 (2027-03-01)' },
  ]);
});

test("a rest day can go by the shift's start, and a locked period keeps its choice", async () => {
  const { agency, admin, work, lock, change, area, owed } = await wageArea();
  const guard = await agency.addGuard({ hourlyRate: '100', restDay: 2 });
  const nights = [
    await work('01-18 22:00', '01-19 06:00', { guard }),
    await work('01-19 22:00', '01-20 06:00', { guard }),
  ];
  const restMinutes = () =>
    Promise.all(
      nights.map(
        async ({ line }) =>
          (await line()).buckets.find(each => each.restDay)?.minutes ?? 0,
      ),
    );
  const choose = (restDayRule: 'calendar_day' | 'shift_start') =>
    admin.call(agencyCalls.update, { body: { restDayRule } });

  expect(await restMinutes()).toEqual([360, 120]);
  await choose('shift_start');
  expect(await restMinutes()).toEqual([0, 480]);

  await lock();
  await choose('calendar_day');
  // Below the guard's own rate, so it only has the period priced again.
  await change({ rates: [from('2027-01-01', '700'), ...area.rates] });
  expect(await owed()).toEqual([]);
  expect(await restMinutes()).toEqual([0, 480]);
});
