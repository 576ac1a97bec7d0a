import { z } from 'zod';
import { causeSchema } from './cause';
import {
  idSchema,
  NAME_MAX_LENGTH,
  optionalText,
  pageQuery,
  pesosSchema,
} from './fields';
import { bucketSchema } from './line';

/** With a post or a client, only the lines there count, and no adjustments. */
export const timesheetFilter = z.object({
  period: idSchema,
  memberId: idSchema.optional(),
  postId: idSchema.optional(),
  client: optionalText(NAME_MAX_LENGTH).optional(),
  /** Words from a name or an employee number. */
  search: optionalText(NAME_MAX_LENGTH).optional(),
});
export type TimesheetFilter = z.infer<typeof timesheetFilter>;

export const reviewFilter = timesheetFilter.pick({
  period: true,
  postId: true,
  client: true,
});
export type ReviewFilter = z.infer<typeof reviewFilter>;

export const reviewQuery = reviewFilter.extend(pageQuery.shape).extend({
  show: z
    .enum(
      ['unreviewed', 'reviewed', 'after_lock'],
      'Show unreviewed, reviewed or after_lock.',
    )
    .default('unreviewed'),
  /** Only the lines of that group. */
  cause: causeSchema.optional(),
});
export type ReviewQuery = z.output<typeof reviewQuery>;

export const TIMESHEET_SORTS = [
  'fullName',
  'employeeNo',
  'scheduledMin',
  'verifiedMin',
  'deductedMin',
  'paidMin',
  'grossPay',
  'premiumPay',
  'totalPay',
  'adjustments',
  'unreviewedLines',
] as const;
export type TimesheetSort = (typeof TIMESHEET_SORTS)[number];

export const timesheetQuery = timesheetFilter.extend(pageQuery.shape).extend({
  sort: z
    .enum(TIMESHEET_SORTS, 'Choose a column to sort by.')
    .default('fullName'),
  order: z.enum(['asc', 'desc'], 'Order by asc or desc.').default('asc'),
});

const sumsSchema = z.object({
  lines: z.int(),
  unreviewedLines: z.int(),
  scheduledMin: z.int(),
  verifiedMin: z.int(),
  deductedMin: z.int(),
  paidMin: z.int(),
  grossPay: pesosSchema,
  premiumPay: pesosSchema,
  totalPay: pesosSchema,
  /** In neither `grossPay` nor `totalPay`. */
  adjustments: pesosSchema,
});

export const timesheetRowSchema = sumsSchema.extend({
  memberId: idSchema,
  fullName: z.string(),
  employeeNo: z.string().nullable(),
  overriddenLines: z.int(),
  buckets: z.array(bucketSchema),
});
export type TimesheetRow = z.infer<typeof timesheetRowSchema>;

export const timesheetTotalsSchema = sumsSchema.extend({ guards: z.int() });
export type TimesheetTotals = z.infer<typeof timesheetTotalsSchema>;

export const timesheetPlacesSchema = z.object({
  posts: z.array(z.object({ id: idSchema, name: z.string() })),
  clients: z.array(z.string()),
});
