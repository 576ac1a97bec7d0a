import {
  exportCalls,
  proofCalls,
  type ExportKind,
} from '@guard/core/api/exports';
import { exportFileName } from '@guard/core/periods/exportFileName';
import type { PayPeriod } from '@guard/core/schemas/period';
import type { Statement } from '@guard/core/schemas/statement';
import type { TimesheetFilter } from '@guard/core/schemas/timesheet';
import { callApi } from '../api/callApi';
import type { DownloadedFile } from '../api/replyBody';
import { FILE_TRANSFER } from '../api/send';
import { shareFile } from '../device/shareFile';

export type ExportScope = Omit<TimesheetFilter, 'period' | 'search'> & {
  /** Only the DTR has the choice. */
  pay?: boolean;
};

/** The server's name is preferred: it knows whether the period was locked a moment ago. */
const share = (
  { base64, fileName }: DownloadedFile,
  type: string,
  plainName: string,
) => shareFile({ name: fileName ?? plainName, type, base64 });

export async function shareExport(
  kind: ExportKind,
  period: PayPeriod,
  scope: ExportScope = {},
) {
  const call = exportCalls[kind];
  const query = { period: period.id, ...scope };
  const file = await callApi(call, { query }, FILE_TRANSFER);
  await share(file, call.reply, exportFileName(kind, period));
}

export async function shareShiftProof({ shiftId, period }: Statement) {
  const call = proofCalls.shiftProof;
  const file = await callApi(call, { params: { id: shiftId } }, FILE_TRANSFER);
  await share(file, call.reply, exportFileName('shiftProof', period));
}

export const GUARD_FILES = ['guardProof', 'guardShifts'] as const;

export async function shareGuardShifts(
  kind: (typeof GUARD_FILES)[number],
  id: string,
  query: { from: string; to: string },
) {
  const call = proofCalls[kind];
  const file = await callApi(call, { params: { id }, query }, FILE_TRANSFER);
  const dates = { startDate: query.from, endDate: query.to };
  await share(file, call.reply, exportFileName(kind, dates));
}
