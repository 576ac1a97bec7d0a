import type { Aor, Fix, Verdict } from './aor';
import { isInAor } from './boundary';

/** Phones report zero or less when they do not know their accuracy. */
export const isAccurateEnough = (accuracyM: number, accuracyLimitM: number) =>
  accuracyM > 0 && accuracyM <= accuracyLimitM;

export function verdictOf(fix: Fix, aor: Aor, accuracyLimitM: number): Verdict {
  if (fix.mocked) {
    return 'outside';
  }
  if (!isAccurateEnough(fix.accuracyM, accuracyLimitM)) {
    return 'unknown';
  }
  return isInAor(aor, fix) ? 'inside' : 'outside';
}
