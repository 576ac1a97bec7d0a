import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  TriggerType,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform, Vibration } from 'react-native';
import { i18n } from '../../i18n/i18n';
import type { Permissions } from './systemPermissions';
import type { ServiceNotice, TrayNotice } from './trayNotice';

/** `unseen`: it started, but was then stopped or had its notification hidden. */
type ServiceState = 'running' | 'stopped' | 'unseen';

/** Calls take effect in order and never throw: tracking must outlive them. */
export interface Notifications {
  /**
   * Call once, before the app is registered. `onDelivered` hears of each notice
   * shown while the app is off screen; Android starts a killed app to tell it.
   */
  register: (onDelivered: (id: string) => Promise<void>) => void;
  show: (notice: TrayNotice) => void;
  /** On Android its sound repeats until it is seen or cancelled. */
  ring: (notice: TrayNotice) => void;
  /** The system shows it even if the app has been killed by then. */
  schedule: (notice: TrayNotice, phoneTime: number) => void;
  cancel: (id: string) => void;
  cancelScheduled: (idPrefix: string) => void;
  vibrate: () => void;
  /** For tracking, Android crashes unless the app may use location at that moment. */
  startService: (notice: ServiceNotice, onStarted: () => void) => void;
  stopService: () => void;
  /** An iPhone needs no service, so there it is always running. */
  serviceState: () => Promise<ServiceState>;
  mayStartInBackground: (permissions: Permissions) => boolean;
}

const ANDROID_12 = 31;
/** Notifee answers before Android has acted, and a start that overtakes a stop crashes. */
const STOP_TAKES_MS = 500;

const LOUD = { importance: AndroidImportance.HIGH, sound: 'default' };
const CHANNELS = {
  alerts: LOUD,
  alarms: LOUD,
  onDuty: { importance: AndroidImportance.LOW, vibration: false },
};

const SERVICE_TYPES = {
  tracking: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  // A commander shares no location, and Android 15 ends `dataSync` after 6 hours.
  watch: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
};

let lastCall: Promise<unknown> = Promise.resolve();
let service: { id?: string; end: () => void } | null = null;
let onServiceStarted = () => {};
let stoppedAt = -Infinity;

const waitOutStop = () =>
  new Promise<void>(resolve => setTimeout(resolve, STOP_TAKES_MS));

function inTurn<Result>(call: () => Promise<Result>) {
  const result = lastCall.then(call).catch(console.warn);
  lastCall = result;
  return result;
}

function endServiceTask() {
  service?.end();
  service = null;
  stoppedAt = performance.now();
}

/** Nothing tells the app that the system stopped a service, but its notification goes. */
async function readServiceState(): Promise<ServiceState> {
  if (Platform.OS !== 'android') {
    return 'running';
  }
  if (!service) {
    return 'stopped';
  }
  const shown = await notifee.getDisplayedNotifications();
  return shown.some(({ id }) => id === service?.id) ? 'running' : 'unseen';
}

async function notificationOf(
  notice: TrayNotice,
  channel: keyof typeof CHANNELS,
  android?: NotificationAndroid,
): Promise<Notification> {
  await notifee.createChannel({
    id: channel,
    name: i18n.t(`tracking:channels.${channel}`),
    ...CHANNELS[channel],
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
      onlyAlertOnce: notice.quiet ?? false,
      ...android,
    },
    ios: notice.quiet ? {} : { sound: 'default' },
  };
}

export const notifications: Notifications = {
  register(onDelivered) {
    // The service lasts, and JavaScript timers run, while this promise is pending.
    notifee.registerForegroundService(
      ({ id }) =>
        new Promise(end => {
          service = { id, end };
          onServiceStarted();
        }),
    );
    notifee.onBackgroundEvent(async ({ type, detail }) => {
      if (type === EventType.DELIVERED && detail.notification?.id) {
        await onDelivered(detail.notification.id);
      }
    });
  },
  show: notice =>
    inTurn(async () =>
      notifee.displayNotification(await notificationOf(notice, 'alerts')),
    ),
  ring: notice =>
    inTurn(async () =>
      notifee.displayNotification(
        await notificationOf(notice, 'alarms', {
          category: AndroidCategory.ALARM,
          loopSound: true,
          lightUpScreen: true,
        }),
      ),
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
  startService: (notice, onStarted) =>
    inTurn(async () => {
      // Notifee ignores a start for as long as it believes that the last one runs.
      if (service) {
        await notifee.stopForegroundService();
        await waitOutStop();
        endServiceTask();
      } else if (
        notice.purpose === 'watch' &&
        performance.now() - stoppedAt < STOP_TAKES_MS
      ) {
        await waitOutStop();
      }
      onServiceStarted = onStarted;
      await notifee.displayNotification(
        await notificationOf(notice, 'onDuty', {
          asForegroundService: true,
          foregroundServiceTypes: [SERVICE_TYPES[notice.purpose]],
          ongoing: true,
          autoCancel: false,
        }),
      );
    }),
  stopService: () =>
    inTurn(() => notifee.stopForegroundService().then(endServiceTask)),
  serviceState: async () => (await inTurn(readServiceState)) ?? 'unseen',
  mayStartInBackground: ({ batteryLimited }) =>
    !batteryLimited || Number(Platform.Version) < ANDROID_12,
};
