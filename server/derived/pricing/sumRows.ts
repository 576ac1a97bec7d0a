import { scheduledMinutes } from '@guard/core/pay/account';
import { addBuckets } from '@guard/core/pay/buckets';
import type { JudgedTime } from '@guard/core/pay/judgedTime';
import { groupBy } from '../../platform/db/groupBy';
import { searchColumns } from '../../platform/db/search';
import {
  bucketsJson,
  clientKey,
  totalMinutes,
  type LineRecord,
  type Pricing,
} from '../../records/lines';
import type { TimesheetRowsTable } from '../../records/schema/payrollTables';
import type { MembersTable } from '../../records/schema/tables';

export type Guard = Pick<MembersTable, 'id' | 'fullName' | 'employeeNo'>;

export interface SummedLine {
  record: Pick<LineRecord, 'postId' | 'review' | 'override'>;
  content: { time: JudgedTime };
  pricing: Pricing;
}

/** Puts G-9 before G-10. */
const sortableNumber = (employeeNo: string | null) =>
  searchColumns(
    (employeeNo ?? '').replace(/\d+/g, digits => digits.padStart(10, '0')),
  ).sortName;

function sumsOf(lines: SummedLine[]) {
  const sum = (valueOf: (line: SummedLine) => number) =>
    lines.reduce((total, line) => total + valueOf(line), 0);
  const buckets = addBuckets(lines.map(line => line.pricing.buckets));
  return {
    lines: lines.length,
    unreviewedLines: sum(line => Number(line.record.review === 'unreviewed')),
    overriddenLines: sum(line => Number(line.record.override !== null)),
    scheduledMin: sum(line => scheduledMinutes(line.content.time)),
    verifiedMin: sum(line => line.content.time.verifiedMin),
    deductedMin: sum(line => line.content.time.deductedMin),
    paidMin: totalMinutes(buckets),
    grossPay: sum(line => line.pricing.pay.grossPay),
    premiumPay: sum(line => line.pricing.pay.premiumPay),
    totalPay: sum(line => line.pricing.pay.totalPay),
    buckets: bucketsJson.write(buckets),
  };
}

/**
 * A guard's row for the period, and one for each post and client. They keep the
 * guard's name, which is how a locked period outlives a change of it.
 */
export function sumRows(
  periodId: string,
  { id, fullName, employeeNo }: Guard,
  lines: SummedLine[],
  adjustments: number | undefined,
): TimesheetRowsTable[] {
  if (lines.length === 0 && adjustments === undefined) {
    return [];
  }
  const whole = {
    periodId,
    scope: 'all' as const,
    scopeKey: '',
    scopeName: '',
    memberId: id,
    fullName,
    employeeNo,
    sortEmployeeNo: sortableNumber(employeeNo),
    ...searchColumns(fullName, employeeNo),
    ...sumsOf(lines),
    adjustments: adjustments ?? 0,
  };
  const rowsBy = (
    scope: 'post' | 'client',
    keyOf: (line: SummedLine) => string,
  ) =>
    [...groupBy(lines, keyOf)].map(([scopeKey, group]) => ({
      ...whole,
      ...(group.length < lines.length && sumsOf(group)),
      scope,
      scopeKey,
      scopeName: group[0]!.pricing[scope === 'post' ? 'postName' : 'client'],
      adjustments: 0,
    }));
  return [
    whole,
    ...rowsBy('post', line => line.record.postId),
    ...rowsBy('client', line => clientKey(line.pricing.client)),
  ];
}
