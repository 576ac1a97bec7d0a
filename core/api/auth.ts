import { z } from 'zod';
import { memberSchema, privacyNoticeQuery } from '../schemas/member';
import { ROLES } from '../schemas/role';
import {
  acceptInviteSchema,
  inviteeSchema,
  passwordChangeSchema,
  refreshSchema,
  sessionSchema,
  setUpSchema,
  signInSchema,
} from '../schemas/session';
import type { Call } from './call';

export const authCalls = {
  setUp: {
    method: 'POST',
    path: '/auth/setup',
    summary: 'Create an agency and its admin from a set-up link',
    access: 'anyone',
    body: setUpSchema,
    reply: sessionSchema,
    status: 201,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in; a wrong name or password answers 401',
    access: 'anyone',
    body: signInSchema,
    reply: sessionSchema,
  },
  invitee: {
    method: 'POST',
    path: '/auth/invitee',
    summary: 'Whom an invite link is for; it stays unused',
    access: 'anyone',
    body: acceptInviteSchema.pick({ token: true }),
    reply: inviteeSchema,
  },
  acceptInvite: {
    method: 'POST',
    path: '/auth/accept-invite',
    summary: 'Choose a password from an invite link',
    access: 'anyone',
    body: acceptInviteSchema,
    reply: sessionSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Get new tokens; a used one works until its successor is used',
    access: 'anyone',
    body: refreshSchema,
    reply: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the sign-in that a refresh token belongs to',
    access: 'anyone',
    body: refreshSchema,
    reply: z.void(),
    status: 204,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in member',
    access: ROLES,
    reply: memberSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password and end your other sign-ins',
    access: ROLES,
    body: passwordChangeSchema,
    reply: memberSchema,
  },
  acknowledgePrivacy: {
    method: 'POST',
    path: '/me/privacy-acknowledgement',
    summary: 'Record that you have read the privacy notice',
    access: ROLES,
    query: privacyNoticeQuery,
    reply: memberSchema,
  },
} as const satisfies Record<string, Call>;
