import { phoneFormat } from '@guard/core/storage/storedFormat';
import { z } from 'zod';

// Version 1 of what the queue stores. These are not the API's schemas, which a
// later release may tighten: what one release queued, every later one must read.

const eventKind = z.enum(['clock_in', 'clock_out', 'presence']);

const report = z.object({
  id: z.string(),
  shiftId: z.string(),
  at: z.number(),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  mocked: z.boolean(),
  clockUnverified: z.boolean(),
});

const pingSchema = report.extend({
  kind: z.literal('ping'),
  batteryPct: z.number().nullable(),
});
export type QueuedPing = z.infer<typeof pingSchema>;

/** The selfie is inside the item, so one cannot outlive the other. */
const eventSchema = report.extend({
  kind: eventKind,
  deviceId: z.string(),
  selfieBase64: z.string(),
});
export type QueuedEvent = z.infer<typeof eventSchema>;

export type QueuedItem = QueuedPing | QueuedEvent;

export const itemFormat = phoneFormat(
  z.discriminatedUnion('kind', [pingSchema, eventSchema]),
);

const unsentEventSchema = eventSchema
  .pick({ id: true, shiftId: true, kind: true, at: true, mocked: true })
  .extend({ place: z.number() });
export type UnsentEvent = z.infer<typeof unsentEventSchema>;

/** Items hold the places from `head` up to, but not including, `tail`. */
const indexSchema = z.object({
  head: z.number(),
  tail: z.number(),
  oldestAt: z.number().nullable(),
  events: z.array(unsentEventSchema),
});
export type QueueIndex = z.infer<typeof indexSchema>;
export const indexFormat = phoneFormat(indexSchema);

/** Pings refused one after another for one reason share an entry. */
const rejectionSchema = z.object({
  id: z.string(),
  kind: z.enum(['ping', ...eventKind.options]),
  at: z.number(),
  message: z.string(),
  count: z.number(),
  /** The shift whose recorded time goes to HR, though this clock-in was refused. */
  claimedShiftId: z.string().optional(),
});
export type Rejection = z.infer<typeof rejectionSchema>;
export const rejectionsFormat = phoneFormat(z.array(rejectionSchema));

const noteSchema = report
  .pick({ id: true, shiftId: true, at: true })
  .extend({ kind: z.string(), batteryPct: z.number().nullable() });
export type QueuedNote = z.infer<typeof noteSchema>;
export const notesFormat = phoneFormat(z.array(noteSchema));
