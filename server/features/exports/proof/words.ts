import type { EventKind } from '@guard/core/schemas/attendanceEvent';
import type { Claim } from '@guard/core/schemas/claim';
import type { FaceResult } from '@guard/core/schemas/face';
import type { FlagOutcome, WithdrawalReason } from '@guard/core/schemas/flag';
import type { FlagKind } from '@guard/core/schemas/flagKinds';
import type { SilenceCause } from '@guard/core/schemas/phoneNote';
import type { Statement } from '@guard/core/schemas/statement';
import { dateAt } from '@guard/core/time/calendar';
import { clockOn, clockRange, dateAndTime } from '../wording';

export const FLAG_NAMES: Record<FlagKind, string> = {
  aor_breach: 'AOR breach',
  stale_location: 'Stale location',
  missed_clock_in: 'Missed clock-in',
  missed_clock_out: 'Missed clock-out',
  mock_location: 'Mock location',
  weak_location: 'Weak location',
  probably_away: 'Probably away',
  missed_check: 'Missed presence check',
  shared_device: 'Shared phone',
  face_mismatch: 'Face not matched',
  new_device: 'New phone',
};

export const OUTCOME_NAMES: Record<FlagOutcome, string> = {
  stands: 'The deduction stands',
  on_post: 'On post',
  on_orders: 'Away on orders',
};

export const WITHDRAWALS: Record<WithdrawalReason, string> = {
  disproved: 'later evidence disproved it',
  shift_cancelled: 'the shift was cancelled',
  shift_moved: 'the shift was changed',
  rejudged: 'the shift was worked out again',
};

export const SILENCE_NAMES: Record<SilenceCause, string> = {
  battery_died: 'Battery died',
  no_gps: 'Phone on, no GPS',
  location_off: 'Location switched off',
  permission_off: 'Location not allowed for the app',
  battery_saver: 'Battery Saver on, no GPS',
  app_stopped: 'App closed or phone off',
  clock_changed: 'Phone’s clock changed',
};

export const CLAIM_GROUNDS: Record<Claim['basis'], string | null> = {
  stated: null,
  move: 'The way to the new post after a move',
  extension: 'The shift was extended after the phone had stopped tracking',
  selfie_and_pings:
    'A clock-in with a selfie that could not be counted, and the pings after it',
  pings_alone: 'Pings from inside the AOR, with no clock-in and no selfie',
};

export const EVENT_NAMES: Record<EventKind, string> = {
  clock_in: 'Clock-in',
  clock_out: 'Clock-out',
  presence: 'Presence check',
};

export const FACE_NAMES: Record<FaceResult, string> = {
  same: 'Face matches',
  someone_else: 'Seems to be someone else',
  no_face: 'No face found',
  too_dark: 'Too dark to tell',
};

export type Phrase = string | false | null | undefined;

/** Those that apply, each with its full stop. */
export const sentences = (...phrases: Phrase[]) =>
  phrases
    .flatMap(phrase => (phrase ? phrase.replace(/\.?$/, '.') : []))
    .join(' ');

/** "7 h 50 min", as on the screen. */
export function duration(minutes: number) {
  const hours = Math.floor(minutes / 60);
  const rest = `${minutes % 60} min`;
  return hours === 0
    ? rest
    : minutes % 60
      ? `${hours} h ${rest}`
      : `${hours} h`;
}

/** Times as seen from the day on which the shift starts. */
export function timesOf({ startAt, period: { timezone } }: Statement) {
  const date = dateAt(Date.parse(startAt), timezone);
  const clock = clockOn(date, timezone);
  return {
    date,
    clock,
    range: (from: string, to: string) => clockRange(clock(from), clock(to)),
    stamp: (instant: string | number) => dateAndTime(instant, timezone),
  };
}
export type Times = ReturnType<typeof timesOf>;
