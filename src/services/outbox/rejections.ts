import { ROSTER_REFUSALS } from '@guard/core/judge/admission';
import { PING_MAX_AGE_MS } from '@guard/core/judge/limits';
import { i18n } from '../../i18n/i18n';
import { translateMessage } from '../../i18n/translateMessage';
import type { QueuedItem, Rejection } from './formats';

/** Refusals for what the guard could not know. The time that followed is a claim. */
const BLAMELESS: string[] = [
  ...ROSTER_REFUSALS,
  'too_old',
  'outside_aor',
  'weak_gps',
];

/** An answer that meets one of these was to a check that does not count either. */
const NOT_CHECKED = [
  'shift_over',
  'shift_cancelled',
  'shift_changed',
  'not_clocked_in',
  'too_old',
];

interface Circumstances {
  /** The phone went on recording after this item. */
  hasMoreQueued: boolean;
  earlier: Rejection[];
  now: number;
}

/** What to tell the guard of a refused item, or null where it is no news. */
export function rejectionOf(
  { id, kind, shiftId, at, mocked }: QueuedItem,
  { code, message }: { code: string; message: string },
  { hasMoreQueued, earlier, now }: Circumstances,
): Rejection | null {
  // A phone pings on until it hears of the close, and the guard loses nothing by it.
  if (code === 'after_close') {
    return null;
  }
  if (kind === 'presence' && NOT_CHECKED.includes(code)) {
    return null;
  }
  if (kind === 'clock_out' && earlier.some(r => r.claimedShiftId === shiftId)) {
    return null;
  }
  const isClaimed =
    kind === 'clock_in' &&
    !mocked &&
    hasMoreQueued &&
    BLAMELESS.includes(code) &&
    now - at <= PING_MAX_AGE_MS;
  return {
    id,
    kind,
    at,
    message,
    count: 1,
    ...(isClaimed && { claimedShiftId: shiftId }),
  };
}

export const rejectionWords = ({ message, claimedShiftId }: Rejection) =>
  claimedShiftId
    ? `${translateMessage(message)} ${i18n.t('outbox:claimed')}`
    : translateMessage(message);
