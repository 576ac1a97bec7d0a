import type { LatLng } from './aor';

export const POLYGON_MIN_VERTICES = 3;
export const POLYGON_MAX_VERTICES = 50;

export type PolygonFault = 'too_few' | 'too_many' | 'no_area' | 'crosses';

/** Each vertex with the next, and the last with the first. */
export const edgesOf = <Vertex>(ring: readonly Vertex[]) =>
  ring.map((from, index): [Vertex, Vertex] => [
    from,
    ring[(index + 1) % ring.length] ?? from,
  ]);

/** Drops a vertex given twice in a row, and the first given again at the end. */
export const withoutRepeats = (polygon: readonly LatLng[]): LatLng[] =>
  edgesOf(polygon)
    .filter(([from, to]) => from.lat !== to.lat || from.lng !== to.lng)
    .map(([from]) => from);

interface ExactPoint {
  x: bigint;
  y: bigint;
}

function decimalOf(value: number) {
  const [mantissa = '', exponent = ''] = value.toExponential().split('e');
  const [whole = '', fraction = ''] = mantissa.split('.');
  return { digits: whole + fraction, places: fraction.length - +exponent };
}

/**
 * The decimals as they were written, scaled to whole numbers. In binary,
 * 14.1, 14.2 and 14.3 are not evenly spaced, and a line would have an area.
 */
function toExact(polygon: readonly LatLng[]): ExactPoint[] {
  const places = Math.max(
    ...polygon.flatMap(({ lat, lng }) =>
      [lat, lng].map(value => decimalOf(value).places),
    ),
  );
  const scaled = (value: number) => {
    const decimal = decimalOf(value);
    return BigInt(decimal.digits + '0'.repeat(places - decimal.places));
  };
  return polygon.map(({ lat, lng }) => ({ x: scaled(lng), y: scaled(lat) }));
}

type Edge = [ExactPoint, ExactPoint];

/** 1 left of the edge, -1 right of it, 0 in line with it. */
function sideOf([from, to]: Edge, point: ExactPoint) {
  const left = (to.x - from.x) * (point.y - from.y);
  const right = (to.y - from.y) * (point.x - from.x);
  return Number(left > right) - Number(left < right);
}

function liesOn(edge: Edge, point: ExactPoint) {
  const [from, to] = edge;
  return (
    sideOf(edge, point) === 0 &&
    (from.x - point.x) * (to.x - point.x) <= 0 &&
    (from.y - point.y) * (to.y - point.y) <= 0
  );
}

const straddles = (edge: Edge, [from, to]: Edge) =>
  sideOf(edge, from) * sideOf(edge, to) < 0;

/** What is wrong with a polygon whose repeats have been dropped, or null. */
export function polygonFault(polygon: readonly LatLng[]): PolygonFault | null {
  if (polygon.length < POLYGON_MIN_VERTICES) {
    return 'too_few';
  }
  if (polygon.length > POLYGON_MAX_VERTICES) {
    return 'too_many';
  }
  const points = toExact(polygon);
  const edges = edgesOf(points);
  if (edges.every(edge => points.every(point => sideOf(edge, point) === 0))) {
    return 'no_area';
  }
  const meets = (edge: Edge) =>
    points.some(point => !edge.includes(point) && liesOn(edge, point)) ||
    edges.some(other => straddles(edge, other) && straddles(other, edge));
  return edges.some(meets) ? 'crosses' : null;
}
