import { z } from 'zod';
import { idParams, pageOf } from '../schemas/fields';
import { guardImportSchema, importReportSchema } from '../schemas/guardImport';
import {
  inviteCountsSchema,
  inviteSchema,
  memberChangeSchema,
  memberListQuery,
  memberSchema,
  newMemberSchema,
  referencePhotoSchema,
  slipsRequestSchema,
} from '../schemas/member';
import {
  payTermsSchema,
  seenStepSchema,
  stepChangeSchema,
  stepParams,
} from '../schemas/payTerms';
import { PAYROLL, ROLES, STAFF } from '../schemas/role';
import { shiftSchema } from '../schemas/shift';
import type { Call } from './call';

/** HR may change guards only; staff accounts are the admin's. */
export const memberCalls = {
  list: {
    method: 'GET',
    path: '/members',
    summary: 'Members by name',
    access: STAFF,
    query: memberListQuery,
    reply: pageOf(memberSchema),
  },
  get: {
    method: 'GET',
    path: '/members/:id',
    summary: 'One member',
    access: STAFF,
    params: idParams,
    reply: memberSchema,
  },
  create: {
    method: 'POST',
    path: '/members',
    summary: 'Add a member; HR adds guards only',
    access: PAYROLL,
    body: newMemberSchema,
    reply: memberSchema,
    status: 201,
  },
  import: {
    method: 'POST',
    path: '/members/import',
    summary: 'Add and update guards from a list, all or nothing',
    access: PAYROLL,
    body: guardImportSchema,
    reply: importReportSchema,
  },
  update: {
    method: 'PATCH',
    path: '/members/:id',
    summary: 'Change a member; `active: true` reactivates',
    access: PAYROLL,
    params: idParams,
    body: memberChangeSchema,
    reply: memberSchema,
  },
  deactivate: {
    method: 'DELETE',
    path: '/members/:id',
    summary: "End a member's sign-ins and cancel their future shifts",
    access: PAYROLL,
    params: idParams,
    reply: memberSchema,
  },
  deactivationEffect: {
    method: 'GET',
    path: '/members/:id/deactivation',
    summary: 'What deactivating a guard, or changing their role, would do',
    access: PAYROLL,
    params: idParams,
    reply: z.object({
      futureShifts: z.int(),
      onDuty: z.boolean(),
      /** One that has begun with no clock-in. It is not cancelled. */
      startedShift: shiftSchema.nullable(),
    }),
  },
  payTerms: {
    method: 'GET',
    path: '/members/:id/pay-terms',
    summary: 'Rates and rest days with their effective dates, latest first',
    access: PAYROLL,
    params: idParams,
    reply: pageOf(payTermsSchema),
  },
  changeStep: {
    method: 'PATCH',
    path: '/members/:id/pay-terms/:term/:date',
    summary: 'Correct the value or the date of one rate or rest day',
    access: PAYROLL,
    params: stepParams,
    body: stepChangeSchema,
    reply: memberSchema,
  },
  removeStep: {
    method: 'DELETE',
    path: '/members/:id/pay-terms/:term/:date',
    summary: 'Take back one rate or rest day; the audit trail keeps it',
    access: PAYROLL,
    params: stepParams,
    body: seenStepSchema,
    reply: memberSchema,
  },
  invite: {
    method: 'POST',
    path: '/members/:id/invite',
    summary: 'A one-time link to choose a password; it replaces earlier links',
    access: PAYROLL,
    params: idParams,
    reply: inviteSchema,
  },
  inviteCounts: {
    method: 'GET',
    path: '/members/invites',
    summary: 'How many guards have not joined yet',
    access: PAYROLL,
    reply: inviteCountsSchema,
  },
  inviteSlips: {
    method: 'POST',
    path: '/members/invites',
    summary: 'Invite up to 1,000 guards who have not joined, as slips to print',
    access: PAYROLL,
    body: slipsRequestSchema,
    reply: 'application/pdf',
  },
  setReferencePhoto: {
    method: 'PUT',
    path: '/members/:id/reference-photo',
    summary: 'Enrol a reference selfie, or adopt the one from a clock-in',
    access: PAYROLL,
    params: idParams,
    body: referencePhotoSchema,
    reply: memberSchema,
  },
  referencePhoto: {
    method: 'GET',
    path: '/members/:id/reference-photo',
    summary: 'The reference selfie; a guard sees only their own',
    access: ROLES,
    params: idParams,
    reply: 'image/jpeg',
  },
} as const satisfies Record<string, Call>;
