import { z } from 'zod';
import { agencySchema } from './agency';
import {
  idSchema,
  instantSchema,
  NOTE_MAX_LENGTH,
  requiredText,
} from './fields';
import { postSchema } from './post';
import { shiftSchema } from './shift';

export const UPCOMING_DAYS = 7;

const ownShiftSchema = shiftSchema.extend({
  /** The grace time in force at the clock-in; null before it. */
  breachGraceSec: z.int().nullable(),
  /** When a commander asked for a presence check that the phone has yet to show. */
  checkAskedAt: instantSchema.nullable(),
});

/** All that a phone needs to work offline. No shift is listed twice. */
export const myShiftSchema = z.object({
  /** The latest active shift, else the next scheduled one. */
  shift: ownShiftSchema.nullable(),
  post: postSchema.nullable(),
  /** The other scheduled shifts of the next seven days, earliest first. */
  upcoming: z.array(ownShiftSchema),
  /** Other active shifts, and those completed, missed or relieved in the last day. */
  recent: z.array(ownShiftSchema),
  /** The posts of every shift above. */
  posts: z.array(postSchema),
  agency: agencySchema,
  serverTime: instantSchema,
  rosterVersion: z.int(),
});
export type MyShift = z.infer<typeof myShiftSchema>;

export const endDutySchema = z.object({
  note: requiredText('Say why the duty is ended.', NOTE_MAX_LENGTH),
  /** Now, unless an earlier time is given. */
  at: instantSchema.optional(),
  /** Also gives the guard a shift at another post, from that same moment. */
  moveTo: z
    .object(
      { postId: idSchema, endAt: instantSchema },
      'Say to which post the guard moves, and until when.',
    )
    .optional(),
});
export type EndDuty = z.output<typeof endDutySchema>;
