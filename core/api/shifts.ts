import { idParams, pageOf } from '../schemas/fields';
import { OPERATIONS, STAFF } from '../schemas/role';
import {
  cancelShiftSchema,
  clashCheckSchema,
  newShiftSchema,
  repeatedShiftSchema,
  shiftChangeSchema,
  shiftListQuery,
  shiftSchema,
} from '../schemas/shift';
import type { Call } from './call';

export const shiftCalls = {
  list: {
    method: 'GET',
    path: '/shifts',
    summary: 'Shifts by start time, cancelled ones included',
    access: STAFF,
    query: shiftListQuery,
    reply: pageOf(shiftSchema),
  },
  get: {
    method: 'GET',
    path: '/shifts/:id',
    summary: 'One shift',
    access: STAFF,
    params: idParams,
    reply: shiftSchema,
  },
  create: {
    method: 'POST',
    path: '/shifts',
    summary: 'Assign a guard to a post',
    access: OPERATIONS,
    body: newShiftSchema,
    reply: shiftSchema,
    status: 201,
  },
  createRepeated: {
    method: 'POST',
    path: '/shifts/repeated',
    summary: 'Assign a shift on chosen weekdays until a date, all or nothing',
    access: OPERATIONS,
    body: repeatedShiftSchema,
    reply: pageOf(shiftSchema),
    status: 201,
  },
  clashes: {
    method: 'POST',
    path: '/shifts/clashes',
    summary: "The guard's shifts that these times would overlap; saves nothing",
    access: OPERATIONS,
    body: clashCheckSchema,
    reply: pageOf(shiftSchema),
  },
  update: {
    method: 'PATCH',
    path: '/shifts/:id',
    summary: 'Edit or reassign a shift; once started, only its end can move',
    access: OPERATIONS,
    params: idParams,
    body: shiftChangeSchema,
    reply: shiftSchema,
  },
  cancel: {
    method: 'DELETE',
    path: '/shifts/:id',
    summary: 'Cancel a scheduled shift, or a missed one with a reason',
    access: OPERATIONS,
    params: idParams,
    body: cancelShiftSchema,
    reply: shiftSchema,
  },
} as const satisfies Record<string, Call>;
