import { distanceM } from '@guard/core/geofence/distance';
import type { LatLng } from '@guard/core/geofence/aor';
import type { GeolocationOptions } from '@react-native-community/geolocation';
import { fakePhone, isAlive } from './fakePhone';

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const GPS_SETTINGS = ['position', 'accuracyM', 'mocked'];

let stop: (() => void) | null = null;
let lastFixAt = 0;

/** Off screen, Android gives few fixes or none, unless a service runs. */
function isWithheld(isFirstFix: boolean) {
  const { os, appState, batterySaver, foregroundService } = fakePhone;
  const occasional =
    isFirstFix && fakePhone.permissions.backgroundLocation === 'granted';
  return (
    os === 'android' &&
    appState === 'background' &&
    (batterySaver || !(foregroundService || occasional))
  );
}

/** Keeps the library's defaults and faults, so that the adapter must undo them. */
function watchPosition(
  onPosition: (position: object) => void,
  onError: (error: object) => void,
  { distanceFilter = 100, interval = 10_000 }: GeolocationOptions = {},
) {
  if (stop) {
    throw new Error('A second watch would get the options of the first.');
  }
  if (!isAlive()) {
    return 1000;
  }
  let reported: LatLng | null = null;
  const allowed = fakePhone.permissions.location === 'granted';
  // iOS starts by itself once location is on, but never from the background.
  const starts =
    allowed &&
    (fakePhone.os === 'ios'
      ? fakePhone.appState !== 'background'
      : fakePhone.locationOn);
  fakePhone.watching = true;
  fakePhone.watchStuck = false;
  fakePhone.watchesStarted++;

  function report() {
    const { position, accuracyM, mocked, locationOn, watchStuck } = fakePhone;
    if (!isAlive() || !starts || !position || !locationOn || watchStuck) {
      return;
    }
    const tooNear = reported && distanceM(reported, position) < distanceFilter;
    if (tooNear || isWithheld(!reported)) {
      return;
    }
    reported = position;
    // Two fixes never share a millisecond.
    const ahead = lastFixAt - Date.now();
    lastFixAt = ahead >= 0 && ahead < 100 ? lastFixAt + 1 : Date.now();
    onPosition({
      coords: {
        latitude: position.lat,
        longitude: position.lng,
        accuracy: accuracyM,
      },
      timestamp: fakePhone.dateFix(lastFixAt),
      mocked,
    });
  }

  const first = setTimeout(() =>
    allowed && fakePhone.locationOn
      ? report()
      : onError({ ...CODES, code: allowed ? 2 : 1 }),
  );
  const regular = setInterval(report, interval);
  const unsubscribe = fakePhone.onChange(change => {
    if (GPS_SETTINGS.some(setting => setting in change)) {
      report();
    }
  });
  stop = () => {
    clearTimeout(first);
    clearInterval(regular);
    unsubscribe();
  };
  return 1000;
}

export default {
  setRNConfiguration() {},
  watchPosition,
  clearWatch() {
    stop?.();
    stop = null;
    fakePhone.watching &&= !isAlive();
  },
  getCurrentPosition() {
    throw new Error('getCurrentPosition ends a running watch on iOS.');
  },
};
