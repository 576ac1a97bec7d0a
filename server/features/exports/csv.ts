import { toPesos } from '@guard/core/money/pesos';
import { toRate } from '@guard/core/money/rates';
import {
  bucketNumber,
  BUCKETS,
  type listBuckets,
} from '@guard/core/pay/buckets';
import type { Period } from '@guard/core/periods/periodBook';
import type { TimesheetRow } from '@guard/core/schemas/timesheet';
import { wallClockAt } from '@guard/core/time/calendar';
import { stringify } from 'csv-stringify/sync';
import { giveWay } from '../../platform/scheduling/giveWay';
import { statusOf } from '../../records/lineReview';
import type { ShiftEntry } from './batches';
import { bucketName, MARK_NAMES } from './wording';

type Buckets = ReturnType<typeof listBuckets>;
type Columns<Item> = Record<string, (item: Item) => string | number | null>;

/**
 * Keeps a spreadsheet from running people's text as a formula. csv-stringify's
 * own option would also turn a negative amount into text.
 */
const text = (value: string | null) =>
  value?.replace(/^[=+\-@]/, "'$&") ?? null;

const hours = (minutes: number) => (minutes / 60).toFixed(2);

function minutesInEveryBucket(buckets: Buckets) {
  const minutes = BUCKETS.map(() => 0);
  for (const bucket of buckets) {
    minutes[bucketNumber(bucket)] = bucket.minutes;
  }
  return minutes;
}

/** Every bucket always has its column, so that an import need be mapped only once. */
async function* writeCsv<Item extends { buckets: Buckets }>(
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
  yield Buffer.from(stringify([header], { ...format, bom: true }));
  const cells = Object.values(columns);
  for await (const batch of batches) {
    const records = batch.map(item =>
      cells.map(cell => cell(item)).concat(minutesInEveryBucket(item.buckets)),
    );
    yield Buffer.from(stringify(records, format));
    await giveWay();
  }
}

export const guardsCsv = (
  period: Period,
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

export function shiftsCsv(period: Period, shifts: AsyncIterable<ShiftEntry[]>) {
  const time = (instant: number | null = null) =>
    instant === null ? null : wallClockAt(instant, period.timezone);
  return writeCsv(
    {
      'Employee No': ({ row }) => text(row.employeeNo),
      Name: ({ row }) => text(row.fullName),
      Client: ({ line }) => text(line.pricing.client),
      Post: ({ line }) => text(line.pricing.postName),
      Status: ({ line }) => statusOf(line.evidence),
      'Scheduled Start': ({ line }) => time(line.time.startAt),
      'Scheduled End': ({ line }) => time(line.time.endAt),
      'Clock In': ({ line }) => time(line.evidence.clockInAt),
      'Clock Out': ({ line }) => time(line.evidence.clockOutAt),
      'Scheduled Minutes': ({ figures }) => figures.scheduledMin,
      'Late Minutes': ({ figures }) => figures.lateMin,
      'Left Early Minutes': ({ figures }) => figures.leftEarlyMin,
      'Absent Minutes': ({ figures }) => figures.absentMin,
      'Deducted Minutes': ({ figures }) => figures.deductedMin,
      'Minutes Before Overrides': ({ figures }) => figures.verifiedMin,
      'Unconfirmed Minutes': ({ figures }) => figures.unconfirmedMin,
      'Override Minutes': ({ line }) => line.override && line.paidMin,
      'Override From': ({ line }) => time(line.enteredTimes?.from),
      'Override To': ({ line }) => time(line.enteredTimes?.to),
      'Override Reason': ({ line }) => text(line.override?.reason ?? null),
      Marks: ({ line }) =>
        line.evidence.marks.map(mark => MARK_NAMES[mark]).join('; '),
      'Verified Hours': ({ line }) => hours(line.paidMin),
      'Verified Minutes': ({ line }) => line.paidMin,
      'Hourly Rate': ({ line }) => toRate(line.pricing.terms.hourlyRate),
      'Gross Pay': ({ line }) => toPesos(line.pricing.pay.grossPay),
      'Premium Pay': ({ line }) => toPesos(line.pricing.pay.premiumPay),
      'Total Pay': ({ line }) => toPesos(line.pricing.pay.totalPay),
    },
    shifts,
  );
}
