import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { PAYROLL } from '../schemas/role';
import {
  newWageAreaSchema,
  wageAreaChangeSchema,
  wageAreaSchema,
  wageEffectSchema,
  wageProposalSchema,
} from '../schemas/wageArea';
import type { Call } from './call';

export const wageAreaCalls = {
  list: {
    method: 'GET',
    path: '/wage-areas',
    summary: 'Wage areas by name, with their posts and dated minimum rates',
    access: PAYROLL,
    query: pageQuery,
    reply: pageOf(wageAreaSchema),
  },
  effect: {
    method: 'POST',
    path: '/wage-areas/effect',
    summary: 'How many guards a change would affect; nothing is saved',
    access: PAYROLL,
    body: wageProposalSchema,
    reply: wageEffectSchema,
  },
  create: {
    method: 'POST',
    path: '/wage-areas',
    summary: 'Add a wage area',
    access: PAYROLL,
    body: newWageAreaSchema,
    reply: wageAreaSchema,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/wage-areas/:id',
    summary: 'Change a wage area; a list that is given replaces the one before',
    access: PAYROLL,
    params: idParams,
    body: wageAreaChangeSchema,
    reply: wageAreaSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/wage-areas/:id',
    summary: 'Remove a wage area, and its minimum from every date',
    access: PAYROLL,
    params: idParams,
    reply: wageAreaSchema,
  },
} as const satisfies Record<string, Call>;
