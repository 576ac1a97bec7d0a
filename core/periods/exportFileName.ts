import type { ExportKind } from '../api/exports';
import type { PayPeriod } from '../schemas/period';
import { fold } from '../text/search';

const NAMES: Record<ExportKind, [stem: string, extension: string]> = {
  guards: ['payroll', 'csv'],
  shifts: ['shifts', 'csv'],
  dtr: ['dtr', 'pdf'],
};

/** Leaves the whole name well under the 255 bytes that file systems allow. */
const LABELS_MAX_LENGTH = 180;

/** ASCII, which every header and share sheet takes. Other scripts go by their code points. */
const slugOf = (label: string, maxLength: number) =>
  fold(label)
    .replace(/[^\p{L}\p{N}]+/gu, '-')
    .replace(/[^a-z\d-]/gu, letter => letter.codePointAt(0)!.toString(16))
    .slice(0, maxLength)
    .replace(/^-|-$/g, '');

/** `labels` say what sets the file apart, such as "client Sample Bank". */
export function exportFileName(
  kind: ExportKind,
  period: Pick<PayPeriod, 'startDate' | 'endDate' | 'state'>,
  labels: string[] = [],
) {
  const [stem, extension] = NAMES[kind];
  const parts = [
    `${stem}-${period.startDate}-to-${period.endDate}`,
    ...labels.map(label => slugOf(label, LABELS_MAX_LENGTH / labels.length)),
    period.state === 'open' && 'draft',
  ];
  return `${parts.filter(Boolean).join('-')}.${extension}`;
}
