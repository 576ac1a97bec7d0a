import { agencyChangeSchema, agencySchema } from '../schemas/agency';
import { ROLES } from '../schemas/role';
import type { Call } from './call';

export const agencyCalls = {
  get: {
    method: 'GET',
    path: '/agency',
    summary: 'Your agency and its settings',
    access: ROLES,
    reply: agencySchema,
  },
  update: {
    method: 'PUT',
    path: '/agency',
    summary: 'Change settings from now on; a field left out keeps its value',
    access: ['admin'],
    body: agencyChangeSchema,
    reply: agencySchema,
  },
} as const satisfies Record<string, Call>;
