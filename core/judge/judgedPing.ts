import type { Aor, Fix, Verdict } from '../geofence/aor';
import { distanceOutsideM } from '../geofence/boundary';
import { verdictOf } from '../geofence/verdict';

/** What the judge needs to know of a ping. */
export interface JudgedPing {
  at: number;
  verdict: Verdict;
  mocked?: boolean;
  /** Outside by more than its own accuracy, so not explained by GPS error. */
  clearlyOutside?: boolean;
}

/** Takes the AOR and accuracy limit in force at the fix's own time. */
export function judgePing(
  fix: Fix & { at: number },
  aor: Aor,
  accuracyLimitM: number,
): Required<JudgedPing> {
  const verdict = verdictOf(fix, aor, accuracyLimitM);
  const mocked = fix.mocked ?? false;
  return {
    at: fix.at,
    verdict,
    mocked,
    clearlyOutside:
      verdict === 'outside' &&
      (mocked || distanceOutsideM(aor, fix) > fix.accuracyM),
  };
}
