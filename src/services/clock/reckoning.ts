import { SILENCE_MS } from '@guard/core/judge/limits';
import { phoneFormat } from '@guard/core/storage/storedFormat';
import { DAY, HOUR, MINUTE, SECOND } from '@guard/core/time/units';
import { z } from 'zod';

/** The network corrects a phone's clock by less than this. */
const CHANGE_TOLERANCE = 30 * SECOND;
/** Less may be the phone's own drift, and following it opens no stale gap. */
const SMALLEST_LEAP = 5 * MINUTE;
/** How long a server's clock must stay ahead before the phone follows it. */
const LEAP_BELIEVED_AFTER = HOUR;

const reckoningV1 = z.object({
  phoneTime: z.number(),
  /** Added to the phone's clock to give the server's. */
  offset: z.number(),
  /** The part of the offset that makes up for a date lost at a reboot. */
  setBack: z.number(),
  /** The clock was changed, or the phone rebooted, since the server was last heard. */
  unverified: z.boolean(),
});

const reckoningV2 = reckoningV1.extend({
  uptime: z.number().nullable(),
  /** Uptime alone links the present to a time that the server gave. */
  anchored: z.boolean(),
  /** When the server's clock was first seen to have leapt ahead. */
  serverLeaptAt: z.number().nullable(),
});

/** What the time was, and how that was known, at one reading of the clocks. */
export type Reckoning = z.infer<typeof reckoningV2>;
type Reading = Pick<Reckoning, 'phoneTime' | 'uptime'>;

const UNANCHORED = { uptime: null, anchored: false, serverLeaptAt: null };

export const reckoningFormat = phoneFormat(reckoningV1).upgradedTo(
  reckoningV2,
  earlier => ({ ...earlier, ...UNANCHORED, setBack: 0 }),
);

export const firstReckoning = (reading: Reading): Reckoning => ({
  ...UNANCHORED,
  ...reading,
  offset: 0,
  setBack: 0,
  unverified: false,
});

export const timeOf = ({ phoneTime, offset }: Reckoning) =>
  Math.round(phoneTime + offset);

/** Whether the phone's clock moved by more than the time that passed. */
export const wasClockChanged = (last: Reckoning, next: Reckoning) =>
  Math.abs(next.offset - last.offset) > CHANGE_TOLERANCE;

/** `elapsed` has passed, whatever the phone's clock says. */
function after(last: Reckoning, reading: Reading, elapsed: number): Reckoning {
  const offset = last.offset + elapsed - (reading.phoneTime - last.phoneTime);
  const next = { ...last, ...reading, offset };
  next.unverified ||= wasClockChanged(last, next);
  return next;
}

/**
 * Only the phone's clock can tell how long the phone was off. A short silence
 * is paid, so one is believed only once between replies; a long one earns nothing.
 */
const believedTimeOff = ({ unverified }: Reckoning, claimed: number) =>
  claimed > (unverified ? SILENCE_MS : 0) ? claimed : 0;

/** The next reckoning, when the phone has stayed on since the last. */
export function advance(last: Reckoning, reading: Reading): Reckoning {
  const byPhone = reading.phoneTime - last.phoneTime;
  if (last.uptime === null || reading.uptime === null) {
    return after(last, reading, Math.max(0, byPhone));
  }
  const elapsed = reading.uptime - last.uptime;
  // A flat battery can reset the date by years, until the network restores it.
  const timeOff = byPhone - elapsed - last.setBack;
  if (last.setBack > 0 && timeOff > -CHANGE_TOLERANCE) {
    const restored = { ...last, setBack: 0 };
    return after(restored, reading, elapsed + believedTimeOff(last, timeOff));
  }
  return after(last, reading, elapsed);
}

/** The next reckoning as the app starts, when the phone may have been off. */
export function resume(last: Reckoning, reading: Reading): Reckoning {
  const { uptime, phoneTime } = reading;
  const byPhone = phoneTime - last.phoneTime;
  if (
    last.uptime === null ||
    uptime === null ||
    uptime >= Math.max(last.uptime, byPhone)
  ) {
    return advance(last, reading);
  }
  const certain = uptime < last.uptime ? uptime : uptime - last.uptime;
  const timeOff = byPhone - certain - last.setBack;
  return {
    ...after(last, reading, certain + believedTimeOff(last, timeOff)),
    setBack: timeOff < -DAY ? -timeOff : 0,
    unverified: true,
    anchored: false,
  };
}

/** `sentAt` and `receivedAt` are read from the phone's clock. */
export interface TimedReply {
  serverTime: number;
  sentAt: number;
  receivedAt: number;
}

/** The reckoning once a reply has told the server's time. */
export function corrected(current: Reckoning, reply: TimedReply): Reckoning {
  const { offset } = current;
  // The server read its clock between the two. An offset that agrees with that
  // is kept, so that a slow reply does not drag the time about.
  const least = reply.serverTime - reply.receivedAt;
  const most = reply.serverTime - reply.sentAt;

  // Both its own earlier word and the phone's clock speak against the server.
  const leapt =
    current.anchored &&
    least - offset > SMALLEST_LEAP &&
    Math.abs(least) > Math.abs(offset);
  const serverLeaptAt = current.serverLeaptAt ?? timeOf(current);
  if (leapt && timeOf(current) - serverLeaptAt < LEAP_BELIEVED_AFTER) {
    return { ...current, serverLeaptAt };
  }
  return {
    ...current,
    offset: offset >= least && offset <= most ? offset : least,
    setBack: 0,
    unverified: false,
    anchored: current.uptime !== null,
    serverLeaptAt: null,
  };
}
