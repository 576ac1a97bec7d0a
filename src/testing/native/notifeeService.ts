import type { Notification } from '@notifee/react-native';
import { AndroidForegroundServiceType } from '@notifee/react-native/dist/types/NotificationAndroid';
import { fakePhone } from './fakePhone';

// Notifee's ForegroundService.java, under Android's rules for starting one.

let runner: ((notification: Notification) => Promise<void>) | undefined;
/** Static in the library, so it outlasts a service that the system stopped. */
let currentId: string | undefined;

export function registerService(task: typeof runner) {
  runner = task;
}

export function stopService() {
  currentId = undefined;
  fakePhone.foregroundService = null;
}

export function startService(notification: Notification) {
  const { permissions, batteryLimited, apiLevel } = fakePhone;
  const behind = fakePhone.appState === 'background';
  fakePhone.serviceStarts++;
  if (
    fakePhone.refusesService ||
    (behind && batteryLimited && apiLevel >= 31)
  ) {
    throw new Error('ForegroundServiceStartNotAllowedException');
  }
  const needed = behind ? 'backgroundLocation' : 'location';
  const locates =
    notification.android?.foregroundServiceTypes?.includes(
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    ) ?? true;
  if (locates && (permissions[needed] !== 'granted' || !fakePhone.locationOn)) {
    // A SecurityException inside the service, which no JavaScript can catch.
    fakePhone.kill();
  } else if (currentId === undefined) {
    currentId = notification.id;
    fakePhone.foregroundService = notification;
    void Promise.resolve(runner?.(notification)).then(stopService);
  }
}
