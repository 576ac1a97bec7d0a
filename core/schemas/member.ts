import { z } from 'zod';
import { displayMobile, parseMobile } from '../text/mobile';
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
import { roleSchema, type Role } from './role';

const NOT_AN_EMAIL = 'Enter an e-mail address, like name@example.com.';

const NOT_A_MOBILE = 'Enter a mobile number, like 0917 123 4567.';
const NOT_A_SIGN_IN_NAME = 'Enter your mobile number or e-mail address.';
const EMAIL_MAX_LENGTH = 254;

export const emailSchema = trimmedString(EMAIL_MAX_LENGTH, NOT_AN_EMAIL)
  .toLowerCase()
  .regex(z.regexes.html5Email, NOT_AN_EMAIL);

const mobileSchema = trimmedString(40, NOT_A_MOBILE)
  .refine(parseMobile, NOT_A_MOBILE)
  .overwrite(typed => parseMobile(typed) ?? typed);

/** A blank one is null. */
const orBlank = (schema: z.ZodString, message: string) =>
  trimmedString(EMAIL_MAX_LENGTH, message)
    .transform(text => text || null)
    .pipe(schema.nullable())
    .nullish();

/** As it is stored, so that all its spellings are one name. */
export const cleanSignInName = (typed: string) =>
  parseMobile(typed) ?? typed.trim().toLowerCase();

export const signInNameSchema = trimmedString(
  EMAIL_MAX_LENGTH,
  NOT_A_SIGN_IN_NAME,
)
  .overwrite(cleanSignInName)
  .refine(
    name => parseMobile(name) ?? z.regexes.html5Email.test(name),
    NOT_A_SIGN_IN_NAME,
  )
  .describe('An e-mail address or a mobile number.');

/** A member signs in with either. */
export const SIGN_IN_FIELDS = ['mobile', 'email'] as const;
export type SignInField = (typeof SIGN_IN_FIELDS)[number];
type SignInNames = Partial<Record<SignInField, string | null>>;

/** The one that a member is told to use. */
export const signInNameOf = ({ mobile, email }: SignInNames) =>
  mobile ? displayMobile(mobile) : (email ?? '');

/** Staff need an e-mail address, and a guard that or a mobile number. */
export function missingSignInName(member: SignInNames & { role: Role }) {
  if (member.email) {
    return undefined;
  }
  if (member.role !== 'guard') {
    return { field: 'email', message: NOT_AN_EMAIL };
  }
  return member.mobile
    ? undefined
    : {
        field: 'mobile',
        message: 'Enter a mobile number or an e-mail address.',
      };
}

export const fullNameSchema = requiredText('Enter the full name.').overwrite(
  name => name.replace(/\s+/g, ' '),
);

export const EMPLOYEE_NO_MAX_LENGTH = 40;
export const NEEDS_EMPLOYEE_NO = 'Enter the employee number.';

export const memberSchema = z.object({
  id: idSchema,
  agencyId: idSchema,
  authUserId: z.string(),
  role: roleSchema,
  fullName: z.string(),
  /** A guard may have a mobile number instead. */
  email: z.string().nullable(),
  /** Like +639171234567. An earlier app's copy lacks it. */
  mobile: z.string().nullish(),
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
  email: orBlank(emailSchema, NOT_AN_EMAIL),
  mobile: orBlank(mobileSchema, NOT_A_MOBILE),
  employeeNo: optionalText(EMPLOYEE_NO_MAX_LENGTH, NEEDS_EMPLOYEE_NO)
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
  .superRefine(
    (member, context) => {
      const missing = missingSignInName(member);
      if (missing) {
        const { field, message } = missing;
        context.addIssue({ code: 'custom', path: [field], message });
      }
    },
    { when: hasFields },
  )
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
  /** Words from the name, e-mail or employee number, or a whole mobile number. */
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

export const SLIPS_PER_FILE = 1000;

/** Active guards who have no password. */
export const inviteCountsSchema = z.object({
  /** Those with no invite that still works. */
  uninvited: z.int(),
  invited: z.int(),
});

export const slipsRequestSchema = z.object({
  replace: z
    .boolean()
    .optional()
    .describe('Also invites those whose invite still works, which cancels it.'),
});
