import { expect, test } from 'vitest';
import { aorSchema, POLYGON_MESSAGES } from './aor';

/** Corners as "x,y" on a grid of a ten-thousandth of a degree. */
const drawn = (corners: string) =>
  corners.split(' ').map(corner => {
    const [x = 0, y = 0] = corner.split(',').map(Number);
    return { lat: (145501 + y) / 1e4, lng: (1210207 + x) / 1e4 };
  });

const check = (polygon: unknown) =>
  aorSchema.safeParse({ shape: 'polygon', polygon });

const ring = (corners: number) =>
  Array.from({ length: corners }, (_, index) => ({
    lat: 14.55 + Math.sin((2 * Math.PI * index) / corners) / 1000,
    lng: 121.02 + Math.cos((2 * Math.PI * index) / corners) / 1000,
  }));

test.each([
  ['anticlockwise', '0,0 4,0 4,4 0,4', 4],
  ['clockwise', '0,4 4,4 4,0 0,0', 4],
  ['closed by its first corner', '0,0 4,0 4,4 0,0', 3],
  ['with a corner tapped twice', '0,0 4,0 4,0 4,4', 3],
  ['with a corner in mid-edge', '0,0 2,0 4,0 4,4', 4],
  ['that misses itself by a hair', '0,0 4,0 4,4 2,0.00001 0,4', 5],
])('a polygon %s is taken', (_name, corners, count) => {
  expect(check(drawn(corners)).data).toHaveProperty('polygon.length', count);
});

test.each([
  ['that crosses itself', '0,0 4,4 4,0 0,4', 'crosses'],
  ['whose corner touches a slanted edge', '0,0 6,6 6,9 3,3 0,9', 'crosses'],
  ['that returns to a corner', '0,0 2,2 4,0 4,4 2,2 0,4', 'crosses'],
  ['that doubles back', '0,0 4,0 2,0 2,4', 'crosses'],
  ['along one line', '0,0 1,2 3,6', 'no_area'],
  ['of two corners and repeats', '0,0 4,4 4,4 0,0', 'too_few'],
] as const)('a polygon %s is refused', (_name, corners, fault) => {
  expect(check(drawn(corners)).error?.issues).toMatchObject([
    { path: ['polygon'], message: POLYGON_MESSAGES[fault] },
  ]);
});

test('corners are counted after repeats are dropped', () => {
  expect(check([...ring(50), ring(50)[0]]).success).toBe(true);
  expect(check(ring(51)).error?.issues[0]?.message).toBe(
    POLYGON_MESSAGES.too_many,
  );
});

test.each([
  [19, false],
  [20, true],
  [2000, true],
  [2001, false],
  [50.5, false],
])('a radius of %f m is taken: %s', (radiusM, taken) => {
  const center = { lat: 14.55, lng: 121.02 };
  expect(
    aorSchema.safeParse({ shape: 'circle', center, radiusM }).success,
  ).toBe(taken);
});
