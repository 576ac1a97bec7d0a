import { liveSchema, sinceQuery } from '../schemas/live';
import { STAFF } from '../schemas/role';
import type { Call } from './call';

export const liveCalls = {
  get: {
    method: 'GET',
    path: '/live',
    summary: 'Posts and guards on or due for duty; with since, only changes',
    access: STAFF,
    query: sinceQuery,
    reply: liveSchema,
  },
} as const satisfies Record<string, Call>;
