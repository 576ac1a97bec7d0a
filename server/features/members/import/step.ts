import { z } from 'zod';
import { columnFormat } from '@guard/core/storage/storedFormat';
import { detailsOf } from '../../../records/audit';

const guardSchema = z.object({
  employeeNo: z.string().nullable(),
  fullName: z.string().optional(),
  mobile: z.string().nullish(),
  email: z.string().nullish(),
  hourlyRate: z.string().nullish(),
  restDay: z.number().nullish(),
});

export const guardChangeSchema = z.object({
  listed: guardSchema,
  stored: guardSchema.extend({ id: z.string() }).optional(),
});
export type GuardChange = z.infer<typeof guardChangeSchema>;

/** As much of an import as one job saves. */
const stepSchema = z.object({
  actor: z.object({ agencyId: z.string(), memberId: z.string().nullable() }),
  today: z.string(),
  now: z.number(),
  changes: z.array(guardChangeSchema),
});
export type Step = z.infer<typeof stepSchema>;
export const stepJson = columnFormat(stepSchema);

export function detailsOfChange(
  { listed, stored }: GuardChange,
  today: string,
) {
  const { fullName, mobile, email, hourlyRate, restDay } = listed;
  const terms = detailsOf({ hourlyRate, restDay }, stored);
  if (stored && terms.length > 0) {
    terms.push({ field: 'effectiveFrom', to: today });
  }
  const names = detailsOf(
    { fullName: stored && fullName, mobile, email },
    stored,
  );
  return { names, terms };
}
