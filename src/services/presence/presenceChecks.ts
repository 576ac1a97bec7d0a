import { isMissed } from '@guard/core/judge/presence';
import { MINUTE, SECOND } from '@guard/core/time/units';
import { v4 as uuid } from 'uuid';
import { trustedNow, wasClockDisturbed } from '../clock/trustedTime';
import { inForeground } from '../device/appState';
import { handset } from '../device/handset';
import { isOpen, type DutyShift } from '../duty/dutyShift';
import { dutyStore } from '../duty/dutyStore';
import { createObservable, type Observable } from '../observable';
import { enqueue, enqueueNotes } from '../outbox/outbox';
import { FIX_MAX_AGE } from '../position/freshFixes';
import { positionStore } from '../position/position';
import { session } from '../session/session';
import { persistentStore } from '../storage/persistentStore';
import { storedValue } from '../storage/storedValue';
import {
  checkLogsFormat,
  newCheckAt,
  plannedFor,
  type CheckLog,
} from './checkLog';

const TICK = 5 * SECOND;
const NO_FIX = { lat: 0, lng: 0, accuracyM: 0, mocked: false };

export interface UnansweredCheck {
  shiftId: string;
  shownAt: number;
  /** Whole minutes since then, until it is missed. */
  waited: number | 'too long';
}

interface Presence {
  unanswered: UnansweredCheck | null;
  /** For the system's alarm. No screen may show it. */
  nextAt: number | null;
}

const state = createObservable<Presence>({ unanswered: null, nextAt: null });

let guardId: string | undefined;
let logs: CheckLog[] = [];
let ticker: ReturnType<typeof setInterval> | undefined;

export const presenceStore: Observable<Presence> = state;

const savedLogs = () =>
  storedValue(persistentStore, `checks/${guardId}`, checkLogsFormat);

const logOf = (shiftId: string) => logs.find(log => log.shiftId === shiftId);

/** Also forgets the shifts that the phone no longer holds. */
function keep(log: CheckLog) {
  if (log !== logOf(log.shiftId)) {
    logs = dutyStore
      .get()
      .shifts.flatMap(({ id }) =>
        id === log.shiftId ? log : (logOf(id) ?? []),
      );
    savedLogs().write(logs);
  }
  return log;
}

function advance(shift: DutyShift, count: number, now: number) {
  const planned = plannedFor(shift, count, now, logOf(shift.id));
  const at = newCheckAt(planned, shift, now);
  if (at === null) {
    return keep(planned);
  }
  // In this order, a kill in between is not held against the guard.
  const log = keep({ ...planned, latest: { shownAt: at, answeredAt: null } });
  enqueueNotes([
    {
      id: uuid(),
      shiftId: shift.id,
      at,
      kind: 'check_shown',
      batteryPct: null,
    },
  ]);
  return log;
}

function unansweredIn(
  { shiftId, latest }: CheckLog,
  now: number,
): UnansweredCheck[] {
  if (latest?.answeredAt !== null) {
    return [];
  }
  const { shownAt } = latest;
  const minutes = Math.max(0, Math.floor((now - shownAt) / MINUTE));
  return [
    { shiftId, shownAt, waited: isMissed(latest, now) ? 'too long' : minutes },
  ];
}

/** Runs on each fix as well as each tick, because timers stall while an Android sleeps. */
export function showDueChecks() {
  const memberId = session.get()?.member.id;
  if (memberId !== guardId) {
    guardId = memberId;
    logs = (memberId && savedLogs().read()) || [];
  }
  const now = trustedNow();
  const { agency, shifts } = dutyStore.get();
  const open =
    guardId && agency && handset.canClockIn()
      ? shifts
          .filter(shift => isOpen(shift, now))
          .map(shift => advance(shift, agency.presenceChecks, now))
      : [];
  const next: Presence = {
    unanswered: open.flatMap(log => unansweredIn(log, now)).at(-1) ?? null,
    nextAt: open.flatMap(log => log.moments).find(at => at > now) ?? null,
  };
  if (JSON.stringify(next) !== JSON.stringify(state.get())) {
    state.set(next);
  }
  if (open.length > 0) {
    ticker ??= setInterval(showDueChecks, TICK);
  } else {
    clearInterval(ticker);
    ticker = undefined;
  }
}

/**
 * Call only after the biometric prompt has passed. It waits for neither a fix
 * nor the server, and returns false if the shift has no check to answer.
 */
export function answerCheck(shiftId: string, selfieBase64: string) {
  const now = Math.round(trustedNow());
  const log = logOf(shiftId);
  const shift = dutyStore.get().shifts.find(({ id }) => id === shiftId);
  if (log?.latest?.answeredAt !== null || !shift || !isOpen(shift, now)) {
    return false;
  }
  const { fix } = positionStore.get();
  const at = Math.max(now, log.latest.shownAt);
  enqueue({
    ...(fix && Math.abs(now - fix.at) <= FIX_MAX_AGE ? fix : NO_FIX),
    id: uuid(),
    shiftId,
    kind: 'presence',
    at,
    clockUnverified: wasClockDisturbed(),
    deviceId: handset.id(),
    selfieBase64,
  });
  keep({ ...log, latest: { ...log.latest, answeredAt: at } });
  showDueChecks();
  return true;
}

export function startPresenceChecks() {
  dutyStore.subscribe(showDueChecks);
  positionStore.subscribe(showDueChecks);
  inForeground.subscribe(showDueChecks);
}
