import type { Aor, Fix, LatLng, Verdict } from './aor';
import { isInAor } from './boundary';

/** 0, 0 is what a phone reports when it has no position. */
export const isNullIsland = ({ lat, lng }: LatLng) => lat === 0 && lng === 0;

/** Whether a fix says anything at all about where the phone is. */
export const hasPosition = (fix: Fix) =>
  fix.accuracyM > 0 && !isNullIsland(fix);

/** Phones report zero or less when they do not know their accuracy. */
export const isAccurateEnough = (accuracyM: number, accuracyLimitM: number) =>
  accuracyM > 0 && accuracyM <= accuracyLimitM;

export function verdictOf(fix: Fix, aor: Aor, accuracyLimitM: number): Verdict {
  if (fix.mocked) {
    return 'outside';
  }
  if (isNullIsland(fix) || !isAccurateEnough(fix.accuracyM, accuracyLimitM)) {
    return 'unknown';
  }
  return isInAor(aor, fix) ? 'inside' : 'outside';
}
