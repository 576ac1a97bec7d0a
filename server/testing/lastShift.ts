import { periodCalls } from '@guard/core/api/periods';
import { timesheetCalls } from '@guard/core/api/timesheets';
import type { TestAgency } from './testAgency';
import { OUTSIDE, testPhone } from './testPhone';
import { manila, type TestServer } from './testServer';

/** The last day of a period, and an ordinary Friday. */
const at = (time: string) => manila(`2027-01-15 ${time}`);

export const CUT_OFF_EVE = at('06:00');

/**
 * Five sample guards on the period's last 06:00–14:00 shift, each with another
 * story. It ends the next morning, while late uploads are still taken.
 */
export async function workLastShift(server: TestServer, agency: TestAgency) {
  const mall = await agency.addPost({ name: 'Sample Mall', client: 'Malls' });
  const bank = await agency.addPost({ name: 'Sample Bank', client: 'Banks' });

  async function roster(fullName: string, employeeNo: string, post = mall) {
    const guard = await agency.addGuard({ fullName, employeeNo });
    const shift = await agency.addShift({ guard, post, startAt: at('06:00') });
    const params = { id: shift.id };
    return {
      guard,
      shift,
      phone: testPhone(server, guard, shift),
      statement: () => agency.hr.call(timesheetCalls.statement, { params }),
    };
  }
  const steady = await roster('Ana Sample', 'S-1');
  const wanderer = await roster('Peña, José "Jun"', 'S-2');
  const silent = await roster('Carlo Sample', 'S-3');
  const alsoSilent = await roster('Dina Sample', 'S-4', bank);
  const absent = await roster('Elmer Sample', 'S-5', bank);

  /** Each stretch is from, to and where; the phone is silent between them. */
  const stories = [
    [steady, [['06:01', '13:59']]],
    [
      wanderer,
      [
        ['06:01', '09:59'],
        ['10:00', '10:09', OUTSIDE],
        ['10:10', '13:59'],
      ],
    ],
    [
      silent,
      [
        ['06:01', '10:00'],
        ['10:25', '13:59'],
      ],
    ],
    [
      alsoSilent,
      [
        ['06:01', '11:00'],
        ['12:00', '13:59'],
      ],
    ],
  ] as const;
  for (const [{ phone }] of stories) {
    await phone.clockIn({ at: at('06:00') });
  }
  server.clock.set(at('14:00'));
  for (const [{ phone }, stretches] of stories) {
    await phone.send(
      stretches.flatMap(([from, to, fix]) =>
        phone.pings(at(from), at(to), fix),
      ),
    );
    await phone.clockOut({ at: at('14:00') });
  }
  await server.advanceTo(manila('2027-01-16 08:00'));

  const { period } = await steady.statement();
  return {
    steady,
    wanderer,
    silent,
    alsoSilent,
    absent,
    period,
    lock: () => agency.hr.call(periodCalls.lock, { params: { id: period.id } }),
    /** The pings that Carlo's phone had been holding. */
    uploadLate: () =>
      silent.phone.send(silent.phone.pings(at('10:01'), at('10:24'))),
  };
}
