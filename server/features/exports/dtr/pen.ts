import { fontOf, type Weight, WEIGHTS } from './fonts';

export const INK = '#111111';
export const MUTED = '#5F5F5F';
const RULE = '#CFCFCF';
const TINT = '#F3F5F3';
export const GREEN = '#23752A';
export const AMBER = '#8A5A00';
export const WHITE = '#FFFFFF';

/** A4, in points. */
export const PAGE = { left: 36, right: 559, width: 523, bottom: 806 };

interface TextStyle {
  size?: number;
  weight?: Weight;
  color?: string;
  width?: number;
  /** Where a paragraph is cut. */
  height?: number;
  align?: 'left' | 'right';
}

const USUAL_SIZE = 8;
const SMALLEST_SIZE = 6;

/** The font has no tab. */
const withoutTabs = (value: string) => value.replaceAll('\t', ' ');

/** The few strokes that the form is drawn with. */
export async function penFor(doc: PDFKit.PDFDocument, fontsDir: string) {
  for (const weight of WEIGHTS) {
    // @ts-expect-error pdfkit documents a fontkit font as a source; its types are older.
    doc.registerFont(weight, await fontOf(fontsDir, weight));
  }

  const inFont = ({ weight = 'Regular', size = USUAL_SIZE }: TextStyle) =>
    doc.font(weight, size);

  let fill: string | undefined;
  function inColor(color: string) {
    if (color !== fill) {
      doc.fillColor((fill = color));
    }
    return doc;
  }

  function paragraph(value: string, x: number, top: number, style: TextStyle) {
    const { color = INK, width = PAGE.width, height } = style;
    inFont(style);
    inColor(color).text(withoutTabs(value), x, top, {
      width,
      height,
      ellipsis: true,
    });
  }

  /** One line on the baseline `y`. Text too long for its width is set smaller, then cut. */
  function text(value: string, x: number, y: number, style: TextStyle = {}) {
    if (!value) {
      return;
    }
    const { size = USUAL_SIZE, color = INK, width = PAGE.width } = style;
    const line = value.replace(/\s{2,}|[^\S ]/g, ' ');
    inFont(style);
    const natural = style.width || style.align ? doc.widthOfString(line) : 0;
    const fitted = size * Math.min(1, width / natural);
    if (fitted < SMALLEST_SIZE) {
      paragraph(line, x, y - 11, { ...style, size: SMALLEST_SIZE, height: 18 });
      return;
    }
    const indent = style.align === 'right' ? Math.max(0, width - natural) : 0;
    inColor(color)
      .fontSize(fitted)
      .text(line, x + indent, y, { baseline: 'alphabetic', lineBreak: false });
  }

  return {
    text,
    paragraph,
    heightOf: (value: string, style: TextStyle) =>
      inFont(style).heightOfString(withoutTabs(value), { width: style.width }),
    rule(x: number, y: number, width: number, color = RULE, thickness = 0.5) {
      doc
        .moveTo(x, y)
        .lineTo(x + width, y)
        .lineWidth(thickness)
        .stroke(color);
    },
    band(y: number, height: number, color = TINT) {
      inColor(color).rect(PAGE.left, y, PAGE.width, height).fill();
    },
    addPage() {
      doc.addPage();
      fill = undefined;
    },
  };
}

export type Pen = Awaited<ReturnType<typeof penFor>>;
