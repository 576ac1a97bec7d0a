import { z } from 'zod';
import { parseRate, splitRate, toRate } from '../money/rates';
import { dateSchema, idParams, optionalText } from './fields';

export const NEEDS_RATE = 'Enter the rate.';
const NOT_A_RATE = 'Enter pesos with at most five decimals, like 86.875.';
const RATE_RANGE = 'The hourly rate runs from 0.01 to 100,000.00 pesos.';
const NOT_A_WEEKDAY = 'Choose a day from 1 (Monday) to 7 (Sunday).';

export const weekdaySchema = z
  .int(NOT_A_WEEKDAY)
  .min(1, NOT_A_WEEKDAY)
  .max(7, NOT_A_WEEKDAY);

/** Pesos an hour as the API writes them: "86.88" or "86.875". */
export const rateSchema = z.string().regex(/^\d+\.\d{2,5}$/);

/** A rate as people type it, cleaned to the API's. A blank one is null. */
export const typedRateSchema = z
  .union([optionalText(40), z.number()], NEEDS_RATE)
  .describe('Pesos an hour, like "86.875", or for 8 hours, like "695/day".')
  .transform((typed, context) => {
    if (splitRate(String(typed)).amount.trim() === '') {
      return null;
    }
    const units = parseRate(String(typed));
    const rate = units === null ? null : toRate(units);
    if (Number(rate) < 0.01 || Number(rate) > 100_000) {
      context.addIssue({
        code: 'custom',
        message: rate ? RATE_RANGE : NOT_A_RATE,
      });
      return z.NEVER;
    }
    return rate;
  });

/** Each has dated steps of its own. */
export const PAY_TERMS = ['hourlyRate', 'restDay'] as const;
export type PayTerm = (typeof PAY_TERMS)[number];
const payTermSchema = z.enum(PAY_TERMS, 'Choose the rate or the rest day.');

/** A rate and a rest day, in force from a date until the next such date. */
export const payTermsSchema = z.object({
  /** Null for the first, which also covers all earlier dates. */
  effectiveFrom: dateSchema.nullable(),
  hourlyRate: rateSchema,
  restDay: weekdaySchema.nullable(),
  /** Those that were set on this date. The other carries on from before. */
  steps: z.array(payTermSchema),
});
export type PayTerms = z.infer<typeof payTermsSchema>;

/** Stands for the first step's date, since it has none. */
export const FIRST_STEP = 'first';

export const stepParams = idParams.extend({
  term: payTermSchema,
  date: z.union([dateSchema, z.literal(FIRST_STEP)]),
});
export type StepParams = z.output<typeof stepParams>;

export const stepChangeSchema = z
  .object({
    hourlyRate: typedRateSchema.pipe(z.string(NEEDS_RATE)),
    restDay: weekdaySchema.nullable(),
    effectiveFrom: dateSchema,
  })
  .partial();
export type StepChange = z.output<typeof stepChangeSchema>;

/** The value that was seen. If the step now has another, it is not removed. */
export const seenStepSchema = stepChangeSchema.omit({ effectiveFrom: true });
