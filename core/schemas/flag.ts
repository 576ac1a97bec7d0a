import { z } from 'zod';
import { FLAG_KINDS } from './flagKinds';
import {
  idSchema,
  instantSchema,
  NOTE_MAX_LENGTH,
  optionalText,
  pageQuery,
  requiredText,
} from './fields';
import { silenceReasonSchema } from './phoneNote';

export const FLAG_STATES = ['open', 'acknowledged', 'resolved'] as const;
export type FlagState = (typeof FLAG_STATES)[number];

const flagStateSchema = z.enum(
  FLAG_STATES,
  'The state is open, acknowledged or resolved.',
);
export const flagKindSchema = z.enum(FLAG_KINDS, 'Choose a kind of flag.');

const WITHDRAWAL_REASONS = [
  'disproved',
  'shift_cancelled',
  'shift_moved',
  /** The server's clock was put right, or an upgrade changed the rules. */
  'rejudged',
] as const;
export type WithdrawalReason = (typeof WITHDRAWAL_REASONS)[number];

export const flagSchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  memberId: idSchema,
  memberName: z.string(),
  postId: idSchema,
  postName: z.string(),
  kind: flagKindSchema,

  openedAt: instantSchema,
  /** Null while it lasts, whatever its state. */
  closedAt: instantSchema.nullable(),
  durationSec: z.number().nullable(),
  /** It no longer stands, for the reason below. */
  withdrawn: z.boolean(),
  withdrawnReason: z.enum(WITHDRAWAL_REASONS).nullable(),
  possiblyGpsError: z.boolean(),
  ...silenceReasonSchema.shape,

  state: flagStateSchema,
  /** The latest of `notes`. */
  note: z.string().nullable(),
  /** Oldest first. Missing only from a copy that an earlier app stored. */
  notes: z
    .array(
      z.object({ at: instantSchema, byName: z.string(), text: z.string() }),
    )
    .optional(),
  acknowledgedAt: instantSchema.nullable(),
  acknowledgedByName: z.string().nullable(),
  resolvedAt: instantSchema.nullable(),
  resolvedByName: z.string().nullable(),

  /** The guard's own account. */
  explanation: z.string().nullable(),
  explainedAt: instantSchema.nullable(),
});
export type Flag = z.infer<typeof flagSchema>;

export const flagListQuery = pageQuery.extend({
  shiftId: idSchema.optional(),
  memberId: idSchema.optional(),
  postId: idSchema.optional(),
  kind: flagKindSchema.optional(),
  /** `unresolved` is open or acknowledged. */
  state: z
    .enum(
      [...FLAG_STATES, 'unresolved'],
      'The state is open, acknowledged, resolved or unresolved.',
    )
    .optional(),
});
export type FlagListQuery = z.output<typeof flagListQuery>;

export const FLAG_MAX_NOTES = 100;

/** A note is added to the earlier ones. Only `open` takes a resolved flag back. */
export const flagChangeSchema = z.object({
  state: flagStateSchema,
  note: optionalText(NOTE_MAX_LENGTH).nullish(),
});
export type FlagChange = z.output<typeof flagChangeSchema>;

export const explanationSchema = z.object({
  explanation: requiredText('Say what happened.', NOTE_MAX_LENGTH),
});

/** Counting stops here, so a year of unhandled flags does not slow a poll. */
export const OPEN_COUNT_MAX = 1000;
export const RAISED_MAX_ITEMS = 5;

export const flagSummarySchema = z.object({
  openCount: z.int(),
  /** Changes whenever any of the agency's flags does. Send it back as `since`. */
  cursor: z.string(),
  /** The newest open flags raised after `since`; none without it. */
  raised: z.array(flagSchema),
});
export type FlagSummary = z.infer<typeof flagSummarySchema>;
