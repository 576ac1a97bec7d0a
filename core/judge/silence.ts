import type {
  NoteKind,
  SilenceCause,
  SilenceReason,
} from '../schemas/phoneNote';
import { MINUTE } from '../time/units';

/** Phones shut down before their gauge reads zero. */
const FLAT_BATTERY_PCT = 5;
/** A ping keeps its fix's own time, so it may be dated before an earlier note. */
const NOTE_LAG_MS = MINUTE;

const CAUSES = new Map<string, SilenceCause>(
  Object.entries({
    no_fix: 'no_gps',
    location_off: 'location_off',
    permission_off: 'permission_off',
    battery_saver: 'battery_saver',
    app_restarted: 'app_stopped',
    clock_changed: 'clock_changed',
  } satisfies Record<Exclude<NoteKind, 'check_shown'>, SilenceCause>),
);

interface Silence {
  from: number;
  /** Null while it lasts. */
  to: number | null;
  /** The shift closed without the phone having come back. */
  ranToClose: boolean;
  /** At the ping before it. */
  batteryPct: number | null;
}

interface Note {
  at: number;
  kind: string;
  batteryPct: number | null;
}

/** A phone that went away with a flat battery had died. */
const orFlat = (cause: SilenceCause | null, batteryPct: number | null) =>
  (cause === null || cause === 'app_stopped') &&
  (batteryPct ?? 100) <= FLAT_BATTERY_PCT
    ? 'battery_died'
    : cause;

/**
 * Each note accounts for the time since the phone's previous ping or note, and
 * the cause is whatever accounts for the most. So three minutes with no GPS do
 * not excuse three hours switched off. Takes the shift's notes in any order.
 */
export function reasonForSilence(
  { from, to, ranToClose, batteryPct }: Silence,
  notes: readonly Note[],
): SilenceReason {
  const end = to ?? Infinity;
  const notedUntil = ranToClose ? Infinity : end + NOTE_LAG_MS;
  const shares = new Map<SilenceCause | null, SilenceReason & { ms: number }>();
  let heard = { at: from, batteryPct };

  function account(told: SilenceCause | null, until: number) {
    const cause = orFlat(told, heard.batteryPct);
    const share = shares.get(cause) ?? { ...heard, cause, ms: 0 };
    shares.set(cause, { ...share, ms: share.ms + until - heard.at });
  }

  const telling = notes
    .filter(
      ({ at, kind }) => at >= from && at <= notedUntil && CAUSES.has(kind),
    )
    .sort((a, b) => a.at - b.at || a.kind.localeCompare(b.kind));
  for (const note of telling) {
    const at = Math.min(note.at, end);
    account(CAUSES.get(note.kind)!, at);
    heard = { at, batteryPct: note.batteryPct ?? heard.batteryPct };
  }
  account(null, ranToClose ? end : heard.at);

  const most = [...shares.values()].reduce((a, b) => (b.ms > a.ms ? b : a));
  return {
    cause: most.cause,
    batteryPct: most.cause && most.batteryPct,
  };
}
