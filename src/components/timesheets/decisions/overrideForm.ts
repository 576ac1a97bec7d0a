import { dateSchema } from '@guard/core/schemas/fields';
import { OVERRIDE_MAX_MIN, reasonSchema } from '@guard/core/schemas/override';
import { typedWholeNumber } from '@guard/core/schemas/typedWholeNumber';
import { instantAt } from '@guard/core/time/calendar';
import { MINUTE } from '@guard/core/time/units';
import { z } from 'zod';

const timeSchema = z.iso.time({ precision: -1, error: 'Enter the time.' });

const typedOverrideMinSchema = typedWholeNumber(
  0,
  OVERRIDE_MAX_MIN,
  'Enter whole minutes from 0 to 1,440.',
);

const timesSchema = z.object({
  fromDate: dateSchema,
  fromTime: timeSchema,
  toDate: dateSchema,
  toTime: timeSchema,
});

const decision = { overrideReason: reasonSchema, markReviewed: z.boolean() };

export const overrideFormSchema = z.discriminatedUnion('by', [
  timesSchema.extend({ by: z.literal('times'), ...decision }),
  z.object({
    by: z.literal('minutes'),
    overrideMin: typedOverrideMinSchema,
    ...decision,
  }),
]);

export const spanOf = (times: z.infer<typeof timesSchema>, zone: string) => ({
  from: instantAt(times.fromDate, times.fromTime, zone),
  to: instantAt(times.toDate, times.toTime, zone),
});

/** The minutes that the form would pay as it stands, if it can be read. */
export function minutesEntered(values: Record<string, unknown>, zone: string) {
  if (values.by === 'minutes') {
    return typedOverrideMinSchema.safeParse(values.overrideMin).data;
  }
  const times = timesSchema.safeParse(values).data;
  const span = times && spanOf(times, zone);
  return span && span.to > span.from
    ? (span.to - span.from) / MINUTE
    : undefined;
}
