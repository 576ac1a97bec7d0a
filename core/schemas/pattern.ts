import { z } from 'zod';
import { DAY } from '../time/units';
import { boundedString, dateSchema, idSchema, instantSchema } from './fields';
import { cancelShiftSchema, longDutySchema, shiftFields } from './shift';

export const COPY_MAX_SHIFTS = 50_000;
export const SERIES_MAX_SHIFTS = 1000;
export const OUTCOME_MAX_LISTED = 100;
const COPY_MAX_POSTS = 5000;
const COPY_MAX_DAYS = 366;
const TEAM_MAX_GUARDS = 200;
const MAX_TEAMS = 4;

const NOT_A_TIME = 'Give the time of day as HH:mm.';
const timeOfDay = boundedString(5, NOT_A_TIME).regex(
  /^(?:[01]\d|2[0-3]):[0-5]\d$/,
  NOT_A_TIME,
);

/** On the agency's clock. An end at or before the start is on the next day. */
const hoursSchema = z.object(
  { startTime: timeOfDay, endTime: timeOfDay },
  NOT_A_TIME,
);
export type Hours = z.infer<typeof hoursSchema>;

const yesOrNo = z.boolean('Send true or false.');
const previewable = z.object({
  dryRun: yesOrNo.optional().describe('Answers the same, and saves nothing.'),
});

const TEAM_SIZE = `Choose 1 to ${TEAM_MAX_GUARDS} guards for a shift.`;
const TEAM_COUNT = `Give the guards of 1 to ${MAX_TEAMS} shifts.`;

/** Seven days from `from`, on each of which every team works its hours. */
export const weekFillSchema = previewable.extend({
  postId: shiftFields.shape.postId,
  from: dateSchema,
  teams: z
    .array(
      hoursSchema.extend({
        memberIds: z
          .array(idSchema, TEAM_SIZE)
          .min(1, TEAM_SIZE)
          .max(TEAM_MAX_GUARDS, TEAM_SIZE),
      }),
      TEAM_COUNT,
    )
    .min(1, TEAM_COUNT)
    .max(MAX_TEAMS, TEAM_COUNT),
  skipRestDays: yesOrNo.default(true),
});
export type WeekFill = z.output<typeof weekFillSchema>;

const POST_COUNT = `Choose 1 to ${COPY_MAX_POSTS} posts.`;
const SWAP_WEEKS = 'Swap every 1 to 26 weeks, and after whole copies only.';

const daysCopiedInto = (copy: { from: string; weeks: number; until: string }) =>
  (Date.parse(copy.until) - Date.parse(copy.from)) / DAY + 1 - 7 * copy.weeks;

export const weekCopySchema = previewable
  .extend({
    /** Left out for every post. */
    postIds: z
      .array(idSchema, POST_COUNT)
      .min(1, POST_COUNT)
      .max(COPY_MAX_POSTS, POST_COUNT)
      .optional(),
    from: dateSchema,
    weeks: z.literal([1, 2], 'Copy one week or two.'),
    until: dateSchema,
    swapEveryWeeks: z
      .int(SWAP_WEEKS)
      .min(1, SWAP_WEEKS)
      .max(26, SWAP_WEEKS)
      .optional(),
  })
  .superRefine((copy, context) => {
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (daysCopiedInto(copy) < 1) {
      refuse('until', 'Choose a date after the weeks that are copied.');
    }
    if (daysCopiedInto(copy) > COPY_MAX_DAYS) {
      refuse('until', 'A shift can be repeated for up to a year.');
    }
    if ((copy.swapEveryWeeks ?? 0) % copy.weeks > 0) {
      refuse('swapEveryWeeks', SWAP_WEEKS);
    }
  });
export type WeekCopy = z.output<typeof weekCopySchema>;

const whoAndWhere = shiftFields.pick({ postId: true, memberId: true });

/** A guard's shifts at a post that start at `from` or later. */
const seriesSchema = previewable.extend({
  ...whoAndWhere.shape,
  from: instantSchema,
  until: dateSchema.optional(),
  /** Only those with these hours. */
  hours: hoursSchema.optional(),
});
export type Series = z.output<typeof seriesSchema>;

export const seriesChangeSchema = seriesSchema.extend({
  change: z
    .object({ ...whoAndWhere.shape, hours: hoursSchema }, 'Say what changes.')
    .partial(),
});
export type SeriesChange = z.output<typeof seriesChangeSchema>;

export const seriesCancelSchema = seriesSchema.extend(cancelShiftSchema.shape);

export const patternOutcomeSchema = z.object({
  /** Shifts that were made, changed or cancelled. */
  saved: z.int(),
  /** Those of them whose start has passed. */
  past: z.int(),
  lastStartAt: z.iso.datetime().nullable(),
  /** Shifts that were already as asked. */
  unchanged: z.int(),
  /** Shifts that a rule left alone. */
  skipped: z.int(),
  /** The first of those for each guard and rule. */
  skips: z.array(
    z.object({
      memberName: z.string(),
      postName: z.string(),
      startAt: z.iso.datetime(),
      code: z.string(),
      message: z.string(),
      count: z.int(),
    }),
  ),
  longDuties: z.array(longDutySchema.extend({ memberName: z.string() })),
});
export type PatternOutcome = z.infer<typeof patternOutcomeSchema>;
