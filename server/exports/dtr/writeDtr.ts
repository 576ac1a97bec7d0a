import { giveWay } from '../../giveWay';
import { entriesOf, type Entry, hoursOf } from './entries';
import {
  drawIdentity,
  drawLetterhead,
  drawPageNumber,
  drawSignatures,
  drawSummary,
  heightOfSummary,
  type Letterhead,
  SIGNATURES_TOP,
  TABLE_TOP,
  type TimeRecord,
} from './frame';
import { PAGE, type Pen, penFor } from './pen';
import { StampingDocument } from './stampingDocument';
import {
  drawEntry,
  drawHead,
  drawTotal,
  HEAD_HEIGHT,
  heightOfEntry,
  TOTAL_HEIGHT,
} from './table';

const ROWS_TOP = TABLE_TOP + HEAD_HEIGHT;
const RECORDS_PER_LAYOUT_CACHE = 1000;

/** Usually one page. The last row always shares its page with the totals. */
function paginate(pen: Pen, entries: Entry[], closingHeight: number) {
  let page: { entry: Entry; y: number; height: number }[] = [];
  const pages = [page];
  let y = ROWS_TOP;
  entries.forEach((entry, index) => {
    const height = heightOfEntry(pen, entry);
    const floor =
      index === entries.length - 1
        ? SIGNATURES_TOP - closingHeight
        : PAGE.bottom - 20;
    if (y + height > floor) {
      page = [];
      pages.push(page);
      y = ROWS_TOP;
    }
    page.push({ entry, y, height });
    y += height;
  });
  return { pages, bottom: y };
}

function drawRecord(
  doc: PDFKit.PDFDocument,
  pen: Pen,
  letterhead: Letterhead,
  record: TimeRecord,
) {
  const { row, lines } = record;
  const { pages, bottom } = paginate(
    pen,
    entriesOf(letterhead.period, lines),
    TOTAL_HEIGHT + heightOfSummary(row),
  );
  pages.forEach((page, index) => {
    doc.addPage();
    drawLetterhead(pen, letterhead);
    drawIdentity(pen, record);
    drawHead(pen, TABLE_TOP);
    page.forEach(({ entry, y, height }) => drawEntry(pen, entry, y, height));
    drawPageNumber(pen, index + 1, pages.length);
  });
  const paidShifts = lines.filter(line => line.paidMin > 0).length;
  drawTotal(pen, hoursOf(row.buckets), paidShifts, bottom);
  drawSummary(pen, record, letterhead.period, bottom + TOTAL_HEIGHT);
  drawSignatures(pen, record);
}

/** Draws the next page only once the last has been taken, so nothing piles up. */
export async function* writeDtr(
  letterhead: Letterhead,
  records: AsyncIterable<TimeRecord>,
  fontsDir: string,
): AsyncGenerator<Buffer> {
  const { agencyName, period, asOf } = letterhead;
  const doc = new StampingDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    lang: 'en',
    info: {
      Title: `Daily Time Record, ${period.startDate} to ${period.endDate}`,
      Author: agencyName,
      // Not the time of the download, so a locked period always gives the same bytes.
      CreationDate: new Date(asOf),
    },
  });
  const pen = penFor(doc, fontsDir);
  await pen.loadFonts();
  let drawn = 0;
  for await (const record of records) {
    drawn += 1;
    if (drawn % RECORDS_PER_LAYOUT_CACHE === 0) {
      pen.forgetLayouts();
    }
    drawRecord(doc, pen, letterhead, record);
    yield doc.read() ?? Buffer.alloc(0);
    await giveWay();
  }
  if (drawn === 0) {
    doc.addPage();
    drawLetterhead(pen, letterhead);
    pen.text('There are no shifts to record.', PAGE.left, 116, { size: 10 });
  }
  doc.end();
  yield* doc as AsyncIterable<Buffer>;
}
