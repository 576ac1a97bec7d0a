import { HOUR } from '@guard/core/time/units';
import { createFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { translateMessage } from '../../i18n/translateMessage';
import { toPhoneTime, trustedNow } from '../clock/trustedTime';
import { notifications } from '../device/notifications';
import { session } from '../session/session';
import { expiresAt, warnsAt } from './expiry';
import { onAnswer, outboxStore } from './outbox';

/** The id holds the guard, so that a warning outlasts another guard's sign-in. */
const idOf = (name: string, memberId: string) => `${name}/${memberId}`;

let warnedFor = '';

/**
 * Off duty the system may freeze the app, and then nothing is sent until the
 * guard opens it. So the warnings are left with the system in advance.
 */
function warnOfUnsent() {
  const signedIn = session.get();
  const { oldestAt, stalled, events } = outboxStore.get();
  if (!signedIn || (oldestAt !== null && !stalled && events.length === 0)) {
    return;
  }
  const memberId = signedIn.member.id;
  const clockOut = events.filter(event => event.kind === 'clock_out').at(-1);
  const subject = [memberId, oldestAt, clockOut?.id].join();
  if (subject === warnedFor) {
    return;
  }
  warnedFor = subject;
  if (oldestAt === null) {
    notifications.cancel(idOf('expiry', memberId));
    notifications.cancel(idOf('unsent', memberId));
    return;
  }
  const title = i18n.t('tracking:unsent.title');
  const { time } = createFormatters(signedIn.agency.timezone);
  if (trustedNow() < expiresAt(oldestAt)) {
    const body = i18n.t('tracking:unsent.expiryBody', {
      time: time(expiresAt(oldestAt)),
    });
    notifications.schedule(
      { id: idOf('expiry', memberId), title, body },
      toPhoneTime(warnsAt(oldestAt)),
    );
  }
  if (clockOut && trustedNow() < clockOut.at + HOUR) {
    const body = i18n.t('tracking:unsent.body');
    notifications.schedule(
      { id: idOf('unsent', memberId), title, body },
      toPhoneTime(clockOut.at + HOUR),
    );
  }
}

export function startOutboxAlerts() {
  outboxStore.subscribe(warnOfUnsent);
  // A guard who believes that they are on duty must hear otherwise at once.
  onAnswer(({ event, refused: [refusal] }) => {
    if (event && refusal) {
      notifications.show({
        id: 'refused',
        title: i18n.t(`tracking:refused.${event.kind}`),
        body: translateMessage(refusal.message),
      });
    }
  });
}
