import { BUCKETS, bucketNumber } from '@guard/core/pay/buckets';
import type { PaidBucket, TimesheetLine } from '@guard/core/schemas/line';
import type { PayPeriod } from '@guard/core/schemas/period';
import type { TimesheetRow } from '@guard/core/schemas/timesheet';
import { wallClockAt } from '@guard/core/time/calendar';
import { stringify } from 'csv-stringify/sync';
import { bucketName, MARK_NAMES } from './wording';

type Columns<Item> = Record<string, (item: Item) => string | number | null>;

/**
 * Keeps a spreadsheet from running people's text as a formula. csv-stringify's
 * own option would also turn a negative amount into text.
 */
const text = (value: string | null) =>
  value?.replace(/^[=+\-@]/, "'$&") ?? null;

const hours = (minutes: number) => (minutes / 60).toFixed(2);

function minutesInEveryBucket(buckets: readonly PaidBucket[]) {
  const minutes = BUCKETS.map(() => 0);
  for (const bucket of buckets) {
    minutes[bucketNumber(bucket)] = bucket.minutes;
  }
  return minutes;
}

/** Every bucket always has its column, so that an import need be mapped only once. */
async function* writeCsv<Item extends { buckets: PaidBucket[] }>(
  columns: Columns<Item>,
  batches: AsyncIterable<Item[]>,
) {
  const header = [
    ...Object.keys(columns),
    ...BUCKETS.map(bucket => `${bucketName(bucket)} Minutes`),
  ];
  const format = {
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  } as const;
  yield stringify([header], { ...format, bom: true });
  for await (const batch of batches) {
    const records = batch.map(item => [
      ...Object.values(columns).map(cell => cell(item)),
      ...minutesInEveryBucket(item.buckets),
    ]);
    yield stringify(records, format);
  }
}

export const guardsCsv = (
  period: PayPeriod,
  rows: AsyncIterable<TimesheetRow[]>,
) =>
  writeCsv(
    {
      'Employee No': row => text(row.employeeNo),
      Name: row => text(row.fullName),
      'Period Start': () => period.startDate,
      'Period End': () => period.endDate,
      Shifts: row => row.lines,
      'Overridden Shifts': row => row.overriddenLines,
      'Scheduled Minutes': row => row.scheduledMin,
      'Deducted Minutes': row => row.deductedMin,
      'Minutes Before Overrides': row => row.verifiedMin,
      'Verified Hours': row => hours(row.paidMin),
      'Verified Minutes': row => row.paidMin,
      'Gross Pay': row => row.grossPay,
      'Premium Pay': row => row.premiumPay,
      'Total Pay': row => row.totalPay,
      Adjustments: row => row.adjustments,
    },
    rows,
  );

export function shiftsCsv(
  period: PayPeriod,
  lines: AsyncIterable<TimesheetLine[]>,
) {
  const time = (instant: string | null) =>
    instant && wallClockAt(Date.parse(instant), period.timezone);
  return writeCsv(
    {
      'Employee No': line => text(line.employeeNo),
      Name: line => text(line.fullName),
      Client: line => text(line.client),
      Post: line => text(line.postName),
      Status: line => line.status,
      'Scheduled Start': line => time(line.startAt),
      'Scheduled End': line => time(line.endAt),
      'Clock In': line => time(line.clockInAt),
      'Clock Out': line => time(line.clockOutAt),
      'Scheduled Minutes': line => line.scheduledMin,
      'Late Minutes': line => line.lateMin,
      'Left Early Minutes': line => line.leftEarlyMin,
      'Absent Minutes': line => line.absentMin,
      'Deducted Minutes': line => line.deductedMin,
      'Minutes Before Overrides': line => line.verifiedMin,
      'Unconfirmed Minutes': line => line.unconfirmedMin,
      'Override Minutes': line => line.overrideMin,
      'Override From': line => time(line.overrideFrom),
      'Override To': line => time(line.overrideTo),
      'Override Reason': line => text(line.overrideReason),
      Marks: line => line.marks.map(mark => MARK_NAMES[mark]).join('; '),
      'Verified Hours': line => hours(line.paidMin),
      'Verified Minutes': line => line.paidMin,
      'Hourly Rate': line => line.hourlyRate,
      'Gross Pay': line => line.grossPay,
      'Premium Pay': line => line.premiumPay,
      'Total Pay': line => line.totalPay,
    },
    lines,
  );
}
