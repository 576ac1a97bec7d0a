import { evidenceCalls } from '@guard/core/api/evidence';
import { eventReceiptSchema } from '@guard/core/schemas/attendanceEvent';
import { pingReceiptSchema } from '@guard/core/schemas/ping';
import { SECOND, toIso } from '@guard/core/time/units';
import { isApiFailure } from '../api/ApiError';
import { callApi } from '../api/callApi';
import type {
  QueuedEvent,
  QueuedItem,
  QueuedNote,
  QueuedPing,
} from './formats';

/** On Android the timeout covers the whole upload, and a selfie is slow on 2G. */
const SELFIE_TIMEOUT = 120 * SECOND;

const RETRIED_STATUSES = [401, 408, 429];

/** The server has dealt with every item sent: those not refused are stored. */
export interface Receipt {
  rosterVersion?: number;
  refused: { id: string | null; message: string; code: string }[];
}

/** Sending the same again would meet the same answer. */
const isFinal = (status: number) =>
  status >= 400 && status < 500 && !RETRIED_STATUSES.includes(status);

/** The server's reason, when it refused the whole request for good. */
export const refusalIn = (error: unknown) =>
  isApiFailure(error) && isFinal(error.status)
    ? { message: error.message, code: error.code }
    : null;

const reportOf = (item: QueuedItem) => ({
  id: item.id,
  shiftId: item.shiftId,
  at: toIso(item.at),
  lat: item.lat,
  lng: item.lng,
  accuracyM: item.accuracyM,
  // Left out when false, to spare the guard's mobile data.
  mocked: item.mocked || undefined,
  clockUnverified: item.clockUnverified || undefined,
});

export async function uploadEvent(
  memberId: string,
  event: QueuedEvent,
  queuedOffline: boolean,
  lastQueuedAt: number | undefined,
): Promise<Receipt> {
  const { kind, deviceId, selfieBase64 } = event;
  const queuedUntil = lastQueuedAt ? toIso(lastQueuedAt) : undefined;
  const body = { kind, deviceId, selfieBase64, queuedOffline, queuedUntil };
  const reply = await callApi(
    evidenceCalls.sendEvent,
    // An event is only ever recorded after the biometric prompt has passed.
    { body: { ...reportOf(event), ...body, biometricOk: true } },
    { asMemberId: memberId, timeoutMs: SELFIE_TIMEOUT },
  );
  const { id, rosterVersion } = eventReceiptSchema
    .pick({ id: true, rosterVersion: true })
    .parse(reply);
  if (id !== event.id) {
    throw new Error('The reply confirms another event.');
  }
  return { rosterVersion, refused: [] };
}

function receiptFor(sent: unknown[], reply: unknown): Receipt {
  const { accepted, rejected, rosterVersion } = pingReceiptSchema.parse(reply);
  if (accepted + rejected.length !== sent.length) {
    throw new Error('The reply does not account for every item.');
  }
  return { rosterVersion, refused: rejected };
}

export async function uploadPings(
  memberId: string,
  queued: QueuedPing[],
): Promise<Receipt> {
  const pings = queued.map(ping => ({
    ...reportOf(ping),
    batteryPct: ping.batteryPct,
  }));
  const reply = await callApi(
    evidenceCalls.sendPings,
    { body: { pings } },
    { asMemberId: memberId },
  );
  return receiptFor(pings, reply);
}

export async function uploadNotes(
  memberId: string,
  queued: QueuedNote[],
): Promise<Receipt> {
  const notes = queued.map(note => ({ ...note, at: toIso(note.at) }));
  const reply = await callApi(
    evidenceCalls.sendNotes,
    { body: { notes } },
    { asMemberId: memberId },
  );
  return receiptFor(notes, reply);
}
