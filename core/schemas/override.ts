import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  NOTE_MAX_LENGTH,
  optionalText,
  requiredText,
} from './fields';

export const OVERRIDE_KINDS = ['minutes', 'times', 'flags', 'claims'] as const;
export const OVERRIDE_MAX_MIN = 1440;
/** The most flags to give back, or lines to tick off, in one call. */
export const BULK_MAX_ITEMS = 50;

const MINUTES_RANGE = 'Enter whole minutes from 0 to 1,440.';
const NO_REASON = 'Give a reason.';

export const reasonSchema = requiredText(NO_REASON, NOTE_MAX_LENGTH);

const overrideMinSchema = z
  .int(MINUTES_RANGE)
  .min(0, MINUTES_RANGE)
  .max(OVERRIDE_MAX_MIN, MINUTES_RANGE);

/** Whether to tick the line off the review list. Left out: if no other cause is open. */
const markReviewed = z.boolean('Give true or false.').optional();

export const bulkOf = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item, 'Give a list.')
    .min(1, 'Choose at least one.')
    .max(BULK_MAX_ITEMS, `Choose at most ${BULK_MAX_ITEMS} at a time.`);

/** The one that HR saw. A line that has changed since is left undecided. */
const revision = z.int('Give the revision as a whole number.').optional();

export const seenLinesSchema = bulkOf(
  z.object({
    id: idSchema,
    revision,
    /** A locked line's revision stands still, though claims come after the lock. */
    claimedMin: z.int(MINUTES_RANGE).optional(),
  }),
);

export const minutesOverrideSchema = z
  .object({
    /** Null clears an override of any kind, and needs no reason. */
    overrideMin: overrideMinSchema.nullable(),
    overrideReason: optionalText(NOTE_MAX_LENGTH, NO_REASON).nullish(),
    markReviewed,
    revision,
  })
  .refine(body => body.overrideMin === null || Boolean(body.overrideReason), {
    path: ['overrideReason'],
    message: NO_REASON,
  });

export const timesOverrideSchema = z.object({
  from: instantSchema,
  to: instantSchema,
  overrideReason: reasonSchema,
  markReviewed,
  revision,
});

export const giveBackSchema = z.object({
  flagIds: bulkOf(idSchema),
  lines: seenLinesSchema.optional(),
  overrideReason: reasonSchema,
  markReviewed,
});

export const overrideStepSchema = z.object({
  id: idSchema,
  at: instantSchema,
  byName: z.string(),
  kind: z.enum([...OVERRIDE_KINDS, 'cleared']),
  /** The line's paid minutes before and after this step. */
  fromMin: z.int(),
  toMin: z.int(),
  reason: z.string().nullable(),
  /** Set when it was given as times. */
  from: instantSchema.nullable(),
  to: instantSchema.nullable(),
});
export type OverrideStep = z.infer<typeof overrideStepSchema>;
