import { z } from 'zod';
import { PAYROLL, STAFF } from '../schemas/role';
import { timesheetFilter } from '../schemas/timesheet';
import type { Call } from './call';

export const exportCalls = {
  guards: {
    method: 'GET',
    path: '/timesheets/export.csv',
    summary: 'Payroll hours and pay, a row per guard',
    access: PAYROLL,
    query: timesheetFilter,
    reply: 'text/csv',
  },
  shifts: {
    method: 'GET',
    path: '/timesheets/shifts.csv',
    summary: 'Times, hours and pay, a row per shift',
    access: PAYROLL,
    query: timesheetFilter,
    reply: 'text/csv',
  },
  dtr: {
    method: 'GET',
    path: '/timesheets/dtr.pdf',
    summary:
      'The Daily Time Record, a page per guard and client; it shows money only if HR or an admin adds pay=true',
    access: STAFF,
    query: timesheetFilter.extend({
      pay: z
        .union([z.boolean(), z.stringbool()], 'Give true or false.')
        .optional(),
    }),
    reply: 'application/pdf',
  },
} as const satisfies Record<string, Call>;

export type ExportKind = keyof typeof exportCalls;
