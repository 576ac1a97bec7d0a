import type { ClockKind } from '@guard/core/schemas/attendanceEvent';
import { SECOND } from '@guard/core/time/units';
import { v4 as uuid } from 'uuid';
import { checkClock } from '../api/checkClock';
import { isClockVerified, trustedNow } from '../clock/trustedTime';
import { handset } from '../device/handset';
import type { QueuedEvent } from '../outbox/formats';
import { enqueue, onAnswer, outboxStore } from '../outbox/outbox';
import { positionStore, type TimedFix } from '../position/position';
import { dutyStore } from './dutyStore';
import { eventDue } from './nextStep';
import { readinessAt } from './readiness';

const CLOCK_CHECK_WAIT = 1.5 * SECOND;
const ANSWER_WAIT = 3 * SECOND;

interface ClockRequest {
  shiftId: string;
  kind: ClockKind;
  selfieBase64: string;
}

export type ClockOutcome =
  | { outcome: 'rejected'; message: string }
  | {
      outcome:
        | 'confirmed'
        /** Saved on the phone, and sent when it can be. */
        | 'queued'
        /** Sent or queued, but it neither starts nor ends the shift. */
        | 'mocked'
        | 'already_recorded'
        | 'not_open'
        /** No fresh, accurate fix inside the AOR. Nothing was saved. */
        | 'no_fix';
    };

const underWay = new Map<string, Promise<ClockOutcome>>();

const shiftOf = (id: string) => dutyStore.get().shifts.find(s => s.id === id);

/** Queues the event, and waits briefly so that a refusal is heard on the spot. */
function submit(event: QueuedEvent) {
  return new Promise<ClockOutcome>(resolve => {
    const finish = (result: ClockOutcome) => {
      clearTimeout(timer);
      stopListening();
      unsubscribe();
      const counts = !event.mocked || result.outcome === 'rejected';
      resolve(counts ? result : { outcome: 'mocked' });
    };
    const timer = setTimeout(() => finish({ outcome: 'queued' }), ANSWER_WAIT);
    const stopListening = onAnswer(({ event: answered, refused: [why] }) => {
      if (answered?.id === event.id) {
        finish(
          why
            ? { outcome: 'rejected', message: why.message }
            : { outcome: 'confirmed' },
        );
      }
    });
    enqueue(event);
    const unsubscribe = outboxStore.subscribe(() => {
      if (!outboxStore.get().sending) {
        finish({ outcome: 'queued' });
      }
    });
  });
}

function obstacleTo(
  { shiftId, kind }: ClockRequest,
  at: number,
): ClockOutcome | null {
  const shift = shiftOf(shiftId);
  if (!shift || !handset.canClockIn()) {
    return { outcome: 'not_open' };
  }
  const recorded =
    kind === 'clock_in'
      ? shift.clockInAt !== null
      : shift.closedBy === 'clock_out';
  if (recorded) {
    return { outcome: 'already_recorded' };
  }
  return eventDue(shift, at) === kind ? null : { outcome: 'not_open' };
}

function readyFix(shiftId: string): TimedFix | null {
  const shift = shiftOf(shiftId);
  const { agency } = dutyStore.get();
  const position = positionStore.get();
  const ready =
    shift &&
    agency &&
    readinessAt(shift.post.aor, agency.accuracyLimitM, position, trustedNow())
      .kind === 'ready';
  return ready ? position.fix : null;
}

async function record(request: ClockRequest): Promise<ClockOutcome> {
  const fix = readyFix(request.shiftId);
  const askedAt = performance.now();
  await checkClock(CLOCK_CHECK_WAIT);
  const at = Math.round(trustedNow() - (performance.now() - askedAt));
  const obstacle = obstacleTo(request, at);
  if (obstacle || !fix) {
    return obstacle ?? { outcome: 'no_fix' };
  }
  return submit({
    ...request,
    ...fix,
    id: uuid(),
    // A corrected clock must not put a clock-out before its clock-in.
    at: Math.max(at, shiftOf(request.shiftId)?.clockInAt ?? 0),
    clockUnverified: !isClockVerified(),
    deviceId: handset.id(),
  });
}

/** Call only after the biometric prompt has passed. A double tap makes one event. */
export function recordClockEvent(request: ClockRequest) {
  const key = `${request.shiftId}/${request.kind}`;
  const result =
    underWay.get(key) ?? record(request).finally(() => underWay.delete(key));
  underWay.set(key, result);
  return result;
}
