import { agencyCalls } from '@guard/core/api/agency';
import { periodCalls } from '@guard/core/api/periods';
import { shiftCalls } from '@guard/core/api/shifts';
import type { AgencyChange } from '@guard/core/schemas/agency';
import type { PayPeriod } from '@guard/core/schemas/period';
import { addDays } from '@guard/core/time/calendar';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { on, payrollForTest } from '../../testing/payrollForTest';

const datesOf = ({ startDate, endDate }: PayPeriod) =>
  `${startDate.slice(5)} ${endDate.slice(5)}`;

test.each(['UTC', 'Asia/Dubai'])(
  'a shift at 07:00 on the 16th is in the 16th-to-end period, on a server set to %s',
  async zone => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const { work, csv } = await payrollForTest({ now: on('01-16 06:00') });
    const { statement } = await work('01-16 07:00', '01-16 09:00');
    expect(datesOf((await statement()).period)).toBe('01-16 01-31');
    expect(await csv('shifts')).toMatchObject([
      { 'Clock In': '2027-01-16 07:00' },
    ]);
  },
);

test('periods are listed from the current one back, and lead to their neighbours', async () => {
  const { miss, guard, period } = await payrollForTest();
  await miss('01-02 06:00', '01-02 07:00');
  const first = await guard.call(periodCalls.list, { query: { limit: 1 } });
  const rest = await guard.call(periodCalls.list, {
    query: { cursor: first.nextCursor! },
  });
  expect([...first.items, ...rest.items].map(datesOf)).toEqual([
    '01-16 01-31',
    '01-01 01-15',
  ]);
  const get = (id: string) => guard.call(periodCalls.get, { params: { id } });
  expect(datesOf(await get(period.nextId))).toBe('02-01 02-15');
  expect((await get(period.previousId)).nextId).toBe(period.id);
  for (const start of ['20270117', '20271301', '20270100', 'ffffffff']) {
    const params = { id: start + period.id.slice(8) };
    expect((await guard.refused(periodCalls.get, { params })).status).toBe(404);
  }
});

test('a new cycle starts after the latest period that holds a line', async () => {
  const { admin, miss, periodOn } = await payrollForTest();
  const change = (body: AgencyChange) =>
    admin.call(agencyCalls.update, { body });
  const datesOn = async (date: string) =>
    datesOf(await periodOn(`2027-${date}`));
  await change({ payPeriod: 'weekly' });
  expect(await datesOn('01-18')).toBe('01-18 01-24');

  await miss('01-18 06:00', '01-18 07:00');
  const { shift } = await miss('01-26 06:00', '01-26 07:00');
  await admin.call(shiftCalls.cancel, {
    params: { id: shift.id },
    body: { reason: 'The roster was wrong' },
  });
  await change({ payPeriod: 'semi_monthly', cutOff: '10_25' });
  expect([
    await datesOn('01-24'),
    await datesOn('01-25'),
    await datesOn('01-26'),
  ]).toEqual(['01-18 01-24', '01-25 01-25', '01-26 02-10']);
});

test('after a change of time zone a line moves to the period of its new date, unless that is locked', async () => {
  const { admin, work, rows, lock, periodOn } = await payrollForTest();
  const setZone = (timezone: string) =>
    admin.call(agencyCalls.update, { body: { timezone } });
  const { line } = await work('02-01 01:00', '02-01 02:00');
  const february = (await periodOn('2027-02-01')).id;
  await setZone('Asia/Dubai');
  expect([
    (await rows()).length,
    (await rows({ period: february })).length,
  ]).toEqual([1, 0]);
  await setZone('Asia/Manila');
  await lock();
  await setZone('Asia/Dubai');
  expect((await line()).periodId).toBe(february);
  expect(await rows()).toEqual([]);
});

test('periods tile the calendar and keep their lines, across any changes of setting', async () => {
  const anyStep = fc.record({
    day: fc.integer({ min: 0, max: 40 }),
    change: fc.record(
      {
        payPeriod: fc.constantFrom('weekly', 'semi_monthly'),
        cutOff: fc.constantFrom('15_end', '10_25', '5_20'),
      },
      { requiredKeys: [] },
    ),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(anyStep, {
        selector: step => step.day,
        minLength: 2,
        maxLength: 5,
      }),
      async steps => {
        const { admin, miss, periodOn, rows } = await payrollForTest();
        const placed = [];
        for (const { day, change } of steps.sort((a, b) => a.day - b.day)) {
          const date = addDays('2027-01-18', day).slice(5);
          const { statement } = await miss(`${date} 06:00`, `${date} 07:00`);
          placed.push({
            statement,
            dates: datesOf((await statement()).period),
          });
          await admin.call(agencyCalls.update, { body: change });
        }
        for (const { statement, dates } of placed) {
          expect(datesOf((await statement()).period)).toBe(dates);
        }
        let lines = 0;
        for (
          let period = await periodOn('2027-01-01');
          period.startDate < '2027-04-01';
        ) {
          const next = await admin.call(periodCalls.get, {
            params: { id: period.nextId },
          });
          expect(next).toMatchObject({
            startDate: addDays(period.endDate, 1),
            previousId: period.id,
          });
          lines += (await rows({ period: period.id }))[0]?.lines ?? 0;
          period = next;
        }
        expect(lines).toBe(steps.length);
      },
    ),
    { seed: 1, numRuns: 8 },
  );
});
