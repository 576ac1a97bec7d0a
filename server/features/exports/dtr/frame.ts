import { displayPesos } from '@guard/core/money/pesos';
import { toRate } from '@guard/core/money/rates';
import type { PayPeriod } from '@guard/core/schemas/period';
import type { TimesheetRow } from '@guard/core/schemas/timesheet';
import { formatInstant } from '@guard/core/time/calendar';
import type { RowWithLines } from '../batches';
import { bucketName } from '../wording';
import { asHours } from './entries';
import { AMBER, GREEN, INK, MUTED, PAGE, type Pen } from './pen';
import { STAND_IN } from './printable';

export interface Letterhead {
  agencyName: string;
  period: PayPeriod;
  /** When the period was locked, or when this draft was made. */
  asOf: number;
  /** The payroll's own copy. The one that a client signs shows no money. */
  withPay: boolean;
}

export const TABLE_TOP = 164;
export const SIGNATURES_TOP = 706;

const LABEL = { size: 6.5, weight: 'Medium', color: MUTED } as const;
const BUCKET_STEP = 12;

const longDate = (date: string) =>
  formatInstant(Date.parse(date), 'UTC', 'D MMMM YYYY');

const distinct = (values: string[]) => [...new Set(values)].join(', ');

/** The head and foot of every page, worded once. */
export function letterheadDrawer(
  pen: Pen,
  { agencyName, period, asOf, withPay }: Letterhead,
) {
  const stamp = formatInstant(asOf, period.timezone, 'D MMM YYYY, HH:mm');
  const draft = period.state === 'open';
  const dates = `${longDate(period.startDate)} to ${longDate(period.endDate)}`;
  const footer = draft
    ? `Draft of ${stamp}. Figures can change until the period is locked.`
    : `Locked on ${stamp} by ${period.lockedByName}.`;
  const state = draft ? 'DRAFT: NOT YET LOCKED' : 'FINAL';
  return () => {
    pen.text(agencyName, PAGE.left, 50, {
      size: 11,
      weight: 'Medium',
      color: GREEN,
      width: 330,
    });
    pen.text('Daily Time Record', PAGE.left, 74, { size: 20, weight: 'Bold' });
    pen.text(withPay ? `WITH PAY · ${state}` : state, PAGE.left, 50, {
      size: 9,
      weight: 'Bold',
      color: draft ? AMBER : GREEN,
      align: 'right',
    });
    pen.text(dates, PAGE.left, 74, {
      size: 10,
      weight: 'Medium',
      align: 'right',
    });
    pen.rules(PAGE.left, [84], PAGE.width, GREEN, 1.5);
    pen.text(footer, PAGE.left, PAGE.bottom, {
      size: 6.5,
      color: MUTED,
      width: 400,
    });
  };
}

export function drawIdentity(pen: Pen, { row, lines }: RowWithLines) {
  const field = (
    label: string,
    value: string,
    x: number,
    y: number,
    width: number,
  ) => {
    pen.text(label, x, y, LABEL);
    pen.text(value, x, y + 14, {
      size: 10.5,
      weight: 'Medium',
      width,
      oneOff: true,
    });
  };
  field('SECURITY GUARD', row.fullName, PAGE.left, 102, 250);
  field('EMPLOYEE NO.', row.employeeNo ?? '–', 300, 102, 259);
  field('CLIENT', lines[0]!.pricing.client, PAGE.left, 135, 250);
  field(
    'POST',
    distinct(lines.map(line => line.pricing.postName)),
    300,
    135,
    259,
  );
}

/** Drawn last, once it is known what the page holds. */
export function drawPageFoot(pen: Pen, page: number, pages: number) {
  if (pen.pageHasStandIn()) {
    pen.text(
      `“${STAND_IN}” stands in for a letter that this form cannot print. The app and the CSV files have the full text.`,
      PAGE.left,
      PAGE.bottom - 10,
      { size: 6.5, color: AMBER },
    );
  }
  pen.text(`Page ${page} of ${pages}`, PAGE.left, PAGE.bottom, {
    size: 6.5,
    color: MUTED,
    align: 'right',
  });
}

const bucketRows = (row: TimesheetRow) => Math.ceil(row.buckets.length / 2);

export const heightOfSummary = (row: TimesheetRow) =>
  48 + Math.max(4.5, bucketRows(row)) * BUCKET_STEP;

export function drawSummary(
  pen: Pen,
  record: RowWithLines,
  { period, withPay }: Letterhead,
  top: number,
) {
  const { row } = record;
  pen.text(
    `Hours are h:mm, in ${period.timezone} time; +1 is the next day. Night, rest-day and holiday hours are part of the paid hours. * Entered by HR.`,
    PAGE.left,
    top + 12,
    { size: 6.5, color: MUTED },
  );
  const y = top + 32;
  pen.text('PAID HOURS BY TYPE', PAGE.left, y, LABEL);
  row.buckets.forEach((bucket, index) => {
    const x = PAGE.left + Math.floor(index / bucketRows(row)) * 184;
    const baseline = y + 2 + ((index % bucketRows(row)) + 1) * BUCKET_STEP;
    pen.text(bucketName(bucket), x, baseline, { size: 7.5, width: 105 });
    pen.cells(
      [
        [`× ${bucket.multiplier}`, x + 108],
        [asHours(bucket.minutes), x + 168, 'right'],
      ],
      baseline,
      { size: 7.5 },
    );
  });
  if (withPay) {
    drawPay(pen, record, y);
  }
}

function drawPay(pen: Pen, { row, lines }: RowWithLines, y: number) {
  const x = 415;
  const width = PAGE.right - x;
  const amount = (
    label: string,
    value: string,
    baseline: number,
    weight?: 'Bold',
  ) => {
    const size = weight ? 9.5 : 7.5;
    pen.text(label, x, baseline, { size, weight });
    pen.text(value, x + 50, baseline, {
      size,
      weight,
      width: width - 50,
      oneOff: true,
      align: 'right',
    });
  };
  const rates = new Set(lines.map(line => line.pricing.terms.hourlyRate));
  pen.text('PAY', x, y, LABEL);
  amount(
    'Hourly rate',
    [...rates].map(rate => displayPesos(toRate(rate))).join(', '),
    y + 14,
  );
  amount('Gross pay', displayPesos(row.grossPay), y + 26);
  amount('Premium pay', displayPesos(row.premiumPay), y + 38);
  pen.rules(x, [y + 43], width, INK);
  amount('Total pay', displayPesos(row.totalPay), y + 56, 'Bold');
}

export function drawSignatures(pen: Pen, { row }: RowWithLines) {
  const width = 158;
  const y = SIGNATURES_TOP + 52;
  pen.text(
    'We certify that this is a true and correct record of the hours of duty.',
    PAGE.left,
    SIGNATURES_TOP + 10,
  );
  const signers = [
    ['Security guard', row.fullName],
    ['Detachment commander', 'Signature over printed name, and date'],
    ["Client's representative", 'Signature over printed name, and date'],
  ] as const;
  signers.forEach(([role, caption], index) => {
    const x = PAGE.left + (index * (PAGE.width - width)) / 2;
    pen.rules(x, [y], width, INK);
    pen.text(role, x, y + 11, { weight: 'Medium' });
    pen.paragraph(caption, x, y + 14, {
      size: 6.5,
      color: MUTED,
      width,
      height: 20,
      oneOff: caption === row.fullName,
    });
  });
}
