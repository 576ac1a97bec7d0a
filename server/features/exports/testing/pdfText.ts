import { getDocumentProxy } from 'unpdf';

/** The text of each page as PDF.js reads it, a line for each run of text. */
export async function pdfPages(pdf: Buffer) {
  const document = await getDocumentProxy(new Uint8Array(pdf));
  const pages: string[] = [];
  for (let number = 1; number <= document.numPages; number++) {
    const { items } = await (await document.getPage(number)).getTextContent();
    const runs = items.map(item => ('str' in item ? item.str.trim() : ''));
    pages.push(runs.filter(Boolean).join('\n'));
  }
  await document.destroy();
  return pages;
}

/** Each page's words on one line. */
export const pdfProse = async (pdf: Buffer) =>
  (await pdfPages(pdf)).map(page => page.replace(/\s+/g, ' '));
