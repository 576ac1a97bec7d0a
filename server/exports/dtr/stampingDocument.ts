import { LRUCache } from 'lru-cache';
import PDFDocument from 'pdfkit';

const MAX_STAMPS = 10_000;

const rounded = (points: number) => Math.round(points * 1000) / 1000;

/**
 * A document that works out how to draw a thing once, and then stamps it. The
 * pages of a form are mostly the same words, and laying them out is most of the work.
 */
export class StampingDocument extends PDFDocument {
  private readonly stamps = new LRUCache<string, string>({ max: MAX_STAMPS });
  private readonly fontsInUse = {};
  /** Drawing operators that have not yet been written to the page. */
  private readonly operators: string[] = [];

  override addContent(operator: string) {
    this.operators.push(operator);
    return this;
  }

  /** `draw` works about the origin, and must draw the same for the same `key`. */
  stamp(key: string, x: number, y: number, draw: () => void) {
    let stamp = this.stamps.get(key);
    if (stamp === undefined) {
      const from = this.operators.length;
      draw();
      stamp = this.operators.splice(from).join('\n');
      this.stamps.set(key, stamp);
    }
    this.operators.push(`q 1 0 0 1 ${rounded(x)} ${rounded(y)} cm`, stamp, 'Q');
  }

  /** pdfkit calls this as it finishes each page. */
  override flushPages() {
    const { page } = this;
    if (this.operators.length > 0) {
      // A stamp may use a font that nothing else on this page has asked for.
      const { fonts } = page;
      Object.assign(fonts, Object.assign(this.fontsInUse, fonts));
      page.write(Buffer.from(this.operators.splice(0).join('\n'), 'latin1'));
    }
    super.flushPages();
    if (page) {
      // Every page's dictionary is kept to the end, though only its number is needed.
      Object.assign(page.dictionary, { data: {} });
    }
  }
}
