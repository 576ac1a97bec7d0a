import { i18n } from '../../i18n/i18n';
import { keepAlive } from '../background/keepAlive';
import { trustedNow } from '../clock/trustedTime';
import { notifications } from '../device/notifications';
import type { TrayNotice } from '../device/trayNotice';
import { dutyStore } from '../duty/dutyStore';
import { batterySaverOn } from '../position/switches';
import { outsideCost } from './outsideCost';
import { trackingStore, type Tracking } from './tracker';
import { troubleWords } from './troubleWords';

interface Warning extends Omit<TrayNotice, 'id'> {
  /** The notice is rewritten when this changes, and the guard alerted if it is new. */
  stage: string;
}

/** The stages that each warning has been through since it appeared, the latest last. */
const stages = new Map<string, string[]>();

function warn(id: string, warning: Warning | null) {
  const told = stages.get(id);
  if (told && told.at(-1) === warning?.stage) {
    return;
  }
  if (!warning) {
    stages.set(id, []);
    notifications.cancel(id);
    return;
  }
  const { stage, title, body } = warning;
  const quiet = told?.includes(stage);
  stages.set(id, [...(told ?? []).filter(each => each !== stage), stage]);
  notifications.show({ id, title, body, quiet });
  if (!quiet) {
    // A notification alone is silent when the guard has refused them.
    notifications.vibrate();
  }
}

function outsideWarning({ shiftId, outside }: Tracking): Warning | null {
  const shift = dutyStore.get().shifts.find(({ id }) => id === shiftId);
  if (!outside || !shift) {
    return null;
  }
  const post = shift.post.name;
  const { kind, seconds } = outsideCost(shift, outside, trustedNow());
  if (outside.awaitsFix) {
    const isCosting = kind === 'nearlyBack' || kind === 'untilFix';
    return {
      stage: `weak, costing ${isCosting}`,
      title: i18n.t('tracking:weak.title'),
      body: i18n.t(`tracking:weak.${isCosting ? 'breachBody' : 'body'}`, {
        post,
      }),
    };
  }
  if (outside.mocked) {
    return {
      stage: 'mocked',
      title: i18n.t('tracking:mocked.title'),
      body: i18n.t('tracking:mocked.body'),
    };
  }
  const title = i18n.t('tracking:outside.title', {
    distanceM: Math.max(1, Math.round(outside.distanceM)),
  });
  if (kind === 'grace') {
    const body = i18n.t('tracking:outside.body', { post, seconds });
    return {
      stage: `${outside.since}, last minute ${seconds <= 60}`,
      title,
      body,
    };
  }
  const words = kind === 'deducting' ? 'breachBody' : 'unpaidBody';
  return {
    stage: kind,
    title,
    body: i18n.t(`tracking:outside.${words}`, { post }),
  };
}

function troubleWarning({ trouble, shiftId }: Tracking): Warning | null {
  if (trouble === 'storage_full') {
    return {
      stage: trouble,
      title: i18n.t('tracking:storageFull.title'),
      body: i18n.t('tracking:storageFull.body'),
    };
  }
  if (!trouble) {
    return null;
  }
  const body = troubleWords(trouble, shiftId);
  return { stage: body, title: i18n.t('tracking:trouble.title'), body };
}

const saverWarning = (): Warning | null =>
  batterySaverOn.get()
    ? {
        stage: 'on',
        title: i18n.t('tracking:batterySaver.title'),
        body: i18n.t('tracking:batterySaver.body'),
      }
    : null;

function followTracking() {
  const tracking = trackingStore.get();
  keepAlive(
    'tracking',
    tracking && {
      id: 'service',
      title: i18n.t('tracking:service.title'),
      body: i18n.t('tracking:service.body'),
    },
  );
  warn('outside', tracking && outsideWarning(tracking));
  warn('trouble', tracking && troubleWarning(tracking));
  warn('saver', tracking && saverWarning());
}

/** Keeps the app alive on duty, and warns the guard, who may have no signal. */
export function startTrackingAlerts() {
  trackingStore.subscribe(followTracking);
  batterySaverOn.subscribe(followTracking);
}
