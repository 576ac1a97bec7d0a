import { SECOND } from '@guard/core/time/units';
import { uptime } from '../device/uptime';
import { createObservable, type Observable } from '../observable';
import { persistentStore } from '../storage/persistentStore';
import { storedValue } from '../storage/storedValue';
import {
  advance,
  corrected,
  firstReckoning,
  reckoningFormat,
  resume,
  timeOf,
  wasClockChanged,
  type Reckoning,
  type TimedReply,
} from './reckoning';

const SAVE_EVERY = 10 * SECOND;
/** How long a server is given, once its clock is right, to undo what the leap did. */
const SERVER_RECOVERS_IN = 30 * SECOND;

interface ClockChange {
  /** When it was noticed, in trusted time. */
  at: number;
  /** Negative when the clock was set back. */
  byMs: number;
}

const stored = storedValue(persistentStore, 'clock', reckoningFormat);
const change = createObservable<ClockChange | null>(null);

let latest: Reckoning | undefined;
let saved: Reckoning | undefined;
let heardSinceForeground = false;
let serverRecoversBy = -Infinity;

/** The latest change to the phone's clock that this run of the app has noticed. */
export const clockChange: Observable<ClockChange | null> = change;

const isWorthSaving = (next: Reckoning) =>
  !saved ||
  Math.abs(next.phoneTime - saved.phoneTime) >= SAVE_EVERY ||
  Math.abs(next.offset - saved.offset) >= SECOND ||
  next.unverified !== saved.unverified ||
  next.anchored !== saved.anchored;

function keep(next: Reckoning) {
  latest = next;
  if (isWorthSaving(next)) {
    saved = next;
    stored.write(next);
  }
}

function reckon(): Reckoning {
  const reading = { phoneTime: Date.now(), uptime: uptime() };
  const last = latest ?? stored.read() ?? firstReckoning(reading);
  const next = latest ? advance(last, reading) : resume(last, reading);
  keep(next);
  if (wasClockChanged(last, next)) {
    const byMs = Math.round(last.offset - next.offset);
    // Later, so that no listener runs in the middle of whatever asked the time.
    queueMicrotask(() => change.set({ at: timeOf(next), byMs }));
  }
  return next;
}

/** The server's time, carried on by a clock that the phone's user cannot set. */
export const trustedNow = () => timeOf(reckon());

/** What the phone's own clock will show at a trusted instant, for alarms. */
export const toPhoneTime = (instant: number) =>
  Math.round(instant - reckon().offset);

/** Whether the clock was changed, or the phone rebooted, since the server was last heard. */
export const wasClockDisturbed = () => reckon().unverified;

/** A clock event needs a server reply since the app came to the foreground. */
export const isClockVerified = () =>
  heardSinceForeground && !wasClockDisturbed() && !isServerClockAhead();

/** While it is, nothing that the server calls over, too old or expired need be so. */
export function isServerClockAhead() {
  const current = reckon();
  return current.serverLeaptAt !== null || timeOf(current) < serverRecoversBy;
}

export function doubtClockUntilNextReply() {
  heardSinceForeground = false;
}

export function noteServerTime(reply: TimedReply) {
  heardSinceForeground = true;
  const current = reckon();
  const next = corrected(current, reply);
  if (current.serverLeaptAt !== null && next.serverLeaptAt === null) {
    serverRecoversBy = timeOf(current) + SERVER_RECOVERS_IN;
  }
  keep(next);
}
