import type { Notifications } from './notifications';
import { changeSimulatedPhone, simulatedPhone } from './simulatedPhone';
import type { TrayNotice } from './trayNotice';

const SERVICE_ID = 'service';
const timers = new Map<string, ReturnType<typeof setTimeout>>();

function display(id: string, notice?: TrayNotice) {
  const { notices } = simulatedPhone.get();
  const others = notices.filter(shown => shown.id !== id);
  if (notice || others.length < notices.length) {
    changeSimulatedPhone({
      notices: notice ? [{ ...notice, id }, ...others] : others,
    });
  }
}

function unschedule(id: string) {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

/** Notices go to the simulated phone's tray. */
export const notifications = {
  register() {},
  show: notice => display(notice.id, notice),
  ring: notice => display(notice.id, notice),
  schedule(notice, phoneTime) {
    unschedule(notice.id);
    timers.set(
      notice.id,
      setTimeout(() => display(notice.id, notice), phoneTime - Date.now()),
    );
  },
  cancel(id) {
    unschedule(id);
    display(id);
  },
  cancelScheduled: idPrefix =>
    [...timers.keys()]
      .filter(id => id.startsWith(idPrefix))
      .forEach(unschedule),
  vibrate() {},
  startService(notice, onStarted) {
    display(SERVICE_ID, notice);
    onStarted();
  },
  stopService: () => display(SERVICE_ID),
  serviceState: async () =>
    simulatedPhone.get().notices.some(({ id }) => id === SERVICE_ID)
      ? 'running'
      : 'stopped',
  mayStartInBackground: () => true,
} satisfies Notifications;
