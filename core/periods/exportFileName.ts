import type { ExportKind } from '../api/exports';
import type { PayPeriod } from '../schemas/period';

const NAMES: Record<ExportKind, [stem: string, extension: string]> = {
  guards: ['payroll', 'csv'],
  shifts: ['shifts', 'csv'],
  dtr: ['dtr', 'pdf'],
};

export function exportFileName(
  kind: ExportKind,
  period: Pick<PayPeriod, 'startDate' | 'endDate' | 'state'>,
) {
  const [stem, extension] = NAMES[kind];
  const draft = period.state === 'open' ? '-draft' : '';
  return `${stem}-${period.startDate}-to-${period.endDate}${draft}.${extension}`;
}
