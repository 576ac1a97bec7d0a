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
  /** The guard is told again each time this changes. */
  stage: string;
}

const stages = new Map<string, string | null>();

function warn(id: string, warning: Warning | null) {
  const stage = warning?.stage ?? null;
  if (stages.get(id) === stage) {
    return;
  }
  stages.set(id, stage);
  if (warning) {
    notifications.show({ id, title: warning.title, body: warning.body });
    // A notification alone is silent when the guard has refused them.
    notifications.vibrate();
  } else {
    notifications.cancel(id);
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
    return { stage: seconds > 60 ? 'grace' : 'last minute', title, body };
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
