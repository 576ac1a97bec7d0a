import { exportCalls, type ExportKind } from '@guard/core/api/exports';
import { periodCalls } from '@guard/core/api/periods';
import { timesheetCalls } from '@guard/core/api/timesheets';
import type { AgencyChange } from '@guard/core/schemas/agency';
import type { TimesheetFilter } from '@guard/core/schemas/timesheet';
import { MINUTE } from '@guard/core/time/units';
import { parse } from 'csv-parse/sync';
import { agencyForTest } from './serverForTest';
import type { TestMember } from './testAgency';
import { OUTSIDE, testPhone, WEAK } from './testPhone';
import { manila, type TestServerOptions } from './testServer';

/** "01-18 06:00", in Manila in 2027. */
export const on = (wallClock: string) => manila(`2027-${wallClock}`);

type Stretch = [from: string, to: string];

interface Duty {
  guard?: TestMember;
  post?: { id: string };
  clockIn?: string;
  clockOut?: string;
  outside?: Stretch;
  weak?: Stretch;
  /** No ping is sent between these two. */
  silent?: Stretch;
}

/** An agency in its period of 16 to 31 January 2027, and ways to fill and read it. */
export async function payrollForTest(
  options?: TestServerOptions,
  settings?: AgencyChange,
) {
  const world = await agencyForTest(options, settings);
  const { server, agency, hr } = world;

  const periodOn = async (date: string) =>
    (await hr.call(periodCalls.list, { query: { date } })).items[0];
  const period = await periodOn('2027-01-18');

  async function schedule(from: string, to: string, duty: Duty = {}) {
    const { guard = world.guard, post = world.post } = duty;
    const shift = await agency.addShift({
      guard,
      post,
      startAt: on(from),
      endAt: on(to),
    });
    const statement = () =>
      hr.call(timesheetCalls.statement, { params: { id: shift.id } });
    return {
      shift,
      phone: testPhone(server, guard, shift),
      statement,
      line: async () => (await statement()).line!,
    };
  }

  /** Works a shift from clock-in to clock-out, which is where it leaves the clock. */
  async function work(from: string, to: string, duty: Duty = {}) {
    const scheduled = await schedule(from, to, duty);
    const { phone } = scheduled;
    const [clockIn, clockOut] = [
      on(duty.clockIn ?? from),
      on(duty.clockOut ?? to),
    ];
    const during = (at: number, stretch?: Stretch) =>
      stretch !== undefined && at >= on(stretch[0]) && at < on(stretch[1]);
    const pings = [];
    for (let at = clockIn + MINUTE; at < clockOut; at += MINUTE) {
      if (!during(at, duty.silent) || !during(at - MINUTE, duty.silent)) {
        const fix = during(at, duty.outside)
          ? OUTSIDE
          : during(at, duty.weak)
            ? WEAK
            : {};
        pings.push(phone.ping(at, fix));
      }
    }
    server.clock.set(clockIn);
    await phone.clockIn();
    server.clock.set(clockOut);
    await phone.send(pings);
    await phone.clockOut();
    return scheduled;
  }

  const download = (
    kind: ExportKind,
    filter: Partial<TimesheetFilter> & { pay?: boolean } = {},
  ) => hr.call(exportCalls[kind], { query: { period: period.id, ...filter } });

  return {
    ...world,
    period,
    periodOn,
    schedule,
    work,
    download,
    async miss(from: string, to: string, duty?: Duty) {
      const scheduled = await schedule(from, to, duty);
      await server.advanceTo(Math.max(server.clock.now(), on(to) + MINUTE));
      return scheduled;
    },
    rows: async (filter: Partial<TimesheetFilter> = {}) =>
      (
        await hr.call(timesheetCalls.table, {
          query: { period: period.id, ...filter },
        })
      ).items,
    toReview: async (show?: 'reviewed' | 'after_lock') =>
      (
        await hr.call(timesheetCalls.review, {
          query: { period: period.id, show },
        })
      ).items,
    override: (
      line: { id: string },
      overrideMin: number | null,
      overrideReason = 'Checked against the logbook',
    ) =>
      hr.call(timesheetCalls.override, {
        params: { lineId: line.id },
        body: { overrideMin, overrideReason },
      }),
    csv: async (kind: 'guards' | 'shifts', filter?: Partial<TimesheetFilter>) =>
      parse<Record<string, string>>(await download(kind, filter), {
        bom: true,
        columns: true,
      }),
    /** Moves on to 1 February, unless that is past, and locks the period. */
    async lock() {
      await server.advanceTo(Math.max(server.clock.now(), on('02-01 00:00')));
      return hr.call(periodCalls.lock, { params: { id: period.id } });
    },
  };
}
