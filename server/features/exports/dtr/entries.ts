import { figuresOf, shortfallsOf } from '@guard/core/pay/account';
import { type Bucket, listBuckets } from '@guard/core/pay/buckets';
import { isGivenBack } from '@guard/core/pay/paidTime';
import type { PayPeriod } from '@guard/core/schemas/period';
import { addDays, formatInstant, wallClockAt } from '@guard/core/time/calendar';
import { DAY } from '@guard/core/time/units';
import { groupBy } from '../../../platform/db/groupBy';
import { statusOf } from '../../../records/lineReview';
import type { StoredOverride } from '../../../records/lines';
import type { Line } from '../batches';
import { MARK_NAMES } from '../wording';

/** One row of the form: a shift, or a day without one. */
export interface Entry {
  /** As printed: "18 Mon". */
  day: string;
  duty: ReturnType<typeof dutyOf> | undefined;
}

export const HOUR_COLUMNS: Record<string, (bucket: Bucket) => boolean> = {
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

export const hoursOf = (buckets: ReturnType<typeof listBuckets>) =>
  Object.values(HOUR_COLUMNS).map((counts, column) => {
    const minutes = buckets.reduce(
      (sum, bucket) => (counts(bucket) ? sum + bucket.minutes : sum),
      0,
    );
    return minutes > 0 || column === 0 ? asHours(minutes) : '';
  });

const SHORTFALL_NAMES = Object.entries({
  late: 'Late',
  breach: 'Outside the AOR',
  stale: 'No signal',
  left_early: 'Left early',
});

function overrideRemark(line: Line, { kind, reason }: StoredOverride) {
  const added = line.paidMin - line.time.verifiedMin;
  const what = {
    minutes: 'Hours set by HR',
    times: 'Times entered by HR',
    flags: `HR gave back ${added} min`,
    claims: 'Claim accepted by HR',
  }[kind];
  return `${what}: ${reason}`;
}

function remarksOf(line: Line) {
  const { evidence, override, paidMin } = line;
  // An accepted claim says that the guard was not late or away after all.
  const shortfalls = shortfallsOf(line.time).filter(
    each => override?.kind !== 'claims' || !isGivenBack(each, override),
  );
  return [
    evidence.cancelled && 'Shift cancelled',
    statusOf(evidence) === 'missed' &&
      (paidMin > 0 || figuresOf(line.time).absentMin === 0
        ? 'No clock-in'
        : 'Absent'),
    ...SHORTFALL_NAMES.map(([kind, name]) => {
      const minutes = shortfalls
        .filter(shortfall => shortfall.kind === kind)
        .reduce((sum, shortfall) => sum + shortfall.minutes, 0);
      return minutes > 0 && `${name} ${minutes} min`;
    }),
    ...(['auto_closed', 'ended_by_commander', 'relieved'] as const).map(
      mark => evidence.marks.includes(mark) && MARK_NAMES[mark],
    ),
    override && overrideRemark(line, override),
  ]
    .filter(Boolean)
    .join('. ');
}

function dutyOf(line: Line, zone: string) {
  const { time, evidence, enteredTimes } = line;
  const start = wallClockAt(time.startAt, zone);
  const date = start.slice(0, 10);
  const clockAndDay = (instant: number | null) => {
    if (instant === null) {
      return '–';
    }
    const shown = wallClockAt(instant, zone);
    if (shown.startsWith(date)) {
      return shown.slice(-5);
    }
    const days = (Date.parse(shown.slice(0, 10)) - Date.parse(date)) / DAY;
    return `${shown.slice(-5)} ${days > 0 ? '+' : '−'}${Math.abs(days)}`;
  };
  return {
    date,
    schedule: `${start.slice(-5)}–${wallClockAt(time.endAt, zone).slice(-5)}`,
    timeIn: clockAndDay(enteredTimes?.from ?? evidence.clockInAt),
    timeOut: clockAndDay(enteredTimes?.to ?? evidence.clockOutAt),
    enteredByHr: enteredTimes !== null,
    hours: hoursOf(listBuckets(line.pricing.buckets)),
    remarks: remarksOf(line),
  };
}

const dayName = (date: string) =>
  formatInstant(Date.parse(date), 'UTC', 'DD ddd');

/** Lists every day of the period, with a row for each of a guard's shifts. */
export function entriesIn({ startDate, endDate, timezone }: PayPeriod) {
  const days = new Map<string, string>();
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    days.set(date, dayName(date));
  }
  return (lines: readonly Line[]) => {
    const duties = groupBy(
      lines.map(line => dutyOf(line, timezone)),
      duty => duty.date,
    );
    const entries: Entry[] = [];
    for (const date of [
      ...new Set([...days.keys(), ...duties.keys()]),
    ].sort()) {
      const day = days.get(date) ?? dayName(date);
      for (const duty of duties.get(date) ?? [undefined]) {
        entries.push({ day, duty });
      }
    }
    return entries;
  };
}
