import { overlapOf } from '@guard/core/pay/otherShifts';
import { heldSpans } from '@guard/core/roster/heldTime';
import { longDutyOf } from '@guard/core/roster/longDuty';
import type { ShiftTimes } from '@guard/core/roster/repeat';
import { formatInstant } from '@guard/core/time/calendar';
import { toIso } from '@guard/core/time/units';
import type { Db } from '../../platform/db/types';
import { refusal } from '../../platform/http/errors';
import { loadAgency } from '../../records/agencies';
import { loadOtherShares, SHIFT_REACH } from '../../records/nearbyShifts';
import { type ShiftRow, shiftsOf } from '../../records/shifts';

interface Proposal {
  agencyId: string;
  memberId: string;
  /** In order of time, and at least one. */
  times: ShiftTimes[];
  exceptShiftId?: string | undefined;
}

export type Neighbour = Pick<
  ShiftRow,
  'memberName' | 'postName' | 'startAt' | 'endAt' | 'endedAt' | 'status'
>;

const spanOf = (time: ShiftTimes) => ({ from: time.startAt, to: time.endAt });

/** The guard's other shifts around these times, cancelled ones included. */
export async function loadNeighbours(db: Db, proposal: Proposal) {
  const { agencyId, memberId, times, exceptShiftId } = proposal;
  const nearby = await shiftsOf(db, agencyId)
    .where('shifts.memberId', '=', memberId)
    .where('shifts.startAt', '>', times[0]!.startAt - SHIFT_REACH)
    .where('shifts.startAt', '<', times.at(-1)!.endAt + SHIFT_REACH)
    .orderBy('shifts.startAt')
    .execute();
  return nearby.filter(shift => shift.id !== exceptShiftId);
}

/** One shift may end as the next starts. */
export const clashesWith = (shift: Neighbour, time: ShiftTimes) =>
  shift.startAt < time.endAt &&
  shift.endAt > time.startAt &&
  heldSpans(shift).some(held => held.to > time.startAt);

export function findLongDuty(times: ShiftTimes[], neighbours: Neighbour[]) {
  const duty = longDutyOf(times.map(spanOf), neighbours.flatMap(heldSpans));
  return duty ? { from: toIso(duty.from), to: toIso(duty.to) } : null;
}

/** Gives a check that refuses any of the proposal's times at which the guard is not free. */
export async function loadClashCheck(db: Db, proposal: Proposal) {
  const { agencyId, memberId, times, exceptShiftId } = proposal;
  const { timezone } = await loadAgency(db, agencyId);
  const around = { from: times[0]!.startAt, to: times.at(-1)!.endAt };
  const others = await loadOtherShares(db, memberId, around, exceptShiftId);
  const earned = others.flatMap(other => other.earned);

  return (time: ShiftTimes, neighbours: Neighbour[]) => {
    const clash = neighbours.find(shift => clashesWith(shift, time));
    if (clash) {
      const [from, to] = [clash.startAt, clash.endAt].map(instant =>
        formatInstant(instant, timezone, 'ddd D MMM HH:mm'),
      );
      throw refusal(
        'shift_clash',
        `This overlaps ${clash.memberName}'s shift at ${clash.postName}, ${from} to ${to}.`,
        'startAt',
      );
    }
    // An override can pay beyond its own shift's schedule.
    if (overlapOf([spanOf(time)], earned).length > 0) {
      throw refusal(
        'shift_clash',
        'Some of this time is already paid by an override. Ask HR to change it first.',
        'startAt',
      );
    }
  };
}

export async function assertNoClash(db: Db, proposal: Proposal) {
  const neighbours = await loadNeighbours(db, proposal);
  const assertFree = await loadClashCheck(db, proposal);
  proposal.times.forEach(time => assertFree(time, neighbours));
}
