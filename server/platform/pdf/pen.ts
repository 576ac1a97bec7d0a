import { fontOf, type Weight, WEIGHTS } from './fonts';
import { printable } from './printable';

export const INK = '#111111';
export const MUTED = '#5F5F5F';
export const RULE = '#CFCFCF';
export const TINT = '#F3F5F3';
export const GREEN = '#23752A';
export const AMBER = '#8A5A00';
export const RED = '#C21F1F';
export const WHITE = '#FFFFFF';

export const SMALL_PRINT = { size: 6.5, color: MUTED };

/** The printed part of an A4 page, in points. */
export interface Page {
  layout: 'portrait' | 'landscape';
  left: number;
  right: number;
  width: number;
  bottom: number;
}
export const PORTRAIT: Page = {
  layout: 'portrait',
  left: 36,
  right: 559,
  width: 523,
  bottom: 806,
};
export const LANDSCAPE: Page = {
  layout: 'landscape',
  left: 36,
  right: 806,
  width: 770,
  bottom: 566,
};

interface TextStyle {
  size?: number;
  weight?: Weight;
  color?: string;
  width?: number;
  /** Where a paragraph is cut. Without it, none is. */
  height?: number;
  /** The size below which a line is wrapped instead of being set smaller. */
  smallest?: number;
  align?: 'center' | 'right';
  /** A name, an amount or a remark, which other pages are unlikely to repeat. */
  oneOff?: boolean;
}

/** A few of the form's own words or figures, which start at `x`, or end there. */
export type Cell = [text: string, x: number, align?: 'right'];

/** The em, en and hair spaces, with their widths in tenths of an em. */
const SPACES = [
  ['\u2003', 10],
  ['\u2002', 5],
  ['\u200A', 1],
] as const;

function blankOf(tenths: number) {
  let blank = '';
  let left = tenths;
  for (const [space, width] of SPACES) {
    blank += space.repeat(left / width);
    left %= width;
  }
  return blank;
}

const USUAL_SIZE = 8;
const SMALLEST_SIZE = 6;

/** pdfkit keeps the shape of every word until the end, except in text that names its features. */
const featuresOf = ({ oneOff }: TextStyle) => (oneOff ? [] : undefined);

/** The few strokes that the forms are drawn with. */
export async function penFor(doc: PDFKit.PDFDocument, fontsDir: string) {
  for (const weight of WEIGHTS) {
    // @ts-expect-error pdfkit documents a fontkit font as a source; its types are older.
    doc.registerFont(weight, await fontOf(fontsDir, weight));
  }
  const regular = await fontOf(fontsDir, 'Regular');

  const inFont = ({ weight = 'Regular', size = USUAL_SIZE }: TextStyle) =>
    doc.font(weight, size);

  const widthOf = (value: string, style: TextStyle) =>
    doc.widthOfString(value, { features: featuresOf(style) });

  let fill: string | undefined;
  function inColor(color: string) {
    if (color !== fill) {
      doc.fillColor((fill = color));
    }
    return doc;
  }

  let pageHasStandIn = false;
  function toPrint(value: string) {
    const { shown, hasStandIn } = printable(value, regular);
    pageHasStandIn ||= hasStandIn;
    return shown;
  }

  /** Such a paragraph is spared the search for line breaks, which is slow. */
  const isOneLine = (shown: string, style: TextStyle) =>
    widthOf(shown, style) <= (style.width ?? PORTRAIT.width);

  function paragraph(value: string, x: number, top: number, style: TextStyle) {
    const { color = INK, width = PORTRAIT.width, height } = style;
    const shown = toPrint(value);
    inFont(style);
    inColor(color).text(shown, x, top, {
      features: featuresOf(style),
      ...(isOneLine(shown, style)
        ? { lineBreak: false }
        : { width, height, ellipsis: true }),
    });
  }

  function heightOf(value: string, style: TextStyle) {
    const { shown } = printable(value, regular);
    inFont(style);
    return isOneLine(shown, style)
      ? doc.currentLineHeight(true)
      : doc.heightOfString(shown, {
          features: featuresOf(style),
          width: style.width,
        });
  }

  /** One line on the baseline `y`. Text too long for its width is set smaller, then cut. */
  function text(value: string, x: number, y: number, style: TextStyle = {}) {
    if (!value) {
      return;
    }
    const { size = USUAL_SIZE, color = INK, width = PORTRAIT.width } = style;
    const line = toPrint(value);
    inFont(style);
    const natural = style.width || style.align ? widthOf(line, style) : 0;
    const fitted = size * Math.min(1, width / natural);
    if (fitted < (style.smallest ?? SMALLEST_SIZE)) {
      paragraph(line, x, y - 11, { ...style, size: SMALLEST_SIZE, height: 18 });
      return;
    }
    const spare = style.align ? Math.max(0, width - natural) : 0;
    const indent = style.align === 'center' ? spare / 2 : spare;
    inColor(color)
      .fontSize(fitted)
      .text(line, x + indent, y, {
        baseline: 'alphabetic',
        lineBreak: false,
        features: featuresOf(style),
      });
  }

  /** Set as one text with blanks between, since pdfkit's cost is mostly by the text. */
  function cells(row: Cell[], y: number, style: TextStyle = {}) {
    const { size = USUAL_SIZE, color = INK } = style;
    const left = row[0]![1];
    inFont(style);
    const spaceWidth = widthOf(' ', style);
    let line = '';
    let end = left - spaceWidth;
    for (const [value, x, align] of row.filter(([shown]) => shown)) {
      const width = widthOf(value, style);
      const gap = (align ? x - width : x) - end - spaceWidth;
      const tenths = Math.max(0, Math.round((10 * gap) / size));
      line += `${blankOf(tenths)}${line && ' '}${value}`;
      end += (tenths * size) / 10 + spaceWidth + width;
    }
    inColor(color).text(line, left, y, {
      baseline: 'alphabetic',
      lineBreak: false,
    });
  }

  function rules(
    x: number,
    ys: number[],
    width: number,
    color = RULE,
    thickness = 0.5,
  ) {
    if (ys.length > 0) {
      inColor(color);
      ys.forEach(y => doc.rect(x, y - thickness / 2, width, thickness));
      doc.fill();
    }
  }

  return {
    text,
    cells,
    paragraph,
    heightOf,
    rules,
    band({ left, width }: Page, y: number, height: number, color = TINT) {
      inColor(color).rect(left, y, width, height).fill();
    },
    /** Shapes and photos, but no text. Colours and clipping last only until it returns. */
    figure(draw: (canvas: PDFKit.PDFDocument) => void) {
      draw(doc.save());
      doc.restore();
    },
    pageHasStandIn: () => pageHasStandIn,
    addPage({ layout }: Page) {
      // With a margin, pdfkit would break a long paragraph onto a page of its own.
      doc.addPage({ size: 'A4', layout, margin: 0 });
      fill = undefined;
      pageHasStandIn = false;
    },
  };
}

export type Pen = Awaited<ReturnType<typeof penFor>>;
