import { deflateSync } from 'node:zlib';
import type { Font } from 'fontkit';
import PDFDocument from 'pdfkit';
import { type EmbeddedFont, Typeface } from './typeface';

export const A4 = { width: 595.28, height: 841.89 };

const PAGES_PER_BRANCH = 25;
/** Sized for a page, since setting up zlib's usual tables costs as much as using them. */
const COMPRESSION = { level: 3, windowBits: 13, memLevel: 6, chunkSize: 4000 };

interface PageTree {
  data: { Kids: object[]; Count: number };
  end(): void;
}

/** What is used here of pdfkit's own workings, which it does not declare. */
interface Undeclared {
  _font: EmbeddedFont;
  _root: { data: { Pages: PageTree } };
  font(font: Font): Undeclared;
  ref(data: object): PageTree & { end(stream: Buffer): void };
}

export interface TextBox {
  size: number;
  width: number;
  /** Where the text is cut, with an ellipsis. */
  height: number;
}

/**
 * A document of many thousands of pages, each handed over as its operators.
 * pdfkit's own pages all stay in memory, and are listed in one long step at the end.
 */
export class LongDocument extends PDFDocument {
  private readonly inner = this as unknown as Undeclared;
  private readonly fonts: Record<string, PDFKit.PDFKitReference> = {};
  private readonly resources = this.inner.ref({ Font: this.fonts });
  private branch: PageTree | null = null;
  private wrapping?: { face: Typeface; size: number; lines: string[] };

  constructor(info: PDFKit.DocumentInfo) {
    super({
      info,
      lang: 'en',
      font: '',
      autoFirstPage: false,
      pdfVersion: '1.5',
      ...{ objectStreams: true },
    });
  }

  embed(font: Font) {
    const embedded = this.inner.font(font)._font;
    this.fonts[embedded.id] = embedded.ref();
    return new Typeface(embedded);
  }

  /** The lines into which pdfkit breaks `text`. */
  linesOf(text: string, face: Typeface, { size, width, height }: TextBox) {
    this.wrapping = { face, size, lines: [] };
    this.inner._font = face.font;
    this.fontSize(size).text(text, 0, 0, { width, height, ellipsis: true });
    return this.wrapping.lines;
  }

  override widthOfString(text: string) {
    const { face, size } = this.wrapping!;
    return face.set(text, size).ems * size;
  }

  /** pdfkit calls this to draw each line that it has wrapped. */
  protected _fragment(line: string) {
    this.wrapping!.lines.push(line);
  }

  writePage(operators: string) {
    const root = this.inner._root.data.Pages;
    if (!this.branch || this.branch.data.Count === PAGES_PER_BRANCH) {
      this.endBranch();
      this.branch = this.inner.ref({
        Type: 'Pages',
        Parent: root,
        Kids: [],
        Count: 0,
      });
      root.data.Kids.push(this.branch);
    }
    const content = this.inner.ref({ Filter: 'FlateDecode' });
    content.end(deflateSync(Buffer.from(operators, 'latin1'), COMPRESSION));
    const page = this.inner.ref({
      Type: 'Page',
      Parent: this.branch,
      MediaBox: [0, 0, A4.width, A4.height],
      Contents: content,
      Resources: this.resources,
    });
    page.end();
    this.branch.data.Kids.push(page);
    this.branch.data.Count += 1;
    root.data.Count += 1;
  }

  private endBranch() {
    this.branch?.end();
    this.branch?.data.Kids.splice(0);
  }

  override end() {
    this.endBranch();
    this.resources.end();
    super.end();
  }
}
