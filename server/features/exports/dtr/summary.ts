import { displayPesos } from '@guard/core/money/pesos';
import { toRate } from '@guard/core/money/rates';
import type { TimesheetRow } from '@guard/core/schemas/timesheet';
import {
  INK,
  PORTRAIT,
  type Pen,
  SMALL_PRINT,
} from '../../../platform/pdf/pen';
import type { RowWithLines } from '../batches';
import { asHours } from '../hours';
import { LABEL } from '../pdf/frame';
import { bucketName } from '../wording';

const BUCKET_STEP = 12;

const bucketRows = (row: TimesheetRow) => Math.ceil(row.buckets.length / 2);

export const heightOfSummary = (row: TimesheetRow) =>
  48 + Math.max(4.5, bucketRows(row)) * BUCKET_STEP;

export function drawSummary(
  pen: Pen,
  record: RowWithLines,
  zone: string,
  withPay: boolean,
  top: number,
) {
  const { row } = record;
  pen.text(
    `Hours are h:mm, in ${zone} time; +1 is the next day. Night, rest-day and holiday hours are part of the paid hours. * Entered by HR.`,
    PORTRAIT.left,
    top + 12,
    SMALL_PRINT,
  );
  const y = top + 32;
  pen.text('PAID HOURS BY TYPE', PORTRAIT.left, y, LABEL);
  row.buckets.forEach((bucket, index) => {
    const x = PORTRAIT.left + Math.floor(index / bucketRows(row)) * 184;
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
  const width = PORTRAIT.right - x;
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
