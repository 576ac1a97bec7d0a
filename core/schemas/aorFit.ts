// How well a post's AOR fits where its guards' phones say that they stand.
import { z } from 'zod';
import { DAY } from '../time/units';
import { idSchema, latLngSchema } from './fields';

/** How far back pings and breaches are looked at. */
export const FIT_WINDOW_MS = 14 * DAY;

export const recentPingsSchema = z.object({
  /** One real ping for each spot. Weak and mocked ones are left out: no shape holds those. */
  positions: z.array(latLngSchema),
});

const tallySchema = z.object({
  total: z.int(),
  /** Of those, how many the tried AOR would not have raised. */
  spared: z.int(),
});

export const aorTrialSchema = z.object({
  /** Breaches marked `possiblyGpsError`. */
  doubtful: tallySchema,
  /** The other breaches. */
  clear: tallySchema,
  /** Breaches that only the tried AOR would have raised. At a very large post there may be more. */
  added: z.int(),
});
export type AorTrial = z.infer<typeof aorTrialSchema>;

export const doubtedPostSchema = z.object({
  postId: idSchema,
  /** Under the post's present AOR. */
  doubtfulBreaches: z.int(),
});
