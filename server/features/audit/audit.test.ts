import { auditCalls } from '@guard/core/api/audit';
import type { Call } from '@guard/core/api/call';
import { claimCalls } from '@guard/core/api/claims';
import { memberCalls } from '@guard/core/api/members';
import { periodCalls } from '@guard/core/api/periods';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { DAY, toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { agencyForTest, serverForTest } from '../../testing/serverForTest';
import {
  createWorkingAgency,
  JUST_AFTER_CUT_OFF,
  type WorkingAgency,
} from '../../testing/workingAgency';
import { nameOf, sampleRequests } from '../testing/sampleRequests';

test('an entry says who changed what, when, and from which value', async () => {
  const { server, admin, hr, guard } = await agencyForTest();
  const change = {
    params: { id: guard.id },
    body: { hourlyRate: '90', fullName: guard.member.fullName },
  };
  await hr.call(memberCalls.update, change);
  await hr.call(memberCalls.update, change);

  const { items } = await admin.call(auditCalls.list, {
    query: { subjectId: guard.id },
  });
  expect(items.map(entry => entry.action)).toEqual([
    'member.rate_changed',
    'member.created',
  ]);
  expect(items[0]).toMatchObject({
    at: toIso(server.clock.now()),
    actorName: hr.member.fullName,
    subject: guard.member.fullName,
    details: [
      { field: 'hourlyRate', from: '86.88', to: '90.00' },
      { field: 'effectiveFrom', to: '2027-01-18' },
    ],
  });
});

test('the trail is narrowed by person, kind and local date, and a reassignment names its day', async () => {
  const { server, agency, admin, commander, guard, post } =
    await agencyForTest();
  const midnight = Date.parse('2027-01-19T00:00+08:00');
  const shift = await agency.addShift({
    guard,
    post,
    startAt: midnight + 3 * DAY,
  });
  const { id: memberId } = await agency.addGuard();
  server.clock.set(midnight);
  await commander.call(shiftCalls.update, {
    params: shift,
    body: { memberId },
  });
  const list = async (query: object) =>
    (await admin.call(auditCalls.list, { query })).items;

  const reassignment = await list({
    memberId: commander.id,
    from: '2027-01-19',
  });
  expect(new Set(reassignment.map(entry => entry.shiftStartAt))).toEqual(
    new Set([shift.startAt]),
  );
  expect(await list({ from: '2027-01-19', to: '2027-01-19' })).toEqual(
    reassignment,
  );
  expect(await list({ memberId: guard.id, to: '2027-01-18' })).toMatchObject([
    { action: 'shift.created' },
    { action: 'member.created' },
  ]);
  expect(await list({ action: 'post.created' })).toMatchObject([
    { subject: post.name },
  ]);
});

const SAVES_NOTHING = [
  '/posts/:id/aor-trial',
  '/shifts/clashes',
  '/wage-areas/effect',
];

/** As they stand, these samples would change nothing. */
const MADE_TO_MATTER = new Map<
  Call,
  (agency: WorkingAgency) => Promise<unknown>
>([
  [
    timesheetCalls.setReviewed,
    async ({ guard, commander, claim, vouch }) => {
      await guard.call(claimCalls.withdrawOwn, { params: claim });
      await commander.call(claimCalls.withdraw, { params: vouch });
    },
  ],
  [
    periodCalls.settle,
    async ({ hr, period, line }) => {
      const reason = 'Sample';
      await hr.call(periodCalls.lock, { params: period });
      await hr.call(claimCalls.decide, {
        body: { lines: [{ id: line.id }], accept: true, reason },
      });
      return { params: period, body: { periodId: period.nextId, reason } };
    },
  ],
]);

test(
  'every change that staff can make, and every export, leaves an entry',
  { timeout: 180_000 },
  async () => {
    const server = await serverForTest({ now: JUST_AFTER_CUT_OFF });
    const audited = server.app.calls.filter(
      ({ access, method, path, reply }) =>
        access !== 'anyone' &&
        !access.includes('guard') &&
        (method !== 'GET' || typeof reply === 'string') &&
        !path.startsWith('/me/') &&
        !SAVES_NOTHING.includes(path),
    );
    for (const call of audited) {
      const agency = await createWorkingAgency(server);
      const admin = await agency.addMember('admin');
      const sample = sampleRequests(agency)[nameOf(call)];
      await admin.call(
        call,
        ((await MADE_TO_MATTER.get(call)?.(agency)) ?? sample) as never,
      );
      const { items } = await admin.call(auditCalls.list, {
        query: { limit: 1 },
      });
      expect.soft(items[0]?.actorId, nameOf(call)).toBe(admin.id);
    }
    expect(audited.length).toBeGreaterThan(25);
  },
);

test('the database itself refuses to change or delete an entry', async () => {
  const { database } = (await agencyForTest()).server;
  await expect(
    database.write(tx =>
      tx.updateTable('auditEntries').set({ subject: '' }).execute(),
    ),
  ).rejects.toThrow('append-only');
  await expect(
    database.write(tx => tx.deleteFrom('auditEntries').execute()),
  ).rejects.toThrow('append-only');
});
