import { z } from 'zod';
import { claimSchema } from './claim';
import { idSchema, instantSchema, latLngSchema, optionalText } from './fields';
import { locationPingSchema } from './ping';
import { postSchema } from './post';
import { shiftSchema } from './shift';

export const LIVE_STATES = [
  'on_post',
  'outside',
  'stale',
  'not_clocked_in',
] as const;
export type LiveState = (typeof LIVE_STATES)[number];

/** The `cursor` of an earlier reply. */
export const sinceQuery = z.object({ since: optionalText(100).optional() });

/** One per shift: a guard between two shifts is listed for each. */
const liveGuardSchema = z.object({
  memberId: idSchema,
  fullName: z.string(),
  shiftId: idSchema,
  postId: idSchema,
  state: z.enum(LIVE_STATES),
  startAt: instantSchema,
  endAt: instantSchema,
  clockInAt: instantSchema.nullable(),
  /** The newest ping on the trail, of any verdict. */
  lastPing: locationPingSchema.nullable(),
  /**
   * Where to draw the guard: the newest usable fix, the clock-in included. Null
   * when near pings have since ended the run that it was part of.
   */
  position: latLngSchema
    .extend({ at: instantSchema, accuracyM: z.number() })
    .nullable(),
  /** The first unknown ping since the last inside one. */
  weakSince: instantSchema.nullable(),
  /** The first ping of the present run outside. */
  outsideSince: instantSchema.nullable(),
  /** That run has outlasted the grace time, and is deducting. */
  inBreach: z.boolean(),
  /** The shift began with a move, so the guard has two hours to clock in. */
  afterMove: z.boolean(),
  /** The times for which a commander has vouched. */
  vouchedFor: z.array(
    claimSchema.pick({
      kind: true,
      from: true,
      to: true,
      reason: true,
      byName: true,
    }),
  ),
});
export type LiveGuard = z.infer<typeof liveGuardSchema>;

export const liveSchema = z.object({
  /** True: replace everything. False: lay these changes over what you have. */
  full: z.boolean(),
  /** Active posts and any other with a guard on it. Empty unless `full`. */
  posts: z.array(postSchema),
  guards: z.array(liveGuardSchema),
  /** Shifts that have yet to end, but whose guard has clocked out or was taken off. */
  departures: z.array(shiftSchema),
  /** Drop these from the guards and departures that you have, before adding the above. */
  removedShiftIds: z.array(idSchema),
  cursor: z.string(),
});
export type Live = z.infer<typeof liveSchema>;
