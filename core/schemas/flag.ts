import { z } from 'zod';
import { CLAIM_KINDS } from './claim';
import { deducts, FLAG_KINDS, type FlagKind } from './flagKinds';
import {
  idSchema,
  instantSchema,
  NOTE_MAX_LENGTH,
  optionalText,
  pageQuery,
  requiredText,
} from './fields';
import { sinceQuery } from './live';
import { bulkOf } from './override';
import { silenceReasonSchema } from './phoneNote';

export const FLAG_STATES = ['open', 'acknowledged', 'resolved'] as const;
export type FlagState = (typeof FLAG_STATES)[number];

const flagStateSchema = z.enum(
  FLAG_STATES,
  'The state is open, acknowledged or resolved.',
);
export const flagKindSchema = z.enum(FLAG_KINDS, 'Choose a kind of flag.');

/** The commander's answer on resolving. Any but `stands` comes with their claim. */
export const FLAG_OUTCOMES = ['stands', ...CLAIM_KINDS] as const;
export type FlagOutcome = (typeof FLAG_OUTCOMES)[number];

const flagOutcomeSchema = z.enum(
  FLAG_OUTCOMES,
  'The outcome is stands, on_post or on_orders.',
);

/** Whether the flag's time goes unpaid, which is what an outcome is about. */
export const takesOutcome = (kind: FlagKind) =>
  deducts(kind) || kind === 'missed_clock_in';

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
  /** Of a missed clock-in, which is late from before it is flagged. */
  lateness: z
    .object({
      since: instantSchema,
      endedBy: z.enum(['clock_in', 'relief', 'shift_end']).nullable(),
    })
    .nullable(),
  /** It no longer stands, for the reason below. */
  withdrawn: z.boolean(),
  withdrawnReason: z.enum(WITHDRAWAL_REASONS).nullable(),
  possiblyGpsError: z.boolean(),
  ...silenceReasonSchema.shape,

  state: flagStateSchema,
  outcome: flagOutcomeSchema.nullable(),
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
  /** Only the posts that the caller has chosen. */
  myPosts: z
    .union([z.boolean(), z.stringbool()], 'Filter by true or false.')
    .optional(),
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
export const flagChangeSchema = z
  .object({
    state: flagStateSchema,
    note: optionalText(NOTE_MAX_LENGTH).nullish(),
    /** The first stands until a reopening. A flag that costs no pay takes none. */
    outcome: flagOutcomeSchema.nullish(),
  })
  .refine(change => !change.outcome || change.state === 'resolved', {
    path: ['outcome'],
    message: 'Only a resolved flag has an outcome.',
  });
export type FlagChange = z.output<typeof flagChangeSchema>;

export const bulkFlagChangeSchema = flagChangeSchema.safeExtend({
  ids: bulkOf(idSchema),
});

export const explanationSchema = z.object({
  explanation: requiredText('Say what happened.', NOTE_MAX_LENGTH),
});

/** Counting stops here, so a year of unhandled flags does not slow a poll. */
export const OPEN_COUNT_MAX = 1000;
export const RAISED_MAX_ITEMS = 5;

export const SUMMARY_MAX_WAIT_SEC = 50;
const WAIT_RANGE = `Wait for 0 to ${SUMMARY_MAX_WAIT_SEC} seconds.`;

export const flagSummaryQuery = sinceQuery.extend({
  /** Holds the reply back this long, unless `ringing` has changed since `since`. */
  waitSec: z.coerce
    .number<number>(WAIT_RANGE)
    .min(0, WAIT_RANGE)
    .max(SUMMARY_MAX_WAIT_SEC, WAIT_RANGE)
    .default(0),
});

/** A flag that has rung this long unacknowledged rings for everybody. */
export const ESCALATE_AFTER_MIN = 10;

const ringingFlagSchema = flagSchema
  .pick({ id: true, kind: true, memberName: true, postName: true })
  .extend({ why: z.enum(['my_post', 'unchosen_post', 'unanswered']) });
export type RingingFlag = z.infer<typeof ringingFlagSchema>;

export const flagSummarySchema = z.object({
  openCount: z.int(),
  /** Of those, on the posts that the caller has chosen. */
  myOpenCount: z.int(),
  /** Changes with any of the agency's flags, and with `ringing`. Send it back as `since`. */
  cursor: z.string(),
  /** The newest open flags raised after `since`, unless on posts that only others have chosen. */
  raised: z.array(flagSchema),
  /** The newest flags that are going on and wait for the caller to acknowledge them. */
  ringing: z.array(ringingFlagSchema),
});
export type FlagSummary = z.infer<typeof flagSummarySchema>;

const MY_POSTS_MAX = 1000;

export const myPostsSchema = z.object({
  postIds: z
    .array(idSchema, 'Give the posts as a list.')
    .max(MY_POSTS_MAX, `Choose at most ${MY_POSTS_MAX} posts.`),
});
