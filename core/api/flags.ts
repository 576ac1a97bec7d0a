import { idParams, pageOf } from '../schemas/fields';
import {
  explanationSchema,
  flagChangeSchema,
  flagListQuery,
  flagSchema,
  flagSummarySchema,
} from '../schemas/flag';
import { sinceQuery } from '../schemas/live';
import { OPERATIONS, ROLES, STAFF } from '../schemas/role';
import type { Call } from './call';

export const flagCalls = {
  list: {
    method: 'GET',
    path: '/flags',
    summary: 'Flags, newest first; a guard sees only their own',
    access: ROLES,
    query: flagListQuery,
    reply: pageOf(flagSchema),
  },
  summary: {
    method: 'GET',
    path: '/flags/summary',
    summary: 'The open count and newly raised flags; cheap enough to poll',
    access: STAFF,
    query: sinceQuery,
    reply: flagSummarySchema,
  },
  get: {
    method: 'GET',
    path: '/flags/:id',
    summary: 'One flag',
    access: ROLES,
    params: idParams,
    reply: flagSchema,
  },
  update: {
    method: 'PATCH',
    path: '/flags/:id',
    summary: 'Acknowledge, resolve or reopen a flag; minutes do not change',
    access: OPERATIONS,
    params: idParams,
    body: flagChangeSchema,
    reply: flagSchema,
  },
  explain: {
    method: 'POST',
    path: '/flags/:id/explanation',
    summary: "Give or replace the guard's own account of a flag",
    access: ['guard'],
    params: idParams,
    body: explanationSchema,
    reply: flagSchema,
  },
} as const satisfies Record<string, Call>;
