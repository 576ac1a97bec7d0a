import PDFDocument from 'pdfkit';
import { giveWay } from '../../../platform/scheduling/giveWay';
import type { RowWithLines } from '../batches';
import { entriesIn, hoursOf, type Entry } from './entries';
import {
  drawIdentity,
  drawPageFoot,
  drawSignatures,
  drawSummary,
  heightOfSummary,
  letterheadDrawer,
  SIGNATURES_TOP,
  TABLE_TOP,
  type Letterhead,
} from './frame';
import { PAGE, penFor, type Pen } from './pen';
import {
  drawEntry,
  drawHead,
  drawTotal,
  HEAD_HEIGHT,
  heightOfEntry,
  TOTAL_HEIGHT,
} from './table';

const ROWS_TOP = TABLE_TOP + HEAD_HEIGHT;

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

function formFor(pen: Pen, letterhead: Letterhead) {
  const { period } = letterhead;
  const drawLetterhead = letterheadDrawer(pen, letterhead);
  const entriesOf = entriesIn(period);

  async function drawClosing(record: RowWithLines, top: number) {
    const paidShifts = record.lines.filter(line => line.paidMin > 0).length;
    drawTotal(pen, hoursOf(record.row.buckets), paidShifts, top);
    drawSummary(pen, record, letterhead, top + TOTAL_HEIGHT);
    await giveWay();
    drawSignatures(pen, record);
  }

  /** One guard's shifts for one client. */
  async function drawRecord(record: RowWithLines) {
    const { row, lines } = record;
    const { pages, bottom } = paginate(
      pen,
      entriesOf(lines),
      TOTAL_HEIGHT + heightOfSummary(row),
    );
    for (const [index, page] of pages.entries()) {
      pen.addPage();
      await giveWay();
      drawLetterhead();
      await giveWay();
      drawIdentity(pen, record);
      drawHead(pen, TABLE_TOP);
      for (const { entry, y, height } of page) {
        await giveWay();
        drawEntry(pen, entry, y, height);
      }
      const rowEnds = page.map(({ y, height }) => y + height);
      pen.rules(PAGE.left, rowEnds, PAGE.width);
      if (page === pages.at(-1)) {
        await drawClosing(record, bottom);
      }
      drawPageFoot(pen, index + 1, pages.length);
    }
  }

  function drawEmpty() {
    pen.addPage();
    drawLetterhead();
    pen.text('There are no shifts to record.', PAGE.left, 116, { size: 10 });
    drawPageFoot(pen, 1, 1);
  }

  return { drawRecord, drawEmpty };
}

/** Draws the next page only once the last has been taken, so nothing piles up. */
export async function* writeDtr(
  letterhead: Letterhead,
  records: AsyncIterable<RowWithLines>,
  fontsDir: string,
): AsyncGenerator<Buffer> {
  const { agencyName, period, asOf } = letterhead;
  const doc = new PDFDocument({
    size: 'A4',
    lang: 'en',
    autoFirstPage: false,
    pdfVersion: '1.5',
    // @ts-expect-error pdfkit's types are older than this option.
    objectStreams: true,
    info: {
      Title: `Daily Time Record, ${period.startDate} to ${period.endDate}`,
      Author: agencyName,
      // Not the time of the download, so a locked period always gives the same bytes.
      CreationDate: new Date(asOf),
    },
  });
  const form = formFor(await penFor(doc, fontsDir), letterhead);
  let isEmpty = true;
  for await (const record of records) {
    isEmpty = false;
    await form.drawRecord(record);
    yield doc.read() ?? Buffer.alloc(0);
  }
  if (isEmpty) {
    form.drawEmpty();
  }
  doc.end();
  yield* doc as AsyncIterable<Buffer>;
}
