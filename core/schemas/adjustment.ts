import { z } from 'zod';
import { idSchema, instantSchema, pesosSchema } from './fields';
import { reasonSchema } from './override';
import { typedPesosSchema } from './typedPesos';

const ADJUSTMENT_MAX_PESOS = 1_000_000;

export const adjustmentSchema = z.object({
  id: idSchema,
  periodId: idSchema,
  memberId: idSchema,
  fullName: z.string(),
  amount: pesosSchema,
  reason: z.string(),
  /** The line that it was made against, if any. */
  lineId: idSchema.nullable(),
  /** The locked period whose difference it settles, and by how much. */
  settlesPeriodId: idSchema.nullable(),
  settledPay: pesosSchema,
  createdAt: instantSchema,
  createdByName: z.string(),
  /** False once taken back. */
  active: z.boolean(),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const newAdjustmentSchema = z.object({
  periodId: idSchema,
  memberId: idSchema,
  amount: typedPesosSchema
    .refine(pesos => Number(pesos) !== 0, 'Enter an amount other than zero.')
    .refine(
      pesos => Math.abs(Number(pesos)) <= ADJUSTMENT_MAX_PESOS,
      'An adjustment can be ₱1,000,000 at most.',
    ),
  reason: reasonSchema,
  lineId: idSchema.optional(),
});
