import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

export const presenceCheckSchema = z.object({
  /** `asked` until the phone shows it; `lapsed` if the shift closed before it was due. */
  state: z.enum(['asked', 'shown', 'answered', 'missed', 'lapsed']),
  /** Both null when the phone chose the moment. */
  askedAt: instantSchema.nullable(),
  askedByName: z.string().nullable(),
  shownAt: instantSchema.nullable(),
  /** A missed check has one too, once a late answer comes. */
  answeredAt: instantSchema.nullable(),
});
export type PresenceCheck = z.infer<typeof presenceCheckSchema>;

/** Another guard's clock-in from the same phone. */
export const phoneSharerSchema = z.object({
  eventId: idSchema,
  at: instantSchema,
  shiftId: idSchema,
  memberId: idSchema,
  memberName: z.string(),
  postName: z.string(),
});
