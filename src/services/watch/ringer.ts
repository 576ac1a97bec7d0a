import { MINUTE, SECOND } from '@guard/core/time/units';
import { i18n } from '../../i18n/i18n';
import { trustedNow } from '../clock/trustedTime';
import { alarm } from './alarm';
import { flagNews } from './flagNews';

const TEST_FOR = 4 * SECOND;
const HUSH_FOR = MINUTE;

/** A time rather than a timer, which stands still while a phone sleeps. */
let hushed = { flagIds: [] as string[], until: 0 };
let isTesting = false;

const hushedIds = () => (trustedNow() < hushed.until ? hushed.flagIds : []);

function wordsNow() {
  const ringing = flagNews
    .get()
    ?.ringing.filter(({ id }) => !hushedIds().includes(id));
  const [flag, ...others] = ringing ?? [];
  if (!flag) {
    return isTesting
      ? { title: i18n.t('watch:test.title'), body: i18n.t('watch:test.body') }
      : null;
  }
  const kind = i18n.t(`flags:kind.${flag.kind}`);
  return {
    title:
      others.length > 0
        ? i18n.t('watch:andMore', { kind, number: others.length })
        : kind,
    body: `${flag.memberName} · ${flag.postName}`,
  };
}

export const followRinging = () => alarm.ring(wordsNow());

/** Quiets this device at once, and for a while even if the server cannot be told. */
export function hush(flagIds: string[]) {
  hushed = {
    flagIds: [...hushedIds(), ...flagIds],
    until: trustedNow() + HUSH_FOR,
  };
  followRinging();
}

export function testAlarm() {
  isTesting = true;
  followRinging();
  setTimeout(() => {
    isTesting = false;
    followRinging();
  }, TEST_FOR);
}
