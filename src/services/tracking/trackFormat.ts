import { trailSchema } from '@guard/core/judge/trail';
import { FLAG_KINDS } from '@guard/core/schemas/flagKinds';
import { verdictSchema } from '@guard/core/schemas/ping';
import { phoneFormat } from '@guard/core/storage/storedFormat';
import { z } from 'zod';

const wayBackSchema = z.object({
  distanceM: z.number(),
  bearingDeg: z.number(),
  mocked: z.boolean(),
});
export type WayBack = z.infer<typeof wayBackSchema>;

const tracksWith = <Trail>(trail: z.ZodType<Trail>) =>
  z.array(
    z.object({
      shiftId: z.string(),
      clockInAt: z.number().nullable(),
      trail,
      wayBack: wayBackSchema.nullable(),
    }),
  );

const stretch1 = z.object({ from: z.number(), lastAt: z.number() });
const trail1 = z.object({
  last: z.object({ at: z.number(), verdict: verdictSchema }).nullable(),
  run: stretch1
    .extend({
      stoodMs: z.number(),
      unknownMs: z.number(),
      clearlyOutside: z.boolean(),
    })
    .nullable(),
  weak: stretch1.nullable(),
  mockedSince: z.number().nullable(),
  closed: z.array(
    z.object({
      kind: z.enum(FLAG_KINDS),
      openedAt: z.number(),
      closedAt: z.number().nullable(),
      possiblyGpsError: z.boolean(),
    }),
  ),
});

/** The phone keeps no pings to fold afresh, so each `TRAIL_VERSION` needs a step here. */
export const tracksFormat = phoneFormat(tracksWith(trail1)).upgradedTo(
  tracksWith(trailSchema),
  tracks =>
    tracks.map(({ trail, ...track }) => ({
      ...track,
      trail: {
        ...trail,
        version: 2 as const,
        insideAt: trail.run?.from ?? trail.weak?.from ?? trail.last?.at ?? 0,
        run: trail.run && { ...trail.run, jumped: false, nearEnd: null },
        farSince: null,
      },
    })),
);
