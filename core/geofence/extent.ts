import type { Aor, LatLng } from './aor';
import { distanceM, offsetBetween, offsetBy, type Offset } from './distance';
import { edgesOf } from './polygon';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** The box around one or more points. */
export function boundsAround(points: readonly LatLng[]): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lng } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

export const boundsOf = (aor: Aor): Bounds =>
  boundsAround(
    aor.shape === 'polygon'
      ? aor.polygon
      : [
          offsetBy(aor.center, -aor.radiusM, -aor.radiusM),
          offsetBy(aor.center, aor.radiusM, aor.radiusM),
        ],
  );

/**
 * A point well inside the AOR. The middle of an L-shaped building's box is out
 * in the street, so this is the middle of its widest span at half height.
 */
export function centerOf(aor: Aor): LatLng {
  if (aor.shape === 'circle') {
    return aor.center;
  }
  const { south, west, north } = boundsOf(aor);
  const half = (south + north) / 2;
  // Halfway between two vertices' latitudes, the line cannot run along an edge.
  const lats = aor.polygon.map(vertex => vertex.lat);
  const below = Math.max(...lats.filter(other => other <= half));
  const above = Math.min(north, ...lats.filter(other => other > half));
  const lat = (below + above) / 2;
  const crossings = edgesOf(aor.polygon)
    .filter(([from, to]) => from.lat > lat !== to.lat > lat)
    .map(
      ([from, to]) =>
        from.lng +
        ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng),
    )
    .sort((a, b) => a - b);
  let widest = { from: west, to: west };
  for (let index = 0; index < crossings.length; index += 2) {
    const [from = west, to = west] = crossings.slice(index, index + 2);
    if (to - from > widest.to - widest.from) {
      widest = { from, to };
    }
  }
  return { lat, lng: (widest.from + widest.to) / 2 };
}

const across = (from: Offset, to: Offset, point: Offset) =>
  ((to.eastM - from.eastM) * (point.northM - from.northM) -
    (to.northM - from.northM) * (point.eastM - from.eastM)) /
  (Math.hypot(to.eastM - from.eastM, to.northM - from.northM) || NaN);

/** The narrowest strip that holds the AOR. GPS drift breaches a narrow one. */
export function widthM(aor: Aor) {
  if (aor.shape === 'circle') {
    return 2 * aor.radiusM;
  }
  const center = centerOf(aor);
  const points = aor.polygon.map(vertex => offsetBetween(center, vertex));
  // The narrowest strip lies along a line through two of the vertices.
  const strips = points
    .flatMap((from, index) =>
      points.slice(index + 1).map(to => {
        const sides = points.map(point => across(from, to, point));
        return Math.max(...sides) - Math.min(...sides);
      }),
    )
    .filter(Number.isFinite);
  return strips.length > 0 ? Math.min(...strips) : 0;
}

/** The distance between the two points of the AOR that are furthest apart. */
export const spanM = (aor: Aor) =>
  aor.shape === 'circle'
    ? 2 * aor.radiusM
    : aor.polygon.reduce(
        (longest, from) =>
          Math.max(longest, ...aor.polygon.map(to => distanceM(from, to))),
        0,
      );

export function areaM2(aor: Aor) {
  if (aor.shape === 'circle') {
    return Math.PI * aor.radiusM ** 2;
  }
  const center = centerOf(aor);
  let doubled = 0;
  for (const [start, end] of edgesOf(aor.polygon)) {
    const from = offsetBetween(center, start);
    const to = offsetBetween(center, end);
    doubled += from.eastM * to.northM - to.eastM * from.northM;
  }
  return Math.abs(doubled) / 2;
}
