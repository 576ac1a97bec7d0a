import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  NAME_MAX_LENGTH,
  optionalText,
  pageQuery,
  requiredText,
  trimmedString,
} from './fields';
import {
  NEEDS_RATE,
  rateSchema,
  typedRateSchema,
  weekdaySchema,
} from './payTerms';
import { photoBase64Schema } from './photo';
import { roleSchema } from './role';

const NOT_AN_EMAIL = 'Enter an e-mail address, like name@example.com.';

export const emailSchema = trimmedString(254, NOT_AN_EMAIL)
  .toLowerCase()
  .regex(z.regexes.html5Email, NOT_AN_EMAIL);

export const fullNameSchema = requiredText('Enter the full name.').overwrite(
  name => name.replace(/\s+/g, ' '),
);

export const NEEDS_EMPLOYEE_NO = 'Enter the employee number.';

export const memberSchema = z.object({
  id: idSchema,
  agencyId: idSchema,
  authUserId: z.string(),
  role: roleSchema,
  fullName: z.string(),
  email: z.string(),
  /** Staff may have none. */
  employeeNo: z.string().nullable(),
  /** In force today. Commanders are sent neither this nor `restDay`. */
  hourlyRate: rateSchema.nullable().optional(),
  restDay: weekdaySchema.nullable().optional(),
  referencePhotoPath: z.string().nullable(),
  active: z.boolean(),
  /** False until an invite has been accepted. */
  hasPassword: z.boolean(),
  privacyAcknowledgedAt: instantSchema.nullable(),
  /** Of the notice that was acknowledged then. An earlier app's copy lacks it, and means 1. */
  privacyNoticeVersion: z.int().optional(),
});
export type Member = z.infer<typeof memberSchema>;

/** Raise it when the notice tells of something new, and every guard is shown it again. */
export const PRIVACY_NOTICE_VERSION = 2;

const NO_SUCH_NOTICE = 'There is no such version of the privacy notice.';

export const privacyNoticeQuery = z.object({
  version: z.coerce
    .number<number>(NO_SUCH_NOTICE)
    .int(NO_SUCH_NOTICE)
    .min(1, NO_SUCH_NOTICE)
    .max(PRIVACY_NOTICE_VERSION, NO_SUCH_NOTICE)
    .default(PRIVACY_NOTICE_VERSION),
});

const memberFields = z.object({
  role: roleSchema,
  fullName: fullNameSchema,
  email: emailSchema,
  employeeNo: optionalText(40, NEEDS_EMPLOYEE_NO)
    .transform(text => text || null)
    .nullish(),
  hourlyRate: typedRateSchema.nullish(),
  restDay: weekdaySchema.nullish(),
  /** When a new rate or rest day starts; today if left out. */
  effectiveFrom: dateSchema.optional(),
});

// Lets a form show these errors together with those of other fields.
const hasFields = ({ value }: { value: unknown }) => value instanceof Object;

/** Guards need an employee number and a rate; staff may go without. */
export const newMemberSchema = memberFields
  .refine(member => member.role !== 'guard' || member.employeeNo, {
    error: NEEDS_EMPLOYEE_NO,
    path: ['employeeNo'],
    when: hasFields,
  })
  .refine(member => member.role !== 'guard' || member.hourlyRate, {
    error: NEEDS_RATE,
    path: ['hourlyRate'],
    when: hasFields,
  });
export type NewMember = z.output<typeof newMemberSchema>;

export const memberChangeSchema = memberFields
  .extend({ active: z.boolean('Say whether the member is active.') })
  .partial();
export type MemberChange = z.output<typeof memberChangeSchema>;

export const activeFilter = z
  .union([z.boolean(), z.stringbool()], 'Filter by true or false.')
  .optional();

export const memberListQuery = pageQuery.extend({
  /** Words from the name, e-mail or employee number; case and accents are ignored. */
  search: optionalText(NAME_MAX_LENGTH).optional(),
  role: z.enum([...roleSchema.options, 'staff'], 'Choose a role.').optional(),
  active: activeFilter,
});

export const referencePhotoSchema = z
  .object({
    photoBase64: photoBase64Schema.optional(),
    /** One of this guard's clock events, whose selfie is adopted. */
    eventId: idSchema.optional(),
  })
  .refine(
    source => !source.photoBase64 !== !source.eventId,
    'Send either a photo or the id of a clock-in.',
  );

export const inviteSchema = z.object({
  link: z.string(),
  expiresAt: instantSchema,
});
