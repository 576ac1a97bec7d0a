import type {
  Event,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';
import { EventType } from '@notifee/react-native/dist/types/Notification';
import validateChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { fakePhone, isAlive } from './fakePhone';
import { registerService, startService, stopService } from './notifeeService';

export { EventType };
export * from '@notifee/react-native/dist/types/NotificationAndroid';
export * from '@notifee/react-native/dist/types/Trigger';

const whileAlive =
  <Args extends unknown[]>(call: (...args: Args) => unknown) =>
  async (...args: Args) =>
    isAlive() ? call(...args) : [];

/** The library's own validators check what it is given. */
export default {
  registerForegroundService: registerService,
  onBackgroundEvent(handler: (event: Event) => Promise<void>) {
    fakePhone.tellDelivered = notification => {
      if (isAlive() && fakePhone.appState === 'background') {
        void handler({ type: EventType.DELIVERED, detail: { notification } });
      }
    };
  },
  createChannel: whileAlive(validateChannel),
  displayNotification: whileAlive((notification: Notification) => {
    const { id = '' } = validateNotification(notification);
    if (notification.android?.asForegroundService) {
      startService(notification);
    } else if (fakePhone.permissions.notifications === 'granted') {
      fakePhone.displayed.set(id, notification);
    }
    fakePhone.tellDelivered(notification);
  }),
  getDisplayedNotifications: whileAlive(() =>
    fakePhone.permissions.notifications === 'granted'
      ? [fakePhone.foregroundService, ...fakePhone.displayed.values()].flatMap(
          notification =>
            notification ? { id: notification.id, notification } : [],
        )
      : [],
  ),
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
  stopForegroundService: whileAlive(stopService),
  isBatteryOptimizationEnabled: async () =>
    fakePhone.os === 'android' && fakePhone.batteryLimited,
  openBatteryOptimizationSettings: async () =>
    void fakePhone.settingsOpened.push('battery'),
};
