import type { LatLng } from './aor';

/** Metres east and north on the ground. */
export interface Offset {
  eastM: number;
  northM: number;
}

const EQUATOR_RADIUS_M = 6_378_137;
const FLATTENING = 1 / 298.257223563;
const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);
const RADIANS = Math.PI / 180;

/** Ground length of one degree at a latitude, on the WGS84 ellipsoid. */
export function metresPerDegree(lat: number): Offset {
  const sine = Math.sin(lat * RADIANS);
  const squeeze = 1 - ECCENTRICITY_SQUARED * sine * sine;
  const degreeM = (RADIANS * EQUATOR_RADIUS_M) / Math.sqrt(squeeze);
  return {
    eastM: degreeM * Math.cos(lat * RADIANS),
    northM: (degreeM * (1 - ECCENTRICITY_SQUARED)) / squeeze,
  };
}

const wrapLongitude = (lng: number) => lng - 360 * Math.round(lng / 360);

/** Where `to` lies from `from`, on a plane that touches the ellipsoid between them. */
export function offsetBetween(from: LatLng, to: LatLng): Offset {
  const degree = metresPerDegree((from.lat + to.lat) / 2);
  return {
    eastM: wrapLongitude(to.lng - from.lng) * degree.eastM,
    northM: (to.lat - from.lat) * degree.northM,
  };
}

/** The inverse of `offsetBetween`. */
export function offsetBy(
  origin: LatLng,
  eastM: number,
  northM: number,
): LatLng {
  const roughLat = origin.lat + northM / metresPerDegree(origin.lat).northM;
  const degree = metresPerDegree((origin.lat + roughLat) / 2);
  return {
    lat: origin.lat + northM / degree.northM,
    lng: wrapLongitude(origin.lng + eastM / degree.eastM),
  };
}

/** True to a millimetre over the size of an AOR, where a sphere is off by metres. */
export function distanceM(from: LatLng, to: LatLng) {
  const { eastM, northM } = offsetBetween(from, to);
  return Math.hypot(eastM, northM);
}

/** Degrees clockwise from north, 0 to 360. */
export function bearingDeg(from: LatLng, to: LatLng) {
  const { eastM, northM } = offsetBetween(from, to);
  return (Math.atan2(eastM, northM) / RADIANS + 360) % 360;
}

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
type CompassPoint = (typeof COMPASS_POINTS)[number];

export const compassPointOf = (bearing: number): CompassPoint =>
  COMPASS_POINTS[Math.round(bearing / 45)] ?? 'N';
