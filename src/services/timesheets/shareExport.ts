import { exportCalls, type ExportKind } from '@guard/core/api/exports';
import { exportFileName } from '@guard/core/periods/exportFileName';
import type { PayPeriod } from '@guard/core/schemas/period';
import type { TimesheetFilter } from '@guard/core/schemas/timesheet';
import { MINUTE } from '@guard/core/time/units';
import { callApi } from '../api/callApi';
import { shareFile } from '../device/shareFile';

export type ExportScope = Omit<TimesheetFilter, 'period' | 'search'> & {
  /** Only the DTR has the choice. */
  pay?: boolean;
};

/** Covers the whole transfer, and a large agency's DTR runs to megabytes. */
const DOWNLOAD = { timeoutMs: 10 * MINUTE };

export async function shareExport(
  kind: ExportKind,
  period: PayPeriod,
  scope: ExportScope = {},
) {
  const call = exportCalls[kind];
  const { base64, fileName } = await callApi(
    call,
    {
      query: { period: period.id, ...scope },
    },
    DOWNLOAD,
  );
  await shareFile({
    // The server knows whether the period was locked a moment ago.
    name: fileName ?? exportFileName(kind, period),
    type: call.reply,
    base64,
  });
}
