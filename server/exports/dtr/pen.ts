import { join } from 'node:path';
import { giveWay } from '../../giveWay';
import type { StampingDocument } from './stampingDocument';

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
  /** Where a paragraph is cut. */
  height?: number;
  align?: 'left' | 'center' | 'right';
}

const ALIGNMENT = { left: 0, center: 0.5, right: 1 };
const SMALLEST_SIZE = 6;
const PLAIN = /^[ -~ñÑ₱×–−…]*$/;

/** What pdfkit holds of a font, and does not declare. */
interface EmbeddedFont {
  font: { layout(word: string, features?: Record<string, boolean>): unknown };
  layoutCache: object;
}

const keyOf = (
  kind: string,
  value: string,
  { size, weight, color, width, height, align }: TextStyle,
) => `${kind} ${size} ${weight} ${color} ${width} ${height} ${align} ${value}`;

/** The few strokes that the form is drawn with. */
export function penFor(doc: StampingDocument, fontsDir: string) {
  for (const weight of WEIGHTS) {
    doc.registerFont(weight, join(fontsDir, `NotoSans-${weight}.ttf`));
  }
  const withFont = ({ weight = 'Regular', size = 8 }: TextStyle) =>
    doc.font(weight).fontSize(size);
  const embedded = (weight: TextStyle['weight']) =>
    (withFont({ weight }) as unknown as { _font: EmbeddedFont })._font;
  const apply = (style: TextStyle) =>
    withFont(style).fillColor(style.color ?? INK);

  function drawParagraph(value: string, y: number, style: TextStyle) {
    const { width, height } = style;
    apply(style).text(value, 0, y, { width, height, ellipsis: true });
  }

  function drawLine(value: string, style: TextStyle) {
    const { size = 8, width = PAGE.width, align = 'left' } = style;
    const line = value.replace(/\s+/g, ' ');
    const natural = apply(style).widthOfString(line);
    const scale = Math.min(1, width / natural);
    if (size * scale < SMALLEST_SIZE) {
      drawParagraph(line, -11, { ...style, size: SMALLEST_SIZE, height: 18 });
      return;
    }
    doc
      .fontSize(size * scale)
      .text(line, (width - natural * scale) * ALIGNMENT[align], 0, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
  }

  return {
    /** One line on the baseline `y`. Text too long for its width is set smaller, then cut. */
    text(value: string, x: number, y: number, style: TextStyle = {}) {
      if (value) {
        doc.stamp(keyOf('line', value, style), x, y, () =>
          drawLine(value, style),
        );
      }
    },
    paragraph(value: string, x: number, y: number, style: TextStyle) {
      doc.stamp(keyOf('paragraph', value, style), x, y, () =>
        drawParagraph(value, 0, style),
      );
    },
    /** Placing accents takes most of a font's time, so plain words are spared it. */
    async loadFonts() {
      for (const weight of WEIGHTS) {
        const { font } = embedded(weight);
        const layout = font.layout.bind(font);
        font.layout = word =>
          layout(word, PLAIN.test(word) ? { mark: false, mkmk: false } : {});
        await giveWay();
      }
    },
    /** pdfkit keeps the layout of every word for good, and offers no way to limit that. */
    forgetLayouts() {
      for (const weight of WEIGHTS) {
        embedded(weight).layoutCache = Object.create(null);
      }
    },
    heightOf: (value: string, style: TextStyle) =>
      withFont(style).heightOfString(value, { width: style.width }),
    rule(x: number, y: number, width: number, color = RULE, thickness = 0.5) {
      doc.stamp(`rule ${width} ${color} ${thickness}`, x, y, () =>
        doc.moveTo(0, 0).lineTo(width, 0).lineWidth(thickness).stroke(color),
      );
    },
    band(y: number, height: number, color = TINT) {
      doc.rect(PAGE.left, y, PAGE.width, height).fill(color);
    },
  };
}

export type Pen = ReturnType<typeof penFor>;
