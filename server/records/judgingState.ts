import type { ShiftFacts } from '@guard/core/judge/facts';
import { TRAIL_VERSION, trailSchema } from '@guard/core/judge/trail';
import { z } from 'zod';
import { storedPingSchema } from './pings';

/** Raise it when the shape below changes. */
const SHAPE_VERSION = 2;

/** Rises with either, so a state from any other release is told apart. */
export const STATE_VERSION = SHAPE_VERSION + TRAIL_VERSION;

const factsSchema = z.object({
  startAt: z.number(),
  endAt: z.number(),
  graceSec: z.number(),
  clockInAt: z.number().nullable(),
  clockOutAt: z.number().nullable(),
  endedAt: z.number().nullable(),
  mockedEventsAt: z.array(z.number()).readonly(),
  newDevice: z.boolean(),
  cancelled: z.boolean(),
  sharedDevice: z.boolean().optional(),
  checks: z
    .object({
      shownAt: z.array(z.number()).readonly(),
      answeredAt: z.array(z.number()).readonly(),
    })
    .optional(),
  orderedAt: z.number().optional(),
  nextClockInAt: z.number().optional(),
  afterMove: z.boolean().optional(),
  faceMismatchesAt: z.array(z.number()).readonly().optional(),
  unawareUntil: z.number().optional(),
  formerly: z.object({ startAt: z.number(), endAt: z.number() }).optional(),
  extensions: z
    .array(z.object({ formerEndAt: z.number(), afterClose: z.boolean() }))
    .readonly()
    .optional(),
}) satisfies z.ZodType<ShiftFacts>;

const foldedSchema = z.object({
  facts: factsSchema,
  trail: trailSchema,
  storedPings: z.number(),
  /** The newest ping on the trail. */
  lastPing: storedPingSchema.nullable(),
  /** The newest usable fix on it, the clock-in included. */
  position: storedPingSchema
    .pick({ at: true, lat: true, lng: true, accuracyM: true })
    .nullable(),
});

/** A shift's evidence, reduced to what the next ping and the live map need. */
export type Folded = z.infer<typeof foldedSchema>;

const stateSchema = z.compile(foldedSchema.extend({ judgedAt: z.number() }));
export type JudgingState = z.infer<typeof stateSchema>;

/** Null when another release wrote it; the evidence is then folded afresh. */
export function readState(row: {
  version: number | null;
  state: string | null;
}): JudgingState | null {
  return row.version === STATE_VERSION && row.state !== null
    ? (stateSchema.safeParse(JSON.parse(row.state)).data ?? null)
    : null;
}

export const positionOf = ({
  at,
  lat,
  lng,
  accuracyM,
}: NonNullable<Folded['position']>) => ({ at, lat, lng, accuracyM });
