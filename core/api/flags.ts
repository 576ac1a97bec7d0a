import { idParams, pageOf } from '../schemas/fields';
import {
  bulkFlagChangeSchema,
  explanationSchema,
  flagChangeSchema,
  flagListQuery,
  flagSchema,
  flagSummaryQuery,
  flagSummarySchema,
  myPostsSchema,
} from '../schemas/flag';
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
    summary:
      'The open count, and the flags that are new or ring; cheap to poll',
    access: STAFF,
    query: flagSummaryQuery,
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
  updateMany: {
    method: 'PATCH',
    path: '/flags',
    summary: 'The same for several flags; a withdrawn one is left as it is',
    access: OPERATIONS,
    body: bulkFlagChangeSchema,
    reply: pageOf(flagSchema),
  },
  myPosts: {
    method: 'GET',
    path: '/me/posts',
    summary: 'The posts whose flags ring for the caller first',
    access: OPERATIONS,
    reply: myPostsSchema,
  },
  chooseMyPosts: {
    method: 'PUT',
    path: '/me/posts',
    summary: 'Choose those posts',
    access: OPERATIONS,
    body: myPostsSchema,
    reply: myPostsSchema,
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
