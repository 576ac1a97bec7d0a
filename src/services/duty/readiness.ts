import type { Aor } from '@guard/core/geofence/aor';
import { isInAor, wayToBoundary } from '@guard/core/geofence/boundary';
import { hasPosition, isAccurateEnough } from '@guard/core/geofence/verdict';
import { FIX_MAX_AGE } from '../position/freshFixes';
import type { Position } from '../position/position';

export type Readiness =
  | { kind: 'finding'; trouble: Position['trouble'] }
  | { kind: 'weak'; accuracyM: number; neededM: number }
  | { kind: 'outside'; distanceM: number; bearingDeg: number }
  | { kind: 'ready' };

/** By position alone: a mocked fix is let through, so that the server hears of it. */
export function readinessAt(
  aor: Aor,
  accuracyLimitM: number,
  { fix, trouble }: Position,
  now: number,
): Readiness {
  if (!fix || !hasPosition(fix) || Math.abs(now - fix.at) > FIX_MAX_AGE) {
    return { kind: 'finding', trouble };
  }
  if (!isAccurateEnough(fix.accuracyM, accuracyLimitM)) {
    return { kind: 'weak', accuracyM: fix.accuracyM, neededM: accuracyLimitM };
  }
  return isInAor(aor, fix)
    ? { kind: 'ready' }
    : { kind: 'outside', ...wayToBoundary(aor, fix) };
}
