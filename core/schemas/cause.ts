import { z } from 'zod';
import type { ClaimSource } from './claim';
import { NOTE_MAX_LENGTH, optionalText, pageOf, pesosSchema } from './fields';
import { seenLinesSchema } from './override';
import { withFallback } from './tolerant';

/** HR pays the time in question, or leaves the line's pay as it is. */
const ANSWERS = ['pay', 'leave'] as const;
export type Answer = (typeof ANSWERS)[number];

interface CauseRule {
  /** Time that is claimed, time that is unpaid, or a doubt about time that is paid. */
  about: 'claim' | 'unpaid' | 'doubt';
  /** The answer for its whole group. With none, each line has to be read. */
  usual?: Answer;
  source?: ClaimSource;
}

const RULES = {
  commander_claim: { about: 'claim', usual: 'pay', source: 'commander' },
  phone_claim: { about: 'claim', usual: 'pay', source: 'phone' },
  guard_claim: { about: 'claim', usual: 'pay', source: 'guard' },
  gps_error: { about: 'unpaid', usual: 'pay' },
  battery_died: { about: 'unpaid', usual: 'pay' },
  no_gps: { about: 'unpaid', usual: 'pay' },
  location_off: { about: 'unpaid', usual: 'leave' },
  silence: { about: 'unpaid', usual: 'leave' },
  breach: { about: 'unpaid', usual: 'leave' },
  absent: { about: 'unpaid', usual: 'leave' },
  late: { about: 'unpaid', usual: 'leave' },
  ended: { about: 'unpaid', usual: 'leave' },
  past_end: { about: 'unpaid', usual: 'leave' },
  face: { about: 'doubt', usual: 'leave' },
  other_phone: { about: 'doubt', usual: 'leave' },
  presence: { about: 'doubt', usual: 'leave' },
  weak_gps: { about: 'doubt', usual: 'leave' },
  no_clock_out: { about: 'doubt', usual: 'leave' },
  doubtful_clock: { about: 'doubt', usual: 'leave' },
  breach_shrank: { about: 'doubt', usual: 'leave' },
  explained: { about: 'unpaid' },
  mock: { about: 'doubt' },
  refused_attempts: { about: 'doubt' },
  overlap: { about: 'doubt' },
  second_look: { about: 'doubt' },
} satisfies Record<string, CauseRule>;

/** Why a line waits for HR. */
export type Cause = keyof typeof RULES;
export const CAUSES = Object.keys(RULES) as Cause[];
export const ruleOf = withFallback<Cause, CauseRule>(RULES, { about: 'doubt' });

export const causeSchema = z.enum(CAUSES, 'Choose a cause.');

export const lineCauseSchema = z.object({
  cause: causeSchema,
  /** What paying would add; for a doubt, the paid time that it is about. */
  minutes: z.int(),
  /** The same in pesos, with premiums. */
  pay: pesosSchema,
});

const causeGroupSchema = lineCauseSchema.extend({ lines: z.int() });
export type CauseGroup = z.infer<typeof causeGroupSchema>;

export const undecidedSchema = z.object({
  /** Claimed or unpaid, and not yet answered. */
  undecidedPay: pesosSchema,
  /** Part of the total pay, under a doubt that is not yet answered. */
  doubtedPay: pesosSchema,
});

export const causeGroupsSchema = pageOf(causeGroupSchema).extend({
  /** A line with several causes is in each of their groups, and counts once here. */
  lines: z.int(),
  ...undecidedSchema.shape,
});

/** A guard reads why time was paid, or a claim was not. */
export const needsReason = (cause: Cause, answer: Answer) =>
  answer === 'pay' || ruleOf(cause).about === 'claim';

export const causeAnswerSchema = z
  .object({
    cause: causeSchema,
    answer: z.enum(ANSWERS, 'The answer is pay or leave.'),
    lines: seenLinesSchema,
    reason: optionalText(NOTE_MAX_LENGTH, 'Give a reason.').default(''),
  })
  .refine(
    body => body.answer === 'leave' || ruleOf(body.cause).about !== 'doubt',
    {
      path: ['answer'],
      message: 'That time is paid already.',
    },
  )
  .refine(body => body.reason || !needsReason(body.cause, body.answer), {
    path: ['reason'],
    message: 'Give a reason.',
  });
export type CauseAnswer = z.output<typeof causeAnswerSchema>;
