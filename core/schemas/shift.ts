import { z } from 'zod';
import { shiftLengthProblem } from './shiftLength';
import { DAY } from '../time/units';
import {
  dateSchema,
  idSchema,
  instantSchema,
  NOTE_MAX_LENGTH,
  optionalText,
  pageQuery,
} from './fields';
import { weekdaySchema } from './payTerms';

export const SHIFT_STATUSES = [
  'scheduled',
  'active',
  'completed',
  'missed',
  'cancelled',
] as const;
export type ShiftStatus = (typeof SHIFT_STATUSES)[number];
const statusSchema = z.enum(SHIFT_STATUSES, 'Choose a shift status.');

export const CLOSE_CAUSES = ['clock_out', 'commander', 'auto'] as const;
export type CloseCause = (typeof CLOSE_CAUSES)[number];

export const shiftSchema = z.object({
  id: idSchema,
  postId: idSchema,
  postName: z.string(),
  memberId: idSchema,
  memberName: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
  status: statusSchema,
  clockInAt: instantSchema.nullable(),
  closedAt: instantSchema.nullable(),
  closedBy: z.enum(CLOSE_CAUSES).nullable(),
  cancelReason: z.string().nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

const shiftFields = z.object({
  postId: z.string('Choose a post.').min(1, 'Choose a post.').pipe(idSchema),
  memberId: z
    .string('Choose a guard.')
    .min(1, 'Choose a guard.')
    .pipe(idSchema),
  startAt: instantSchema,
  endAt: instantSchema,
});

function checkLength(
  shift: { startAt: string; endAt: string },
  context: z.RefinementCtx,
) {
  const message = shiftLengthProblem(
    Date.parse(shift.startAt),
    Date.parse(shift.endAt),
  );
  if (message) {
    context.addIssue({ code: 'custom', message, path: ['endAt'] });
  }
}

export const newShiftSchema = shiftFields.superRefine(checkLength);
export type NewShift = z.output<typeof newShiftSchema>;

export const shiftChangeSchema = shiftFields.partial();
export type ShiftChange = z.output<typeof shiftChangeSchema>;

const NO_WEEKDAY = 'Choose at least one weekday.';

/** The same times of day on the chosen weekdays, from the start date to `until`. */
export const repeatSchema = z.object(
  {
    weekdays: z
      .array(weekdaySchema, NO_WEEKDAY)
      .min(1, NO_WEEKDAY)
      .max(7, 'Choose each weekday once.'),
    until: dateSchema,
  },
  'Say on which weekdays, and until when, the shift repeats.',
);
export type Repeat = z.output<typeof repeatSchema>;

export const repeatedShiftSchema = shiftFields
  .extend({ repeat: repeatSchema })
  .superRefine(checkLength);

export const clashCheckSchema = shiftFields
  .omit({ postId: true })
  .extend({
    repeat: repeatSchema.optional(),
    /** The shift being edited, which cannot clash with itself. */
    exceptShiftId: idSchema.optional(),
  })
  .superRefine(checkLength);

export const NEEDS_CANCEL_REASON = 'Say why this shift is cancelled.';

/** A missed shift needs a reason; a scheduled one may have one. */
export const cancelShiftSchema = z.object({
  reason: optionalText(NOTE_MAX_LENGTH, NEEDS_CANCEL_REASON).optional(),
});

const RANGE_MAX_DAYS = 370;

/** Shifts that overlap `from` to `to`, earliest first. */
export const shiftListQuery = pageQuery
  .extend({
    postId: idSchema.optional(),
    memberId: idSchema.optional(),
    status: statusSchema.optional(),
    from: instantSchema.optional(),
    to: instantSchema.optional(),
  })
  .refine(
    ({ from, to }) => {
      const span = from && to ? Date.parse(to) - Date.parse(from) : 0;
      return span >= 0 && span <= RANGE_MAX_DAYS * DAY;
    },
    {
      error: `Ask for a range of up to ${RANGE_MAX_DAYS} days that ends after it starts.`,
      path: ['to'],
    },
  );
