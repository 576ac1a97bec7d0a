import type { Fix } from '@guard/core/geofence/aor';
import { SECOND } from '@guard/core/time/units';
import { trustedNow } from '../clock/trustedTime';
import { inForeground } from '../device/appState';
import {
  location,
  type LocationTrouble,
  type SourceFix,
} from '../device/location';
import { createObservable, type Observable } from '../observable';
import { permissionsStore } from '../permissions/permissions';
import { createFixAger } from './freshFixes';
import { locationOff, readSwitches, startSwitches } from './switches';

const WATCHDOG_EVERY = 5 * SECOND;
/** How long the watch may say nothing before it is restarted. */
const PATIENCE = {
  /** A watch begun with location off never starts by itself. */
  troubled: 10 * SECOND,
  /** A still iPhone may stop reporting, and a screen needs a fix under 30 s old. */
  onScreen: 25 * SECOND,
  running: 45 * SECOND,
  /** With no network to help it, a cold GPS needs this long undisturbed. */
  searching: 120 * SECOND,
};

export interface TimedFix extends Required<Fix> {
  /** In trusted time. */
  at: number;
}

export interface Position {
  /** The latest fix, which may since have grown old. */
  fix: TimedFix | null;
  trouble: LocationTrouble | null;
}

const state = createObservable<Position>({ fix: null, trouble: null });
const ageOf = createFixAger();

let screenHolds = 0;
let heldForDuty = false;
let stopWatch: (() => void) | null = null;
let watchdog: ReturnType<typeof setInterval> | undefined;
let phase: 'searching' | 'running' | 'troubled' = 'searching';
let heardAt = 0;

/** Kept in memory only. Nothing here records or sends a position. */
export const positionStore: Observable<Position> = state;

/** To about 0.1 m. The phone judges the very figures that the server will get. */
const roundDegrees = (degrees: number) => Number(degrees.toFixed(6));

function takeFix({ lat, lng, accuracyM, mocked, sourceTime }: SourceFix) {
  const now = trustedNow();
  const age = ageOf(sourceTime, Date.now(), now);
  if (age === null || !Number.isFinite(lat + lng)) {
    // Timers stall while an Android sleeps, but its callbacks still come.
    restartIfSilent();
    return;
  }
  phase = 'running';
  heardAt = now;
  state.set({
    fix: {
      lat: roundDegrees(lat),
      lng: roundDegrees(lng),
      accuracyM: Number.isFinite(accuracyM) ? Number(accuracyM.toFixed(1)) : 0,
      mocked,
      at: Math.round(now - age),
    },
    trouble: null,
  });
}

function takeTrouble(trouble: LocationTrouble) {
  phase = 'troubled';
  readSwitches();
  if (state.get().trouble !== trouble) {
    state.set({ fix: null, trouble });
  }
}

function restartWatch() {
  stopWatch?.();
  phase = 'searching';
  heardAt = trustedNow();
  stopWatch = location.watch(takeFix, takeTrouble);
}

const onScreen = () => screenHolds > 0 && inForeground.get();

export function restartIfSilent() {
  const patience =
    PATIENCE[phase === 'running' && onScreen() ? 'onScreen' : phase];
  const mayRestart = inForeground.get() || location.restartsInBackground();
  if (stopWatch && mayRestart && Math.abs(trustedNow() - heardAt) >= patience) {
    restartWatch();
  }
}

function syncWatch() {
  const grant = permissionsStore.get()?.location;
  const wanted = grant === 'granted' && (heldForDuty || onScreen());
  if (wanted && !stopWatch) {
    restartWatch();
    watchdog = setInterval(restartIfSilent, WATCHDOG_EVERY);
  } else if (!wanted && stopWatch) {
    clearInterval(watchdog);
    stopWatch();
    stopWatch = null;
  }
}

function troubleInSettings(): LocationTrouble | null {
  if (locationOff.get()) {
    return 'unavailable';
  }
  const grant = permissionsStore.get()?.location;
  return grant && grant !== 'granted' ? 'denied' : null;
}

function followSettings() {
  const trouble = troubleInSettings();
  if (trouble !== state.get().trouble) {
    phase = 'troubled';
    state.set({ fix: null, trouble });
  }
  syncWatch();
}

/** For a screen: runs the one watch, while the app is in front, until released. */
export function holdPosition() {
  let held = true;
  screenHolds++;
  syncWatch();
  return () => {
    screenHolds -= held ? 1 : 0;
    held = false;
    syncWatch();
  };
}

/** For the tracker: runs the one watch in the background too. */
export function holdPositionForDuty(held: boolean) {
  heldForDuty = held;
  syncWatch();
}

export function startPosition() {
  permissionsStore.subscribe(followSettings);
  locationOff.subscribe(followSettings);
  startSwitches();
  inForeground.subscribe(syncWatch);
}
