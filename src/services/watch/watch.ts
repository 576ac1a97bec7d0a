// Keeps a commander's alarm going with no screen, and whatever has become of one.
import { OPERATIONS } from '@guard/core/schemas/role';
import { MINUTE } from '@guard/core/time/units';
import { z } from 'zod';
import { POLL_TIMEOUT } from '../../constants/polling';
import { i18n } from '../../i18n/i18n';
import { isKeptAlive, keepAlive, reviveService } from '../background/keepAlive';
import { inForeground } from '../device/appState';
import { network } from '../device/network';
import { rememberedChoice } from '../session/rememberedChoice';
import { session, sessionExpired } from '../session/session';
import { alarm } from './alarm';
import { flagNews, forgetFlagNews, pollFlags, type Pace } from './flagNews';
import { followRinging } from './ringer';

export const WATCH_LOST = 'watch-lost';
const LOST_AFTER = 5 * MINUTE;

/** Android's switch. */
export const onWatch = rememberedChoice('onWatch', z.boolean(), false);

let commanderId: string | null = null;
let isWarningSet = false;

const noticeOf = (id: string, key: 'lost' | 'service') => ({
  id,
  title: i18n.t(`watch:${key}.title`),
  body: i18n.t(`watch:${key}.body`),
});

function paceOffScreen(): Pace | null {
  if (commanderId && alarm.offScreen() === 'always') {
    return 'hidden_tab';
  }
  return onWatch.get() && commanderId ? 'locked_phone' : null;
}

const paceNow = () =>
  commanderId && inForeground.get() ? 'on_screen' : paceOffScreen();

export const checkFlagsNow = () => pollFlags(paceNow());

/** A watch that was killed or cut off cannot say so, so each reply puts off a warning. */
function setWarning(isWanted: boolean) {
  isWarningSet = isWanted;
  // With no service, a reply during a wake-up is the last, so the warning stands.
  if (paceNow() !== 'locked_phone' || isKeptAlive.get()) {
    alarm.cancelWarning(WATCH_LOST);
  }
  if (isWanted) {
    warnLater();
  }
}

const warnLater = () =>
  alarm.warnLater(noticeOf(WATCH_LOST, 'lost'), LOST_AFTER);

function keepWatch() {
  const offScreen = paceOffScreen();
  keepAlive(
    'watch',
    offScreen === 'locked_phone' ? noticeOf('watch', 'service') : null,
  );
  // Whoever the server has signed out still believes that they are on watch.
  if (isWarningSet !== (offScreen !== null) && !sessionExpired()) {
    setWarning(offScreen !== null);
  }
  // What rings now may be acknowledged before this device next hears.
  if (!paceNow()) {
    forgetFlagNews();
  }
  checkFlagsNow();
}

function followSession() {
  const member = session.get()?.member;
  const id =
    member && OPERATIONS.some(role => role === member.role) ? member.id : null;
  if (id !== commanderId) {
    commanderId = id;
    forgetFlagNews();
    alarm.setReady(id !== null);
    keepWatch();
  }
}

/** Android runs the app, with no screen, for as long as this is pending. */
export async function answerWatchLost() {
  if (paceOffScreen()) {
    warnLater();
    await reviveService();
    forgetFlagNews();
    checkFlagsNow();
    await new Promise<void>(resolve => setTimeout(resolve, POLL_TIMEOUT));
  }
}

/** Call once, when the session is restored. */
export function startWatch() {
  flagNews.subscribe(() => {
    followRinging();
    if (flagNews.get() && isWarningSet) {
      setWarning(true);
    }
  });
  session.subscribe(followSession);
  onWatch.subscribe(keepWatch);
  inForeground.subscribe(keepWatch);
  network.link.subscribe(() => network.link.get().connected && checkFlagsNow());
  followSession();
}
