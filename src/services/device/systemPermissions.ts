import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';

export type PermissionName =
  'location' | 'backgroundLocation' | 'camera' | 'notifications';

/** `denied` can still be asked for; `blocked` changes only in Settings. */
export type Grant = 'granted' | 'denied' | 'blocked';

export interface Permissions extends Record<PermissionName, Grant> {
  /** Location is allowed but not precise, which counts as refused. */
  approximateOnly: boolean;
  /** Android may stop the app to save battery. */
  batteryLimited: boolean;
}

export interface SystemPermissions {
  check: () => Promise<Permissions>;
  request: (name: PermissionName) => Promise<Grant>;
  openSettings: () => Promise<void>;
  /** The page with the phone's Location switch. iOS opens only the app's own. */
  openLocationSettings: () => Promise<void>;
  openBatterySettings: () => Promise<void>;
  /** For changes made without leaving the app, which no phone allows. */
  subscribe?: (listener: () => void) => () => void;
}

const { ANDROID, IOS } = PERMISSIONS;
const onIos = () => Platform.OS === 'ios';
const camera = () => (onIos() ? IOS.CAMERA : ANDROID.CAMERA);
const background = () =>
  onIos() ? IOS.LOCATION_ALWAYS : ANDROID.ACCESS_BACKGROUND_LOCATION;

const grantOf = (status: PermissionStatus): Grant =>
  status === 'granted' || status === 'denied' ? status : 'blocked';

async function checkLocation() {
  if (onIos()) {
    const grant = grantOf(await check(IOS.LOCATION_WHEN_IN_USE));
    // The accuracy check rejects unless location is allowed.
    const approximateOnly =
      grant === 'granted' && (await checkLocationAccuracy()) === 'reduced';
    return { location: approximateOnly ? 'blocked' : grant, approximateOnly };
  }
  const location = grantOf(await check(ANDROID.ACCESS_FINE_LOCATION));
  const coarse = await check(ANDROID.ACCESS_COARSE_LOCATION);
  return {
    location,
    approximateOnly: location !== 'granted' && coarse === 'granted',
  };
}

const requests: Record<PermissionName, () => Promise<PermissionStatus>> = {
  async location() {
    if (onIos()) {
      return request(IOS.LOCATION_WHEN_IN_USE);
    }
    // Android 12 ignores a request for precise location alone.
    const answers = await requestMultiple([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
    return answers[ANDROID.ACCESS_FINE_LOCATION];
  },
  backgroundLocation: () => request(background()),
  camera: () => request(camera()),
  notifications: async () =>
    (await requestNotifications(['alert', 'sound'])).status,
};

export const systemPermissions: SystemPermissions = {
  async check() {
    const { location, approximateOnly } = await checkLocation();
    const always = await check(background());
    return {
      location,
      approximateOnly,
      // Before Android 10, location includes the background.
      backgroundLocation: always === 'unavailable' ? location : grantOf(always),
      camera: grantOf(await check(camera())),
      notifications: grantOf((await checkNotifications()).status),
      batteryLimited: await notifee.isBatteryOptimizationEnabled(),
    };
  },
  request: async name => grantOf(await requests[name]()),
  openSettings: () => openSettings(),
  openLocationSettings: () =>
    Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS').catch(() =>
      openSettings(),
    ),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
};
