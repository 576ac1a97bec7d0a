import { addDays, dateAt, instantAt, weekdayOf } from '../time/calendar';
import { MINUTE } from '../time/units';

/** A stretch of one date that is wholly day or wholly night. */
interface DayPart {
  date: string;
  weekday: number;
  night: boolean;
  until: number;
}

export type DayParts = (instant: number) => DayPart;

/** Every zone's offset is a whole number of these, so no part ends inside one. */
const QUARTER_HOUR = 15 * MINUTE;

function partAt(instant: number, zone: string): DayPart {
  const date = dateAt(instant, zone);
  const dawn = instantAt(date, '06:00', zone);
  const dusk = instantAt(date, '22:00', zone);
  return {
    date,
    weekday: weekdayOf(date),
    night: instant < dawn || instant >= dusk,
    until:
      [dawn, dusk].find(edge => edge > instant) ??
      instantAt(addDays(date, 1), '00:00', zone),
  };
}

/** Remembers its answers, since a period's shifts keep asking about the same hours. */
export function dayPartsIn(zone: string): DayParts {
  const known = new Map<number, DayPart>();
  return instant => {
    const quarter = Math.floor(instant / QUARTER_HOUR);
    const part = known.get(quarter) ?? partAt(instant, zone);
    known.set(quarter, part);
    return part;
  };
}
