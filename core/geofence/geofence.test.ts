import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Aor, Fix, Verdict } from './aor';
import { distanceOutsideM, isInAor, wayToBoundary } from './boundary';
import { compassPointOf, distanceM, offsetBy } from './distance';
import { areaM2, boundsOf, centerOf, spanM, widthM } from './extent';
import { verdictOf } from './verdict';

const makati = { lat: 14.5547, lng: 121.0244 };
const near = (eastM: number, northM: number) => offsetBy(makati, eastM, northM);
const outline = (...corners: [number, number][]): Aor => ({
  shape: 'polygon',
  polygon: corners.map(corner => near(...corner)),
});

const circle: Aor = { shape: 'circle', center: makati, radiusM: 100 };
const lShape = outline(
  [0, 0],
  [100, 0],
  [100, 30],
  [30, 30],
  [30, 100],
  [0, 100],
);

// Geodesics computed with PROJ, from Makati, Cebu and Davao.
test.each([
  [14.5547, 121.0244, 14.5548807592, 121.0244, 20],
  [14.5547, 121.0244, 14.5727759065, 121.0244, 2000],
  [14.5547, 121.0244, 14.5546992643, 121.0429580699, 2000],
  [10.3157, 123.8854, 10.3029141394, 123.8724890875, 2000],
  [7.0731, 125.6128, 7.0550153573, 125.6128, 2000],
  [7.0731, 125.6128, 7.085887589, 125.5999987794, 2000],
])('%f, %f to %f, %f is %i m', (lat1, lng1, lat2, lng2, metres) => {
  expect(
    distanceM({ lat: lat1, lng: lng1 }, { lat: lat2, lng: lng2 }),
  ).toBeCloseTo(metres, 3);
});

test('an offset lands at its own distance, anywhere', () => {
  const metres = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(
      fc.record({
        lat: fc.double({ min: -70, max: 70, noNaN: true }),
        lng: fc.double({ min: -180, max: 180, noNaN: true }),
      }),
      metres,
      metres,
      (origin, eastM, northM) => {
        expect(distanceM(origin, offsetBy(origin, eastM, northM))).toBeCloseTo(
          Math.hypot(eastM, northM),
          3,
        );
      },
    ),
    { seed: 1 },
  );
});

test.each<[string, Fix, Verdict]>([
  ['on the boundary', { ...near(60, 80), accuracyM: 50 }, 'inside'],
  ['a centimetre beyond it', { ...near(0, 100.01), accuracyM: 50 }, 'outside'],
  ['worse than the limit', { ...near(2000, 0), accuracyM: 50.1 }, 'unknown'],
  ['of accuracy zero', { ...makati, accuracyM: 0 }, 'unknown'],
  ['of negative accuracy', { ...makati, accuracyM: -1 }, 'unknown'],
  [
    'mocked at the centre',
    { ...makati, accuracyM: 5, mocked: true },
    'outside',
  ],
  [
    'mocked and inaccurate',
    { ...makati, accuracyM: 900, mocked: true },
    'outside',
  ],
])('a fix %s', (_name, fix, verdict) => {
  expect(verdictOf(fix, circle, 50)).toBe(verdict);
});

test('a polygon holds its corners and slanted edges, but not its notch', () => {
  const triangle: Aor = {
    shape: 'polygon',
    polygon: [
      { lat: 14.551, lng: 121.021 },
      { lat: 14.553, lng: 121.023 },
      { lat: 14.551, lng: 121.023 },
    ],
  };
  for (const corner of triangle.polygon) {
    expect(isInAor(triangle, corner)).toBe(true);
  }
  for (let step = 1; step < 20; step++) {
    const onEdge = { lat: (145510 + step) / 1e4, lng: (1210210 + step) / 1e4 };
    expect(isInAor(triangle, onEdge)).toBe(true);
    expect(isInAor(triangle, offsetBy(onEdge, 0, 0.01))).toBe(false);
  }
  expect(isInAor(lShape, near(15, 30))).toBe(true);
  expect(isInAor(lShape, near(50, 50))).toBe(false);
});

test.each<[Aor, number, number, number, string]>([
  [circle, 400, 0, 300, 'W'],
  [circle, 0, -130, 30, 'N'],
  [lShape, 80, 50, 20, 'S'],
  [lShape, -30, -40, 50, 'NE'],
])(
  'the way back is told in metres and by compass (%#)',
  (aor, east, north, metres, point) => {
    const way = wayToBoundary(aor, near(east, north));
    expect(way.distanceM).toBeCloseTo(metres, 2);
    expect(distanceOutsideM(aor, near(east, north))).toBeCloseTo(metres, 2);
    expect(compassPointOf(way.bearingDeg)).toBe(point);
  },
);

test("an AOR's centre is inside it, and its width is its narrowest", () => {
  expect(isInAor(lShape, centerOf(lShape))).toBe(true);
  expect(widthM(outline([0, 0], [80, 60], [68, 76], [-12, 16]))).toBeCloseTo(
    20,
    2,
  );
  expect(widthM(circle)).toBe(200);
  expect(boundsOf(circle).north).toBeCloseTo(near(0, 100).lat, 8);
});

test('an AOR has a span and an area, whichever way it is wound', () => {
  expect(spanM(circle)).toBe(200);
  expect(areaM2(circle)).toBeCloseTo(31_416, 0);
  expect(spanM(lShape)).toBeCloseTo(141.4, 1);
  expect(areaM2(lShape)).toBeCloseTo(5100, 0);
  expect(areaM2(outline([0, 0], [0, 30], [40, 0]))).toBeCloseTo(600, 0);
});
