import type { CallInput } from '@guard/core/api/call';
import { claimCalls } from '@guard/core/api/claims';
import { evidenceCalls } from '@guard/core/api/evidence';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import type { ClockKind } from '@guard/core/schemas/attendanceEvent';
import { toIso } from '@guard/core/time/units';
import { payrollForTest } from './payrollForTest';
import { at, watchShift } from './shiftForTest';

export const iso = (time: string) => toIso(at(time));
export const reason = 'Sample reason';

/** A guard with a shift from 06:00 to 14:00, and what staff can do to it. It is now 06:00. */
export async function badDay() {
  const world = await payrollForTest();
  const { server, agency, guard, post, commander, hr, period } = world;
  const shift = await agency.addShift({ guard, post, startAt: at('06:00') });
  const watched = watchShift(world, guard, shift);
  const { params, phone } = watched;
  const lines = async (member = guard) =>
    (
      await hr.call(timesheetCalls.lines, {
        query: { period: period.id, memberId: member.id },
      })
    ).items;

  return {
    ...world,
    ...watched,
    shift,
    lines,
    line: async () => (await watched.statement()).line!,
    change: (body: CallInput<typeof shiftCalls.update>['body']) =>
      commander.call(shiftCalls.update, { params, body }),
    claim: (from: string, to: string, by = commander) =>
      by.call(claimCalls.create, {
        params,
        body: { kind: 'on_post', from: iso(from), to: iso(to), reason },
      }),
    decide: (
      accept: boolean | null,
      ...seen: { id: string; revision?: number }[]
    ) =>
      hr.call(claimCalls.decide, {
        body: {
          lines: seen.map(({ id, revision }) => ({ id, revision })),
          accept,
          reason,
        },
      }),
    /** Uploads the whole shift at `now`, as worked with no signal. */
    async uploadOffline(now = at('16:00')) {
      await server.advanceTo(now);
      const send = (kind: ClockKind, time: string) =>
        guard.send(evidenceCalls.sendEvent, {
          body: phone.event(kind, { at: at(time), queuedOffline: true }),
        });
      await send('clock_in', '06:00');
      const receipt = await phone.send(phone.pings(at('06:01'), at('13:59')));
      await send('clock_out', '14:00');
      return receipt;
    },
  };
}
export type BadDay = Awaited<ReturnType<typeof badDay>>;
