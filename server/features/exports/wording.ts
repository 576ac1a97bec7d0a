import type { Bucket } from '@guard/core/pay/buckets';
import type { DayType } from '@guard/core/schemas/holiday';
import type { Mark } from '@guard/core/schemas/line';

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
