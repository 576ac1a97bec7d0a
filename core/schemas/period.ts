import { z } from 'zod';
import { undecidedSchema } from './cause';
import { dateSchema, idSchema, instantSchema, pesosSchema } from './fields';
import { typedPesosSchema } from './typedPesos';

export const periodSchema = z.object({
  id: idSchema,
  agencyId: idSchema,
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  state: z.enum(['open', 'locked']),
  /** The zone of its dates and times. A locked period keeps the one it had. */
  timezone: z.string(),
  lockedAt: instantSchema.nullable(),
  lockedByName: z.string().nullable(),
  previousId: idSchema,
  nextId: idSchema,
});
export type PayPeriod = z.infer<typeof periodSchema>;

export const periodFilter = z.object({ date: dateSchema.optional() });

export const BLOCKING_SHIFTS_LISTED = 20;

export const lockCheckSchema = z.object({
  period: periodSchema,
  canLock: z.boolean(),
  /** False until the period's last day is over. */
  ended: z.boolean(),
  scheduledShifts: z.int(),
  activeShifts: z.int(),
  /** The first few of the scheduled and active shifts. */
  blockingShifts: z.array(
    z.object({
      shiftId: idSchema,
      fullName: z.string(),
      postName: z.string(),
      startAt: instantSchema,
      endAt: instantSchema,
      status: z.enum(['scheduled', 'active']),
    }),
  ),
  /** Send it back with the lock. */
  totalPay: pesosSchema,
  /** These warn, and do not block. */
  unreviewedLines: z.int(),
  ...undecidedSchema.shape,
  claimedLines: z.int(),
  claimedMin: z.int(),
  incompleteHolidayYears: z.array(z.int()),
  /** Lines with evidence or claims that the lock did not take in. */
  linesChangedAfterLock: z.int(),
});
export type LockCheck = z.infer<typeof lockCheckSchema>;

/** The figures that HR saw. The lock is refused if they have changed. */
export const lockSchema = z.object({
  totalPay: typedPesosSchema.optional(),
  unreviewedLines: z.int('Give the number of unreviewed lines.').optional(),
});
