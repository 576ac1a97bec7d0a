import type { Aor, LatLng } from './aor';
import { bearingDeg, distanceM, metresPerDegree } from './distance';
import { edgesOf } from './polygon';

/** A point written on the boundary can land a hair outside it in binary. */
const ON_BOUNDARY_M = 0.001;

interface WayToBoundary {
  distanceM: number;
  /** The way to walk, in degrees clockwise from north. */
  bearingDeg: number;
}

function nearestOnOutline(polygon: LatLng[], point: LatLng): LatLng {
  const { eastM, northM } = metresPerDegree(point.lat);
  let nearest = point;
  let leastSquared = Infinity;
  for (const [from, to] of edgesOf(polygon)) {
    const x = (from.lng - point.lng) * eastM;
    const y = (from.lat - point.lat) * northM;
    const dx = (to.lng - from.lng) * eastM;
    const dy = (to.lat - from.lat) * northM;
    const foot = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
    const along = Math.min(1, Math.max(0, foot));
    const squared = (x + along * dx) ** 2 + (y + along * dy) ** 2;
    if (squared < leastSquared) {
      leastSquared = squared;
      nearest = {
        lat: from.lat + along * (to.lat - from.lat),
        lng: from.lng + along * (to.lng - from.lng),
      };
    }
  }
  return nearest;
}

function encloses(polygon: LatLng[], { lat, lng }: LatLng) {
  let inside = false;
  for (const [from, to] of edgesOf(polygon)) {
    if (from.lat > lat !== to.lat > lat) {
      const along = (lat - from.lat) / (to.lat - from.lat);
      if (lng < from.lng + along * (to.lng - from.lng)) {
        inside = !inside;
      }
    }
  }
  return inside;
}

/** The nearest point of the boundary, from either side of it. */
export function wayToBoundary(aor: Aor, point: LatLng): WayToBoundary {
  if (aor.shape === 'polygon') {
    const nearest = nearestOnOutline(aor.polygon, point);
    return {
      distanceM: distanceM(point, nearest),
      bearingDeg: bearingDeg(point, nearest),
    };
  }
  const beyondM = distanceM(point, aor.center) - aor.radiusM;
  return {
    distanceM: Math.abs(beyondM),
    bearingDeg:
      beyondM > 0
        ? bearingDeg(point, aor.center)
        : bearingDeg(aor.center, point),
  };
}

/** Zero in the AOR or on its boundary. */
export function distanceOutsideM(aor: Aor, point: LatLng) {
  let beyondM = 0;
  if (aor.shape === 'circle') {
    beyondM = distanceM(point, aor.center) - aor.radiusM;
  } else if (!encloses(aor.polygon, point)) {
    beyondM = distanceM(point, nearestOnOutline(aor.polygon, point));
  }
  return beyondM > ON_BOUNDARY_M ? beyondM : 0;
}

export const isInAor = (aor: Aor, point: LatLng) =>
  distanceOutsideM(aor, point) === 0;
