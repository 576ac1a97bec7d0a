import type { Notification, TimestampTrigger } from '@notifee/react-native';
import validateChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { fakePhone, isAlive } from './fakePhone';

export * from '@notifee/react-native/dist/types/NotificationAndroid';
export * from '@notifee/react-native/dist/types/Trigger';

let runner: (() => Promise<void>) | null = null;

/** Each of these refusals is a native crash on a phone. */
function startService(notification: Notification) {
  const { appState, permissions } = fakePhone;
  if (!runner || appState !== 'active' || permissions.location !== 'granted') {
    throw new Error('The foreground service may not start now.');
  }
  fakePhone.foregroundService = notification;
  void runner().then(() => {
    if (fakePhone.foregroundService === notification) {
      fakePhone.foregroundService = null;
    }
  });
}

const whileAlive =
  <Args extends unknown[]>(call: (...args: Args) => unknown) =>
  async (...args: Args) =>
    isAlive() ? call(...args) : [];

/** The library's own validators check what it is given. */
export default {
  registerForegroundService(task: () => Promise<void>) {
    runner = task;
  },
  onBackgroundEvent() {},
  createChannel: whileAlive(validateChannel),
  displayNotification: whileAlive((notification: Notification) => {
    const { id = '' } = validateNotification(notification);
    if (notification.android?.asForegroundService) {
      startService(notification);
    } else if (fakePhone.permissions.notifications === 'granted') {
      fakePhone.displayed.set(id, notification);
    }
  }),
  createTriggerNotification: whileAlive(
    (notification: Notification, trigger: TimestampTrigger) => {
      const { id = '' } = validateNotification(notification);
      validateTrigger(trigger);
      fakePhone.tray();
      fakePhone.scheduled.set(id, { notification, at: trigger.timestamp });
    },
  ),
  getTriggerNotificationIds: whileAlive(() => {
    fakePhone.tray();
    return [...fakePhone.scheduled.keys()];
  }),
  cancelTriggerNotification: whileAlive((id: string) =>
    fakePhone.scheduled.delete(id),
  ),
  cancelNotification: whileAlive((id: string) => {
    fakePhone.scheduled.delete(id);
    fakePhone.displayed.delete(id);
  }),
  stopForegroundService: whileAlive(() => (fakePhone.foregroundService = null)),
  isBatteryOptimizationEnabled: async () =>
    fakePhone.os === 'android' && fakePhone.batteryLimited,
  openBatteryOptimizationSettings: async () =>
    void fakePhone.settingsOpened.push('battery'),
};
