import { answerDueAt } from '@guard/core/judge/presence';
import { SECOND } from '@guard/core/time/units';
import { createFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { clockChange, toPhoneTime } from '../clock/trustedTime';
import { notifications } from '../device/notifications';
import { dutyStore } from '../duty/dutyStore';
import { presenceStore } from './presenceChecks';

export const CHECK_ALARM = 'checkAlarm';
const CHECK = 'check';
/** An app that is awake rings first, and takes the alarm back. */
const ALARM_LAG = 20 * SECOND;

/** The store changes each minute that a check waits, so it rings each minute. */
function ring() {
  const { unanswered } = presenceStore.get();
  const { agency } = dutyStore.get();
  if (!unanswered || !agency) {
    notifications.cancel(CHECK);
    return;
  }
  const stage = unanswered.waited === 'too long' ? 'missed' : 'due';
  const time = createFormatters(agency.timezone).time(answerDueAt(unanswered));
  notifications.show({
    id: CHECK,
    title: i18n.t(`presence:${stage}.title`),
    body: i18n.t(`presence:${stage}.message`, { time }),
  });
  notifications.vibrate();
}

/** For an app that is asleep or killed when the moment comes. */
function setAlarm() {
  const { nextAt } = presenceStore.get();
  notifications.cancel(CHECK_ALARM);
  if (nextAt !== null) {
    notifications.schedule(
      {
        id: CHECK_ALARM,
        title: i18n.t('presence:due.title'),
        body: i18n.t('presence:openApp'),
      },
      toPhoneTime(nextAt + ALARM_LAG),
    );
  }
}

/** Call once the stored shifts are open: until then, a guard on duty seems off it. */
export function startCheckAlerts() {
  for (const alert of [setAlarm, ring]) {
    alert();
    presenceStore.subscribe(alert);
  }
  clockChange.subscribe(setAlarm);
  i18n.on('languageChanged', setAlarm);
}
