import { join } from 'node:path';
import { Canvas, type Color, rgb } from '../pdf/canvas';
import { fontAt } from '../pdf/fonts';
import type { LongDocument } from '../pdf/longDocument';
import { PLAIN } from '../pdf/typeface';

export const INK = rgb('#111111');
export const MUTED = rgb('#5F5F5F');
export const RULE = rgb('#CFCFCF');
export const TINT = rgb('#F3F5F3');
export const GREEN = rgb('#23752A');
export const AMBER = rgb('#8A5A00');
export const WHITE = rgb('#FFFFFF');

/** A4, in points. */
export const PAGE = { left: 36, right: 559, width: 523, bottom: 806 };

type Weight = 'Regular' | 'Medium' | 'Bold';

export interface TextStyle {
  size?: number;
  weight?: Weight;
  color?: Color;
  width?: number;
  /** Where a paragraph is cut. */
  height?: number;
  align?: 'left' | 'right';
}

const SMALLEST_SIZE = 6;

/** The few strokes that the form is drawn with. */
export async function penFor(doc: LongDocument, fontsDir: string) {
  const embed = async (weight: Weight) =>
    doc.embed(await fontAt(join(fontsDir, `NotoSans-${weight}.ttf`)));
  const faces = {
    Regular: await embed('Regular'),
    Medium: await embed('Medium'),
    Bold: await embed('Bold'),
  };
  let canvas = new Canvas();

  const completed = ({
    weight = 'Regular',
    size = 8,
    color = INK,
    width = PAGE.width,
    height = Infinity,
  }: TextStyle) => ({ face: faces[weight], size, color, width, height });

  function setParagraph(value: string, style: TextStyle) {
    const { face, size, color, width, height } = completed(style);
    const isOneLine =
      PLAIN.test(value) && face.set(value, size).ems * size <= width;
    return {
      lines: isOneLine
        ? [value]
        : doc.linesOf(value.replaceAll('\t', ' '), face, {
            size,
            width,
            height,
          }),
      lineHeight: face.font.lineHeight(size, true),
      lettering: { face, size, color },
    };
  }

  function paragraph(value: string, x: number, top: number, style: TextStyle) {
    const { lines, lineHeight, lettering } = setParagraph(value, style);
    const { face, size } = lettering;
    const first = top + (face.font.ascender * size) / 1000;
    lines.forEach((line, index) =>
      canvas.write(line, x, first + index * lineHeight, lettering),
    );
  }

  /** One line on the baseline `y`. Text too long for its width is set smaller, then cut. */
  function text(value: string, x: number, y: number, style: TextStyle = {}) {
    if (!value) {
      return;
    }
    const { face, size, color, width } = completed(style);
    const line = value.replace(/\s{2,}|[^\S ]/g, ' ');
    const natural = face.set(line, size).ems * size;
    const fitted = size * Math.min(1, width / natural);
    if (fitted < SMALLEST_SIZE) {
      paragraph(line, x, y - 11, { ...style, size: SMALLEST_SIZE, height: 18 });
      return;
    }
    const indent = style.align === 'right' ? Math.max(0, width - natural) : 0;
    const lettering = { face, size: fitted, color };
    canvas.write(line, x + indent, y, lettering);
  }

  return {
    text,
    paragraph,
    heightOf(value: string, style: TextStyle) {
      const { lines, lineHeight } = setParagraph(value, style);
      return lines.length * lineHeight;
    },
    rule(x: number, y: number, width: number, color = RULE, thickness = 0.5) {
      canvas.stroke(x, y, width, color, thickness);
    },
    band(y: number, height: number, color = TINT) {
      canvas.fill(PAGE.left, y, PAGE.width, height, color);
    },
    endPage() {
      doc.writePage(canvas.operators());
      canvas = new Canvas();
    },
  };
}

export type Pen = Awaited<ReturnType<typeof penFor>>;
