import { agencyCalls } from '@guard/core/api/agency';
import { holidayCalls } from '@guard/core/api/holidays';
import { memberCalls } from '@guard/core/api/members';
import { postCalls } from '@guard/core/api/posts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { TIMESHEET_SORTS } from '@guard/core/schemas/timesheet';
import { expect, test } from 'vitest';
import { GUARDS_PER_JOB } from '../../derived/pricing/pricePeriod';
import { payrollForTest } from '../../testing/payrollForTest';

async function threeGuards() {
  const payroll = await payrollForTest();
  const { agency, work } = payroll;
  const addGuard = (fullName: string, employeeNo: string) =>
    agency.addGuard({ fullName, employeeNo, hourlyRate: '60' });
  const ana = await addGuard('ana Peña', 'S-10');
  const ben = await addGuard('Ben Cruz', 'S-9');
  const cora = await addGuard('Cora 100%', 'S-11');
  const mall = await agency.addPost({ name: 'Mall', client: 'Sample Land' });
  const annex = await agency.addPost({ name: 'Annex', client: 'SAMPLE  LAND' });
  const bank = await agency.addPost({ name: 'Bank', client: 'Sample Bank' });
  await work('01-18 06:00', '01-18 07:00', { guard: ana, post: mall });
  await work('01-18 07:00', '01-18 09:00', { guard: ana, post: bank });
  const bens = await work('01-18 09:00', '01-18 10:00', {
    guard: ben,
    post: annex,
  });
  await work('01-18 10:00', '01-18 12:00', {
    guard: cora,
    post: bank,
    clockIn: '01-18 10:10',
  });
  return { ...payroll, ana, ben, bens, bank };
}

test('the table is searched, filtered by post or client, and totalled', async () => {
  const { rows, hr, period, bank } = await threeGuards();
  const minutes = async (filter: Parameters<typeof rows>[0]) =>
    (await rows(filter)).map(row => `${row.fullName} ${row.paidMin}`);
  expect(await minutes({})).toEqual([
    'ana Peña 180',
    'Ben Cruz 60',
    'Cora 100% 110',
  ]);
  expect(await minutes({ search: ' PENA, Ana' })).toEqual(['ana Peña 180']);
  expect(await minutes({ search: 's-9' })).toEqual(['Ben Cruz 60']);
  expect(await minutes({ search: '%' })).toEqual(['Cora 100% 110']);
  expect(await minutes({ postId: bank.id })).toEqual([
    'ana Peña 120',
    'Cora 100% 110',
  ]);
  expect(await minutes({ client: 'sample land' })).toEqual([
    'ana Peña 60',
    'Ben Cruz 60',
  ]);

  const totals = (filter = {}) =>
    hr.call(timesheetCalls.totals, { query: { period: period.id, ...filter } });
  expect(await totals()).toMatchObject({
    guards: 3,
    lines: 4,
    unreviewedLines: 0,
    scheduledMin: 360,
    grossPay: '350.00',
  });
  expect(await totals({ postId: bank.id })).toMatchObject({
    guards: 2,
    grossPay: '230.00',
  });
  expect(await totals({ search: 'nobody' })).toMatchObject({
    guards: 0,
    grossPay: '0.00',
  });
  const places = await hr.call(timesheetCalls.places, {
    query: { period: period.id },
  });
  expect(places.posts.map(post => post.name)).toEqual([
    'Annex',
    'Bank',
    'Mall',
  ]);
  expect(places.clients).toHaveLength(2);
});

test('every sort order pages through each guard once', async () => {
  const { hr, period } = await threeGuards();
  async function names(
    sort: (typeof TIMESHEET_SORTS)[number],
    order: 'asc' | 'desc',
  ) {
    const seen = [];
    let cursor: string | undefined;
    do {
      const page = await hr.call(timesheetCalls.table, {
        query: { period: period.id, sort, order, limit: 1, cursor },
      });
      seen.push(...page.items.map(row => row.fullName[0]));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return seen;
  }
  expect(await names('totalPay', 'desc')).toEqual(['a', 'C', 'B']);
  expect(await names('employeeNo', 'asc')).toEqual(['B', 'a', 'C']);
  for (const sort of TIMESHEET_SORTS) {
    expect(await names(sort, 'desc')).toEqual(
      (await names(sort, 'asc')).reverse(),
    );
  }
});

test("a guard sees their own timesheet and nobody else's, and another agency none", async () => {
  const { server, period, ana, ben, bens } = await threeGuards();
  const query = { period: period.id };
  expect((await ana.call(timesheetCalls.table, { query })).items).toMatchObject(
    [{ memberId: ana.id }],
  );
  expect((await ana.call(timesheetCalls.lines, { query })).items).toMatchObject(
    [{ postName: 'Mall' }, { postName: 'Bank' }],
  );
  expect(await ana.call(timesheetCalls.totals, { query })).toMatchObject({
    guards: 1,
  });

  const { hr: stranger } = await server.createAgency();
  const refusals = [
    await ana.refused(timesheetCalls.lines, {
      query: { ...query, memberId: ben.id },
    }),
    await ana.refused(timesheetCalls.statement, {
      params: { id: bens.shift.id },
    }),
    await stranger.refused(timesheetCalls.table, { query }),
    await stranger.refused(timesheetCalls.statement, {
      params: { id: bens.shift.id },
    }),
    await stranger.refused(timesheetCalls.override, {
      params: { lineId: (await bens.line()).id },
      body: { overrideMin: null },
    }),
  ];
  expect(refusals.map(refusal => refusal.status)).toEqual([
    404, 404, 404, 404, 404,
  ]);
});

test('a shift is paid at the rate and rest day in force on its start date', async () => {
  const { agency, work, hr } = await payrollForTest();
  const guard = await agency.addGuard({ hourlyRate: '100' });
  const before = await work('01-18 23:00', '01-19 01:00', { guard });
  const after = await work('01-19 12:00', '01-19 14:00', { guard });
  expect((await after.line()).totalPay).toBe('200.00');
  await hr.call(memberCalls.update, {
    params: { id: guard.id },
    body: { hourlyRate: '200', restDay: 2, effectiveFrom: '2027-01-19' },
  });
  expect(await before.line()).toMatchObject({
    hourlyRate: '100.00',
    totalPay: '220.00',
  });
  expect(await after.line()).toMatchObject({
    hourlyRate: '200.00',
    totalPay: '520.00',
  });
});

test('a work day runs across the cut-off, and follows changes on the earlier side', async () => {
  const { agency, work, override, rows, periodOn } = await payrollForTest();
  const guard = await agency.addGuard({ hourlyRate: '100' });
  const january = await work('01-31 08:00', '01-31 16:00', { guard });
  await work('02-01 06:00', '02-01 14:00', { guard });
  const february = { period: (await periodOn('2027-02-01')).id };
  expect(await rows(february)).toMatchObject([
    { grossPay: '800.00', totalPay: '850.00' },
  ]);
  await override(await january.line(), 0);
  expect(await rows(february)).toMatchObject([{ totalPay: '800.00' }]);
});

test('an open period follows changes of name, post, client and time zone', async () => {
  const { work, rows, admin, guard, post } = await payrollForTest();
  const { line } = await work('01-18 06:00', '01-18 08:00');
  expect((await line()).premiumPay).toBe('0.00');
  await admin.call(memberCalls.update, {
    params: { id: guard.id },
    body: { fullName: 'New Name' },
  });
  expect(await rows()).toMatchObject([{ fullName: 'New Name' }]);
  await admin.call(postCalls.update, {
    params: { id: post.id },
    body: { name: 'Gate', client: 'New Client' },
  });
  expect(await rows({ client: 'New Client' })).toHaveLength(1);
  await admin.call(agencyCalls.update, { body: { timezone: 'Asia/Bangkok' } });
  expect(await line()).toMatchObject({ postName: 'Gate', premiumPay: '8.69' });
});

test('a new holiday reaches more guards than one job prices', async () => {
  const { agency, miss, override, hr, period } = await payrollForTest();
  const guards = GUARDS_PER_JOB * 2 + 1;
  for (let count = 0; count < guards; count += 1) {
    const guard = await agency.addGuard({ hourlyRate: '100' });
    await override(
      await (await miss('01-18 06:00', '01-18 07:00', { guard })).line(),
      60,
    );
  }
  await hr.call(holidayCalls.create, {
    body: { date: '2027-01-18', name: 'Sample Day', kind: 'regular' },
  });
  expect(
    await hr.call(timesheetCalls.totals, { query: { period: period.id } }),
  ).toMatchObject({
    guards,
    totalPay: `${guards * 200}.00`,
  });
});
