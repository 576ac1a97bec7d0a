import moment from 'moment-timezone';
import { DAY, MINUTE, toIso } from './units';

// Dates are `YYYY-MM-DD` and instants epoch milliseconds. `zone` is the agency's.

export const addDays = (date: string, days: number) =>
  toIso(Date.parse(date) + days * DAY).slice(0, 10);

export const datesFrom = (first: string, count: number) =>
  Array.from({ length: count }, (_, days) => addDays(first, days));

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (date: string) => new Date(date).getUTCDay() || 7;

export const mondayOf = (date: string) => addDays(date, 1 - weekdayOf(date));

/** What the zone's clocks show, as `YYYY-MM-DD HH:mm`. */
export function wallClockAt(instant: number, zone: string) {
  // The zone's own table is many times faster than building a moment.
  const minutesWest = moment.tz.zone(zone)?.utcOffset(instant) ?? 0;
  const shown = toIso(instant - minutesWest * MINUTE);
  return `${shown.slice(0, 10)} ${shown.slice(11, 16)}`;
}

export const dateAt = (instant: number, zone: string) =>
  wallClockAt(instant, zone).slice(0, 10);

/** The instant at which the zone's clocks show `time` (`HH:mm`) on `date`. */
export function instantAt(date: string, time: string, zone: string) {
  const wallClock = Date.parse(`${date}T${time}Z`);
  const minutesWest = moment.tz.zone(zone)?.parse(wallClock) ?? 0;
  return wallClock + minutesWest * MINUTE;
}

export const formatInstant = (instant: number, zone: string, pattern: string) =>
  moment.tz(instant, zone).format(pattern);
