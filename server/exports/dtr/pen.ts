import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';

export const INK = '#111111';
export const MUTED = '#5F5F5F';
export const RULE = '#CFCFCF';
export const TINT = '#F3F5F3';
export const GREEN = '#23752A';
export const AMBER = '#8A5A00';

/** A4, in points. */
export const PAGE = { left: 36, right: 559, width: 523, bottom: 806 };

const WEIGHTS = ['Regular', 'Medium', 'Bold'] as const;

export interface TextStyle {
  size?: number;
  weight?: (typeof WEIGHTS)[number];
  color?: string;
  width?: number;
  align?: 'left' | 'center' | 'right';
}

const ALIGNMENT = { left: 0, center: 0.5, right: 1 };
const SMALLEST_SIZE = 6;
const COMMON_LETTERS = 'aT1';

/** The few strokes that the form is drawn with. */
export function penFor(doc: PDFKit.PDFDocument, fontsDir: string) {
  for (const weight of WEIGHTS) {
    doc.registerFont(weight, join(fontsDir, `NotoSans-${weight}.ttf`));
  }
  const withFont = ({ weight = 'Regular', size = 8 }: TextStyle) =>
    doc.font(weight).fontSize(size);
  const apply = (style: TextStyle) =>
    withFont(style).fillColor(style.color ?? INK);

  function paragraph(
    value: string,
    x: number,
    y: number,
    style: TextStyle & { height?: number },
  ) {
    const { width, height } = style;
    apply(style).text(value, x, y, { width, height, ellipsis: true });
  }

  return {
    /** One line on the baseline `y`. Text too long for its width is set smaller, then cut. */
    text(value: string, x: number, y: number, style: TextStyle = {}) {
      const { size = 8, width = PAGE.width, align = 'left' } = style;
      if (!value) {
        return;
      }
      const line = value.replace(/\s+/g, ' ');
      const natural = apply(style).widthOfString(line);
      const scale = Math.min(1, width / natural);
      if (size * scale < SMALLEST_SIZE) {
        const smallest = { ...style, size: SMALLEST_SIZE };
        paragraph(line, x, y - 11, { ...smallest, height: 18 });
        return;
      }
      doc
        .fontSize(size * scale)
        .text(line, x + (width - natural * scale) * ALIGNMENT[align], y, {
          lineBreak: false,
          baseline: 'alphabetic',
        });
    },
    paragraph,
    /** A font reads its tables as it meets new letters, which is too much for one turn. */
    async warmUp() {
      for (const weight of WEIGHTS) {
        for (const letter of COMMON_LETTERS) {
          withFont({ weight }).widthOfString(`${letter}a`);
          await nextTurn();
        }
      }
    },
    /** pdfkit keeps the layout of every word for good, and offers no way to limit that. */
    forgetLayouts() {
      for (const weight of WEIGHTS) {
        const { _font } = withFont({ weight }) as unknown as {
          _font: { layoutCache: object };
        };
        _font.layoutCache = Object.create(null);
      }
    },
    heightOf: (value: string, style: TextStyle) =>
      withFont(style).heightOfString(value, { width: style.width }),
    rule(x: number, y: number, width: number, color = RULE, thickness = 0.5) {
      doc
        .moveTo(x, y)
        .lineTo(x + width, y)
        .lineWidth(thickness)
        .stroke(color);
    },
    band(y: number, height: number, color = TINT) {
      doc.rect(PAGE.left, y, PAGE.width, height).fill(color);
    },
  };
}

export type Pen = ReturnType<typeof penFor>;
