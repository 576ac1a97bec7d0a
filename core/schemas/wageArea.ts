import { z } from 'zod';
import { dateSchema, idSchema, pesosSchema, requiredText } from './fields';
import { typedPesosSchema } from './typedPesos';

const MAX_POSTS = 1500;
const MAX_RATES = 50;

/** The least pay for 8 hours, from this date until the next rate's. */
export const minimumWageSchema = z.object({
  effectiveFrom: dateSchema,
  dailyRate: pesosSchema,
});
export type MinimumWage = z.infer<typeof minimumWageSchema>;

export const wageAreaSchema = z.object({
  id: idSchema,
  name: z.string(),
  postIds: z.array(idSchema),
  /** Oldest first. Before the first, the area sets no minimum. */
  rates: z.array(minimumWageSchema),
  active: z.boolean(),
  /** Rises with every change. */
  revision: z.int(),
});
export type WageArea = z.infer<typeof wageAreaSchema>;

export const typedMinimumWageSchema = minimumWageSchema.extend({
  dailyRate: typedPesosSchema.refine(
    pesos => Number(pesos) >= 1 && Number(pesos) <= 100_000,
    'The daily rate runs from 1.00 to 100,000.00 pesos.',
  ),
});

const areaFields = z.object({
  name: requiredText('Enter the name of the wage area.'),
  postIds: z
    .array(idSchema, 'Give the posts as a list.')
    .max(MAX_POSTS, `Choose at most ${MAX_POSTS} posts.`),
  /** The whole list, which replaces the one before. */
  rates: z
    .array(typedMinimumWageSchema, 'Give the rates as a list.')
    .max(MAX_RATES, `A wage area holds at most ${MAX_RATES} rates.`)
    .refine(
      rates =>
        new Set(rates.map(rate => rate.effectiveFrom)).size === rates.length,
      'Two rates cannot start on the same date.',
    ),
});

export const newWageAreaSchema = areaFields.partial({
  postIds: true,
  rates: true,
});

export const wageAreaChangeSchema = areaFields.partial().extend({
  /** The one that was seen. If the area has changed since, the edit is refused. */
  revision: z.int('Give the revision as a whole number.').optional(),
});

/** A new area, or with `id` a change to one. */
export const wageProposalSchema = areaFields
  .omit({ name: true })
  .extend({ id: idSchema })
  .partial();
export type WageProposal = z.output<typeof wageProposalSchema>;

/** Guards with a shift, worked or rostered, whose rate would change. */
export const wageEffectSchema = z.object({
  guards: z.int(),
  raisedGuards: z.int(),
  loweredGuards: z.int(),
  /** Those who would have a difference in a locked period. */
  lockedGuards: z.int(),
});
export type WageEffect = z.infer<typeof wageEffectSchema>;
