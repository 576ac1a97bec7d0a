import { SECOND } from '@guard/core/time/units';
import { checkClock } from './api/checkClock';
import { startKeepAlive } from './background/keepAlive';
import { doubtClockUntilNextReply } from './clock/trustedTime';
import { inForeground } from './device/appState';
import { network } from './device/network';
import { notifications } from './device/notifications';
import { startPhoneNotes } from './notes/phoneNotes';
import { onAnswer, openOutbox, sendNow } from './outbox/outbox';
import { startOutboxAlerts } from './outbox/outboxAlerts';
import { startPermissions } from './permissions/permissions';
import { sendAcknowledgement, startPrivacy } from './permissions/privacy';
import { CHECK_ALARM, startCheckAlerts } from './presence/checkAlerts';
import { showDueChecks, startPresenceChecks } from './presence/presenceChecks';
import { session } from './session/session';
import { startPosition } from './position/position';
import {
  answerStoppedAlarm,
  startStoppedAlarm,
  STOPPED_ALARM,
} from './tracking/stoppedAlarm';
import { startTracker, trackingStore } from './tracking/tracker';
import { startTrackingAlerts } from './tracking/trackingAlerts';
import { answerWatchLost, WATCH_LOST } from './watch/watch';
import { startDutyStore } from './duty/dutyStore';
import { followAnswer, openRoster, refreshRoster } from './duty/roster';
import { startShiftAlerts } from './duty/shiftAlerts';

/** Only off duty with the app on screen. On duty, each ping's reply tells of changes. */
const ROSTER_POLL = 30 * SECOND;

let guardId: string | null | undefined;
let poll: ReturnType<typeof setInterval> | undefined;
let markStarted = () => {};
const started = new Promise<void>(resolve => (markStarted = resolve));

const onDuty = () => trackingStore.get() !== null;

function catchUp() {
  if (guardId) {
    sendNow();
    void (onDuty() ? checkClock() : refreshRoster());
    void sendAcknowledgement();
  }
}

function followSession() {
  const member = session.get()?.member;
  const id = member?.role === 'guard' ? member.id : null;
  if (id === guardId) {
    return;
  }
  // One guard's shifts are never tracked into another's queue.
  if (guardId) {
    openRoster(null);
  }
  guardId = id;
  openOutbox(id);
  openRoster(id);
  clearInterval(poll);
  if (id) {
    void refreshRoster();
    void sendAcknowledgement();
    poll = setInterval(() => {
      if (inForeground.get() && !onDuty()) {
        void refreshRoster();
      }
    }, ROSTER_POLL);
  }
}

/** Call synchronously from the entry file: Android may start the app with no screen. */
export function registerBackgroundWork() {
  notifications.register(async id => {
    await started;
    // Either alarm goes off only if the app had stopped running.
    if (id === STOPPED_ALARM || id === CHECK_ALARM) {
      showDueChecks();
      await answerStoppedAlarm();
    } else if (id === WATCH_LOST) {
      await answerWatchLost();
    }
  });
}

/** Call once, when storage is unlocked and the session restored. */
export function startDutyServices() {
  network.start();
  startPermissions();
  startPrivacy();
  startPosition();
  startKeepAlive();
  startDutyStore();
  startTracker();
  startTrackingAlerts();
  startPhoneNotes();
  startPresenceChecks();
  startShiftAlerts();
  startOutboxAlerts();
  onAnswer(followAnswer);
  onAnswer(() => void sendAcknowledgement());

  session.subscribe(followSession);
  followSession();
  startStoppedAlarm();
  startCheckAlerts();
  network.link.subscribe(() => network.link.get().connected && catchUp());
  inForeground.subscribe(() => {
    if (inForeground.get()) {
      doubtClockUntilNextReply();
      catchUp();
    }
  });
  markStarted();
}
