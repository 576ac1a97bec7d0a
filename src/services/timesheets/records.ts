import { flagCalls } from '@guard/core/api/flags';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { adjustmentSchema } from '@guard/core/schemas/adjustment';
import { PAGE_MAX_ITEMS } from '@guard/core/schemas/fields';
import { flagSchema } from '@guard/core/schemas/flag';
import { lineSchema } from '@guard/core/schemas/line';
import { statementSchema } from '@guard/core/schemas/statement';
import { timesheetRowSchema } from '@guard/core/schemas/timesheet';
import { z } from 'zod';
import { callApi } from '../api/callApi';
import { fetchPeriodView, periodViewSchema } from './periodView';

/** One guard's period, as both the guard and HR see it. */
export const guardTimesheetSchema = periodViewSchema.extend({
  /** Null with no lines and no adjustments. */
  totals: timesheetRowSchema.nullable(),
  lines: z.array(lineSchema),
  /** Lines as they stand with what came after the lock. */
  lateLines: z.array(lineSchema),
  adjustments: z.array(adjustmentSchema),
});
export type GuardTimesheet = z.infer<typeof guardTimesheetSchema>;

export const shiftRecordSchema = z.object({
  statement: statementSchema,
  /** Oldest first. */
  flags: z.array(flagSchema),
});
export type ShiftRecord = z.infer<typeof shiftRecordSchema>;

export async function fetchGuardTimesheet(
  memberId: string,
  periodId?: string,
): Promise<GuardTimesheet> {
  const view = await fetchPeriodView(periodId);
  // Shifts last an hour or more, so one guard's period fits in a page.
  const query = { period: view.period.id, memberId, limit: PAGE_MAX_ITEMS };
  const [rows, lines, adjustments, late] = await Promise.all([
    callApi(timesheetCalls.table, { query }),
    callApi(timesheetCalls.lines, { query }),
    callApi(timesheetCalls.adjustments, { query }),
    view.period.state === 'locked'
      ? callApi(timesheetCalls.lateLines, { query })
      : undefined,
  ]);
  return {
    ...view,
    totals: rows.items[0] ?? null,
    lines: lines.items,
    lateLines: late?.items ?? [],
    adjustments: adjustments.items,
  };
}

export const fetchStatement = (shiftId: string) =>
  callApi(timesheetCalls.statement, { params: { id: shiftId } });

export async function fetchShiftRecord(shiftId: string): Promise<ShiftRecord> {
  const [statement, flags] = await Promise.all([
    fetchStatement(shiftId),
    callApi(flagCalls.list, { query: { shiftId, limit: PAGE_MAX_ITEMS } }),
  ]);
  return { statement, flags: flags.items.reverse() };
}
