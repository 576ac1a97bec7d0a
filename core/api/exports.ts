import { z } from 'zod';
import { dateRangeSchema, idParams } from '../schemas/fields';
import { PAYROLL, STAFF } from '../schemas/role';
import { timesheetFilter } from '../schemas/timesheet';
import { XLSX, type Call } from './call';

/** Files of one pay period. */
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
  workbook: {
    method: 'GET',
    path: '/timesheets/export.xlsx',
    summary: 'The payroll and the shifts, as two sheets of an Excel workbook',
    access: PAYROLL,
    query: timesheetFilter,
    reply: XLSX,
  },
  pack: {
    method: 'GET',
    path: '/timesheets/pack.pdf',
    summary:
      "For each client, a sheet per post and then the guards' Daily Time Records; it never shows money",
    access: STAFF,
    query: timesheetFilter.pick({ period: true, client: true, postId: true }),
    reply: 'application/pdf',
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

/** Files about one guard, whatever the periods. */
export const proofCalls = {
  shiftProof: {
    method: 'GET',
    path: '/shifts/:id/proof.pdf',
    summary:
      'One shift with its notes, decisions, trail and selfies; a guard gets only their own',
    access: [...PAYROLL, 'guard'],
    params: idParams,
    reply: 'application/pdf',
  },
  guardProof: {
    method: 'GET',
    path: '/members/:id/proof.pdf',
    summary:
      "A list of a guard's shifts between two dates, then the proof of each",
    access: PAYROLL,
    params: idParams,
    query: dateRangeSchema,
    reply: 'application/pdf',
  },
  guardShifts: {
    method: 'GET',
    path: '/members/:id/shifts.xlsx',
    summary: "A guard's finished shifts between two dates, a row for each",
    access: PAYROLL,
    params: idParams,
    query: dateRangeSchema,
    reply: XLSX,
  },
} as const satisfies Record<string, Call>;

export type ProofKind = keyof typeof proofCalls;
