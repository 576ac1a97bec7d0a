import { encode } from 'uqr';
import type { Pen } from './pen';

/** The blank margin that the standard asks for, in modules. It is part of `size`. */
const QUIET_ZONE = 4;

export function drawQrCode(
  pen: Pen,
  text: string,
  x: number,
  y: number,
  size: number,
) {
  const { data: rows } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  pen.figure(canvas => {
    canvas.translate(x, y).scale(size / rows.length);
    rows.forEach((row, top) => {
      let start = row.indexOf(true);
      while (start >= 0) {
        const end = row.indexOf(false, start);
        canvas.rect(start, top, end - start, 1);
        start = row.indexOf(true, end);
      }
    });
    canvas.fill('black');
  });
}
