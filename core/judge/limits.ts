import { DAY, HOUR, MINUTE } from '../time/units';

export const EARLY_CLOCK_IN_MS = 30 * MINUTE;
export const MISSED_CLOCK_IN_MS = 15 * MINUTE;
export const AUTO_CLOSE_MS = 60 * MINUTE;

/** A longer gap between pings is silence. */
export const SILENCE_MS = 10 * MINUTE;
/** How long an outside ping stands when no other confirms it. */
export const LONE_PING_MS = MINUTE;
export const WEAK_SIGNAL_MS = 30 * MINUTE;

/** A still phone's weak fixes sit up to about 350 m from it. */
export const NEAR_M = 500;
/** Near or far pings are believed once, one after another, they span more than this. */
export const WEAK_STREAK_MS = 10 * MINUTE;
/** Nobody gets further out than this since their last inside ping. */
export const JUMP = { baseM: 1000, perSecondM: 50 };
/** Gaps of more than so many ping intervals are doubted once they pass the total. */
export const SPARSE = { intervals: 3, totalMs: 60 * MINUTE };

/** How long a guard has to answer a presence check. */
export const ANSWER_WITHIN_MS = 10 * MINUTE;
/** With no more than this of a shift to go, its phone may pass to the next guard. */
export const PHONE_HANDOVER_MS = 30 * MINUTE;

export const EVENT_MAX_AGE_MS = DAY;
export const PING_MAX_AGE_MS = 7 * DAY;
export const CLOCK_AHEAD_MS = MINUTE;

/** How long a guard who is moved has to reach the new post. */
export const TRAVEL_MS = 2 * HOUR;
/** Evidence that arrives within this long comes from a phone that is in touch. */
export const PROMPT_UPLOAD_MS = 2 * MINUTE;
