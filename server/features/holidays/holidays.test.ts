import { holidayCalls } from '@guard/core/api/holidays';
import { expect, test } from 'vitest';
import { payrollForTest } from '../../testing/payrollForTest';

test('a new agency has the proclaimed holidays, and is told which are missing', async () => {
  const { hr } = await payrollForTest();
  async function datesIn(year: number, kind: string) {
    const { items } = await hr.call(holidayCalls.list, { query: { year } });
    return items
      .filter(each => each.kind === kind)
      .map(each => each.date.slice(5))
      .join(' ');
  }
  expect(await datesIn(2026, 'regular')).toBe(
    '01-01 03-20 04-02 04-03 04-09 05-01 05-27 06-12 08-31 11-30 12-25 12-30',
  );
  expect(await datesIn(2026, 'special')).toBe(
    '02-17 04-04 08-21 11-01 11-02 12-08 12-24 12-31',
  );
  expect(await datesIn(2027, 'regular')).toBe(
    '01-01 03-25 03-26 04-09 05-01 06-12 08-30 11-30 12-25 12-30',
  );
  expect(await datesIn(2027, 'special')).toBe(
    '02-06 03-27 08-21 11-01 11-02 12-08 12-24 12-31',
  );

  const check = (year: number) =>
    hr.call(holidayCalls.year, { params: { year } });
  expect(await check(2026)).toMatchObject({ complete: true });
  expect(await check(2027)).toMatchObject({
    complete: false,
    missing: ["Eid'l Fitr", "Eid'l Adha"],
  });
  expect((await check(2028)).missing).toHaveLength(12);
  await hr.call(holidayCalls.create, {
    body: { date: '2027-03-10', name: 'Eid al-Fitr', kind: 'regular' },
  });
  expect((await check(2027)).missing).toEqual(["Eid'l Adha"]);
});

test('the same name on the same date is refused, however it is typed', async () => {
  const { hr } = await payrollForTest();
  const body = {
    date: '2027-01-01',
    name: ' NEW YEAR’S  day',
    kind: 'special',
  };
  expect(await hr.refused(holidayCalls.create, { body })).toMatchObject({
    status: 422,
    code: 'holiday_repeated',
  });
});

test('under another of its names it is refused too, so the day pays 200%', async () => {
  const { agency, work, hr } = await payrollForTest();
  const guard = await agency.addGuard({ hourlyRate: '100' });
  const body = { date: '2027-04-09', name: 'Day of Valor', kind: 'regular' };
  expect(await hr.refused(holidayCalls.create, { body })).toMatchObject({
    code: 'holiday_repeated',
    message: expect.stringContaining('Araw ng Kagitingan'),
  });
  const { line } = await work('04-09 06:00', '04-09 07:00', { guard });
  expect((await line()).totalPay).toBe('200.00');
});

test('pay follows a holiday as it is added, doubled, moved and removed', async () => {
  const { agency, work, hr } = await payrollForTest();
  const guard = await agency.addGuard({ hourlyRate: '100' });
  // The holiday is in the next period, and the shift in this one.
  const { line } = await work('01-31 18:00', '02-01 06:00', { guard });
  const totalPay = async () => (await line()).totalPay;
  const add = (name: string) =>
    hr.call(holidayCalls.create, {
      body: { date: '2027-02-01', name, kind: 'regular' },
    });
  expect(await totalPay()).toBe('1390.00');
  const first = await add('First Sample Day');
  expect(await totalPay()).toBe('2204.00');
  const second = await add('Second Sample Day');
  expect(await totalPay()).toBe('2996.00');
  await hr.call(holidayCalls.update, {
    params: { id: second.id },
    body: { date: '2027-07-01' },
  });
  expect(await totalPay()).toBe('2204.00');
  await hr.call(holidayCalls.remove, { params: { id: first.id } });
  expect(await totalPay()).toBe('1390.00');
  expect((await add('First Sample Day')).active).toBe(true);
});

test('a local holiday pays only at its posts', async () => {
  const { server, agency, work, hr, post } = await payrollForTest();
  const here = await work('01-18 06:00', '01-18 07:00');
  const elsewhere = await work('01-18 08:00', '01-18 09:00', {
    post: await agency.addPost(),
  });
  const body = {
    date: '2027-01-18',
    name: 'Sample City Day',
    kind: 'special' as const,
  };
  const holiday = await hr.call(holidayCalls.create, {
    body: { ...body, postIds: [post.id, post.id] },
  });
  expect((await here.line()).buckets).toMatchObject([{ dayType: 'special' }]);
  expect((await elsewhere.line()).buckets).toMatchObject([
    { dayType: 'ordinary' },
  ]);

  const params = { id: holiday.id };
  expect(
    await hr.call(holidayCalls.update, {
      params,
      body: { name: 'Charter Day' },
    }),
  ).toMatchObject({ postIds: [post.id] });
  const foreign = await (await server.createAgency()).addPost();
  expect(
    await hr.refused(holidayCalls.update, {
      params,
      body: { postIds: [foreign.id] },
    }),
  ).toMatchObject({ status: 404, field: 'postIds' });
  await hr.call(holidayCalls.update, { params, body: { postIds: [] } });
  expect((await elsewhere.line()).buckets).toMatchObject([
    { dayType: 'special' },
  ]);
});

test('pay follows a local holiday from one post to another, and as its kind changes', async () => {
  const { agency, work, hr, post } = await payrollForTest();
  const otherPost = await agency.addPost();
  const shifts = [
    await work('01-18 06:00', '01-18 07:00'),
    await work('01-18 08:00', '01-18 09:00', {
      guard: await agency.addGuard(),
      post: otherPost,
    }),
  ];
  const dayTypes = async () =>
    (await Promise.all(shifts.map(shift => shift.line()))).map(
      line => line.buckets[0]?.dayType,
    );
  expect(await dayTypes()).toEqual(['ordinary', 'ordinary']);

  const { id } = await hr.call(holidayCalls.create, {
    body: {
      date: '2027-01-18',
      name: 'Sample City Day',
      kind: 'special',
      postIds: [post.id],
    },
  });
  const params = { id };
  expect(await dayTypes()).toEqual(['special', 'ordinary']);
  await hr.call(holidayCalls.update, {
    params,
    body: { postIds: [otherPost.id] },
  });
  expect(await dayTypes()).toEqual(['ordinary', 'special']);
  await hr.call(holidayCalls.update, { params, body: { kind: 'regular' } });
  expect(await dayTypes()).toEqual(['ordinary', 'regular_holiday']);
  await hr.call(holidayCalls.remove, { params });
  expect(await dayTypes()).toEqual(['ordinary', 'ordinary']);
});
