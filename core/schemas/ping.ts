import { z } from 'zod';
import { savedAorSchema } from './aor';
import { idSchema, instantSchema, latLngSchema } from './fields';

const PINGS_MAX_PER_UPLOAD = 2000;

export const verdictSchema = z.enum(['inside', 'outside', 'unknown']);

/** What pings and clock events both report. */
export const reportSchema = z.object(
  {
    id: idSchema,
    shiftId: idSchema,
    at: instantSchema,
    ...latLngSchema.shape,
    accuracyM: z.number('Give the accuracy in metres.'),
    mocked: z.boolean('Give mocked as true or false.').optional(),
    clockUnverified: z
      .boolean('Give clockUnverified as true or false.')
      .optional(),
  },
  'Send an object with an id, a shift, a time and a position.',
);

const BATTERY_RANGE = 'The battery level runs from 0 to 100.';

export const pingUploadSchema = reportSchema.extend({
  batteryPct: z
    .number(BATTERY_RANGE)
    .min(0, BATTERY_RANGE)
    .max(100, BATTERY_RANGE)
    .nullish(),
});
export type PingUpload = z.infer<typeof pingUploadSchema>;

const rejectedPingSchema = z.object({
  /** Null when the ping came without one. */
  id: z.string().nullable(),
  message: z.string(),
  code: z.string(),
});
export type RejectedPing = z.infer<typeof rejectedPingSchema>;

const anyIdSchema = z.object({ id: z.string().max(100) });

/** A malformed item becomes its own rejection, so it cannot fail the others. */
export const orRejected = <Item extends z.ZodType>(item: Item) =>
  z.union([
    item,
    z.unknown().transform((sent): RejectedPing => ({
      id: anyIdSchema.safeParse(sent).data?.id ?? null,
      message: item.safeParse(sent).error?.issues[0]?.message ?? '',
      code: 'malformed',
    })),
  ]);

export const pingBatchSchema = z.object({
  pings: z
    .array(z.unknown(), 'Send a list of pings.')
    .max(
      PINGS_MAX_PER_UPLOAD,
      `Send at most ${PINGS_MAX_PER_UPLOAD} pings at a time.`,
    )
    .describe(
      'Each is {id, shiftId, at, lat, lng, accuracyM, batteryPct, mocked?, clockUnverified?}.',
    )
    .pipe(z.array(orRejected(pingUploadSchema))),
});

export const pingReceiptSchema = z.object({
  /** Repeats count as accepted. */
  accepted: z.int(),
  rejected: z.array(rejectedPingSchema),
  /** When this differs from the one in `GET /me/shift`, fetch that again. */
  rosterVersion: z.int(),
});

/** A report as the server judged it. */
export const judgedReportSchema = reportSchema.extend({
  mocked: z.boolean(),
  clockUnverified: z.boolean(),
  insideAor: z.boolean(),
});

export const locationPingSchema = judgedReportSchema.extend({
  batteryPct: z.int().nullable(),
  verdict: verdictSchema,
  /** Metres beyond the AOR in force at the time: 0 within it, and null at 0, 0. */
  outsideM: z.number().nullable(),
});
export type LocationPing = z.infer<typeof locationPingSchema>;

const trailPointSchema = locationPingSchema.extend({
  source: z.enum(['ping', 'clock_in', 'clock_out']),
  /** False for a mocked event, and for a ping before the clock-in or after the close. */
  onTrail: z.boolean(),
});
export type TrailPoint = z.infer<typeof trailPointSchema>;

/** Both ends are included. */
export const trailQuery = z.object({
  from: instantSchema.optional(),
  to: instantSchema.optional(),
});

export const shiftTrailSchema = z.object({
  /** As it stood at `from`, else at the clock-in, else at the start. */
  aor: savedAorSchema,
  points: z.array(trailPointSchema),
});
export type ShiftTrail = z.infer<typeof shiftTrailSchema>;
