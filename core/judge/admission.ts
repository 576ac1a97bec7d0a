import type { Verdict } from '../geofence/aor';
import type { EventKind } from '../schemas/attendanceEvent';
import { autoCloseAt, clockInOpensAt, closeOf, type ShiftFacts } from './facts';
import {
  CLOCK_AHEAD_MS,
  EVENT_MAX_AGE_MS,
  PING_MAX_AGE_MS,
  PROMPT_UPLOAD_MS,
} from './limits';

export const REFUSALS = {
  too_old: 'This was recorded more than 24 hours ago, so it cannot be taken.',
  in_future: "This is dated in the future. Check the phone's clock.",
  shift_cancelled: 'This shift was cancelled.',
  shift_changed: 'This shift was moved to other times or another post.',
  relieved: 'Another guard was sent to take over this shift.',
  too_early: 'Clock-in opens 30 minutes before the shift starts.',
  shift_over: 'The shift had already ended.',
  already_clocked_in: 'You have already clocked in to this shift.',
  already_clocked_out: 'You have already clocked out of this shift.',
  not_clocked_in: 'You have not clocked in to this shift.',
  before_clock_in: 'A clock-out cannot come before the clock-in.',
  too_late: 'Clock-out closes 60 minutes after the shift ends.',
  no_biometric: 'The biometric check was not passed.',
  weak_gps: 'The GPS fix was not accurate enough. Step to a door or window.',
  outside_aor: "The position was outside the post's AOR.",
  ping_too_old:
    'This was recorded more than 7 days ago, so it cannot be taken.',
  before_shift: 'This ping is from more than 30 minutes before the shift.',
  after_close: 'This ping is from after the shift closed.',
} as const;
export type Refusal = keyof typeof REFUSALS;

/** A queued clock-in that meets one of these is no fault of the guard's, and becomes a claim. */
export const ROSTER_REFUSALS: readonly string[] = [
  'shift_cancelled',
  'shift_changed',
  'relieved',
] satisfies Refusal[];

export interface ClockEvent {
  kind: EventKind;
  at: number;
  biometricOk: boolean;
  verdict: Verdict;
  mocked: boolean;
}

export function eventAgeRefusal(at: number, now: number): Refusal | null {
  if (now - at > EVENT_MAX_AGE_MS) {
    return 'too_old';
  }
  return at - now > CLOCK_AHEAD_MS ? 'in_future' : null;
}

export function pingAgeRefusal(at: number, now: number): Refusal | null {
  if (now - at > PING_MAX_AGE_MS) {
    return 'ping_too_old';
  }
  return at - now > CLOCK_AHEAD_MS ? 'in_future' : null;
}

/** Why the shift takes no such event at that time, or null. */
export function timingRefusal(
  facts: ShiftFacts,
  kind: EventKind,
  at: number,
): Refusal | null {
  if (facts.cancelled) {
    return 'shift_cancelled';
  }
  if (kind === 'clock_in') {
    if (facts.clockInAt !== null) {
      return 'already_clocked_in';
    }
    if (at < clockInOpensAt(facts)) {
      return 'too_early';
    }
    if (at > (facts.endedAt ?? Infinity)) {
      return 'relieved';
    }
    return at > facts.endAt ? 'shift_over' : null;
  }
  if (facts.clockInAt === null) {
    return 'not_clocked_in';
  }
  if (kind === 'presence') {
    if (at < facts.clockInAt) {
      return 'not_clocked_in';
    }
    return at > closeOf(facts).at ? 'shift_over' : null;
  }
  if (facts.clockOutAt !== null) {
    return 'already_clocked_out';
  }
  if (at < facts.clockInAt) {
    return 'before_clock_in';
  }
  return at > autoCloseAt(facts.formerly ?? facts) ? 'too_late' : null;
}

function proofRefusal(event: ClockEvent): Refusal | null {
  if (!event.biometricOk) {
    return 'no_biometric';
  }
  if (event.kind === 'presence' || event.mocked || event.verdict === 'inside') {
    return null;
  }
  return event.verdict === 'unknown' ? 'weak_gps' : 'outside_aor';
}

/** Null when the event is saved. A mocked one is saved, but has no effect. */
export const eventRefusal = (
  facts: ShiftFacts,
  event: ClockEvent,
  now: number,
) =>
  eventAgeRefusal(event.at, now) ??
  timingRefusal(facts, event.kind, event.at) ??
  proofRefusal(event);

/** Null when the ping is stored, which needs no clock-in and no standing shift. */
export function pingRefusal(
  facts: ShiftFacts,
  at: number,
  now: number,
): Refusal | null {
  const byAge = pingAgeRefusal(at, now);
  if (byAge) {
    return byAge;
  }
  if (at < clockInOpensAt(facts)) {
    return 'before_shift';
  }
  if (at <= closeOf(facts).at) {
    return null;
  }
  // A phone that was out of reach did not know of the close, and its time is a claim.
  const wasOutOfReach =
    now - Math.max(at, facts.orderedAt ?? now) > PROMPT_UPLOAD_MS;
  const knownClose = closeOf({
    ...facts,
    ...facts.formerly,
    endedAt: wasOutOfReach ? null : facts.endedAt,
  });
  return at > knownClose.at ? 'after_close' : null;
}
