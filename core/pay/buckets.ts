import { DAY_TYPES, type DayType, type HolidayKind } from '../schemas/holiday';

/** Everything that decides what a paid minute is worth. */
export interface Bucket {
  dayType: DayType;
  restDay: boolean;
  overtime: boolean;
  night: boolean;
}

/** Multipliers are whole ten-thousandths, so that 2.7885 is exact. */
export const MULTIPLIER_SCALE = 10_000;

/** Percent of the hourly rate for the first eight hours, by the Labor Code. */
const DAY_PERCENT: Record<DayType, { workday: number; restDay: number }> = {
  ordinary: { workday: 100, restDay: 130 },
  special: { workday: 130, restDay: 150 },
  double_special: { workday: 150, restDay: 195 },
  regular_holiday: { workday: 200, restDay: 260 },
  double_holiday: { workday: 300, restDay: 390 },
};

export function multiplierOf({ dayType, restDay, overtime, night }: Bucket) {
  const day = DAY_PERCENT[dayType][restDay ? 'restDay' : 'workday'];
  const overtimePercent = day === 100 ? 125 : 130;
  return (day * (overtime ? overtimePercent : 100) * (night ? 110 : 100)) / 100;
}

/** A bucket's place here is its stored number, so only ever append. */
export const BUCKETS: readonly Bucket[] = DAY_TYPES.flatMap(dayType =>
  [false, true].flatMap(restDay =>
    [false, true].flatMap(overtime =>
      [false, true].map(night => ({ dayType, restDay, overtime, night })),
    ),
  ),
);

export const bucketNumber = ({ dayType, restDay, overtime, night }: Bucket) =>
  DAY_TYPES.indexOf(dayType) * 8 +
  Number(restDay) * 4 +
  Number(overtime) * 2 +
  Number(night);

/** Paid minutes by bucket number. Empty buckets are left out. */
export type BucketMinutes = Record<string, number>;

export function addBuckets(all: readonly BucketMinutes[]): BucketMinutes {
  const sum: BucketMinutes = {};
  for (const each of all) {
    for (const number in each) {
      sum[number] = (sum[number] ?? 0) + each[number]!;
    }
  }
  return sum;
}

export function listBuckets(minutesByNumber: BucketMinutes) {
  const listed: (Bucket & { minutes: number })[] = [];
  for (const number in minutesByNumber) {
    const bucket = BUCKETS[Number(number)];
    if (bucket) {
      const { dayType, restDay, overtime, night } = bucket;
      const minutes = minutesByNumber[number]!;
      listed.push({ dayType, restDay, overtime, night, minutes });
    }
  }
  return listed;
}

/** The type of a date on which these holidays fall. */
export function dayTypeOf(holidays: readonly HolidayKind[]): DayType {
  const regular = holidays.filter(kind => kind === 'regular').length;
  if (regular > 0) {
    return regular > 1 ? 'double_holiday' : 'regular_holiday';
  }
  if (holidays.length > 0) {
    return holidays.length > 1 ? 'double_special' : 'special';
  }
  return 'ordinary';
}
