import { SILENCE_MS } from '@guard/core/judge/limits';
import type { NoteKind } from '@guard/core/schemas/phoneNote';
import { MINUTE, SECOND } from '@guard/core/time/units';
import { v4 as uuid } from 'uuid';
import { clockChange, trustedNow } from '../clock/trustedTime';
import { handset } from '../device/handset';
import { isOpen } from '../duty/dutyShift';
import { dutyStore } from '../duty/dutyStore';
import { createObservable, type Observable } from '../observable';
import { enqueueNotes } from '../outbox/outbox';
import { batterySaverOn } from '../position/switches';
import { session } from '../session/session';
import { persistentStore } from '../storage/persistentStore';
import { storedValue } from '../storage/storedValue';
import { trackingStore, type Tracking } from '../tracking/tracker';
import {
  EMPTY_LOG,
  gapsUntil,
  silenceLogFormat,
  type Gap,
  type SilenceLog,
} from './silenceLog';

/** A lasting trouble is noted again, which shows that the phone is still on. */
const REPEAT_EVERY = 5 * MINUTE;
const TICK = 30 * SECOND;

const log = createObservable(EMPTY_LOG);

let guardId: string | undefined;
/** The trouble that was last noted, while it lasts. */
let lasting: NoteKind | null = null;
let ticker: ReturnType<typeof setInterval> | undefined;
let seenClockChange = clockChange.get();

export const silenceLog: Observable<SilenceLog> = log;

const savedLog = (memberId: string) =>
  storedValue(persistentStore, `silences/${memberId}`, silenceLogFormat);

function keep(next: SilenceLog) {
  if (guardId) {
    savedLog(guardId).write(next);
  }
  log.set(next);
}

export function dismissGap(dismissed: Gap) {
  const { quiet, gaps } = log.get();
  keep({ quiet, gaps: gaps.filter(gap => gap !== dismissed) });
}

const heardAt = ({ notes, from }: NonNullable<SilenceLog['quiet']>) =>
  notes.at(-1)?.at ?? from;

/** Queues a note for each shift that was open at the last ping, and so none off duty. */
function note(kind: NoteKind) {
  const { quiet, gaps } = log.get();
  if (!quiet) {
    return;
  }
  // Notes are read in time order, so no two may share an instant.
  const at = Math.max(trustedNow(), heardAt(quiet) + 1);
  const batteryPct = trackingStore.get() && handset.batteryPct();
  const noted = { at, kind, batteryPct };
  enqueueNotes(
    quiet.shiftIds.map(shiftId => ({ ...noted, shiftId, id: uuid() })),
  );
  const next = { gaps, quiet: { ...quiet, notes: [...quiet.notes, noted] } };
  keep({ ...next, gaps: gapsUntil(next, at, false) });
}

/** A sleeping phone raises no trouble, so a long quiet counts as one too. */
function troubleOf({ trouble }: Tracking, quietMs: number): NoteKind | null {
  if (trouble === 'denied' || trouble === 'unavailable') {
    return trouble === 'denied' ? 'permission_off' : 'location_off';
  }
  if (trouble === 'silent' || quietMs > SILENCE_MS) {
    return batterySaverOn.get() ? 'battery_saver' : 'no_fix';
  }
  return null;
}

/** A note accounts for the time before it, so a trouble is also noted as it ends. */
function noteTrouble(tracking: Tracking, quietMs: number) {
  const ended = lasting;
  lasting = troubleOf(tracking, ended ? 0 : quietMs);
  if (ended && ended !== lasting) {
    note(ended);
  }
  if (lasting && (lasting !== ended || quietMs >= REPEAT_EVERY)) {
    note(lasting);
  }
}

function noteClockChange() {
  if (seenClockChange !== clockChange.get()) {
    seenClockChange = clockChange.get();
    note('clock_changed');
  }
}

/** Ends the silence at a ping or at the close, and begins the next. */
function followPings(tracking: Tracking | null, now: number) {
  const { quiet } = log.get();
  if (!tracking) {
    if (quiet) {
      keep({ quiet: null, gaps: gapsUntil(log.get(), now, true) });
    }
    return;
  }
  const clockWentBack = quiet && now < quiet.from;
  if (!quiet || clockWentBack || tracking.lastPingAt > quiet.from) {
    // Before this run of duty, another phone may have been reporting.
    const from = quiet ? Math.min(tracking.lastPingAt, now) : now;
    const open = dutyStore.get().shifts.filter(shift => isOpen(shift, now));
    lasting = null;
    keep({
      gaps: gapsUntil(log.get(), from, false),
      quiet: {
        shiftIds: open.map(shift => shift.id),
        from,
        batteryPct: handset.batteryPct(),
        notes: [],
      },
    });
  }
}

function followGuard() {
  const isReady = dutyStore.get().status === 'ready';
  const memberId = isReady ? session.get()?.member.id : undefined;
  if (memberId !== guardId) {
    guardId = memberId;
    lasting = null;
    log.set((memberId && savedLog(memberId).read()) || EMPTY_LOG);
    // Only a duty that was cut off leaves a silence in the stored log.
    note('app_restarted');
  }
}

function follow() {
  followGuard();
  const tracking = guardId ? trackingStore.get() : null;
  const now = trustedNow();
  const { quiet } = log.get();
  if (tracking && quiet) {
    noteTrouble(tracking, now - heardAt(quiet));
  }
  if (guardId) {
    noteClockChange();
  }
  followPings(tracking, now);
  if (tracking) {
    ticker ??= setInterval(follow, TICK);
  } else {
    clearInterval(ticker);
    ticker = undefined;
  }
}

/** Start it after the tracker, which must hear of a change of duty first. */
export function startPhoneNotes() {
  dutyStore.subscribe(follow);
  trackingStore.subscribe(follow);
  clockChange.subscribe(follow);
  batterySaverOn.subscribe(() => {
    follow();
    if (batterySaverOn.get() && !lasting) {
      note('battery_saver');
    }
  });
}
