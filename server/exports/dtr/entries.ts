import type { PaidBucket, TimesheetLine } from '@guard/core/schemas/line';
import type { PayPeriod } from '@guard/core/schemas/period';
import { addDays, dateAt, wallClockAt } from '@guard/core/time/calendar';
import { DAY } from '@guard/core/time/units';
import { MARK_NAMES } from '../wording';

/** One row of the form: a shift, or a day without one. */
export interface Entry {
  date: string;
  duty?: {
    postName: string;
    schedule: string;
    timeIn: string;
    timeOut: string;
    enteredByHr: boolean;
    hours: string[];
    remarks: string;
  };
}

export const HOUR_COLUMNS: Record<string, (bucket: PaidBucket) => boolean> = {
  Paid: () => true,
  Regular: bucket => !bucket.overtime,
  OT: bucket => bucket.overtime,
  Night: bucket => bucket.night,
  'Rest day': bucket => bucket.restDay,
  Holiday: bucket => bucket.dayType !== 'ordinary',
};

/** "7:50", which unlike 7.83 adds up exactly. */
export const asHours = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

export const hoursOf = (buckets: readonly PaidBucket[]) =>
  Object.values(HOUR_COLUMNS).map((counts, column) => {
    const minutes = buckets
      .filter(counts)
      .reduce((sum, bucket) => sum + bucket.minutes, 0);
    return minutes > 0 || column === 0 ? asHours(minutes) : '';
  });

const SHORTFALL_NAMES = {
  late: 'Late',
  breach: 'Outside the AOR',
  stale: 'No signal',
  left_early: 'Left early',
} as const;

function overrideRemark(line: TimesheetLine) {
  const what =
    line.overrideKind === 'times'
      ? 'Times entered by HR'
      : line.overrideKind === 'flags'
        ? `HR gave back ${line.paidMin - line.verifiedMin} min`
        : 'Hours set by HR';
  return `${what}: ${line.overrideReason}`;
}

function remarksOf(line: TimesheetLine) {
  const shortfalls = Object.entries(SHORTFALL_NAMES).map(([kind, name]) => {
    const minutes = line.deductions
      .filter(deduction => deduction.kind === kind)
      .reduce((sum, deduction) => sum + deduction.minutes, 0);
    return minutes > 0 && `${name} ${minutes} min`;
  });
  return [
    line.status === 'missed' && (line.paidMin > 0 ? 'No clock-in' : 'Absent'),
    ...shortfalls,
    ...(['auto_closed', 'ended_by_commander'] as const).map(
      mark => line.marks.includes(mark) && MARK_NAMES[mark],
    ),
    line.overrideKind && overrideRemark(line),
  ]
    .filter(Boolean)
    .join('. ');
}

function entryOf(line: TimesheetLine, zone: string): Entry {
  const date = dateAt(Date.parse(line.startAt), zone);
  const clock = (instant: string) =>
    wallClockAt(Date.parse(instant), zone).slice(-5);
  const clockAndDay = (instant: string | null) => {
    if (instant === null) {
      return '–';
    }
    const days =
      (Date.parse(dateAt(Date.parse(instant), zone)) - Date.parse(date)) / DAY;
    const otherDay = days > 0 ? ` +${days}` : ` −${-days}`;
    return clock(instant) + (days === 0 ? '' : otherDay);
  };
  return {
    date,
    duty: {
      postName: line.postName,
      schedule: `${clock(line.startAt)}–${clock(line.endAt)}`,
      timeIn: clockAndDay(line.overrideFrom ?? line.clockInAt),
      timeOut: clockAndDay(line.overrideTo ?? line.clockOutAt),
      enteredByHr: line.overrideKind === 'times',
      hours: hoursOf(line.buckets),
      remarks: remarksOf(line),
    },
  };
}

/** Every day of the period, with a row for each of its shifts. */
export function entriesOf(period: PayPeriod, lines: readonly TimesheetLine[]) {
  const entries = lines.map(line => entryOf(line, period.timezone));
  const worked = new Set(entries.map(entry => entry.date));
  for (
    let date = period.startDate;
    date <= period.endDate;
    date = addDays(date, 1)
  ) {
    if (!worked.has(date)) {
      entries.push({ date });
    }
  }
  return entries.sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}
