import { claimCalls } from '@guard/core/api/claims';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { wholePage } from '../../platform/http/paging';
import { assertOpen } from '../../records/periods';
import type { Api } from '../api';
import { answerCause } from './answerCause';
import { decideClaims } from './decideClaims';
import { asSeen, decideOn } from './decisions';
import { giveBack } from './giveBack';
import { overrideLine } from './overrides';

export function registerDecisionRoutes({ act }: Api) {
  act(timesheetCalls.override, (tx, input) => {
    const { overrideMin: minutes, overrideReason } = input.body;
    return overrideLine(
      tx,
      input,
      minutes === null
        ? null
        : { kind: 'minutes', minutes, reason: overrideReason ?? '' },
    );
  });

  act(timesheetCalls.overrideTimes, (tx, input) => {
    const { from, to, overrideReason: reason } = input.body;
    return overrideLine(tx, input, {
      kind: 'times',
      from: Date.parse(from),
      to: Date.parse(to),
      reason,
    });
  });

  act(timesheetCalls.giveBack, (tx, { caller, body, now }) =>
    giveBack(tx, caller, body, now),
  );

  act(claimCalls.decide, (tx, { caller, body, now }) =>
    decideClaims(tx, caller, body, now),
  );

  act(timesheetCalls.answerCause, (tx, { caller, body, now }) =>
    answerCause(tx, caller, body, now),
  );

  act(timesheetCalls.setReviewed, async (tx, { caller, body, now }) => {
    const decide = await decideOn(
      tx,
      caller,
      now,
      'id',
      body.lines.map(line => line.id),
    );
    decide.lines.forEach(line => assertOpen(line.period));
    const { unchanged, changedIds } = await asSeen(
      tx,
      decide.lines,
      body.lines,
    );
    for (const line of unchanged) {
      await decide.setReviewed(line, body.reviewed);
    }
    return { ...wholePage(await decide.conclude()), changedIds };
  });
}
