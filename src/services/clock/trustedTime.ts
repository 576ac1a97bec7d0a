import { phoneFormat } from '@guard/core/storage/storedFormat';
import { DAY, SECOND } from '@guard/core/time/units';
import { z } from 'zod';
import { persistentStore } from '../storage/persistentStore';
import { storedValue } from '../storage/storedValue';

/** The phone's two clocks are read a moment apart; less than this is noise. */
const JUMP_TOLERANCE = 2 * SECOND;
const SAVE_EVERY = 10 * SECOND;

const clockSchema = z.object({
  /** Added to the phone's clock to give the server's. */
  offset: z.number(),
  /** The part of the offset that makes up for jumps since the last reply. */
  setBack: z.number(),
  unverified: z.boolean(),
  phoneTime: z.number(),
});
type Clock = z.infer<typeof clockSchema>;

const saved = storedValue(persistentStore, 'clock', phoneFormat(clockSchema));

let clock: Clock | undefined;
let lastUptime = 0;
let savedAt = 0;
let heardSinceForeground = false;

function save(current: Clock) {
  savedAt = current.phoneTime;
  saved.write(current);
}

/**
 * Uptime ignores the clock's setting but stops during sleep. So a clock that
 * falls behind it was set back, while one that runs ahead may only have slept.
 */
function readClock(): Clock {
  const phoneTime = Date.now();
  const uptime = performance.now();
  const awake = clock ? uptime - lastUptime : 0;
  clock ??= saved.read() ?? {
    offset: 0,
    setBack: 0,
    unverified: false,
    phoneTime,
  };
  const jump = phoneTime - clock.phoneTime - awake;
  const { setBack } = clock;
  clock.phoneTime = phoneTime;
  lastUptime = uptime;

  if (jump < -JUMP_TOLERANCE) {
    clock.offset -= jump;
    clock.setBack -= jump;
    clock.unverified = true;
    save(clock);
  } else if (isPutRight(setBack, jump)) {
    clock.offset -= setBack;
    clock.setBack = 0;
    save(clock);
  } else if (phoneTime - savedAt >= SAVE_EVERY) {
    save(clock);
  }
  return clock;
}

/** A flat battery can reset the date by years, until the network restores it. */
const isPutRight = (setBack: number, jump: number) =>
  setBack > DAY && jump >= setBack - JUMP_TOLERANCE;

/** The server's time, as near as the phone can tell. */
export function trustedNow() {
  const { phoneTime, offset } = readClock();
  return Math.round(phoneTime + offset);
}

/** What the phone's own clock will show at a trusted instant, for alarms. */
export const toPhoneTime = (instant: number) => instant - readClock().offset;

/** Whether the clock was set back since the server was last heard. */
export const wasClockSetBack = () => readClock().unverified;

/** A clock event needs a server reply since the app came to the foreground. */
export const isClockVerified = () => heardSinceForeground && !wasClockSetBack();

export function doubtClockUntilNextReply() {
  heardSinceForeground = false;
}

/** `sentAt` and `receivedAt` are read from the phone's clock. */
export function noteServerTime(reply: {
  serverTime: number;
  sentAt: number;
  receivedAt: number;
}) {
  const current = readClock();
  // The server read its clock between the two. An offset that agrees with that
  // is kept, so that a slow reply does not drag the time about.
  const least = reply.serverTime - reply.receivedAt;
  const most = reply.serverTime - reply.sentAt;
  const agrees = current.offset >= least && current.offset <= most;
  heardSinceForeground = true;
  if (!agrees || current.unverified) {
    current.offset = agrees ? current.offset : least;
    current.setBack = 0;
    current.unverified = false;
    save(current);
  }
}
