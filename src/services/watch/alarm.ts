import { SECOND } from '@guard/core/time/units';
import { Platform } from 'react-native';
import { trustedNow } from '../clock/trustedTime';
import { notifications } from '../device/notifications';
import type { TrayNotice } from '../device/trayNotice';
import type { Observable } from '../observable';
import {
  permissionsStore,
  requestPermission,
} from '../permissions/permissions';

/** A browser that has blocked notifications does not let the page ask again. */
type Obstacle = 'sound' | 'notifications' | 'notifications_blocked';

/** How this device gets its commander's attention. */
export interface Alarm {
  /** When it can ring with the app out of sight. */
  offScreen: () => 'always' | 'on_watch' | 'never';
  /** The first thing that would keep it from being heard. */
  obstacle: Observable<Obstacle | null>;
  /** Call it from a press. */
  allow: () => Promise<void>;
  /** Whether a commander is signed in. */
  setReady: (isReady: boolean) => void;
  /** Call it again and again while it should ring. Null stops it. */
  ring: (words: Omit<TrayNotice, 'id'> | null) => void;
  /** Shows this after the delay, unless it is put off or cancelled. */
  warnLater: (notice: TrayNotice, delayMs: number) => void;
  cancelWarning: (id: string) => void;
}

const RINGING = 'ringing';
/** An iPhone sounds a notice once, and Android stops when the tray is pulled down. */
const REPEAT_AFTER = 15 * SECOND;

let rung: { words: string; at: number } | undefined;

export const alarm: Alarm = {
  offScreen: () => (Platform.OS === 'android' ? 'on_watch' : 'never'),
  obstacle: {
    subscribe: permissionsStore.subscribe,
    get: () =>
      (permissionsStore.get()?.notifications ?? 'granted') === 'granted'
        ? null
        : 'notifications',
  },
  allow: () => requestPermission('notifications'),
  // An app that was killed while it rang has left its notice behind.
  setReady: () => notifications.cancel(RINGING),
  ring(notice) {
    const next = { words: JSON.stringify(notice), at: trustedNow() };
    if (!notice) {
      if (rung) {
        notifications.cancel(RINGING);
      }
      rung = undefined;
    } else if (
      next.words !== rung?.words ||
      Math.abs(next.at - rung.at) >= REPEAT_AFTER
    ) {
      rung = next;
      notifications.ring({ ...notice, id: RINGING });
      notifications.vibrate();
    }
  },
  warnLater: (notice, delayMs) =>
    notifications.schedule(notice, Date.now() + delayMs),
  cancelWarning: id => notifications.cancel(id),
};
