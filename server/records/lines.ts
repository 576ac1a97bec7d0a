import { RATE_UNITS_PER_CENTAVO } from '@guard/core/money/rates';
import { triageSchema } from '@guard/core/pay/causes';
import { claimDecisionSchema, lineClaimSchema } from '@guard/core/pay/claims';
import { judgedTimeSchema, spanSchema } from '@guard/core/pay/judgedTime';
import { storedRestDayRule } from '@guard/core/schemas/agency';
import { causeSchema } from '@guard/core/schemas/cause';
import { DAY_TYPES } from '@guard/core/schemas/holiday';
import { MARKS } from '@guard/core/schemas/line';
import { columnFormat } from '@guard/core/storage/storedFormat';
import { z } from 'zod';
import type { TimesheetLinesTable } from './schema/payrollTables';

/** All that a line takes from its shift. When any of it but the triage changes, the line is reviewed again. */
const evidenceSchema = z.object({
  time: judgedTimeSchema,
  clockInAt: z.number().nullable(),
  clockOutAt: z.number().nullable(),
  marks: z.array(z.enum(MARKS)),
  doubtedMin: z.number().default(0),
  refusedAttempts: z.number(),
  strayPings: z.number(),
  explanations: z.array(z.string()),
  endNote: z.string().nullable(),
  breachShrank: z.boolean(),
  cancelled: z.boolean().default(false),
  claims: z.array(lineClaimSchema).default([]),
  /** Claimed time that another of the guard's shifts holds or pays. */
  heldElsewhere: z.array(spanSchema).default([]),
  /** It and another line would pay the same time. */
  overlaps: z.boolean().default(false),
  triage: triageSchema.default(() => triageSchema.parse({})),
});
export type Evidence = z.infer<typeof evidenceSchema>;

const reason = z.string();
const overrideSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('minutes'), minutes: z.number(), reason }),
  spanSchema.extend({ kind: z.literal('times'), reason }),
  z.object({
    kind: z.enum(['flags', 'claims']),
    spans: z.array(spanSchema),
    withheld: z.array(spanSchema).optional(),
    reason,
  }),
]);
export type StoredOverride = z.infer<typeof overrideSchema>;

/** What a line is priced by, kept so that a locked one can be priced again as it was. */
const termsSchema = z.object({
  /** The guard's own, or the higher minimum of the `wageArea` that is then named. */
  hourlyRate: z.number(),
  wageArea: z.string().nullable().default(null),
  restDay: z.number().nullable(),
  restDayRule: storedRestDayRule,
  /** By date; any other is ordinary. */
  dayTypes: z.record(z.string(), z.enum(DAY_TYPES)),
});
export type Terms = z.infer<typeof termsSchema>;

const workDaySchema = z
  .object({ startAt: z.number(), paidMin: z.number() })
  .nullable();
const bucketsSchema = z.record(z.string(), z.number());

const pricingSchema = z.object({
  postName: z.string(),
  client: z.string(),
  terms: termsSchema,
  workDayBefore: workDaySchema,
  workDayAfter: workDaySchema,
  buckets: bucketsSchema,
  pay: z.object({
    grossPay: z.number(),
    premiumPay: z.number(),
    totalPay: z.number(),
  }),
  causes: z
    .array(
      z.object({ cause: causeSchema, minutes: z.number(), pay: z.number() }),
    )
    .default([]),
});
export type Pricing = z.infer<typeof pricingSchema>;

export const evidenceJson = columnFormat(z.compile(evidenceSchema));
export const overrideJson = columnFormat(z.compile(overrideSchema));
export const pricingJson = columnFormat(z.compile(pricingSchema)).upgradedTo(
  z.compile(pricingSchema),
  // The rate was in centavos.
  ({ terms, ...pricing }) => ({
    ...pricing,
    terms: { ...terms, hourlyRate: terms.hourlyRate * RATE_UNITS_PER_CENTAVO },
  }),
);
export const decisionsJson = columnFormat(z.array(claimDecisionSchema));
export const bucketsJson = columnFormat(z.compile(bucketsSchema));

export type LineRecord = TimesheetLinesTable;

export const overrideOf = ({ override }: Pick<LineRecord, 'override'>) =>
  override === null ? null : overrideJson.read(override);

/** A line's evidence together with all that HR has decided on it. */
export const contentOf = (
  line: Pick<LineRecord, 'evidence' | 'override' | 'decisions'>,
) => Object.assign(evidenceJson.read(line.evidence), decidedOn(line));
export type LineContent = ReturnType<typeof contentOf>;

export const decidedOn = (
  line?: Pick<LineRecord, 'override' | 'decisions'>,
) => ({
  override: line ? overrideOf(line) : null,
  decisions: line?.decisions ? decisionsJson.read(line.decisions) : [],
});

/** A client is typed anew on each of its posts. */
export const clientKey = (client: string) =>
  client.toLowerCase().replace(/\s+/g, ' ');

export const totalMinutes = (buckets: Pricing['buckets']) =>
  Object.values(buckets).reduce((sum, minutes) => sum + minutes, 0);
