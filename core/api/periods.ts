import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { lockCheckSchema, periodFilter, periodSchema } from '../schemas/period';
import { PAYROLL, ROLES } from '../schemas/role';
import type { Call } from './call';

export const periodCalls = {
  list: {
    method: 'GET',
    path: '/periods',
    summary: 'Pay periods from the current one back, or the one holding a date',
    access: ROLES,
    query: pageQuery.extend(periodFilter.shape),
    reply: pageOf(periodSchema),
  },
  get: {
    method: 'GET',
    path: '/periods/:id',
    summary: 'One pay period',
    access: ROLES,
    params: idParams,
    reply: periodSchema,
  },
  lockCheck: {
    method: 'GET',
    path: '/periods/:id/lock-check',
    summary: 'What still blocks the lock, and what is unreviewed',
    access: PAYROLL,
    params: idParams,
    reply: lockCheckSchema,
  },
  lock: {
    method: 'POST',
    path: '/periods/:id/lock',
    summary: 'Lock a period for good',
    access: PAYROLL,
    params: idParams,
    reply: periodSchema,
  },
} as const satisfies Record<string, Call>;
