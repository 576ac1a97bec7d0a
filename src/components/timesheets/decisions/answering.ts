import { ruleOf, type Answer, type Cause } from '@guard/core/schemas/cause';
import type { TimesheetLine } from '@guard/core/schemas/line';
import { i18n } from '../../../i18n/i18n';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { store } from '../../../redux/store';
import type { SeenLine } from './decision';
import type { Send } from './sendDecision';

export interface Answering {
  cause: Cause;
  answer: Answer;
}

export const causeOn = (line: TimesheetLine, cause: Cause) =>
  line.causes.find(each => each.cause === cause);

export function canAnswer({ cause, answer }: Answering, line: TimesheetLine) {
  const open = causeOn(line, cause);
  const isPayable = ruleOf(cause).about !== 'doubt' && !!open?.minutes;
  return answer === 'pay' ? isPayable : !!open;
}

/** The usual one last. */
export const answersTo = (cause: Cause): Answering[] =>
  (ruleOf(cause).usual === 'pay'
    ? (['leave', 'pay'] as const)
    : (['pay', 'leave'] as const)
  ).map(answer => ({ cause, answer }));

const WORDS = {
  claim: { pay: 'accept', leave: 'decline' },
  unpaid: { pay: 'giveBack', leave: 'leaveUnpaid' },
  doubt: { pay: 'keepPaid', leave: 'keepPaid' },
} as const;

/** No flag took this time, so it is not "given back". */
const NOT_DEDUCTED: Cause[] = ['absent', 'late', 'ended', 'past_end'];

const wordFor = ({ cause, answer }: Answering) =>
  NOT_DEDUCTED.includes(cause) && answer === 'pay'
    ? 'payTime'
    : WORDS[ruleOf(cause).about][answer];

export const labelOf = (answering: Answering) =>
  i18n.t(`timesheets:decision.${wordFor(answering)}`);

export const sendAnswer =
  ({ cause, answer }: Answering, reason?: string): Send<SeenLine> =>
  lines =>
    store
      .dispatch(
        timesheetsApi.endpoints.answerCause.initiate(
          { body: { cause, answer, lines, reason } },
          { track: false },
        ),
      )
      .unwrap();

/** Once for a whole answer, which may have taken hundreds of calls. */
export const refetchSums = () =>
  store.dispatch(timesheetsApi.util.invalidateTags(['Timesheets']));
