import {
  claimDecisionsSchema,
  claimSchema,
  newClaimSchema,
  wholeShiftClaimsSchema,
} from '../schemas/claim';
import { idParams, pageOf } from '../schemas/fields';
import { decidedLinesSchema } from '../schemas/line';
import { OPERATIONS, PAYROLL, ROLES } from '../schemas/role';
import type { Call } from './call';

const CLAIMANTS = [...OPERATIONS, 'guard'] as const;

export const claimCalls = {
  list: {
    method: 'GET',
    path: '/shifts/:id/claims',
    summary: "A shift's claims, with HR's decisions",
    access: ROLES,
    params: idParams,
    reply: pageOf(claimSchema),
  },
  create: {
    method: 'POST',
    path: '/shifts/:id/claims',
    summary: 'Claim time that was worked but not verified',
    access: CLAIMANTS,
    params: idParams,
    body: newClaimSchema,
    reply: claimSchema,
    status: 201,
  },
  createForShifts: {
    method: 'POST',
    path: '/claims',
    summary: 'Claim the whole of several shifts, all or nothing',
    access: CLAIMANTS,
    body: wholeShiftClaimsSchema,
    reply: pageOf(claimSchema),
    status: 201,
  },
  withdraw: {
    method: 'DELETE',
    path: '/claims/:id',
    summary: "Withdraw a commander's undecided claim; answers with those left",
    access: OPERATIONS,
    params: idParams,
    reply: pageOf(claimSchema),
  },
  withdrawOwn: {
    method: 'DELETE',
    path: '/me/claims/:id',
    summary: "Withdraw one's own undecided claim; answers with those left",
    access: ['guard'],
    params: idParams,
    reply: pageOf(claimSchema),
  },
  decide: {
    method: 'POST',
    path: '/timesheets/claims',
    summary: 'Accept or decline the undecided claims of these lines',
    access: PAYROLL,
    body: claimDecisionsSchema,
    reply: decidedLinesSchema,
  },
} as const satisfies Record<string, Call>;
