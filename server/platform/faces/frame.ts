import type { Picture } from './picture';

export interface Point {
  x: number;
  y: number;
}

/** A square of `side` by `side` pixels, laid on a picture at any size and tilt. */
export interface Frame {
  side: number;
  /** Where its first pixel lies. */
  origin: Point;
  /** From one of its pixels to the next in the row. */
  step: Point;
}

export const meanPoint = (points: Point[]): Point => ({
  x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
  y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
});

export const toPicture = ({ origin, step }: Frame, { x, y }: Point): Point => ({
  x: origin.x + step.x * x - step.y * y,
  y: origin.y + step.y * x + step.x * y,
});

function pinned(side: number, step: Point, inFrame: Point, origin: Point) {
  const back = { x: -inFrame.x, y: -inFrame.y };
  return { side, step, origin: toPicture({ side, step, origin }, back) };
}

export function frameAround(
  side: number,
  center: Point,
  width: number,
  tilt = 0,
): Frame {
  const scale = width / side;
  const step = { x: scale * Math.cos(tilt), y: scale * Math.sin(tilt) };
  return pinned(side, step, { x: side / 2, y: side / 2 }, center);
}

/** The frame in which the points `found` lie closest to those `wanted`, by least squares. */
export function frameFitting(
  side: number,
  wanted: Point[],
  found: Point[],
): Frame {
  const [wantedMean, foundMean] = [meanPoint(wanted), meanPoint(found)];
  let [along, across, spread] = [0, 0, 0];
  wanted.forEach((point, index) => {
    const [x, y] = [point.x - wantedMean.x, point.y - wantedMean.y];
    const there = found[index]!;
    along += x * there.x + y * there.y;
    across += x * there.y - y * there.x;
    spread += x * x + y * y;
  });
  const step = { x: along / spread, y: across / spread };
  return pinned(side, step, wantedMean, foundMean);
}

/** The frame's pixels, from `black` to 1 for white. Beyond the picture they are black. */
export function crop({ rgb, width, height }: Picture, frame: Frame, black = 0) {
  const { side, origin, step } = frame;
  const pixels = new Float32Array(side * side * 3).fill(black);
  // A sample blends two by two of the picture's pixels. A larger pixel takes several.
  const split = Math.ceil(Math.hypot(step.x, step.y) / 2);
  const weight = (1 - black) / (255 * split * split);
  for (let sample = 0; sample < split * split; sample++) {
    const offsetX = ((sample % split) + 0.5) / split - 0.5;
    const offsetY = (Math.floor(sample / split) + 0.5) / split - 0.5;
    for (let row = 0, to = 0; row < side; row++) {
      let x = origin.x + step.x * offsetX - step.y * (row + offsetY);
      let y = origin.y + step.y * offsetX + step.x * (row + offsetY);
      for (const end = to + side * 3; to < end; to += 3) {
        if (x >= 0 && y >= 0 && x < width - 1 && y < height - 1) {
          const left = Math.trunc(x);
          const top = Math.trunc(y);
          for (let color = 0; color < 3; color++) {
            const above = (top * width + left) * 3 + color;
            const below = above + width * 3;
            const upper = between(rgb[above]!, rgb[above + 3]!, x - left);
            const lower = between(rgb[below]!, rgb[below + 3]!, x - left);
            pixels[to + color]! += weight * between(upper, lower, y - top);
          }
        }
        x += step.x;
        y += step.y;
      }
    }
  }
  return pixels;
}

const between = (from: number, to: number, share: number) =>
  from + (to - from) * share;
