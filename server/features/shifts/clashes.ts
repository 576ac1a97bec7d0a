import { overlapOf } from '@guard/core/pay/otherShifts';
import { heldSpans } from '@guard/core/roster/heldTime';
import type { ShiftTimes } from '@guard/core/roster/repeat';
import { formatInstant } from '@guard/core/time/calendar';
import { intersectSpans } from '@guard/core/time/spans';
import type { Db, Tx } from '../../platform/db/types';
import { refusal } from '../../platform/http/errors';
import { loadAgency } from '../../records/agencies';
import { loadOtherShares } from '../../records/nearbyShifts';
import { endingAfter, shiftsOf } from '../../records/shifts';

interface Proposal {
  agencyId: string;
  memberId: string;
  /** In order of time, and at least one. */
  times: ShiftTimes[];
  exceptShiftId?: string | undefined;
}

const spansOf = (times: ShiftTimes[]) =>
  times.map(({ startAt, endAt }) => ({ from: startAt, to: endAt }));

/** The guard's shifts that hold any of the times. One may end as the next starts. */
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
      intersectSpans(heldSpans(shift), spansOf(times)).length > 0,
  );
}

/** An override can pay beyond its own shift's schedule. */
async function assertNotPaidAlready(tx: Tx, proposal: Proposal) {
  const { memberId, times, exceptShiftId } = proposal;
  const around = { from: times[0]!.startAt, to: times.at(-1)!.endAt };
  const others = await loadOtherShares(tx, memberId, around, exceptShiftId);
  if (
    overlapOf(
      spansOf(times),
      others.flatMap(other => other.earned),
    ).length > 0
  ) {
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
