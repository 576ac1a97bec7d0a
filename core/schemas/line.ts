import { z } from 'zod';
import { lineCauseSchema } from './cause';
import { claimSchema } from './claim';
import { idSchema, instantSchema, pageOf, pesosSchema } from './fields';
import { DAY_TYPES } from './holiday';
import { OVERRIDE_KINDS } from './override';
import { rateSchema } from './payTerms';
import { silenceReasonSchema } from './phoneNote';

export const MARKS = [
  'offline',
  'mock',
  'new_phone',
  'shared_phone',
  'missed_check',
  'doubtful_clock',
  'probably_away',
  'sparse_pings',
  'face_mismatch',
  'auto_closed',
  'ended_by_commander',
  'stayed_past_end',
  'refused_attempts',
  'relieved',
] as const;
export type Mark = (typeof MARKS)[number];

const DOUBTING_MARKS: readonly Mark[] = [
  'face_mismatch',
  'shared_phone',
  'missed_check',
  'probably_away',
  'sparse_pings',
];

/** Such a mark says that some of the verified time may not have been worked. */
export const castsDoubt = (mark: Mark) => DOUBTING_MARKS.includes(mark);

const REVIEW_REASONS = [
  'claimed',
  /** It and another line would pay the same time, which is paid once. */
  'overlap',
  'missed',
  'late',
  'cut_short',
  'deducted',
  'long_unconfirmed',
  'marked',
  'explained',
  'breach_shrank',
  /** After HR had ticked the line off or overridden it. */
  'evidence_changed',
] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];

export const bucketSchema = z.object({
  dayType: z.enum(DAY_TYPES),
  restDay: z.boolean(),
  overtime: z.boolean(),
  night: z.boolean(),
  minutes: z.int(),
  /** Times the hourly rate, like 1.375. */
  multiplier: z.number(),
});
export type PaidBucket = z.infer<typeof bucketSchema>;

export const DEDUCTION_KINDS = [
  'absent',
  'late',
  'breach',
  'stale',
  'left_early',
  /** The way to a new post, or time that a change of roster left untracked. */
  'excused',
] as const;

/** One stretch of scheduled time that was not verified. */
export const deductionSchema = z.object({
  kind: z.enum(DEDUCTION_KINDS),
  from: instantSchema,
  to: instantSchema,
  /** Its share of the line's figures. Time under two flags is the breach's. */
  minutes: z.int(),
  /** Minutes of a stale stretch that a breach has already deducted. */
  sharedMin: z.int(),
  /** Set for a breach or a stale stretch, which HR can give back. */
  flagId: idSchema.nullable(),
  /** HR has given it back, or accepted a claim that covers it. */
  givenBack: z.boolean(),
  ...silenceReasonSchema.shape,
});
export type Deduction = z.infer<typeof deductionSchema>;

/** scheduled = late + leftEarly + absent + excused + deducted + verified + remaining. */
export const figuresSchema = z.object({
  scheduledMin: z.int(),
  lateMin: z.int(),
  leftEarlyMin: z.int(),
  absentMin: z.int(),
  excusedMin: z.int(),
  deductedMin: z.int(),
  verifiedMin: z.int(),
  /** Still to come; 0 once the shift is over. */
  remainingMin: z.int(),
  /** Part of `verifiedMin`. */
  unconfirmedMin: z.int(),
});
export type Figures = z.infer<typeof figuresSchema>;

export const lineSchema = figuresSchema.extend({
  id: idSchema,
  shiftId: idSchema,
  periodId: idSchema,
  memberId: idSchema,
  fullName: z.string(),
  employeeNo: z.string().nullable(),
  postId: idSchema,
  postName: z.string(),
  client: z.string(),
  status: z.enum(['completed', 'missed', 'cancelled']),
  startAt: instantSchema,
  endAt: instantSchema,
  clockInAt: instantSchema.nullable(),
  /** Null when the shift closed without one. */
  clockOutAt: instantSchema.nullable(),
  deductions: z.array(deductionSchema),
  marks: z.array(z.enum(MARKS)),
  overrideMin: z.int().nullable(),
  overrideReason: z.string().nullable(),
  overrideKind: z.enum(OVERRIDE_KINDS).nullable(),
  overrideFrom: instantSchema.nullable(),
  overrideTo: instantSchema.nullable(),
  paidMin: z.int(),
  /** Minutes left out of `paidMin` because another line pays them. */
  paidElsewhereMin: z.int(),
  claims: z.array(claimSchema),
  /** What its undecided claims would add, each minute once. */
  claimedMin: z.int(),
  /** The rate that is paid. */
  hourlyRate: rateSchema,
  /** The name of the post's wage area, where its minimum is above the guard's own rate. */
  wageArea: z.string().nullable(),
  buckets: z.array(bucketSchema),
  /** Its share of the guard's pay for the period, which is rounded once. */
  grossPay: pesosSchema,
  premiumPay: pesosSchema,
  totalPay: pesosSchema,
  /** All that is out of the ordinary, whether or not it needs a decision. */
  reviewReasons: z.array(z.enum(REVIEW_REASONS)),
  /** What nobody has answered yet, or had not at the lock. */
  causes: z.array(lineCauseSchema),
  /** It is on the review list. */
  needsReview: z.boolean(),
  reviewedAt: instantSchema.nullable(),
  reviewedByName: z.string().nullable(),
  /** Rises when its evidence, its claims, or a commander's or HR's answers change. */
  revision: z.int(),
});
export type TimesheetLine = z.infer<typeof lineSchema>;

export const decidedLinesSchema = pageOf(lineSchema).extend({
  /** Lines that changed after HR saw them, and so were left undecided. */
  changedIds: z.array(idSchema),
});
