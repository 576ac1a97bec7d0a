import { PROMPT_UPLOAD_MS, SILENCE_MS } from './limits';

/** A ping, or with `receivedAt` a clock event. */
interface Stamp {
  at: number;
  clockUnverified: boolean | number;
  receivedAt?: number;
}

/** The server's own clock confirms an event that reached it at once. */
const isTrusted = ({ at, clockUnverified, receivedAt = Infinity }: Stamp) =>
  !clockUnverified || receivedAt - at <= PROMPT_UPLOAD_MS;

/**
 * Whether the trail joins every doubtful time to a trusted one, with no silence
 * between. A doubtful ping needs one after it: a clock that is set back can carry
 * on from any earlier ping, but cannot rejoin the true time without a gap.
 */
export function isClockBorneOut(stamps: readonly Stamp[]) {
  let previousAt = -Infinity;
  let isAnchored = false;
  let isInDoubt = false;
  for (const stamp of [...stamps].sort((a, b) => a.at - b.at)) {
    if (stamp.at - previousAt > SILENCE_MS) {
      if (isInDoubt) {
        return false;
      }
      isAnchored = false;
    }
    if (isTrusted(stamp)) {
      [isAnchored, isInDoubt] = [true, false];
    } else if (!isAnchored || stamp.receivedAt === undefined) {
      isInDoubt = true;
    }
    previousAt = stamp.at;
  }
  return !isInDoubt;
}
