import { SECOND } from '@guard/core/time/units';
import { inForeground } from '../device/appState';
import { handset } from '../device/handset';
import { createObservable, type Observable } from '../observable';

/** Both can be flipped from the shade, which tells the app nothing. */
const READ_EVERY = 5 * SECOND;

const off = createObservable(false);
const saver = createObservable(false);

/** The phone's own Location switch, whatever the app is allowed. */
export const locationOff: Observable<boolean> = off;

/** Android's Battery Saver, which can cut location while the screen is off. */
export const batterySaverOn: Observable<boolean> = saver;

export function readSwitches() {
  off.set(!handset.isLocationOn());
  saver.set(handset.isBatterySaverOn());
}

export function startSwitches() {
  readSwitches();
  inForeground.subscribe(readSwitches);
  setInterval(readSwitches, READ_EVERY);
}
