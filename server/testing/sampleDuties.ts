import { evidenceCalls } from '@guard/core/api/evidence';
import { flagCalls } from '@guard/core/api/flags';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { HOUR, MINUTE } from '@guard/core/time/units';
import { chunksOf } from '../platform/db/chunks';
import type { TestAgency } from './testAgency';
import { OUTSIDE, testPhone } from './testPhone';
import type { TestServer } from './testServer';

const PINGS_PER_UPLOAD = 2;

/**
 * A new guard's two-hour shift, and what their phone uploads for it, in order.
 * Each `variant` has its breach and its silence at other times.
 */
export async function planDuty(
  server: TestServer,
  agency: TestAgency,
  startAt: number,
  variant: number,
) {
  const guard = await agency.addGuard();
  const post = await agency.addPost();
  const shift = await agency.addShift({
    guard,
    post,
    startAt,
    endAt: startAt + 2 * HOUR,
  });
  const phone = testPhone(server, guard, shift);
  const minute = (count: number) => startAt + count * MINUTE;
  const [leaves, fallsSilent] = [10 + 3 * variant, 60 + 2 * variant];
  const pings = [
    ...phone.pings(minute(1), minute(leaves - 1)),
    ...phone.pings(minute(leaves), minute(leaves + 5), OUTSIDE),
    ...phone.pings(minute(leaves + 6), minute(fallsSilent)),
    ...phone.pings(minute(fallsSilent + 25), minute(119)),
  ];
  const eventUpload = (kind: 'clock_in' | 'clock_out', at: number) => {
    const body = phone.event(kind, { at });
    return { call: evidenceCalls.sendEvent, body, reports: [body] };
  };
  const uploads = [
    eventUpload('clock_in', minute(0)),
    ...[...chunksOf(pings, PINGS_PER_UPLOAD)].map(reports => ({
      call: evidenceCalls.sendPings,
      body: { pings: reports },
      reports,
    })),
    eventUpload('clock_out', minute(120)),
  ];
  return { guard, shift, uploads };
}
export type PlannedDuty = Awaited<ReturnType<typeof planDuty>>;

/** A duty's standing flags and its line, without the ids that differ between servers. */
export async function outcomeOf(
  { hr }: Pick<TestAgency, 'hr'>,
  { shift }: PlannedDuty,
) {
  const flags = await hr.call(flagCalls.list, { query: { shiftId: shift.id } });
  const { line } = await hr.call(timesheetCalls.statement, {
    params: { id: shift.id },
  });
  return {
    flags: flags.items
      .filter(flag => !flag.withdrawn)
      .map(flag => `${flag.kind} ${flag.openedAt} ${flag.closedAt}`),
    status: line?.status,
    verifiedMin: line?.verifiedMin,
    deductedMin: line?.deductedMin,
    totalPay: line?.totalPay,
  };
}
