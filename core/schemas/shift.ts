import { z } from 'zod';
import { DAY } from '../time/units';
import {
  dateSchema,
  idSchema,
  instantSchema,
  NAME_MAX_LENGTH,
  NOTE_MAX_LENGTH,
  optionalText,
  pageOf,
  pageQuery,
  requiredText,
} from './fields';
import { weekdaySchema } from './payTerms';
import { shiftLengthProblem } from './shiftLength';

export const SHIFT_STATUSES = [
  'scheduled',
  'active',
  'completed',
  'missed',
  'cancelled',
] as const;
export type ShiftStatus = (typeof SHIFT_STATUSES)[number];
const statusSchema = z.enum(SHIFT_STATUSES, 'Choose a shift status.');

export const CLOSE_CAUSES = [
  'clock_out',
  'commander',
  'auto',
  'handover',
] as const;
export type CloseCause = (typeof CLOSE_CAUSES)[number];

const ENDINGS = ['ended', 'moved', 'relieved'] as const;
export type Ending = (typeof ENDINGS)[number];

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
  /** When a commander took the guard off it. It holds none of their time from then on. */
  endedAt: instantSchema.nullable(),
  endedHow: z.enum(ENDINGS).nullable(),
  endNote: z.string().nullable(),
  /** The guard who took it over, on a shift of their own. */
  relieverName: z.string().nullable(),
  /** It began with a move from another post. */
  afterMove: z.boolean(),
  /** HR has set its pay, so it cannot be cancelled, moved or given away. */
  overridden: z.boolean(),
  /** Whose word there is for unverified time; a commander's outranks the guard's. */
  claimedBy: z.enum(['commander', 'guard']).nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const shiftFields = z.object({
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

/** More than 24 h on end, over several shifts. */
export const longDutySchema = z.object({
  from: z.iso.datetime(),
  to: z.iso.datetime(),
});
export type LongDuty = z.infer<typeof longDutySchema>;

export const clashesSchema = pageOf(shiftSchema).extend({
  longDuty: longDutySchema.nullable(),
});

export const swapSchema = z.object({
  withShiftId: z
    .string("Choose another guard's shift.")
    .min(1, "Choose another guard's shift.")
    .pipe(idSchema),
});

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

const reliefTimes = z.object({
  /** When the reliever is expected; by default, now. */
  startAt: instantSchema.optional(),
  /** By default the old end, or an hour after the start if that is later. */
  endAt: instantSchema.optional(),
});

export const reliefSchema = reliefTimes.extend({
  memberId: shiftFields.shape.memberId,
  reason: requiredText('Say why a reliever is sent.', NOTE_MAX_LENGTH),
});
export type Relief = z.output<typeof reliefSchema>;

export const relieverQuery = reliefTimes.extend({
  search: optionalText(NAME_MAX_LENGTH).optional(),
});

export const relieverSchema = z.object({
  memberId: idSchema,
  fullName: z.string(),
  employeeNo: z.string().nullable(),
  /** The post of a shift that holds the guard then; null when they are free. */
  busyAt: z.string().nullable(),
  /** They have been rostered there in the last 60 days. */
  knowsPost: z.boolean(),
  onRestDay: z.boolean(),
  /** Set when it would leave under 8 h of rest, before or after. */
  shortRestMin: z.int().nullable(),
});
export type Reliever = z.infer<typeof relieverSchema>;
