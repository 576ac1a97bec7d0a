import type { AppProcess } from '../system/appProcess';
import type { Notice } from '../system/device';
import { answer, EMITTER } from './stubs';

// Notifee's own names and numbers.
const EVENT_TASK = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const DELIVERED = 3;
const TRIGGERS_ONLY = 2;

/** Android tells an app that is off screen of each notice that it shows. */
export function tellDelivered(app: AppProcess, notification: Notice) {
  if (app.device.platform === 'android' && !app.onScreen) {
    const event = { type: DELIVERED, detail: { notification } };
    app.startHeadlessTask(EVENT_TASK, event);
  }
}

export function notifeeModules(app: AppProcess) {
  const { tray, alarms } = app.device;

  function stopService() {
    tray.delete(app.serviceId ?? '');
    app.serviceId = null;
  }

  async function cancel(id: string, kind?: number) {
    alarms.delete(id);
    if (kind !== TRIGGERS_ONLY) {
      tray.delete(id);
    }
  }

  return {
    NotifeeApiModule: {
      ...EMITTER,
      ANDROID_API_LEVEL: 34,
      createChannel: answer(),
      isBatteryOptimizationEnabled: answer(false),
      async displayNotification(notification: Notice) {
        tray.set(notification.id, notification);
        if (notification.android?.asForegroundService && !app.serviceId) {
          app.serviceId = notification.id;
          app.startHeadlessTask(SERVICE_TASK, { notification }, stopService);
        }
        tellDelivered(app, notification);
      },
      stopForegroundService: async () => stopService(),
      getDisplayedNotifications: async () => [...tray.values()],
      createTriggerNotification: async (
        notice: Notice,
        trigger: { timestamp: number },
      ) => alarms.set(notice.id, { notice, at: trigger.timestamp }),
      getTriggerNotificationIds: async () => [...alarms.keys()],
      cancelNotification: cancel,
      cancelTriggerNotification: (id: string) => cancel(id, TRIGGERS_ONLY),
      cancelAllNotificationsWithIds: (ids: string[], kind: number) =>
        Promise.all(ids.map(id => cancel(id, kind))),
    },
  };
}
