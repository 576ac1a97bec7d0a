import { randomUUID } from 'node:crypto';
import { evidenceCalls } from '@guard/core/api/evidence';
import { offsetBy } from '@guard/core/geofence/distance';
import type { EventUpload } from '@guard/core/schemas/attendanceEvent';
import type { PingUpload } from '@guard/core/schemas/ping';
import { MINUTE, toIso } from '@guard/core/time/units';
import { sampleSelfie } from '../demo/sampleSelfie';
import { POST_CENTER, type TestMember } from './testAgency';
import type { TestServer } from './testServer';

// Fixes against a sample post, under the default accuracy limit.
export const INSIDE = { ...POST_CENTER, accuracyM: 10 };
export const OUTSIDE = { ...offsetBy(POST_CENTER, 400, 0), accuracyM: 10 };
export const WEAK = { ...offsetBy(POST_CENTER, 2000, 0), accuracyM: 17_000 };

type PingFields = Partial<Omit<PingUpload, 'at'>>;
type EventFields = Partial<Omit<EventUpload, 'at'>> & { at?: number };

/** Reports a guard's shift through the real API, as their phone would. */
export function testPhone(
  server: TestServer,
  guard: TestMember,
  shift: { id: string },
) {
  const event = (kind: EventUpload['kind'], fields: EventFields = {}) => ({
    id: randomUUID(),
    shiftId: shift.id,
    kind,
    ...INSIDE,
    biometricOk: true,
    deviceId: `phone-of-${guard.id}`,
    queuedOffline: false,
    selfieBase64: sampleSelfie(),
    ...fields,
    at: toIso(fields.at ?? server.clock.now()),
  });

  const ping = (at: number, fields: PingFields = {}): PingUpload => ({
    id: randomUUID(),
    shiftId: shift.id,
    at: toIso(at),
    ...INSIDE,
    batteryPct: 80,
    ...fields,
  });

  /** One a minute, with both ends included. */
  const pings = (from: number, to: number, fields?: PingFields) =>
    Array.from({ length: Math.floor((to - from) / MINUTE) + 1 }, (_, index) =>
      ping(from + index * MINUTE, fields),
    );

  const send = (batch: unknown[]) =>
    guard.call(evidenceCalls.sendPings, { body: { pings: batch } });

  const sendEvent = (body: EventUpload) =>
    guard.call(evidenceCalls.sendEvent, { body });

  return {
    event,
    ping,
    pings,
    send,
    sendEvent,
    clockIn: (fields?: EventFields) => sendEvent(event('clock_in', fields)),
    clockOut: (fields?: EventFields) => sendEvent(event('clock_out', fields)),
    showCheck: (at = server.clock.now()) =>
      guard.call(evidenceCalls.sendNotes, {
        body: { notes: [{ ...ping(at), kind: 'check_shown' }] },
      }),
    answerCheck: (fields?: EventFields) => sendEvent(event('presence', fields)),
    /**
     * Moves the clock to `to`, with a ping for each minute from `from`. They
     * arrive before the timer looks, so no stale flag comes and goes.
     */
    async stay(from: number, to: number, fields?: PingFields) {
      server.clock.set(to);
      await send(pings(from, to, fields));
      await server.advanceTo(to);
    },
  };
}
export type TestPhone = ReturnType<typeof testPhone>;
