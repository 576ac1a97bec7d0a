import { claimCalls } from '@guard/core/api/claims';
import { flagCalls } from '@guard/core/api/flags';
import { holidayCalls } from '@guard/core/api/holidays';
import { memberCalls } from '@guard/core/api/members';
import { periodCalls } from '@guard/core/api/periods';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { wageAreaCalls } from '@guard/core/api/wageAreas';
import { DAY, HOUR, MINUTE } from '@guard/core/time/units';
import type { TestMember } from './testAgency';
import { testPhone } from './testPhone';
import { manila, type TestServer } from './testServer';

/** Just after a pay period's end, with its last day's evidence still fresh. */
export const JUST_AFTER_CUT_OFF = manila('2027-01-16 05:00');

/**
 * An agency with a record of every kind. Its guard has a finished shift with a
 * flag, in a period that can be locked; is on duty now; and works tomorrow.
 * The server's clock must read `JUST_AFTER_CUT_OFF`.
 */
export async function createWorkingAgency(server: TestServer) {
  const now = JUST_AFTER_CUT_OFF;
  const agency = await server.createAgency();
  const { admin, commander, hr } = agency;
  const guard = await agency.addGuard();
  const post = await agency.addPost();
  const shiftFrom = (startAt: number) =>
    agency.addShift({ guard, post, startAt });

  const workedFrom = now - 20 * HOUR;
  const finished = await shiftFrom(workedFrom);
  const yesterday = testPhone(server, guard, finished);
  const event = await yesterday.clockIn({ at: workedFrom });
  await yesterday.send(
    yesterday.pings(workedFrom + MINUTE, workedFrom + 5 * MINUTE),
  );
  await yesterday.clockOut({ at: workedFrom + 8 * HOUR });
  await hr.call(memberCalls.setReferencePhoto, {
    params: { id: guard.id },
    body: { eventId: event.id },
  });

  const raise = { id: guard.id, term: 'hourlyRate', date: '2027-03-01' };
  await hr.call(memberCalls.update, {
    params: raise,
    body: { hourlyRate: '95', effectiveFrom: raise.date },
  });

  const active = await shiftFrom(now - 5 * MINUTE);
  const phone = testPhone(server, guard, active);
  await phone.clockIn({ at: now - 5 * MINUTE });

  const first = async <Item>(page: Promise<{ items: Item[] }>) =>
    (await page).items[0]!;
  const period = await first(
    hr.call(periodCalls.list, { query: { date: '2027-01-15' } }),
  );
  const earlier = await first(
    hr.call(periodCalls.list, { query: { date: '2026-12-31' } }),
  );
  const claimBy = (member: TestMember) =>
    member.call(claimCalls.create, {
      params: { id: finished.id },
      body: {
        kind: 'on_post',
        from: finished.startAt,
        to: finished.endAt,
        reason: 'Sample',
      },
    });
  const reliever = await agency.addGuard();
  return {
    ...agency,
    reliever,
    relieversShift: await agency.addShift({
      guard: reliever,
      post,
      startAt: now + 5 * DAY,
    }),
    claim: await claimBy(guard),
    vouch: await claimBy(commander),
    locked: await hr.call(periodCalls.lock, { params: { id: earlier.id } }),
    guard,
    byRole: { guard, commander, hr, admin },
    raise,
    post,
    finished,
    active,
    scheduled: await shiftFrom(now + DAY),
    phone,
    event,
    period,
    flag: await first(
      hr.call(flagCalls.list, {
        query: { shiftId: finished.id, kind: 'stale_location' },
      }),
    ),
    line: await first(
      hr.call(timesheetCalls.lines, { query: { period: period.id } }),
    ),
    adjustment: await hr.call(timesheetCalls.adjust, {
      body: {
        periodId: period.id,
        memberId: guard.id,
        amount: '50',
        reason: 'Sample',
      },
    }),
    wageArea: await hr.call(wageAreaCalls.create, {
      body: { name: 'Sample Region' },
    }),
    holiday: await hr.call(holidayCalls.create, {
      body: { date: '2027-01-20', name: 'Sample Day', kind: 'special' },
    }),
  };
}
export type WorkingAgency = Awaited<ReturnType<typeof createWorkingAgency>>;
