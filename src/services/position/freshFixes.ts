import { SECOND } from '@guard/core/time/units';

export const FIX_MAX_AGE = 30 * SECOND;

const TIMES_REMEMBERED = 16;

/**
 * Gives the function that tells a fix's age, or null if it is old or a repeat.
 * A fix may be dated by the phone, by the satellites, or by a chip that is years
 * out. The last is believed once its time is seen to keep pace with ours.
 */
export function createFixAger() {
  let seen: number[] = [];
  let stray: { sourceTime: number; now: number } | null = null;

  return (sourceTime: number, phoneNow: number, now: number): number | null => {
    if (seen.includes(sourceTime)) {
      return null;
    }
    seen = [sourceTime, ...seen].slice(0, TIMES_REMEMBERED);

    const [age] = [phoneNow - sourceTime, now - sourceTime]
      .filter(gap => Math.abs(gap) <= FIX_MAX_AGE)
      .sort((a, b) => Math.abs(a) - Math.abs(b));
    if (age !== undefined) {
      return Math.max(0, age);
    }

    const before = stray;
    stray = { sourceTime, now };
    if (!before) {
      return null;
    }
    const advanced = sourceTime - before.sourceTime;
    const elapsed = now - before.now;
    // A backlog handed over in one burst advances while no time elapses.
    const keepsPace =
      advanced > 0 &&
      Math.abs(advanced - elapsed) <= Math.min(FIX_MAX_AGE, advanced / 2);
    return keepsPace ? 0 : null;
  };
}
