import { z } from 'zod';
import {
  differenceSchema,
  settlementSchema,
  unsettledPeriodSchema,
} from '../schemas/difference';
import {
  idParams,
  idSchema,
  pageOf,
  pageQuery,
  pesosSchema,
} from '../schemas/fields';
import {
  lockCheckSchema,
  lockSchema,
  periodFilter,
  periodSchema,
} from '../schemas/period';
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
  due: {
    method: 'GET',
    path: '/periods/due',
    summary:
      'The oldest period that waits for its lock, else the oldest unsettled one, else the current one',
    access: PAYROLL,
    reply: periodSchema,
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
    body: lockSchema,
    reply: periodSchema,
  },
  unsettled: {
    method: 'GET',
    path: '/periods/unsettled',
    summary: 'Locked periods with differences to settle or claims to decide',
    access: PAYROLL,
    reply: pageOf(unsettledPeriodSchema),
  },
  differences: {
    method: 'GET',
    path: '/periods/:id/differences',
    summary: 'What a locked period still owes each guard, or overpaid',
    access: PAYROLL,
    params: idParams,
    query: pageQuery.extend({ memberId: idSchema.optional() }),
    reply: pageOf(differenceSchema),
  },
  settle: {
    method: 'POST',
    path: '/periods/:id/settle',
    summary: "Pay a locked period's differences as adjustments in an open one",
    access: PAYROLL,
    params: idParams,
    body: settlementSchema,
    reply: z.object({ guards: z.int(), settledPay: pesosSchema }),
  },
} as const satisfies Record<string, Call>;
