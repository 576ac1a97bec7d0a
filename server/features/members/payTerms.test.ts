import { auditCalls } from '@guard/core/api/audit';
import { memberCalls } from '@guard/core/api/members';
import type { PayTerm } from '@guard/core/schemas/payTerms';
import { expect, test } from 'vitest';
import { payrollForTest } from '../../testing/payrollForTest';
import { agencyForTest } from '../../testing/serverForTest';
import { manila } from '../../testing/testServer';

async function guardAt(wallClock: string) {
  const { server, admin, hr, guard } = await agencyForTest({
    now: manila(wallClock),
  });
  const params = { id: guard.id };
  return {
    server,
    hr,
    step: (term: PayTerm, date: string) => ({ ...params, term, date }),
    change: (body: {
      hourlyRate?: string;
      restDay?: number | null;
      effectiveFrom?: string;
    }) => hr.call(memberCalls.update, { params, body }),
    history: async () =>
      (await hr.call(memberCalls.payTerms, { params })).items.map(terms => [
        terms.effectiveFrom,
        terms.hourlyRate,
        terms.restDay,
      ]),
    audited: async () =>
      (await admin.call(auditCalls.list)).items
        .filter(entry => entry.action === 'member.rate_changed')
        .map(entry => entry.details),
  };
}

test("a new rate starts today by the agency's calendar, and the first covers all before", async () => {
  const { change, history } = await guardAt('2027-01-18 00:30');
  expect((await change({ hourlyRate: '90' })).hourlyRate).toBe('90.00');
  expect(await history()).toEqual([
    ['2027-01-18', '90.00', null],
    [null, '86.88', null],
  ]);
});

test('a raise dated ahead waits for its day, and survives saving the form unchanged', async () => {
  const { server, change, history } = await guardAt('2027-01-18 09:00');
  expect(
    (await change({ hourlyRate: '95', effectiveFrom: '2027-02-01' }))
      .hourlyRate,
  ).toBe('86.88');
  await change({ hourlyRate: '86.88', restDay: null });
  expect(await history()).toHaveLength(2);
  await server.advanceTo(manila('2027-02-01 00:00'));
  expect((await change({})).hourlyRate).toBe('95.00');
});

test('a rate and a rest day each keep their own dates', async () => {
  const { change, history } = await guardAt('2027-01-18 09:00');
  await change({ hourlyRate: '95', effectiveFrom: '2027-03-01' });
  await change({ restDay: 7, effectiveFrom: '2026-12-01' });
  await change({
    restDay: null,
    hourlyRate: '99',
    effectiveFrom: '2027-04-01',
  });
  await change({ hourlyRate: '96', effectiveFrom: '2027-03-01' });
  expect(await history()).toEqual([
    ['2027-04-01', '99.00', null],
    ['2027-03-01', '96.00', 7],
    ['2026-12-01', '86.88', 7],
    [null, '86.88', null],
  ]);
});

test('terms restated from a date hold from it, whatever is later dated before it', async () => {
  const { change, history, audited } = await guardAt('2027-01-18 09:00');
  const usual = { hourlyRate: '86.88', restDay: null };
  await change({ ...usual, effectiveFrom: '2027-02-01' });
  await change({ hourlyRate: '95', restDay: 7, effectiveFrom: '2027-01-10' });
  expect(await history()).toEqual([
    ['2027-02-01', '86.88', null],
    ['2027-01-10', '95.00', 7],
    [null, '86.88', null],
  ]);

  await change({ ...usual, effectiveFrom: '2027-02-01' });
  expect(await audited()).toEqual([
    [
      { field: 'hourlyRate', from: '86.88', to: '95.00' },
      { field: 'restDay', from: null, to: 7 },
      { field: 'effectiveFrom', to: '2027-01-10' },
    ],
    [
      { field: 'hourlyRate', to: '86.88' },
      { field: 'restDay', to: null },
      { field: 'effectiveFrom', to: '2027-02-01' },
    ],
  ]);
});

test("correcting a rate's date moves that step, and leaves the rest day's", async () => {
  const { hr, step, change, history, audited } =
    await guardAt('2027-01-18 09:00');
  await change({ hourlyRate: '95', restDay: 7, effectiveFrom: '2027-02-01' });
  const move = {
    params: step('hourlyRate', '2027-02-01'),
    body: { effectiveFrom: '2027-02-16' },
  };
  await hr.call(memberCalls.changeStep, move);
  await hr.call(memberCalls.changeStep, {
    params: step('restDay', 'first'),
    body: { restDay: 1 },
  });

  expect(await history()).toEqual([
    ['2027-02-16', '95.00', 7],
    ['2027-02-01', '86.88', 7],
    [null, '86.88', 1],
  ]);
  expect((await audited())[1]).toEqual([
    { field: 'hourlyRate', to: '95.00' },
    { field: 'effectiveFrom', from: '2027-02-01', to: '2027-02-16' },
  ]);
  // A colleague whose screen still shows the old date.
  expect((await hr.refused(memberCalls.changeStep, move)).status).toBe(404);
});

test('a step cannot land on another, and the first takes no date', async () => {
  const { hr, step, change } = await guardAt('2027-01-18 09:00');
  await change({ hourlyRate: '95', effectiveFrom: '2027-02-01' });
  await change({ hourlyRate: '99', effectiveFrom: '2027-03-01' });
  const refusalOf = async (date: string, body: object) =>
    (
      await hr.refused(memberCalls.changeStep, {
        params: step('hourlyRate', date),
        body,
      })
    ).code;

  const body = { effectiveFrom: '2027-03-01' };
  expect(await refusalOf('2027-02-01', body)).toBe('date_taken');
  expect(await refusalOf('first', body)).toBe('first_step');
  expect(await refusalOf('first', { restDay: 2 })).toBe('invalid');
  expect(await refusalOf('first', { hourlyRate: ' ' })).toBe('invalid');
});

test('a removed step leaves no gap, and one rate always remains', async () => {
  const { hr, step, change, history } = await guardAt('2027-01-18 09:00');
  await change({ hourlyRate: '95', effectiveFrom: '2027-02-01' });
  await change({ hourlyRate: '99', effectiveFrom: '2027-03-01' });
  const first = { params: step('hourlyRate', 'first') };
  await hr.call(memberCalls.removeStep, {
    params: step('hourlyRate', '2027-02-01'),
  });
  expect(await history()).toEqual([
    ['2027-03-01', '99.00', null],
    [null, '86.88', null],
  ]);
  await hr.call(memberCalls.removeStep, first);
  expect(await history()).toEqual([[null, '99.00', null]]);
  expect((await hr.refused(memberCalls.removeStep, first)).code).toBe(
    'only_step',
  );
});

test('two officers who remove the first rate do not remove the next as well', async () => {
  const { hr, step, change, history } = await guardAt('2027-01-18 09:00');
  await change({ hourlyRate: '95', effectiveFrom: '2027-02-01' });
  await change({ hourlyRate: '99', effectiveFrom: '2027-03-01' });
  const seen = {
    params: step('hourlyRate', 'first'),
    body: { hourlyRate: '86.88' },
  };
  await hr.call(memberCalls.removeStep, seen);
  expect((await hr.refused(memberCalls.removeStep, seen)).code).toBe('changed');
  expect(await history()).toHaveLength(2);
});

test('a day at ₱695 a day pays 695.00, and pay follows each correction', async () => {
  const { agency, hr, work, csv } = await payrollForTest();
  const guard = await agency.addGuard({ hourlyRate: '₱695/day' });
  const { line } = await work('01-18 06:00', '01-18 14:00', { guard });
  const pay = async () => (await line()).totalPay;
  const rateOn = (date: string) => ({
    id: guard.id,
    term: 'hourlyRate' as const,
    date,
  });
  expect(await csv('shifts')).toMatchObject([
    { 'Hourly Rate': '86.875', 'Total Pay': '695.00' },
  ]);

  await hr.call(memberCalls.update, {
    params: guard,
    body: { hourlyRate: '745.01/day', effectiveFrom: '2027-01-19' },
  });
  expect(await pay()).toBe('695.00');
  await hr.call(memberCalls.changeStep, {
    params: rateOn('2027-01-19'),
    body: { effectiveFrom: '2027-01-18' },
  });
  expect(await pay()).toBe('745.01');
  await hr.call(memberCalls.removeStep, { params: rateOn('2027-01-18') });
  expect(await pay()).toBe('695.00');
});
