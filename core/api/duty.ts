import { endDutySchema, myShiftSchema } from '../schemas/duty';
import { idParams } from '../schemas/fields';
import { OPERATIONS } from '../schemas/role';
import { shiftSchema } from '../schemas/shift';
import type { Call } from './call';

export const dutyCalls = {
  myShift: {
    method: 'GET',
    path: '/me/shift',
    summary: "The guard's present, recent and coming shifts, with their posts",
    access: ['guard'],
    reply: myShiftSchema,
  },
  end: {
    method: 'POST',
    path: '/shifts/:id/end',
    summary: 'End an active duty, now or at an earlier time',
    access: OPERATIONS,
    params: idParams,
    body: endDutySchema,
    reply: shiftSchema,
  },
} as const satisfies Record<string, Call>;
