import { DAY, MINUTE } from '../time/units';

export const EARLY_CLOCK_IN_MS = 30 * MINUTE;
export const MISSED_CLOCK_IN_MS = 15 * MINUTE;
export const AUTO_CLOSE_MS = 60 * MINUTE;

/** A longer gap between pings is silence. */
export const SILENCE_MS = 10 * MINUTE;
/** How long an outside ping stands when no other confirms it. */
export const LONE_PING_MS = MINUTE;
export const WEAK_SIGNAL_MS = 30 * MINUTE;

export const EVIDENCE_MAX_AGE_MS = DAY;
export const CLOCK_AHEAD_MS = MINUTE;
