import { isSoundBlocked, siren } from '../device/siren';
import type { TrayNotice } from '../device/trayNotice';
import { createObservable } from '../observable';
import type { Alarm } from './alarm';

const RINGING = 'ringing';

const obstacle = createObservable<ReturnType<Alarm['obstacle']['get']>>(null);
const shown = new Map<string, Notification>();
let warning: ReturnType<typeof setTimeout> | undefined;
let letSleep = () => {};

/** Safari on an iPhone has no notifications for a page. */
const permission = () => globalThis.Notification?.permission ?? 'denied';

const OBSTACLES = {
  granted: null,
  default: 'notifications',
  denied: 'notifications_blocked',
} as const;

const findObstacle = () =>
  obstacle.set(isSoundBlocked.get() ? 'sound' : OBSTACLES[permission()]);
isSoundBlocked.subscribe(findObstacle);

function close(id: string) {
  shown.get(id)?.close();
  shown.delete(id);
}

function notify({ id, title, body }: TrayNotice) {
  const earlier = shown.get(id);
  if (
    permission() !== 'granted' ||
    (earlier?.title === title && earlier.body === body)
  ) {
    return;
  }
  // The tag makes one notification of those from several tabs.
  const options = { body, tag: id, renotify: true, requireInteraction: true };
  try {
    const notification = new Notification(title, options);
    notification.addEventListener('click', () => window.focus());
    shown.set(id, notification);
  } catch {
    // Chrome on Android lets no page show one.
  }
}

export const alarm = {
  offScreen: () => 'always',
  obstacle,
  // The press itself allows the sound.
  async allow() {
    if (permission() === 'default') {
      await Notification.requestPermission();
    }
    findObstacle();
  },
  setReady(isReady) {
    letSleep();
    if (isReady) {
      siren.prepare();
      findObstacle();
      // Browsers spare a tab that holds a lock when they put hidden ones to sleep.
      const awake = new Promise<void>(resolve => (letSleep = resolve));
      void navigator.locks.request('awake', { mode: 'shared' }, () => awake);
    }
  },
  ring(words) {
    findObstacle();
    siren.sound(words !== null);
    if (words) {
      notify({ ...words, id: RINGING });
    } else {
      close(RINGING);
    }
  },
  warnLater(notice, delayMs) {
    clearTimeout(warning);
    warning = setTimeout(() => notify(notice), delayMs);
  },
  cancelWarning(id) {
    clearTimeout(warning);
    close(id);
  },
} satisfies Alarm;
