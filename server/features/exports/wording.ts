import type { Bucket } from '@guard/core/pay/buckets';
import type { DayType } from '@guard/core/schemas/holiday';
import type { Mark } from '@guard/core/schemas/line';
import type { OverrideStep } from '@guard/core/schemas/override';
import type { ShiftStatus } from '@guard/core/schemas/shift';
import type { SegmentKind } from '@guard/core/schemas/statement';
import { formatInstant, wallClockAt } from '@guard/core/time/calendar';
import { DAY } from '@guard/core/time/units';

// Exports go to clients and payroll systems, so they are always in English.

const DAY_NAMES: Record<DayType, string> = {
  ordinary: 'Ordinary',
  special: 'Special Day',
  double_special: 'Double Special',
  regular_holiday: 'Regular Holiday',
  double_holiday: 'Double Holiday',
};

export const bucketName = ({ dayType, restDay, overtime, night }: Bucket) =>
  [
    !(restDay && dayType === 'ordinary') && DAY_NAMES[dayType],
    restDay && 'Rest Day',
    night && 'Night',
    overtime && 'OT',
  ]
    .filter(Boolean)
    .join(' ');

export const MARK_NAMES: Record<Mark, string> = {
  offline: 'Recorded offline',
  mock: 'Mock location',
  new_phone: 'New phone',
  shared_phone: 'Shared phone',
  missed_check: 'Missed check',
  doubtful_clock: 'Phone clock unverified',
  probably_away: 'Probably away',
  sparse_pings: 'Few pings',
  face_mismatch: 'Face not matched',
  auto_closed: 'No clock-out',
  ended_by_commander: 'Ended by commander',
  stayed_past_end: 'Stayed past the end',
  refused_attempts: 'Refused attempts',
  relieved: 'Relieved',
};

export const SEGMENT_NAMES: Record<SegmentKind, string> = {
  verified: 'Verified',
  unconfirmed: 'Weak GPS, paid',
  absent: 'Absent',
  late: 'Late',
  breach: 'Outside the AOR',
  stale: 'No signal',
  left_early: 'Left early',
  excused: 'Not tracked after a change of roster',
  remaining: 'Still to come',
};

export const STATUS_NAMES: Record<ShiftStatus, string> = {
  scheduled: 'Not clocked in',
  active: 'On duty',
  completed: 'Completed',
  missed: 'Missed',
  cancelled: 'Cancelled',
};

export const OVERRIDE_NAMES: Record<OverrideStep['kind'], string> = {
  minutes: 'Hours set by HR',
  times: 'Times entered by HR',
  flags: 'Given back by HR',
  claims: 'Claim accepted by HR',
  cleared: 'Override cleared',
};

/** Epoch milliseconds, or an instant as the API writes it. */
type Instant = number | string;

const toMillis = (instant: Instant) => new Date(instant).getTime();

export const formatDate = (date: string, pattern = 'D MMMM YYYY') =>
  formatInstant(Date.parse(date), 'UTC', pattern);

export const longDates = (from: string, to: string) =>
  `${formatDate(from)} to ${formatDate(to)}`;

export const dateAndTime = (instant: Instant, zone: string) =>
  formatInstant(toMillis(instant), zone, 'D MMM YYYY, HH:mm');

/** Times of day as seen from one date: "06:00 +1" is on the next. */
export const clockOn =
  (date: string, zone: string) => (instant: Instant | null) => {
    if (instant === null) {
      return '–';
    }
    const shown = wallClockAt(toMillis(instant), zone);
    if (shown.startsWith(date)) {
      return shown.slice(-5);
    }
    const days = (Date.parse(shown.slice(0, 10)) - Date.parse(date)) / DAY;
    return `${shown.slice(-5)} ${days > 0 ? '+' : '−'}${Math.abs(days)}`;
  };

/** "01:00 +1" needs room before the dash. */
export const clockRange = (from: string, to: string) =>
  [from, to].join(from.includes(' ') ? ' – ' : '–');

export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

const NAMES_LISTED = 6;

export function distinct(names: string[]) {
  const listed = [...new Set(names)];
  const rest = listed.splice(NAMES_LISTED).length;
  return listed.join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}
