import { auditCalls } from '@guard/core/api/audit';
import { memberCalls } from '@guard/core/api/members';
import { expect, test } from 'vitest';
import { agencyForTest } from '../../testing/serverForTest';
import { manila } from '../../testing/testServer';

async function guardAt(wallClock: string) {
  const { server, admin, hr, guard } = await agencyForTest({
    now: manila(wallClock),
  });
  const params = { id: guard.id };
  return {
    server,
    change: (body: {
      hourlyRate?: string;
      restDay?: number | null;
      effectiveFrom?: string;
    }) => hr.call(memberCalls.update, { params, body }),
    history: async () =>
      (await hr.call(memberCalls.payTerms, { params })).items.map(terms =>
        Object.values(terms),
      ),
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
