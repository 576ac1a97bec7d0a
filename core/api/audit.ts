import { auditEntrySchema, auditListQuery } from '../schemas/audit';
import { pageOf } from '../schemas/fields';
import type { Call } from './call';

export const auditCalls = {
  list: {
    method: 'GET',
    path: '/audit',
    summary: 'What staff have done, newest first',
    access: ['admin'],
    query: auditListQuery,
    reply: pageOf(auditEntrySchema),
  },
} as const satisfies Record<string, Call>;
