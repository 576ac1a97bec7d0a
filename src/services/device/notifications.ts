import notifee, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  TriggerType,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform, Vibration } from 'react-native';
import { i18n } from '../../i18n/i18n';
import type { TrayNotice } from './trayNotice';

/** Calls take effect in order and never throw: tracking must outlive them. */
export interface Notifications {
  /** Call once, before the app is registered. */
  register: () => void;
  show: (notice: TrayNotice) => void;
  /** The system shows it even if the app has been killed by then. */
  schedule: (notice: TrayNotice, phoneTime: number) => void;
  cancel: (id: string) => void;
  cancelScheduled: (idPrefix: string) => void;
  vibrate: () => void;
  /** Android crashes unless the app is in front and may use location. */
  startService: (notice: TrayNotice) => void;
  stopService: () => void;
}

let lastCall: Promise<unknown> = Promise.resolve();
let endService = () => {};

function inTurn(call: () => Promise<unknown>) {
  lastCall = lastCall.then(call).catch(console.warn);
}

async function notificationOf(
  notice: TrayNotice,
  channel: 'alerts' | 'onDuty',
  android?: NotificationAndroid,
): Promise<Notification> {
  await notifee.createChannel({
    id: channel,
    name: i18n.t(`tracking:channels.${channel}`),
    ...(channel === 'alerts'
      ? { importance: AndroidImportance.HIGH, sound: 'default' }
      : { importance: AndroidImportance.LOW, vibration: false }),
  });
  // Android reads the text as HTML, and a post's name is anyone's text.
  const plain = (text: string) =>
    Platform.OS === 'android'
      ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
      : text;
  return {
    id: notice.id,
    title: plain(notice.title),
    body: plain(notice.body),
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ...android,
    },
    ios: { sound: 'default' },
  };
}

export const notifications: Notifications = {
  register() {
    // The service lasts, and JavaScript timers run, while this promise is pending.
    notifee.registerForegroundService(
      () => new Promise(resolve => (endService = resolve)),
    );
    notifee.onBackgroundEvent(async () => {});
  },
  show: notice =>
    inTurn(async () =>
      notifee.displayNotification(await notificationOf(notice, 'alerts')),
    ),
  schedule: (notice, phoneTime) =>
    inTurn(async () =>
      notifee.createTriggerNotification(
        await notificationOf(notice, 'alerts'),
        {
          type: TriggerType.TIMESTAMP,
          // A time that has passed is refused.
          timestamp: Math.max(phoneTime, Date.now() + 1000),
          // Exact alarms need a permission that Android 14 withholds.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      ),
    ),
  cancel: id => inTurn(() => notifee.cancelNotification(id)),
  cancelScheduled: idPrefix =>
    inTurn(async () => {
      for (const id of await notifee.getTriggerNotificationIds()) {
        if (id.startsWith(idPrefix)) {
          await notifee.cancelTriggerNotification(id);
        }
      }
    }),
  vibrate: () => Vibration.vibrate([0, 600, 200, 600, 200, 600]),
  startService(notice) {
    if (Platform.OS === 'android') {
      inTurn(async () =>
        notifee.displayNotification(
          await notificationOf(notice, 'onDuty', {
            asForegroundService: true,
            foregroundServiceTypes: [
              AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
            ],
            ongoing: true,
            autoCancel: false,
          }),
        ),
      );
    }
  },
  stopService: () =>
    inTurn(async () => {
      await notifee.stopForegroundService();
      endService();
    }),
};
