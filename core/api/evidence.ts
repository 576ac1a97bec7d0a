import {
  attemptSchema,
  attendanceEventSchema,
  eventReceiptSchema,
  eventUploadSchema,
} from '../schemas/attendanceEvent';
import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { noteBatchSchema } from '../schemas/phoneNote';
import {
  pingBatchSchema,
  pingReceiptSchema,
  shiftTrailSchema,
  trailQuery,
} from '../schemas/ping';
import { ROLES } from '../schemas/role';
import type { Call } from './call';

export const evidenceCalls = {
  sendEvent: {
    method: 'POST',
    path: '/attendance-events',
    summary:
      'Clock in or out, or answer a presence check; a repeat changes nothing',
    access: ['guard'],
    body: eventUploadSchema,
    reply: eventReceiptSchema,
    status: 201,
  },
  sendPings: {
    method: 'POST',
    path: '/pings',
    summary: 'Upload pings in any order; a bad one never fails the others',
    access: ['guard'],
    body: pingBatchSchema,
    reply: pingReceiptSchema,
  },
  sendNotes: {
    method: 'POST',
    path: '/phone-notes',
    summary: 'Upload what the phone noted of its own state; no minute changes',
    access: ['guard'],
    body: noteBatchSchema,
    reply: pingReceiptSchema,
  },
  events: {
    method: 'GET',
    path: '/shifts/:id/events',
    summary:
      "A shift's clock and presence events in time order, mocked ones included",
    access: ROLES,
    params: idParams,
    query: pageQuery,
    reply: pageOf(attendanceEventSchema),
  },
  attempts: {
    method: 'GET',
    path: '/shifts/:id/attempts',
    summary: "A shift's refused offline events, each with the reason",
    access: ROLES,
    params: idParams,
    query: pageQuery,
    reply: pageOf(attemptSchema),
  },
  trail: {
    method: 'GET',
    path: '/shifts/:id/trail',
    summary: "A shift's stored pings and clock events in time order",
    access: ROLES,
    params: idParams,
    query: trailQuery,
    reply: shiftTrailSchema,
  },
  selfie: {
    method: 'GET',
    path: '/attendance-events/:id/selfie',
    summary: 'The selfie of an event or an attempt',
    access: ROLES,
    params: idParams,
    reply: 'image/jpeg',
  },
} as const satisfies Record<string, Call>;
