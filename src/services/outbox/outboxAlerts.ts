import { HOUR } from '@guard/core/time/units';
import { createFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { toPhoneTime, trustedNow } from '../clock/trustedTime';
import { notifications } from '../device/notifications';
import { session } from '../session/session';
import { expiriesOf } from './expiry';
import { onAnswer, outboxStore } from './outbox';
import { rejectionWords } from './rejections';

const EXPIRY_NAMES = { event: 'expiry', ping: 'pingExpiry' } as const;

/** The id holds the guard, so that a warning outlasts another guard's sign-in. */
const idOf = (name: string, memberId: string) => `${name}/${memberId}`;

let warnedFor = '';

/**
 * Off duty the system may freeze the app, and then nothing is sent until the
 * guard opens it. So the warnings are left with the system in advance.
 */
function warnOfUnsent() {
  const signedIn = session.get();
  const unsent = outboxStore.get();
  const { oldestAt, stalled, events } = unsent;
  if (!signedIn || (oldestAt !== null && !stalled && events.length === 0)) {
    return;
  }
  const memberId = signedIn.member.id;
  const subject = [memberId, oldestAt, events.length, i18n.language].join();
  if (subject === warnedFor) {
    return;
  }
  warnedFor = subject;

  const format = createFormatters(signedIn.agency.timezone);
  const now = trustedNow();
  const warnings = new Map<string, { body: string; at: number }>();
  for (const { kind, at, warnsAt } of expiriesOf(unsent)) {
    if (now < at) {
      const name = EXPIRY_NAMES[kind];
      const parts = { time: format.time(at), day: format.day(at) };
      const body = i18n.t(`tracking:unsent.${name}Body`, parts);
      warnings.set(name, { body, at: warnsAt });
    }
  }
  const clockOut = events.filter(event => event.kind === 'clock_out').at(-1);
  if (clockOut) {
    const body = i18n.t('tracking:unsent.body');
    warnings.set('unsent', { body, at: clockOut.at + HOUR });
  }

  const title = i18n.t('tracking:unsent.title');
  for (const name of ['unsent', ...Object.values(EXPIRY_NAMES)]) {
    const id = idOf(name, memberId);
    const warning = warnings.get(name);
    if (!warning) {
      notifications.cancel(id);
    } else if (warning.at > now) {
      notifications.schedule(
        { id, title, body: warning.body },
        toPhoneTime(warning.at),
      );
    }
  }
}

export function startOutboxAlerts() {
  outboxStore.subscribe(warnOfUnsent);
  i18n.on('languageChanged', warnOfUnsent);
  // A guard who believes that they are on duty must hear otherwise at once.
  onAnswer(({ event, rejection }) => {
    if (event && rejection) {
      notifications.show({
        id: 'refused',
        title: i18n.t(`tracking:refused.${event.kind}`),
        body: rejectionWords(rejection),
      });
    }
  });
}
