import PDFDocument from 'pdfkit';
import { giveWay } from '../scheduling/giveWay';
import { paginate, type Block } from './paginate';
import { AMBER, penFor, SMALL_PRINT, type Page, type Pen } from './pen';
import { STAND_IN } from './printable';

/** A run of pages that are numbered together. */
export interface Form {
  page: Page;
  /** What each of its pages repeats. */
  drawFrame(): Promise<void> | void;
  /** The room that the frame leaves. */
  top: number;
  bottom: number;
  blocks: Block[];
}

export interface Pdf {
  title: string;
  author: string;
  /** A fixed date makes the same forms give the same bytes. */
  date: number;
  forms(pen: Pen): AsyncIterable<Form>;
}

/** Drawn last, once it is known what the page holds. */
function drawPageFoot(
  pen: Pen,
  { left, width, bottom }: Page,
  number: number,
  count: number,
) {
  if (pen.pageHasStandIn()) {
    pen.text(
      `“${STAND_IN}” stands in for a letter that this form cannot print. The app and the CSV files have the full text.`,
      left,
      bottom - 10,
      { ...SMALL_PRINT, color: AMBER },
    );
  }
  pen.text(`Page ${number} of ${count}`, left, bottom, {
    ...SMALL_PRINT,
    width,
    align: 'right',
  });
}

/** Draws the next page only once the last has been taken, so nothing piles up. */
export async function* writePdf(
  { title, author, date, forms }: Pdf,
  fontsDir: string,
): AsyncGenerator<Buffer> {
  const doc = new PDFDocument({
    lang: 'en',
    autoFirstPage: false,
    pdfVersion: '1.5',
    // @ts-expect-error pdfkit's types are older than this option.
    objectStreams: true,
    info: { Title: title, Author: author, CreationDate: new Date(date) },
  });
  const pen = await penFor(doc, fontsDir);
  for await (const { page, drawFrame, top, bottom, blocks } of forms(pen)) {
    const pages = paginate(blocks, top, bottom);
    for (const [index, placed] of pages.entries()) {
      pen.addPage(page);
      await giveWay();
      await drawFrame();
      for (const { block, y } of placed) {
        await giveWay();
        await block.draw(y);
      }
      const ruled = placed.filter(({ block }) => block.ruled);
      const rowEnds = ruled.map(({ block, y }) => y + block.height);
      pen.rules(page.left, rowEnds, page.width);
      drawPageFoot(pen, page, index + 1, pages.length);
      yield doc.read() ?? Buffer.alloc(0);
    }
  }
  doc.end();
  yield* doc as AsyncIterable<Buffer>;
}
