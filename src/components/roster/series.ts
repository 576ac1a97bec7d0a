import { hoursOf, isSameHours } from '@guard/core/roster/hours';
import type { Series, SeriesChange } from '@guard/core/schemas/pattern';
import type { Shift } from '@guard/core/schemas/shift';
import { parseTimes, type PlannedShift } from './shiftForm';

/** This shift and its guard's following ones at its post. */
export const seriesFrom = (shift: Shift, until?: string): Series => ({
  postId: shift.postId,
  memberId: shift.memberId,
  from: shift.startAt,
  until: until || undefined,
});

/** New hours are for the shifts with the old ones only: a guard's nights are not their days. */
export function seriesChangeOf(
  shift: Shift,
  plan: PlannedShift,
  zone: string,
): SeriesChange {
  const series = seriesFrom(shift, plan.following?.until);
  const change = { postId: plan.postId, memberId: plan.memberId };
  const before = hoursOf(parseTimes(shift), zone);
  const hours = hoursOf(parseTimes(plan), zone);
  return isSameHours(before, hours)
    ? { ...series, change }
    : { ...series, hours: before, change: { ...change, hours } };
}
