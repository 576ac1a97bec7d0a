const numbersIn = (corner: string) => corner.split(/[\s,]+/).filter(Boolean);

const kmlCorners = (text: string) =>
  text
    .trim()
    .replace(/,[ \t]+/g, ',')
    .split(/\s+/);

/** GeoJSON, WKT and KML: where each has its numbers, and how it parts their corners. */
const FORMATS: [RegExp, (numbers: string) => string[]][] = [
  [/"coordinates"\s*:([-\d\s.,[\]]+)/gi, text => text.split(/[[\]]/)],
  [
    /\b(?:(?:multi)?polygon|point)(?: ?z)?(?=\s*\()([-\d\s.,()]+)/gi,
    text => text.split(/[(),]/),
  ],
  [/<coordinates>([^<]*)/gi, kmlCorners],
];

const SECOND_RING = /\]\s*\]\s*,\s*\[|\)\s*,\s*\(/;

const withoutHeights = (corners: string[]) =>
  corners
    .map(numbersIn)
    .map(numbers => (numbers.length === 3 ? numbers.slice(0, 2) : numbers))
    .map(numbers => numbers.join(' '))
    .join('\n');

/** Each outline or point that the text holds in one of those formats, as pairs of numbers. */
export const shapesIn = (text: string) =>
  FORMATS.flatMap(([pattern, cornersOf]) =>
    [...text.matchAll(pattern)]
      .flatMap(([, numbers = '']) => numbers.split(SECOND_RING))
      .map(ring => withoutHeights(cornersOf(ring))),
  );

const WITH_HEIGHT = /^-?\d+\.\d+,-?\d+\.\d+,-?\d+(?:\.\d+)?$/;

/** KML's corners without its tags lose their heights. Any other text stays as it is. */
export function dropBareHeights(text: string) {
  const corners = kmlCorners(text);
  const [first = 0, , third = 0] = numbersIn(corners[0] ?? '').map(Number);
  // Three numbers alone could be a list that was cut short.
  const mayBeCut = corners.length === 1 && Math.abs(third - first) < 0.1;
  return !mayBeCut && corners.every(corner => WITH_HEIGHT.test(corner))
    ? withoutHeights(corners)
    : text;
}
