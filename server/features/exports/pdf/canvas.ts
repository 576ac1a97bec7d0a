import { A4 } from './longDocument';
import { rounded, type Typeface } from './typeface';

/** Red, green and blue, as PDF's operators take them. */
export type Color = `${number} ${number} ${number}`;

export function rgb(hex: string): Color {
  const part = (at: number) =>
    rounded(parseInt(hex.slice(at, at + 2), 16) / 255);
  return `${part(1)} ${part(3)} ${part(5)}`;
}

export interface Lettering {
  face: Typeface;
  size: number;
  color: Color;
}

/** The operators of one page. Points count from its top left, and text lies above shapes. */
export class Canvas {
  private shapes = '';
  private texts = '';
  private lettering: Partial<Lettering> = {};
  private x = 0;
  private y = A4.height;

  fill(x: number, y: number, width: number, height: number, color: Color) {
    const bottom = rounded(A4.height - y - height);
    this.shapes += `${color} rg ${rounded(x)} ${bottom} ${width} ${height} re f\n`;
  }

  stroke(x: number, y: number, width: number, color: Color, thickness: number) {
    const level = rounded(A4.height - y);
    this.shapes += `${color} RG ${thickness} w ${rounded(x)} ${level} m ${rounded(x + width)} ${level} l S\n`;
  }

  /** Only what differs from the text before is written, so that rows compress alike. */
  write(text: string, x: number, baseline: number, lettering: Lettering) {
    const { face, size, color } = lettering;
    if (face !== this.lettering.face || size !== this.lettering.size) {
      this.texts += `/${face.font.id} ${rounded(size)} Tf `;
    }
    if (color !== this.lettering.color) {
      this.texts += `${color} rg `;
    }
    const right = rounded(x - this.x);
    const down = rounded(baseline - this.y);
    this.texts += `${right} ${0 - down} Td${face.set(text, size).operators}\n`;
    this.lettering = lettering;
    this.x += right;
    this.y += down;
  }

  operators() {
    return `${this.shapes}BT\n${this.texts}ET`;
  }
}
