import { z } from 'zod';
import { idParams, pageOf, pageQuery } from '../schemas/fields';
import {
  holidayChangeSchema,
  holidaySchema,
  holidayYearSchema,
  newHolidaySchema,
  yearSchema,
} from '../schemas/holiday';
import { PAYROLL, STAFF } from '../schemas/role';
import type { Call } from './call';

export const holidayCalls = {
  list: {
    method: 'GET',
    path: '/holidays',
    summary: 'Holidays in date order',
    access: STAFF,
    query: pageQuery.extend({ year: yearSchema.optional() }),
    reply: pageOf(holidaySchema),
  },
  year: {
    method: 'GET',
    path: '/holidays/years/:year',
    summary: "Whether a year's list has every regular holiday set by law",
    access: STAFF,
    params: z.object({ year: yearSchema }),
    reply: holidayYearSchema,
  },
  create: {
    method: 'POST',
    path: '/holidays',
    summary: 'Add a holiday',
    access: PAYROLL,
    body: newHolidaySchema,
    reply: holidaySchema,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/holidays/:id',
    summary: 'Change a holiday',
    access: PAYROLL,
    params: idParams,
    body: holidayChangeSchema,
    reply: holidaySchema,
  },
  remove: {
    method: 'DELETE',
    path: '/holidays/:id',
    summary: 'Take a holiday off the list',
    access: PAYROLL,
    params: idParams,
    reply: holidaySchema,
  },
} as const satisfies Record<string, Call>;
