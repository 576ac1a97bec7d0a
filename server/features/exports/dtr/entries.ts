import { shortfallsOf } from '@guard/core/pay/account';
import { listBuckets } from '@guard/core/pay/buckets';
import { isGivenBack } from '@guard/core/pay/paidTime';
import { datesOf } from '@guard/core/periods/payCalendar';
import type { Period } from '@guard/core/periods/periodBook';
import { wallClockAt } from '@guard/core/time/calendar';
import { groupBy } from '../../../platform/db/groupBy';
import { statusOf } from '../../../records/lineReview';
import type { StoredOverride } from '../../../records/lines';
import { wasAbsent, type Line } from '../batches';
import { hoursOf } from '../hours';
import {
  clockOn,
  formatDate,
  MARK_NAMES,
  OVERRIDE_NAMES,
  SEGMENT_NAMES,
} from '../wording';

/** One row of the form: a shift, or a day without one. */
export interface Entry {
  /** As printed: "18 Mon". */
  day: string;
  duty: ReturnType<typeof dutyOf> | undefined;
}

function overrideRemark(line: Line, { kind, reason }: StoredOverride) {
  const added = line.paidMin - line.time.verifiedMin;
  const what =
    kind === 'flags' ? `HR gave back ${added} min` : OVERRIDE_NAMES[kind];
  return `${what}: ${reason}`;
}

function remarksOf(line: Line) {
  const { evidence, override } = line;
  // An accepted claim says that the guard was not late or away after all.
  const shortfalls = shortfallsOf(line.time).filter(
    each => override?.kind !== 'claims' || !isGivenBack(each, override),
  );
  return [
    evidence.cancelled && 'Shift cancelled',
    statusOf(evidence) === 'missed' &&
      (wasAbsent(line) ? 'Absent' : 'No clock-in'),
    ...(['late', 'breach', 'stale', 'left_early'] as const).map(kind => {
      const minutes = shortfalls
        .filter(shortfall => shortfall.kind === kind)
        .reduce((sum, shortfall) => sum + shortfall.minutes, 0);
      return minutes > 0 && `${SEGMENT_NAMES[kind]} ${minutes} min`;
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
  const clockAndDay = clockOn(date, zone);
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

const dayName = (date: string) => formatDate(date, 'DD ddd');

/** Lists every day of the period, with a row for each of a guard's shifts. */
export function entriesIn(period: Period) {
  const days = new Map(datesOf(period).map(date => [date, dayName(date)]));
  return (lines: readonly Line[]) => {
    const duties = groupBy(
      lines.map(line => dutyOf(line, period.timezone)),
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
