import { addDays, dateAt, instantAt } from '../time/calendar';

/** The first instant later than `after` at which the zone's clocks show `time`. */
export function nextInstantAt(time: string, after: number, zone: string) {
  const date = dateAt(after, zone);
  const sameDay = instantAt(date, time, zone);
  return sameDay > after ? sameDay : instantAt(addDays(date, 1), time, zone);
}
