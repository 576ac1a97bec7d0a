import { SECOND } from '@guard/core/time/units';
import { trustedNow } from '../clock/trustedTime';
import { inForeground } from '../device/appState';
import { handset } from '../device/handset';
import { notifications } from '../device/notifications';
import { systemPermissions } from '../device/systemPermissions';
import type { ServiceNotice, TrayNotice } from '../device/trayNotice';
import { createObservable, type Observable } from '../observable';
import { permissionsStore } from '../permissions/permissions';
import { locationOff } from '../position/switches';

const CHECK_EVERY = 30 * SECOND;
/** Android may hold a new service's notification back for 10 s. */
const TIME_TO_APPEAR = 15 * SECOND;

const running = createObservable(false);

let wanted: ServiceNotice | null = null;
let checks: ReturnType<typeof setInterval> | undefined;
let startedAt = -Infinity;
/** A restart did not bring its notification back, so the user has refused it. */
let hidden = false;

/** Whether the app is known to go on running once it is off screen. */
export const isKeptAlive: Observable<boolean> = running;

/** A start that Android forbids can crash the app, so the system is asked afresh. */
async function mayStart({ purpose }: ServiceNotice) {
  const permissions = await systemPermissions.check();
  const isOnScreen = inForeground.get();
  const mayLocate = () =>
    permissions.location === 'granted' &&
    handset.isLocationOn() &&
    (isOnScreen || permissions.backgroundLocation === 'granted');
  return (
    (purpose === 'watch' || mayLocate()) &&
    (isOnScreen || notifications.mayStartInBackground(permissions))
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
  if (!running.get() && (await mayStart(wanted)) && wanted && !isStarting()) {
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
export function keepAlive(
  purpose: ServiceNotice['purpose'],
  notice: TrayNotice | null,
) {
  const wasWanted = wanted?.purpose === purpose;
  if (notice || wasWanted) {
    wanted = notice && { ...notice, purpose };
  }
  if (notice && !wasWanted) {
    clearInterval(checks);
    checks = setInterval(check, CHECK_EVERY);
    void reviveService();
  } else if (!notice && wasWanted) {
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
