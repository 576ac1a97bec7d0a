import { hasPosition } from '@guard/core/geofence/verdict';
import { MINUTE, SECOND } from '@guard/core/time/units';
import type { TimedFix } from '../position/position';

const OUTSIDE_INTERVAL = 15 * SECOND;
/** A ping keeps its fix's own time, so an older fix could stretch a gap to silence. */
const CANDIDATE_MAX_AGE = MINUTE;
/** A ping this late leaves the next one's time alone, so that they do not drift. */
const ON_TIME = 10 * SECOND;

/** Outside when the last ping was not, or inside during a run. */
export type Crossing = 'left' | 'returned' | null;

/** A mocked fix is always worth telling; otherwise the more accurate the better. */
const errorOf = (fix: TimedFix) =>
  fix.mocked ? 0 : hasPosition(fix) ? fix.accuracyM : Number.MAX_VALUE;

/** Chooses which fixes become pings. It keeps no timer: fixes and ticks drive it. */
export class PingSchedule {
  private candidates: TimedFix[] = [];
  private leftAt = -Infinity;

  constructor(private pingedAt: number) {}

  /** Returns the fix when it must be sent at once. */
  offer(fix: TimedFix, crossing: Crossing, now: number): TimedFix | null {
    if (!crossing) {
      this.candidates = [...this.fresh(now), fix];
      return null;
    }
    if (crossing === 'left') {
      // A guard on the boundary crosses it with every other fix.
      if (Math.abs(now - this.leftAt) < OUTSIDE_INTERVAL) {
        return null;
      }
      this.leftAt = now;
    }
    this.restartAt(now);
    return fix;
  }

  /** The best fresh fix since the last ping, once the next is due. */
  due(now: number, intervalMs: number, outside: boolean): TimedFix | null {
    const wait = outside ? Math.min(intervalMs, OUTSIDE_INTERVAL) : intervalMs;
    const late = now - this.pingedAt - wait;
    const clockWentBack = now < this.pingedAt - ON_TIME;
    if (late < 0 && !clockWentBack) {
      return null;
    }
    const best = this.fresh(now).reduce<TimedFix | null>(
      (chosen, fix) =>
        chosen && errorOf(chosen) < errorOf(fix) ? chosen : fix,
      null,
    );
    if (best) {
      this.restartAt(late >= 0 && late < ON_TIME ? now - late : now);
    }
    return best;
  }

  private fresh(now: number) {
    return this.candidates.filter(
      ({ at }) => at <= now && now - at <= CANDIDATE_MAX_AGE,
    );
  }

  private restartAt(instant: number) {
    this.pingedAt = instant;
    this.candidates = [];
  }
}
