import moment from 'moment-timezone';
import { z } from 'zod';
import { idSchema, requiredText } from './fields';
import { typedWholeNumber } from './typedWholeNumber';

export const PAY_PERIOD_TYPES = ['semi_monthly', 'weekly'] as const;
export type PayPeriodType = (typeof PAY_PERIOD_TYPES)[number];

/** The two last days of a month's semi-monthly periods. */
export const CUT_OFFS = ['15_end', '10_25', '5_20'] as const;
export type CutOff = (typeof CUT_OFFS)[number];

/** A rest day runs from midnight to midnight, or holds the whole of each shift that starts on it. */
export const REST_DAY_RULES = ['calendar_day', 'shift_start'] as const;
export type RestDayRule = (typeof REST_DAY_RULES)[number];

const restDayRuleSchema = z.enum(
  REST_DAY_RULES,
  'Choose how a rest day is counted.',
);
/** Whatever was stored before there was a choice went by the calendar. */
export const storedRestDayRule = restDayRuleSchema.default('calendar_day');

export const PRESENCE_CHECKS_MAX = 4;

const payPeriodSchema = z.enum(PAY_PERIOD_TYPES, 'Choose a pay period.');
const cutOffSchema = z.enum(CUT_OFFS, 'Choose the cut-off days.');

export const agencySchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  pingIntervalSec: z.int(),
  breachGraceSec: z.int(),
  accuracyLimitM: z.int(),
  /** How many a phone shows in a shift of over 4 h. An earlier app stored none. */
  presenceChecks: z.int().default(0),
  payPeriod: payPeriodSchema,
  cutOff: cutOffSchema,
  restDayRule: storedRestDayRule,
  /** Lateness and leaving early of up to this much in all are deducted, but not listed for review. */
  lateToleranceMin: z.int().default(0),
  /** Missing only from a copy that an earlier app stored. */
  compareFaces: z.boolean().optional(),
});
export type Agency = z.infer<typeof agencySchema>;

export const AGENCY_DEFAULTS = {
  timezone: 'Asia/Manila',
  pingIntervalSec: 60,
  breachGraceSec: 120,
  accuracyLimitM: 50,
  presenceChecks: 1,
  payPeriod: 'semi_monthly',
  cutOff: '15_end',
  restDayRule: 'calendar_day',
  lateToleranceMin: 10,
} as const satisfies Partial<Agency>;

export const agencyNameSchema = requiredText("Enter the agency's name.");

const NOT_A_ZONE = 'Enter a time zone by its name, like Asia/Manila.';

/** Any IANA name, in any letter case, cleaned to its proper spelling. */
const timeZoneSchema = requiredText(NOT_A_ZONE)
  .transform(typed =>
    moment.tz.names().find(name => name.toLowerCase() === typed.toLowerCase()),
  )
  .pipe(z.string(NOT_A_ZONE));

/** A field left out keeps its value. */
export const agencyChangeSchema = z
  .object({
    name: agencyNameSchema,
    timezone: timeZoneSchema,
    pingIntervalSec: typedWholeNumber(
      15,
      300,
      'The ping interval runs from 15 to 300 seconds.',
    ),
    breachGraceSec: typedWholeNumber(
      0,
      3600,
      'The grace time runs from 0 to 3,600 seconds.',
    ),
    accuracyLimitM: typedWholeNumber(
      5,
      500,
      'The accuracy limit runs from 5 to 500 metres.',
    ),
    presenceChecks: typedWholeNumber(
      0,
      PRESENCE_CHECKS_MAX,
      `A shift has 0 to ${PRESENCE_CHECKS_MAX} presence checks.`,
    ),
    payPeriod: payPeriodSchema,
    cutOff: cutOffSchema,
    restDayRule: restDayRuleSchema,
    lateToleranceMin: typedWholeNumber(
      0,
      60,
      'Lateness without review runs from 0 to 60 minutes.',
    ),
    compareFaces: z.boolean('Say whether faces are compared.'),
  })
  .partial();
export type AgencyChange = z.output<typeof agencyChangeSchema>;
