import type { RestDayRule } from '../schemas/agency';
import { addDays, dateAt, instantAt } from '../time/calendar';
import { type DateRange, type PayCalendar, periodHolding } from './payCalendar';

/** What a locked period keeps, whatever the agency changes afterwards. */
export interface Lock {
  at: number;
  byName: string;
  agencyName: string;
  timezone: string;
  restDayRule: RestDayRule;
  startAt: number;
  endAt: number;
}

export interface Period extends DateRange {
  id: string;
  agencyId: string;
  timezone: string;
  restDayRule: RestDayRule;
  /** It holds the shifts that start from `startAt` until before `endAt`. */
  startAt: number;
  endAt: number;
  lock: Lock | null;
}

const ID_DATE = /^((?:19|2\d)\d\d)(0[1-9]|1[0-2])([0-2]\d|3[01])/;

/**
 * Every period of one agency, past and future. A period's id is its first day
 * followed by the rest of the agency's id, so it exists without being stored.
 */
export function openPeriodBook(
  agency: { id: string; timezone: string; restDayRule: RestDayRule },
  calendar: PayCalendar,
  locksByStartDate: ReadonlyMap<string, Lock>,
) {
  const rangeOn = (date: string) => periodHolding(calendar, date);
  const lockOn = (date: string) =>
    locksByStartDate.get(rangeOn(date).startDate);
  const midnight = (date: string) => instantAt(date, '00:00', agency.timezone);
  const known = new Map<string, Period>();

  function describe({ startDate, endDate }: DateRange): Period {
    const lock = locksByStartDate.get(startDate) ?? null;
    const dayAfter = addDays(endDate, 1);
    // After a change of time zone, an open period gives way to a locked neighbour.
    return {
      id: startDate.replace(/-/g, '') + agency.id.slice(8),
      agencyId: agency.id,
      startDate,
      endDate,
      timezone: lock?.timezone ?? agency.timezone,
      restDayRule: lock?.restDayRule ?? agency.restDayRule,
      startAt:
        lock?.startAt ??
        lockOn(addDays(startDate, -1))?.endAt ??
        midnight(startDate),
      endAt: lock?.endAt ?? lockOn(dayAfter)?.startAt ?? midnight(dayAfter),
      lock,
    };
  }

  function on(date: string) {
    const period = known.get(date) ?? describe(rangeOn(date));
    known.set(date, period);
    return period;
  }

  const before = (period: DateRange) => on(addDays(period.startDate, -1));
  const after = (period: DateRange) => on(addDays(period.endDate, 1));

  return {
    on,
    before,
    after,
    /** The period of a shift that starts at this instant. */
    at(instant: number) {
      let period = on(dateAt(instant, agency.timezone));
      while (instant < period.startAt) {
        period = before(period);
      }
      while (instant >= period.endAt) {
        period = after(period);
      }
      return period;
    },
    withId(id: string) {
      const date = ID_DATE.exec(id)?.slice(1).join('-');
      const period = date && !date.endsWith('00') ? on(date) : undefined;
      return period?.id === id ? period : undefined;
    },
  };
}
