import type { ExportKind, ProofKind } from '../api/exports';
import type { PayPeriod } from '../schemas/period';
import { fold } from '../text/search';
import type { DateRange } from './payCalendar';

const NAMES: Record<ExportKind | ProofKind, [stem: string, extension: string]> =
  {
    guards: ['payroll', 'csv'],
    shifts: ['shifts', 'csv'],
    workbook: ['payroll', 'xlsx'],
    pack: ['pack', 'pdf'],
    dtr: ['dtr', 'pdf'],
    shiftProof: ['proof', 'pdf'],
    guardProof: ['proof', 'pdf'],
    guardShifts: ['shifts', 'xlsx'],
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
  kind: keyof typeof NAMES,
  { startDate, endDate, state }: DateRange & Partial<Pick<PayPeriod, 'state'>>,
  labels: string[] = [],
) {
  const [stem, extension] = NAMES[kind];
  const parts = [
    `${stem}-${startDate}`,
    endDate !== startDate && `to-${endDate}`,
    ...labels.map(label => slugOf(label, LABELS_MAX_LENGTH / labels.length)),
    state === 'open' && 'draft',
  ];
  return `${parts.filter(Boolean).join('-')}.${extension}`;
}
