import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { phoneSharerSchema, presenceCheckSchema } from '../schemas/presence';
import { OPERATIONS, ROLES, STAFF } from '../schemas/role';
import type { Call } from './call';

export const presenceCalls = {
  checks: {
    method: 'GET',
    path: '/shifts/:id/checks',
    summary: "A shift's presence checks so far, earliest first",
    access: ROLES,
    params: idParams,
    reply: pageOf(presenceCheckSchema),
  },
  ask: {
    method: 'POST',
    path: '/shifts/:id/checks',
    summary: 'Ask for a presence check now, unless one is already under way',
    access: OPERATIONS,
    params: idParams,
    reply: presenceCheckSchema,
  },
  phoneSharers: {
    method: 'GET',
    path: '/shifts/:id/phone-sharers',
    summary: "The guards who were on duty on the phone of a shift's clock-in",
    access: STAFF,
    params: idParams,
    query: pageQuery,
    reply: pageOf(phoneSharerSchema),
  },
} as const satisfies Record<string, Call>;
