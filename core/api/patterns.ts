import {
  patternOutcomeSchema,
  seriesCancelSchema,
  seriesChangeSchema,
  weekCopySchema,
  weekFillSchema,
} from '../schemas/pattern';
import { OPERATIONS } from '../schemas/role';
import type { Call } from './call';

/** Each saves what it can and reports the rest. Sent again, it does only what is missing. */
export const patternCalls = {
  fillWeek: {
    method: 'POST',
    path: '/shifts/week',
    summary: "Roster several guards on a post's shifts for seven days",
    access: OPERATIONS,
    body: weekFillSchema,
    reply: patternOutcomeSchema,
  },
  copyWeeks: {
    method: 'POST',
    path: '/shifts/copy',
    summary: 'Copy one or two weeks forward until a date, up to 50,000 shifts',
    access: OPERATIONS,
    body: weekCopySchema,
    reply: patternOutcomeSchema,
  },
  changeFollowing: {
    method: 'PATCH',
    path: '/shifts/following',
    summary: "Change a guard's shifts at a post from a time on, up to 1,000",
    access: OPERATIONS,
    body: seriesChangeSchema,
    reply: patternOutcomeSchema,
  },
  cancelFollowing: {
    method: 'DELETE',
    path: '/shifts/following',
    summary: "Cancel a guard's shifts at a post from a time on, up to 1,000",
    access: OPERATIONS,
    body: seriesCancelSchema,
    reply: patternOutcomeSchema,
  },
} as const satisfies Record<string, Call>;
