import type { Agency, CutOff } from '../schemas/agency';
import { addDays, mondayOf } from '../time/calendar';

export type Cycle = CutOff | 'weekly';

/** Both days are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Each cycle runs from its date until the next one's. Oldest first. */
export interface PayCalendar {
  first: Cycle;
  changes: { from: string; cycle: Cycle }[];
}

/** The two days of the month on which a period starts. */
const START_DAYS: Record<CutOff, [number, number]> = {
  '15_end': [1, 16],
  '10_25': [11, 26],
  '5_20': [6, 21],
};

export const cycleOf = (agency: Pick<Agency, 'payPeriod' | 'cutOff'>): Cycle =>
  agency.payPeriod === 'weekly' ? 'weekly' : agency.cutOff;

function wholePeriod(cycle: Cycle, date: string): DateRange {
  if (cycle === 'weekly') {
    const startDate = mondayOf(date);
    return { startDate, endDate: addDays(startDate, 6) };
  }
  const [early, late] = START_DAYS[cycle];
  const dayOf = (monthsLater: number, day: number) => {
    const moved = new Date(date);
    moved.setUTCMonth(moved.getUTCMonth() + monthsLater, day);
    return moved.toISOString().slice(0, 10);
  };
  const day = Number(date.slice(8));
  if (day < early) {
    return { startDate: dayOf(-1, late), endDate: dayOf(0, early - 1) };
  }
  return day < late
    ? { startDate: dayOf(0, early), endDate: dayOf(0, late - 1) }
    : { startDate: dayOf(0, late), endDate: dayOf(1, early - 1) };
}

/** The first period after a change is cut short, to bridge the two cycles. */
export function periodHolding(calendar: PayCalendar, date: string): DateRange {
  const change = calendar.changes.filter(({ from }) => from <= date).pop();
  const period = wholePeriod(change?.cycle ?? calendar.first, date);
  return change && change.from > period.startDate
    ? { ...period, startDate: change.from }
    : period;
}

/**
 * The calendar with `cycle` in force after the period that holds `keepThrough`,
 * or for all time when no period has to be kept.
 */
export function changeCycle(
  calendar: PayCalendar,
  cycle: Cycle,
  keepThrough: string | null,
): PayCalendar {
  if (keepThrough === null) {
    return { first: cycle, changes: [] };
  }
  const from = addDays(periodHolding(calendar, keepThrough).endDate, 1);
  const changes = calendar.changes.filter(change => change.from < from);
  const current = changes[changes.length - 1]?.cycle ?? calendar.first;
  return {
    first: calendar.first,
    changes: current === cycle ? changes : [...changes, { from, cycle }],
  };
}

export function datesOf({ startDate, endDate }: DateRange) {
  const dates: string[] = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}
