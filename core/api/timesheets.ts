import { z } from 'zod';
import { adjustmentSchema, newAdjustmentSchema } from '../schemas/adjustment';
import { causeAnswerSchema, causeGroupsSchema } from '../schemas/cause';
import { idParams, idSchema, pageOf, pageQuery } from '../schemas/fields';
import { decidedLinesSchema, lineSchema } from '../schemas/line';
import {
  giveBackSchema,
  minutesOverrideSchema,
  seenLinesSchema,
  timesOverrideSchema,
} from '../schemas/override';
import { PAYROLL, STAFF } from '../schemas/role';
import { reviewItemSchema, statementSchema } from '../schemas/statement';
import {
  reviewFilter,
  reviewQuery,
  timesheetFilter,
  timesheetPlacesSchema,
  timesheetQuery,
  timesheetRowSchema,
  timesheetTotalsSchema,
} from '../schemas/timesheet';
import type { Call } from './call';

/** A guard is only ever answered with their own. */
const PAYROLL_AND_GUARD = [...PAYROLL, 'guard'] as const;

const lineParams = z.object({ lineId: idSchema });
const periodPage = pageQuery.extend({
  period: idSchema,
  memberId: idSchema.optional(),
});

export const timesheetCalls = {
  table: {
    method: 'GET',
    path: '/timesheets',
    summary: 'A row per guard for one period',
    access: PAYROLL_AND_GUARD,
    query: timesheetQuery,
    reply: pageOf(timesheetRowSchema),
  },
  totals: {
    method: 'GET',
    path: '/timesheets/totals',
    summary: 'The sums of every row that matches',
    access: PAYROLL_AND_GUARD,
    query: timesheetFilter,
    reply: timesheetTotalsSchema,
  },
  places: {
    method: 'GET',
    path: '/timesheets/places',
    summary: 'The posts and clients that have lines in a period',
    access: STAFF,
    query: z.object({ period: idSchema }),
    reply: timesheetPlacesSchema,
  },
  lines: {
    method: 'GET',
    path: '/timesheets/lines',
    summary: "A period's lines, by guard and then by time",
    access: PAYROLL_AND_GUARD,
    query: periodPage,
    reply: pageOf(lineSchema),
  },
  lateLines: {
    method: 'GET',
    path: '/timesheets/late-lines',
    summary:
      "Those of a locked period's lines that later evidence or claims would change",
    access: PAYROLL_AND_GUARD,
    query: periodPage,
    reply: pageOf(lineSchema),
  },
  statement: {
    method: 'GET',
    path: '/shifts/:id/statement',
    summary: 'Why each minute of a shift was or was not paid',
    access: PAYROLL_AND_GUARD,
    params: idParams,
    reply: statementSchema,
  },
  review: {
    method: 'GET',
    path: '/timesheets/review',
    summary: 'Lines that need a decision, largest first',
    access: PAYROLL,
    query: reviewQuery,
    reply: pageOf(reviewItemSchema),
  },
  causes: {
    method: 'GET',
    path: '/timesheets/causes',
    summary: 'Those lines in groups by cause, with their time and pesos',
    access: PAYROLL,
    query: reviewFilter,
    reply: causeGroupsSchema,
  },
  answerCause: {
    method: 'POST',
    path: '/timesheets/causes',
    summary:
      'Answer one cause on these lines, and tick off those with no other',
    access: PAYROLL,
    body: causeAnswerSchema,
    reply: decidedLinesSchema,
  },
  setReviewed: {
    method: 'POST',
    path: '/timesheets/review',
    summary: 'Tick lines off the review list, or put them back',
    access: PAYROLL,
    body: z.object({
      lines: seenLinesSchema,
      reviewed: z.boolean('Give true or false.').default(true),
    }),
    reply: decidedLinesSchema,
  },
  override: {
    method: 'POST',
    path: '/timesheets/:lineId/override',
    summary: "Set a line's paid minutes, or clear its override",
    access: PAYROLL,
    params: lineParams,
    body: minutesOverrideSchema,
    reply: lineSchema,
  },
  overrideTimes: {
    method: 'POST',
    path: '/timesheets/:lineId/override-times',
    summary: 'Pay a line from one time to another',
    access: PAYROLL,
    params: lineParams,
    body: timesOverrideSchema,
    reply: lineSchema,
  },
  giveBack: {
    method: 'POST',
    path: '/timesheets/give-back',
    summary: 'Pay the minutes that these flags deducted',
    access: PAYROLL,
    body: giveBackSchema,
    reply: decidedLinesSchema,
  },
  adjustments: {
    method: 'GET',
    path: '/adjustments',
    summary: "A period's adjustments, oldest first",
    access: PAYROLL_AND_GUARD,
    query: periodPage,
    reply: pageOf(adjustmentSchema),
  },
  adjust: {
    method: 'POST',
    path: '/adjustments',
    summary: 'Add or take off pesos in an open period',
    access: PAYROLL,
    body: newAdjustmentSchema,
    reply: adjustmentSchema,
    status: 201,
  },
  removeAdjustment: {
    method: 'DELETE',
    path: '/adjustments/:id',
    summary: 'Take an adjustment back, while its period is open',
    access: PAYROLL,
    params: idParams,
    reply: adjustmentSchema,
  },
} as const satisfies Record<string, Call>;
