import { agencyCalls } from '@guard/core/api/agency';
import { flagCalls } from '@guard/core/api/flags';
import { holidayCalls } from '@guard/core/api/holidays';
import { memberCalls } from '@guard/core/api/members';
import { postCalls } from '@guard/core/api/posts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import type { AgencyChange } from '@guard/core/schemas/agency';
import type { MemberChange } from '@guard/core/schemas/member';
import { DAY } from '@guard/core/time/units';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { on, payrollForTest } from '../../testing/payrollForTest';

/** A locked period that takes a work day from the one before, and hands one to the next. */
async function lockedPayroll() {
  const payroll = await payrollForTest({ now: on('01-15 06:00') });
  const { server, admin, guard, post, period, work, miss } = payroll;
  const holiday = await admin.call(holidayCalls.create, {
    body: { date: '2027-01-31', name: 'Sample Day', kind: 'special' },
  });
  const earlier = await work('01-15 15:00', '01-15 23:00');
  await work('01-16 00:00', '01-16 02:00');
  const missed = await miss('01-31 10:00', '01-31 11:00');
  const night = await work('01-31 21:00', '02-01 01:00', {
    silent: ['01-31 23:00', '01-31 23:30'],
  });
  await payroll.lock();
  const flag = { id: (await night.line()).deductions[0].flagId! };

  const settings = (body: AgencyChange) => () =>
    admin.call(agencyCalls.update, { body });
  const member = (id: string, body: MemberChange) => () =>
    admin.call(memberCalls.update, { params: { id }, body });
  const backdated = { effectiveFrom: '2027-01-01' };
  const changes = {
    name: member(guard.id, { fullName: 'Aaron Renamed', employeeNo: 'X-1' }),
    rate: member(guard.id, { hourlyRate: '999.99', ...backdated }),
    restDay: member(guard.id, { restDay: 7, ...backdated }),
    lockersName: member(payroll.hr.id, { fullName: 'Another Officer' }),
    post: () =>
      admin.call(postCalls.update, {
        params: { id: post.id },
        body: { name: 'Renamed', client: 'Other', radiusM: 20 },
      }),
    agencyName: settings({ name: 'Renamed Agency' }),
    zoneWest: settings({ timezone: 'America/New_York' }),
    zoneEast: settings({ timezone: 'Pacific/Auckland' }),
    weekly: settings({ payPeriod: 'weekly' }),
    cutOff: settings({ payPeriod: 'semi_monthly', cutOff: '5_20' }),
    limits: settings({ breachGraceSec: 0, accuracyLimitM: 5 }),
    payRules: settings({ restDayRule: 'shift_start', lateToleranceMin: 60 }),
    newHoliday: () =>
      admin.call(holidayCalls.create, {
        body: { date: '2027-01-16', name: 'Late Day', kind: 'regular' },
      }),
    removedHoliday: () =>
      admin.call(holidayCalls.remove, { params: { id: holiday.id } }),
    earlierShift: async () => payroll.override(await earlier.line(), 0),
    laterShift: async () =>
      payroll.override(
        await (await miss('02-01 02:00', '02-01 03:00')).line(),
        600,
      ),
    latePings: () =>
      night.phone.send(night.phone.pings(on('01-31 23:01'), on('01-31 23:29'))),
    lateClockIn: () =>
      missed.phone.clockIn({ at: on('01-31 10:00'), queuedOffline: true }),
    explanation: () =>
      guard.call(flagCalls.explain, {
        params: flag,
        body: { explanation: 'Flat battery' },
      }),
    note: () =>
      admin.call(flagCalls.update, {
        params: flag,
        body: { state: 'resolved', note: 'Seen on post' },
      }),
  };

  const query = { period: period.id };
  const everything = async () => ({
    guards: (await payroll.download('guards')).toString(),
    shifts: (await payroll.download('shifts')).toString(),
    dtr: (await payroll.download('dtr')).toString('base64'),
    pack: (await payroll.download('pack')).toString('base64'),
    workbook: (await payroll.download('workbook')).toString('base64'),
    table: await admin.call(timesheetCalls.table, { query }),
    totals: await admin.call(timesheetCalls.totals, { query }),
    lines: await admin.call(timesheetCalls.lines, { query }),
    places: await admin.call(timesheetCalls.places, { query }),
  });
  const retire = async () => {
    await admin.call(memberCalls.deactivate, { params: { id: guard.id } });
    await admin.call(postCalls.deactivate, { params: { id: post.id } });
    await server.advance(400 * DAY);
  };
  return { ...payroll, changes, everything, retire };
}

test('nothing alters a locked export, line or total, byte for byte', async () => {
  const names = Object.keys((await lockedPayroll()).changes);
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(names, { minLength: names.length }),
      async order => {
        const { changes, everything, retire, rows, period } =
          await lockedPayroll();
        const atLock = await everything();
        expect(atLock.lines.items).toHaveLength(3);
        for (const [index, name] of order.entries()) {
          await changes[name as keyof typeof changes]();
          // Reading the next period prices everything open on both sides of the lock.
          await rows({ period: period.nextId });
          if (index % 10 === 5) {
            expect(await everything()).toEqual(atLock);
          }
        }
        await retire();
        expect(await everything()).toEqual(atLock);
      },
    ),
    { seed: 1, numRuns: 3, endOnFailure: true },
  );
});
