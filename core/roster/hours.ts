import type { Hours } from '../schemas/pattern';
import { instantAt, wallClockAt } from '../time/calendar';
import { nextInstantAt } from './nextInstantAt';
import type { ShiftTimes } from './repeat';

export const hoursOf = (shift: ShiftTimes, zone: string): Hours => ({
  startTime: wallClockAt(shift.startAt, zone).slice(11),
  endTime: wallClockAt(shift.endAt, zone).slice(11),
});

export const isSameHours = (a: Hours, b: Hours) =>
  a.startTime === b.startTime && a.endTime === b.endTime;

/** The shift that starts on `date`. An end at or before the start is on the next day. */
export function timesOn(date: string, hours: Hours, zone: string): ShiftTimes {
  const startAt = instantAt(date, hours.startTime, zone);
  return { startAt, endAt: nextInstantAt(hours.endTime, startAt, zone) };
}
