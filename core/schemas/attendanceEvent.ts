import { z } from 'zod';
import { instantSchema, requiredText } from './fields';
import { photoBase64Schema } from './photo';
import { judgedReportSchema, reportSchema } from './ping';

const eventKindSchema = z.enum(
  ['clock_in', 'clock_out', 'presence'],
  'The kind is clock_in, clock_out or presence.',
);
export type EventKind = z.infer<typeof eventKindSchema>;

/** A `presence` event only answers a presence check. */
export type ClockKind = Exclude<EventKind, 'presence'>;

export const isClockEvent = <Event extends { kind: EventKind }>(
  event: Event,
): event is Event & { kind: ClockKind } => event.kind !== 'presence';

export const eventUploadSchema = reportSchema.extend({
  kind: eventKindSchema,
  biometricOk: z.boolean('Say whether the biometric check passed.'),
  deviceId: requiredText("Give the phone's device id."),
  queuedOffline: z.boolean('Say whether the event was queued offline.'),
  queuedUntil: instantSchema
    .optional()
    .describe(
      "The time of this shift's last evidence that is still to be sent.",
    ),
  selfieBase64: photoBase64Schema,
});
export type EventUpload = z.output<typeof eventUploadSchema>;

/** A mocked event has `insideAor` false, and neither starts nor ends its shift. */
export const attendanceEventSchema = judgedReportSchema.extend({
  kind: eventKindSchema,
  biometricOk: z.boolean(),
  /** The call that serves the selfie. */
  selfiePath: z.string(),
  deviceId: z.string(),
  queuedOffline: z.boolean(),
  receivedAt: instantSchema,
});
export type AttendanceEvent = z.infer<typeof attendanceEventSchema>;

export const eventReceiptSchema = attendanceEventSchema.extend({
  /** When this differs from the one in `GET /me/shift`, fetch that again. */
  rosterVersion: z.int(),
});

/** An event from the offline queue that was refused. */
export const attemptSchema = attendanceEventSchema.extend({
  /** Who tried; the shift may since have gone to another guard. */
  memberId: z.string(),
  memberName: z.string(),
  code: z.string(),
  reason: z.string(),
});
