import { flagCalls } from '@guard/core/api/flags';
import { liveCalls } from '@guard/core/api/live';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import type { AgencyChange } from '@guard/core/schemas/agency';
import { agencyForTest } from './serverForTest';
import type { TestAgency, TestMember } from './testAgency';
import { testPhone } from './testPhone';
import { manila, type TestServer, type TestServerOptions } from './testServer';

/** A time on the day that tests start. */
export const at = (time: string) => manila(`2027-01-18 ${time}`);

/** The guard's phone for a shift, and what the staff see of it. */
export function watchShift(
  { server, agency }: { server: TestServer; agency: TestAgency },
  guard: TestMember,
  shift: { id: string },
) {
  const { commander, hr } = agency;
  const params = { id: shift.id };

  /** Oldest first. */
  const flags = async () =>
    (
      await commander.call(flagCalls.list, {
        query: { shiftId: shift.id, limit: 500 },
      })
    ).items.reverse();

  return {
    params,
    phone: testPhone(server, guard, shift),
    flags,
    /** Such as "aor_breach 600", "stale_location lasting" or "new_device withdrawn". */
    flagLines: async () =>
      (await flags()).map(
        ({ kind, withdrawn, durationSec }) =>
          `${kind} ${withdrawn ? 'withdrawn' : (durationSec ?? 'lasting')}`,
      ),
    status: async () =>
      (await commander.call(shiftCalls.get, { params })).status,
    live: async () =>
      (await commander.call(liveCalls.get)).guards.find(
        each => each.shiftId === shift.id,
      ),
    statement: () => hr.call(timesheetCalls.statement, { params }),
  };
}

/** An agency whose guard has a shift from 06:00 to 14:00. It is now 06:00. */
export async function shiftForTest(
  options?: TestServerOptions,
  settings?: AgencyChange,
) {
  const world = await agencyForTest(options, settings);
  const { agency, guard, post } = world;
  const shift = await agency.addShift({ guard, post, startAt: at('06:00') });
  return { ...world, shift, ...watchShift(world, guard, shift) };
}

/** The same, clocked in at 06:00. */
export async function dutyForTest(
  options?: TestServerOptions,
  settings?: AgencyChange,
) {
  const world = await shiftForTest(options, settings);
  await world.phone.clockIn();
  return world;
}
