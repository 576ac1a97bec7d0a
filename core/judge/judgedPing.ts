import type { Aor, Fix, LatLng, Verdict } from '../geofence/aor';
import { distanceOutsideM } from '../geofence/boundary';
import { isNullIsland, verdictOf } from '../geofence/verdict';
import { NEAR_M } from './limits';

/** What the judge needs to know of a ping. */
export interface JudgedPing {
  at: number;
  verdict: Verdict;
  mocked?: boolean;
  accuracyM?: number;
  /** Metres beyond the AOR: 0 within it, and null at 0, 0. */
  outsideM?: number | null;
}

export type Proximity = 'near' | 'far' | null;

/** What an unknown ping still tells. Null for one that tells nothing, and for any other. */
export function proximityOf({
  verdict,
  accuracyM = 0,
  outsideM = null,
}: Omit<JudgedPing, 'at'>): Proximity {
  if (verdict !== 'unknown' || outsideM === null || accuracyM <= 0) {
    return null;
  }
  if (outsideM > 2 * accuracyM) {
    return 'far';
  }
  return outsideM <= NEAR_M ? 'near' : null;
}

/** A ping's `outsideM`, to a tenth of a metre. */
export const measureOutside = (aor: Aor, position: LatLng) =>
  isNullIsland(position)
    ? null
    : Math.round(distanceOutsideM(aor, position) * 10) / 10;

/** Takes the AOR and accuracy limit in force at the fix's own time. */
export function judgePing(
  fix: Fix & { at: number },
  aor: Aor,
  accuracyLimitM: number,
): Required<JudgedPing> {
  const verdict = verdictOf(fix, aor, accuracyLimitM);
  return {
    at: fix.at,
    verdict,
    mocked: fix.mocked ?? false,
    accuracyM: fix.accuracyM,
    outsideM: verdict === 'inside' ? 0 : measureOutside(aor, fix),
  };
}
