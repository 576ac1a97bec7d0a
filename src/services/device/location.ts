import type { Fix } from '@guard/core/geofence/aor';
import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { handset } from './handset';
import { systemPermissions } from './systemPermissions';

export interface SourceFix extends Fix {
  mocked: boolean;
  /** By the phone's clock or the satellites', and on some chips years out. */
  sourceTime: number;
}

/** `unavailable` is the phone's location switch being off. */
export type LocationTrouble = 'denied' | 'unavailable';

export interface Location {
  /** Returns the function that stops it. The library supports one at a time. */
  watch: (
    onFix: (fix: SourceFix) => void,
    onTrouble: (trouble: LocationTrouble) => void,
  ) => () => void;
  /** On an iPhone, stopping the watch in the background ends tracking. */
  restartsInBackground: () => boolean;
  /** For staff, who are never tracked. Rejects when there is no position. */
  once: () => Promise<Fix>;
}

const ONCE_TIMEOUT_MS = 20_000;

const fixOf = ({
  coords,
  timestamp,
  mocked,
}: GeolocationResponse & { mocked?: boolean }): SourceFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  mocked: mocked === true,
  sourceTime: timestamp,
});

const watch: Location['watch'] = (onFix, onTrouble) => {
  Geolocation.setRNConfiguration({
    // iOS allows background updates only when the library itself asks for Always.
    skipPermissionRequests: Platform.OS !== 'ios',
    authorizationLevel: 'always',
    // The default provider uses satellites alone, which fails inside a mall.
    locationProvider: 'playServices',
  });
  const id = Geolocation.watchPosition(
    position => onFix(fixOf(position)),
    error => {
      // A moment without signal is also reported as unavailable.
      if (!handset.isLocationOn()) {
        onTrouble('unavailable');
      } else if (error.code === error.PERMISSION_DENIED) {
        onTrouble('denied');
      }
    },
    {
      enableHighAccuracy: true,
      // The default of 100 m would silence a guard who stands still.
      distanceFilter: 0,
      maximumAge: 0,
      interval: 5000,
      fastestInterval: 2000,
    },
  );
  return () => Geolocation.clearWatch(id);
};

export const location: Location = {
  watch,
  restartsInBackground: () => Platform.OS !== 'ios',
  // `getCurrentPosition` ends a watch on iOS and ignores its timeout on Android.
  async once() {
    if ((await systemPermissions.request('location')) !== 'granted') {
      throw new Error('Location is not allowed.');
    }
    let stop = () => {};
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise<Fix>((resolve, reject) => {
        const fail = () => reject(new Error('No position was found.'));
        timer = setTimeout(fail, ONCE_TIMEOUT_MS);
        stop = watch(resolve, fail);
      });
    } finally {
      clearTimeout(timer);
      stop();
    }
  },
};
