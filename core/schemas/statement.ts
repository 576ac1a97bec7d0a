import { z } from 'zod';
import { adjustmentSchema } from './adjustment';
import { claimSchema } from './claim';
import { differenceSumsSchema } from './difference';
import { idSchema, instantSchema } from './fields';
import { flagKindSchema } from './flag';
import {
  DEDUCTION_KINDS,
  deductionSchema,
  figuresSchema,
  lineSchema,
  MARKS,
} from './line';
import { overrideStepSchema } from './override';
import { periodSchema } from './period';
import { SHIFT_STATUSES } from './shift';

const SEGMENT_KINDS = [
  ...DEDUCTION_KINDS,
  'verified',
  'unconfirmed',
  'remaining',
] as const;
export type SegmentKind = (typeof SEGMENT_KINDS)[number];

const stretchSchema = z.object({ from: instantSchema, to: instantSchema });

/** What was written about a flag, by the commander and by the guard. */
const flagNoteSchema = z.object({
  flagId: idSchema,
  kind: flagKindSchema,
  openedAt: instantSchema,
  note: z.string().nullable(),
  explanation: z.string().nullable(),
});
export type FlagNote = z.infer<typeof flagNoteSchema>;

/** The line as it would be, had what came later beaten the lock. The pesos are the guard's for the whole period. */
const afterLockSchema = differenceSumsSchema.extend({
  lineId: idSchema,
  revision: z.int(),
  verifiedMin: z.int(),
  paidMin: z.int(),
  claimedMin: z.int(),
  /** Plus when the guard is owed. */
  differenceMin: z.int(),
});

export type AfterLock = z.infer<typeof afterLockSchema>;

export const reviewItemSchema = lineSchema.extend({
  /** The minutes in question, by which the list is ordered. */
  stakeMin: z.int(),
  notes: z.array(flagNoteSchema),
  /** The commander's note, where one ended the duty. */
  endNote: z.string().nullable(),
  afterLock: afterLockSchema.nullable(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const statementSchema = figuresSchema.extend({
  shiftId: idSchema,
  memberId: idSchema,
  fullName: z.string(),
  postId: idSchema,
  postName: z.string(),
  status: z.enum(SHIFT_STATUSES),
  startAt: instantSchema,
  endAt: instantSchema,
  clockInAt: instantSchema.nullable(),
  clockOutAt: instantSchema.nullable(),
  period: periodSchema,
  /** In order, from `startAt` to `endAt` with no gap. */
  segments: z.array(stretchSchema.extend({ kind: z.enum(SEGMENT_KINDS) })),
  deductions: z.array(deductionSchema),
  marks: z.array(z.enum(MARKS)),
  refusedAttempts: z.int(),
  /** Pings that arrived for a shift with no clock-in; 0 for any other. */
  strayPings: z.int(),
  notes: z.array(flagNoteSchema),
  endNote: z.string().nullable(),
  /** Null until the shift is over; the figures above are then running ones. */
  line: lineSchema.nullable(),
  /** The line with all that came after the lock, if anything did. It may be the only one. */
  lateLine: lineSchema.nullable(),
  /** The time that is paid, with overrides and rounding laid on. */
  paid: z.array(stretchSchema),
  /** Oldest first. */
  overrides: z.array(overrideStepSchema),
  /** With any that came after the lock. */
  claims: z.array(claimSchema),
  /** Those made against this line, and those that settled its period. */
  adjustments: z.array(adjustmentSchema),
  afterLock: afterLockSchema.nullable(),
});
export type Statement = z.infer<typeof statementSchema>;
