import { bucketNumber } from '@guard/core/pay/buckets';
import type { Period } from '@guard/core/periods/periodBook';
import type { TimesheetFilter } from '@guard/core/schemas/timesheet';
import type { Db } from '../../../platform/db/types';
import { rowBatches, shiftBatches, type ShiftEntry } from '../batches';
import { payrollSheet, shiftsSheet } from './sheets';
import { writeWorkbook } from './writeWorkbook';

export async function* periodWorkbook(
  db: Db,
  period: Period,
  filter: TimesheetFilter,
) {
  const inUse = new Set<number>();
  let guards = 0;
  let shifts = 0;
  for await (const rows of rowBatches(db, filter)) {
    for (const { lines, buckets } of rows) {
      guards += 1;
      shifts += lines;
      buckets.forEach(bucket => inUse.add(bucketNumber(bucket)));
    }
  }
  yield* writeWorkbook([
    payrollSheet(period, {
      batches: rowBatches(db, filter),
      rowCount: guards,
      inUse,
    }),
    shiftsSheet({
      batches: shiftBatches(db, period, filter),
      rowCount: shifts,
      inUse,
    }),
  ]);
}

/** Takes one guard's shifts, a batch for each period. */
export function guardWorkbook(batches: ShiftEntry[][]) {
  const shifts = batches.flat();
  const inUse = new Set(shifts.flatMap(each => each.buckets.map(bucketNumber)));
  return writeWorkbook([
    shiftsSheet({ batches, rowCount: shifts.length, inUse }),
  ]);
}
