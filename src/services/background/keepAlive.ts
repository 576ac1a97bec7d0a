import { SECOND } from '@guard/core/time/units';
import { trustedNow } from '../clock/trustedTime';
import { inForeground } from '../device/appState';
import { handset } from '../device/handset';
import { notifications } from '../device/notifications';
import { systemPermissions } from '../device/systemPermissions';
import type { TrayNotice } from '../device/trayNotice';
import { createObservable, type Observable } from '../observable';
import { permissionsStore } from '../permissions/permissions';
import { locationOff } from '../position/switches';

const CHECK_EVERY = 30 * SECOND;
/** Android may hold a new service's notification back for 10 s. */
const TIME_TO_APPEAR = 15 * SECOND;

const running = createObservable(false);

let wanted: TrayNotice | null = null;
let checks: ReturnType<typeof setInterval> | undefined;
let startedAt = -Infinity;
/** A restart did not bring its notification back, so the user has refused it. */
let hidden = false;

/** Whether the app is known to go on running once it is off screen. */
export const isKeptAlive: Observable<boolean> = running;

/** A start that Android forbids can crash the app, so the system is asked afresh. */
async function mayStart() {
  const permissions = await systemPermissions.check();
  return (
    permissions.location === 'granted' &&
    handset.isLocationOn() &&
    (inForeground.get() || notifications.mayStartInBackground(permissions))
  );
}

const isStarting = () => Math.abs(trustedNow() - startedAt) < TIME_TO_APPEAR;

async function check() {
  const state = wanted && (await notifications.serviceState());
  if (!state || !wanted || isStarting()) {
    return;
  }
  hidden &&= state === 'unseen';
  running.set(state === 'running' || hidden);
  if (!running.get() && (await mayStart()) && wanted && !isStarting()) {
    hidden = state === 'unseen';
    startedAt = trustedNow();
    notifications.startService(wanted, () => running.set(wanted !== null));
  }
}

/** For when there is reason to think that the service has stopped. */
export function reviveService() {
  hidden = false;
  return check();
}

/** Keeps the app running off screen, under this notice, until called with null. */
export function keepAlive(notice: TrayNotice | null) {
  const before = wanted;
  wanted = notice;
  if (notice && !before) {
    checks = setInterval(check, CHECK_EVERY);
    void reviveService();
  } else if (!notice && before) {
    clearInterval(checks);
    startedAt = -Infinity;
    notifications.stopService();
    running.set(false);
  }
}

export function startKeepAlive() {
  permissionsStore.subscribe(check);
  locationOff.subscribe(check);
  inForeground.subscribe(() => inForeground.get() && reviveService());
}
