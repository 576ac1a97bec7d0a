import { SECOND } from '@guard/core/time/units';
import type { Outside } from './shiftTrack';

/** What a run outside is costing at `now`, for the banner and the notification alike. */
export function outsideCost(
  shift: { startAt: number; endAt: number },
  outside: Outside,
  now: number,
) {
  const { returnBy } = outside;
  if (now < shift.startAt || now >= shift.endAt) {
    return { kind: now < shift.startAt ? 'early' : 'over' } as const;
  }
  if (outside.awaitsFix) {
    // An unknown ping uses none of the grace time.
    const inBreach = outside.isNear ? 'nearlyBack' : 'untilFix';
    return { kind: returnBy === null ? inBreach : 'nothing' } as const;
  }
  if (returnBy === null) {
    return { kind: 'deducting' } as const;
  }
  const seconds = Math.max(0, Math.round((returnBy - now) / SECOND));
  return { kind: 'grace', seconds } as const;
}
