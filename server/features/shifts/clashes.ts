import type { ShiftTimes } from '@guard/core/roster/repeat';
import { formatInstant } from '@guard/core/time/calendar';
import { DAY } from '@guard/core/time/units';
import type { Db, Tx } from '../../platform/db/types';
import { refusal } from '../../platform/http/errors';
import { loadAgency } from '../../records/agencies';
import { overrideOf } from '../../records/lines';
import { endingAfter, shiftsOf } from '../../records/shifts';

interface Proposal {
  agencyId: string;
  memberId: string;
  /** In order of time, and at least one. */
  times: ShiftTimes[];
  exceptShiftId?: string | undefined;
}

/** The guard's shifts that overlap any of the times. One may end as the next starts. */
export async function findClashes(db: Db, proposal: Proposal) {
  const { agencyId, memberId, times, exceptShiftId } = proposal;
  const nearby = await endingAfter(shiftsOf(db, agencyId), times[0]!.startAt)
    .where('shifts.memberId', '=', memberId)
    .where('shifts.startAt', '<', times.at(-1)!.endAt)
    .where('shifts.status', '!=', 'cancelled')
    .orderBy('shifts.startAt')
    .execute();
  return nearby.filter(
    shift =>
      shift.id !== exceptShiftId &&
      times.some(
        time => shift.startAt < time.endAt && time.startAt < shift.endAt,
      ),
  );
}

/** An override given as times can pay beyond its own shift's schedule. */
async function assertNotPaidAlready(tx: Tx, proposal: Proposal) {
  const { memberId, times, exceptShiftId } = proposal;
  const lines = await tx
    .selectFrom('shifts')
    .innerJoin('timesheetLines', 'timesheetLines.shiftId', 'shifts.id')
    .select(['shiftId', 'override'])
    .where('shifts.memberId', '=', memberId)
    .where('shifts.startAt', '>', times[0]!.startAt - 2 * DAY)
    .where('shifts.startAt', '<', times.at(-1)!.endAt + DAY)
    .where('standing', '=', 1)
    .execute();
  const isPaid = lines
    .filter(line => line.shiftId !== exceptShiftId)
    .map(overrideOf)
    .some(
      paid =>
        paid?.kind === 'times' &&
        times.some(time => paid.from < time.endAt && time.startAt < paid.to),
    );
  if (isPaid) {
    throw refusal(
      'shift_clash',
      'Some of this time is already paid by an override. Ask HR to change it first.',
      'startAt',
    );
  }
}

export async function assertNoClash(tx: Tx, proposal: Proposal) {
  const [clash] = await findClashes(tx, proposal);
  if (clash) {
    const { timezone } = await loadAgency(tx, proposal.agencyId);
    const [from, to] = [clash.startAt, clash.endAt].map(instant =>
      formatInstant(instant, timezone, 'ddd D MMM HH:mm'),
    );
    throw refusal(
      'shift_clash',
      `This overlaps ${clash.memberName}'s shift at ${clash.postName}, ${from} to ${to}.`,
      'startAt',
    );
  }
  await assertNotPaidAlready(tx, proposal);
}
