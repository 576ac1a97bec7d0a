import { MINUTE, SECOND } from '@guard/core/time/units';
import { v4 as uuid } from 'uuid';
import { trustedNow, wasClockDisturbed } from '../clock/trustedTime';
import { inForeground } from '../device/appState';
import { handset } from '../device/handset';
import type { LocationTrouble } from '../device/location';
import { awaitsHandover, isOpen } from '../duty/dutyShift';
import { dutyStore } from '../duty/dutyStore';
import { refreshRoster, type Roster } from '../duty/roster';
import { createObservable, type Observable } from '../observable';
import { isStorageFull } from '../storage/persistentStore';
import { enqueue, sendIfDue } from '../outbox/outbox';
import { session } from '../session/session';
import { PingSchedule } from './pingSchedule';
import {
  holdPositionForDuty,
  positionStore,
  type TimedFix,
} from '../position/position';
import { saveTracks, ShiftTrack, type Outside } from './shiftTrack';

const TICK = 5 * SECOND;
/** Leaves the guard most of the ten minutes after which silence is deducted. */
const SILENT_AFTER = 3 * MINUTE;

export interface Tracking {
  /** Of two open shifts, the one being paid for now. */
  shiftId: string;
  lastPingAt: number;
  verifiedMin: number;
  outside: Outside | null;
  trouble: LocationTrouble | 'silent' | 'storage_full' | null;
}

/** One unbroken stretch of duty, which may span several shifts. */
interface TrackingRun {
  memberId: string;
  agency: Roster['agency'];
  tracks: ShiftTrack[];
  schedule: PingSchedule;
  heardAt: number;
  lastCheck: 'not made' | 'under way' | 'made';
  ticker: ReturnType<typeof setInterval>;
}

const state = createObservable<Tracking | null>(null);

let run: TrackingRun | null = null;
let lastFix: TimedFix | null = null;

/** Null off duty. */
export const trackingStore: Observable<Tracking | null> = state;

/**
 * Before time alone ends the run, the server is asked once: the shift may have
 * been extended, or the time misjudged after a reboot. Android may not let the
 * service start again from the background. No ping is made meanwhile.
 */
function awaitsLastCheck(now: number) {
  const ending = run;
  const unclosed = dutyStore
    .get()
    .shifts.filter(shift => shift.clockInAt !== null && !shift.closedAt);
  if (!ending || !unclosed.length || unclosed.some(s => isOpen(s, now))) {
    return false;
  }
  if (ending.lastCheck === 'not made') {
    ending.lastCheck = 'under way';
    void refreshRoster().then(() => {
      ending.lastCheck = 'made';
      step();
    });
  }
  return ending.lastCheck === 'under way';
}

/** Starts, continues or ends the run, to match the shifts open at `now`. */
function syncRun(now: number) {
  const memberId = session.get()?.member.id;
  const { agency, shifts } = dutyStore.get();
  const open = shifts.filter(shift => isOpen(shift, now));
  if (!memberId || !agency || open.length === 0 || !handset.canClockIn()) {
    clearInterval(run?.ticker);
    run = null;
    return;
  }
  const before = run?.tracks ?? [];
  const tracks = open.map(shift => {
    const track = before.find(
      known =>
        known.shift.id === shift.id &&
        known.shift.clockInAt === shift.clockInAt,
    );
    return Object.assign(track ?? new ShiftTrack(memberId, shift, now), {
      shift,
    });
  });
  run = run
    ? { ...run, agency, tracks, lastCheck: 'not made' }
    : {
        memberId,
        agency,
        tracks,
        schedule: new PingSchedule(Math.min(...tracks.map(t => t.lastPingAt))),
        heardAt: now,
        lastCheck: 'not made',
        ticker: setInterval(step, TICK),
      };
}

function ping({ memberId, agency, tracks }: TrackingRun, fix: TimedFix) {
  const takers = tracks.filter(track => track.takes(fix));
  const details = {
    kind: 'ping' as const,
    batteryPct: handset.batteryPct(),
    clockUnverified: wasClockDisturbed(),
  };
  enqueue(
    ...takers.map(({ shift }) => ({
      ...fix,
      ...details,
      id: uuid(),
      shiftId: shift.id,
    })),
  );
  takers.forEach(track => track.add(fix, agency.accuracyLimitM));
  saveTracks(memberId, tracks);
}

function urgentFix(current: TrackingRun, fix: TimedFix, now: number) {
  const crossings = current.tracks
    .filter(track => track.takes(fix))
    .map(track => track.observe(fix, current.agency.accuracyLimitM));
  if (crossings.length === 0) {
    return null;
  }
  const crossing =
    crossings.find(each => each === 'returned') ?? crossings.find(Boolean);
  return current.schedule.offer(fix, crossing ?? null, now);
}

function troubleOf({ heardAt }: TrackingRun, now: number): Tracking['trouble'] {
  if (now - heardAt > SILENT_AFTER) {
    return positionStore.get().trouble ?? 'silent';
  }
  return (
    positionStore.get().trouble ?? (isStorageFull() ? 'storage_full' : null)
  );
}

/** Once the guard has clocked in at another post, the old one is no longer theirs to keep. */
function paidTrack({ tracks }: TrackingRun, now: number) {
  const latest = tracks.at(-1);
  const paidHere = tracks.filter(
    ({ shift }) =>
      shift.startAt <= now && shift.post.id === latest?.shift.post.id,
  );
  return paidHere.at(-1) ?? latest;
}

function publish(now: number) {
  const track = run && paidTrack(run, now);
  const next: Tracking | null =
    run && track
      ? {
          shiftId: track.shift.id,
          lastPingAt: track.lastPingAt,
          verifiedMin: track.verifiedMin(now),
          outside: awaitsHandover(track.shift, now) ? null : track.outside(now),
          trouble: troubleOf(run, now),
        }
      : null;
  if (JSON.stringify(next) !== JSON.stringify(state.get())) {
    state.set(next);
  }
}

/** Runs on each fix, tick and change of shift, so none depends on the others. */
function step() {
  const now = trustedNow();
  const { fix } = positionStore.get();
  const newFix = fix === lastFix ? null : fix;
  lastFix = fix;
  if (awaitsLastCheck(now)) {
    return;
  }
  syncRun(now);
  if (run) {
    const { agency, schedule, tracks } = run;
    run.heardAt = newFix ? now : run.heardAt;
    const outside = tracks.some(track => track.lastVerdict === 'outside');
    const chosen =
      (newFix && urgentFix(run, newFix, now)) ??
      schedule.due(now, agency.pingIntervalSec * SECOND, outside);
    if (chosen) {
      ping(run, chosen);
    }
    sendIfDue();
  }
  holdPositionForDuty(run !== null);
  publish(now);
}

export function startTracker() {
  dutyStore.subscribe(step);
  positionStore.subscribe(step);
  inForeground.subscribe(step);
}
