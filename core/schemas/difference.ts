import { z } from 'zod';
import { idSchema, PAGE_MAX_ITEMS, pesosSchema } from './fields';
import { reasonSchema } from './override';
import { periodSchema } from './period';
import { typedPesosSchema } from './typedPesos';

export const DIFFERENCE_CAUSES = [
  'time',
  'terms',
  'holiday',
  'overtime',
] as const;
export type DifferenceCause = (typeof DIFFERENCE_CAUSES)[number];

export const differenceSumsSchema = z.object({
  /** What would have been paid had it all been known in time, less what was locked. */
  differencePay: pesosSchema,
  settledPay: pesosSchema,
  /** Plus when the guard is owed. */
  unsettledPay: pesosSchema,
});

export const differenceSchema = differenceSumsSchema.extend({
  memberId: idSchema,
  fullName: z.string(),
  employeeNo: z.string().nullable(),
  /** Late evidence or claims; a rate, minimum wage or rest day; a holiday; a work day across the cut-off. */
  causes: z.array(z.enum(DIFFERENCE_CAUSES)),
});
export type Difference = z.infer<typeof differenceSchema>;

/** A locked period with differences to settle or claims to decide. */
export const unsettledPeriodSchema = z.object({
  period: periodSchema,
  guards: z.int(),
  unsettledPay: pesosSchema,
  claimedLines: z.int(),
});
export type UnsettledPeriod = z.infer<typeof unsettledPeriodSchema>;

export const settlementSchema = z.object({
  /** The open period that pays. */
  periodId: idSchema,
  reason: reasonSchema,
  /** Everyone, unless given. */
  memberIds: z
    .array(idSchema, 'Give a list.')
    .min(1, 'Choose at least one.')
    .max(PAGE_MAX_ITEMS, `Choose at most ${PAGE_MAX_ITEMS} at a time.`)
    .optional(),
  /** The sum that HR saw. */
  unsettledPay: typedPesosSchema.optional(),
});
export type Settlement = z.output<typeof settlementSchema>;
