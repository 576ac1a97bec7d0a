import { z } from 'zod';
import { MINUTE } from '../time/units';
import { agencyNameSchema, agencySchema } from './agency';
import { boundedString, tooManyCharacters, trimmedString } from './fields';
import {
  emailSchema,
  fullNameSchema,
  memberSchema,
  signInNameSchema,
} from './member';

export const ACCESS_TOKEN_LIFE = 15 * MINUTE;

export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 200;

const passwordSchema = (missing: string) =>
  boundedString(
    PASSWORD_MAX_LENGTH,
    missing,
    tooManyCharacters(PASSWORD_MAX_LENGTH),
  )
    // Keyboards differ in how they encode a letter such as ñ.
    .normalize('NFKC');

const TOO_SHORT = `Use at least ${PASSWORD_MIN_LENGTH} characters.`;
const newPasswordSchema = passwordSchema(TOO_SHORT).min(
  PASSWORD_MIN_LENGTH,
  TOO_SHORT,
);

const NO_PASSWORD = 'Enter your password.';
const knownPasswordSchema = passwordSchema(NO_PASSWORD).min(1, NO_PASSWORD);

const tokenSchema = (missing: string) =>
  trimmedString(500, missing).min(1, missing);
const linkTokenSchema = tokenSchema('This link is incomplete. Open it again.');

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  member: memberSchema,
  agency: agencySchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const setUpSchema = z.object({
  token: linkTokenSchema,
  agencyName: agencyNameSchema,
  fullName: fullNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const signInSchema = z.object({
  email: signInNameSchema,
  password: knownPasswordSchema,
});

export const acceptInviteSchema = z.object({
  token: linkTokenSchema,
  password: newPasswordSchema,
});

export const inviteeSchema = z.object({
  agencyName: z.string(),
  fullName: z.string(),
  signInName: z.string(),
});

export const refreshSchema = z.object({
  refreshToken: tokenSchema('Send the refresh token.'),
});

export const passwordChangeSchema = z.object({
  currentPassword: knownPasswordSchema,
  newPassword: newPasswordSchema,
});
