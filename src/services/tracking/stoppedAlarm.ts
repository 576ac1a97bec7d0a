import { MINUTE, SECOND } from '@guard/core/time/units';
import { i18n } from '../../i18n/i18n';
import { isKeptAlive, reviveService } from '../background/keepAlive';
import { toPhoneTime, trustedNow } from '../clock/trustedTime';
import { notifications } from '../device/notifications';
import { dutyStore } from '../duty/dutyStore';
import { restartIfSilent } from '../position/position';
import { readSwitches } from '../position/switches';
import { sessionExpired } from '../session/session';
import { trackingStore } from './tracker';

// A killed app cannot speak, so each ping puts off an alarm left with the system.

export const STOPPED_ALARM = 'stopped';

/** How long past its time a ping may be before the system says that the app is gone. */
const OVERDUE_AFTER = 3 * MINUTE;
/** Enough for a fix and its upload. Notifee allows a minute. */
const AWAKE_FOR = 45 * SECOND;
const HEARTBEAT = 30 * SECOND;

let lastPingAt: number | undefined;

const notice = () => ({
  id: STOPPED_ALARM,
  title: i18n.t('tracking:trouble.title'),
  body: i18n.t('tracking:trouble.closed'),
});

function putOffAlarm() {
  const tracking = trackingStore.get();
  const { agency } = dutyStore.get();
  lastPingAt = tracking?.lastPingAt;
  // With no service, a ping made during a wake-up is the last, so the warning stands.
  if (!tracking || isKeptAlive.get()) {
    notifications.cancel(STOPPED_ALARM);
  }
  if (tracking && agency) {
    const dueAt = trustedNow() + agency.pingIntervalSec * SECOND;
    notifications.schedule(notice(), toPhoneTime(dueAt + OVERDUE_AFTER));
  } else if (sessionExpired()) {
    notifications.show(notice());
  }
}

/** Android runs the app, with no screen, for as long as this is pending. */
export async function answerStoppedAlarm() {
  // That notice is shown by the app itself, and showing it again would never end.
  if (sessionExpired()) {
    return;
  }
  readSwitches();
  await reviveService();
  restartIfSilent();
  putOffAlarm();
  if (trackingStore.get()) {
    await new Promise<void>(resolve => setTimeout(resolve, AWAKE_FOR));
  }
}

/** Call once the stored shifts are open: until then, a guard on duty seems off it. */
export function startStoppedAlarm() {
  putOffAlarm();
  trackingStore.subscribe(() => {
    if (trackingStore.get()?.lastPingAt !== lastPingAt) {
      putOffAlarm();
    }
  });
  isKeptAlive.subscribe(() => isKeptAlive.get() && putOffAlarm());
  // An app that runs but gets no fix has given its own warning, with the reason.
  setInterval(() => {
    if (trackingStore.get()?.trouble && isKeptAlive.get()) {
      putOffAlarm();
    }
  }, HEARTBEAT);
}
