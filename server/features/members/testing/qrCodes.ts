import { inflateSync } from 'node:zlib';
import jsQR from 'jsqr';

const PIXELS_PER_MODULE = 3;
const SIDE = 80 * PIXELS_PER_MODULE;

function scan(drawing: string) {
  const rgba = new Uint8ClampedArray(SIDE * SIDE * 4).fill(255);
  for (const rectangle of drawing.trim().split('\n')) {
    const [x, y, width, height] = rectangle
      .split(' ')
      .map(each => Number(each) * PIXELS_PER_MODULE);
    for (let line = y; line < y + height; line++) {
      rgba.fill(0, (line * SIDE + x) * 4, (line * SIDE + x + width) * 4);
    }
  }
  return jsQR(rgba, SIDE, SIDE)!.data;
}

/** Paints each run of unit-high rectangles in a PDF, and reads it as a scanner would. */
export const qrCodesIn = (pdf: Buffer) =>
  [
    ...pdf
      .toString('latin1')
      .matchAll(/FlateDecode[^>]*>>\nstream\n(.*?)\nendstream/gs),
  ]
    .map(([, stream]) => inflateSync(Buffer.from(stream, 'latin1')).toString())
    .flatMap(content => content.match(/^(\d+ \d+ \d+ 1 re\n)+/gm) ?? [])
    .map(scan);
