import type { Period } from '@guard/core/periods/periodBook';
import { under, type Block } from '../../../platform/pdf/paginate';
import { PORTRAIT, type Pen } from '../../../platform/pdf/pen';
import type { Form } from '../../../platform/pdf/writePdf';
import { giveWay } from '../../../platform/scheduling/giveWay';
import type { RowWithLines } from '../batches';
import { documentOf, type DatedLetterhead } from '../letterhead';
import {
  drawIdentity,
  drawLetterhead,
  drawSignatures,
  IDENTITY_BOTTOM,
  signaturesTop,
  type Letterhead,
} from '../pdf/frame';
import { closedBy, drawTotal, tableHead, TOTAL_HEIGHT } from '../pdf/table';
import { distinct } from '../wording';
import { entriesIn } from './entries';
import { drawSummary, heightOfSummary } from './summary';
import { entryRow, HEADINGS, totalCells } from './table';

const TITLE = 'Daily Time Record';

/** Lays out one guard's shifts for one client. Only the payroll's own copy has pay. */
export function timeRecordForms(
  pen: Pen,
  period: Period,
  letterhead: Letterhead,
  withPay = false,
) {
  const entriesOf = entriesIn(period);
  const head = tableHead(pen, PORTRAIT, HEADINGS);
  const copy = withPay ? 'WITH PAY' : undefined;

  return (record: RowWithLines): Form => {
    const { row, lines } = record;
    const closing: Block = {
      height: TOTAL_HEIGHT + heightOfSummary(row),
      draw(y) {
        drawTotal(pen, PORTRAIT, totalCells(record), y);
        drawSummary(pen, record, period.timezone, withPay, y + TOTAL_HEIGHT);
      },
    };
    const rows = entriesOf(lines).map(entry => entryRow(pen, entry));
    return {
      page: PORTRAIT,
      async drawFrame() {
        drawLetterhead(pen, PORTRAIT, TITLE, { ...letterhead, copy });
        await giveWay();
        drawIdentity(pen, PORTRAIT, row, {
          client: lines[0]!.pricing.client,
          postName: distinct(lines.map(line => line.pricing.postName)),
        });
        await giveWay();
        drawSignatures(pen, PORTRAIT, row.fullName);
      },
      top: IDENTITY_BOTTOM,
      bottom: signaturesTop(PORTRAIT),
      blocks: under(head, closedBy(rows, closing)),
    };
  };
}

export const dailyTimeRecords = (
  period: Period,
  letterhead: DatedLetterhead,
  records: AsyncIterable<RowWithLines>,
  withPay: boolean,
) =>
  documentOf(TITLE, letterhead, async function* (pen) {
    const formOf = timeRecordForms(pen, period, letterhead, withPay);
    for await (const record of records) {
      yield formOf(record);
    }
  });
