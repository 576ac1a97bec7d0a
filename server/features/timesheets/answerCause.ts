import { openCauses } from '@guard/core/pay/causes';
import { addedMinutes } from '@guard/core/pay/claims';
import { withGrant } from '@guard/core/pay/paidTime';
import { type CauseAnswer, ruleOf } from '@guard/core/schemas/cause';
import { type Span, subtractSpans } from '@guard/core/time/spans';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { wholePage } from '../../platform/http/paging';
import { contentOf } from '../../records/lines';
import { loadTakenTime } from '../../records/nearbyShifts';
import { assertOpen } from '../../records/periods';
import { acceptOrDecline } from './decideClaims';
import { asSeen, decideOn, type Deciding, type OpenLine } from './decisions';

/** Pays this time, apart from any that belongs to another of the guard's shifts. */
async function pay(
  tx: Tx,
  decide: Deciding,
  line: OpenLine,
  spans: Span[],
  reason: string,
) {
  const { record } = line;
  const content = contentOf(record);
  const free = subtractSpans(
    spans,
    await loadTakenTime(tx, record.shiftId, record),
  );
  if (addedMinutes(content, free) > 0) {
    const grant = withGrant(content.time, content.override, 'flags', free);
    await decide.change(line, { override: { ...grant, reason } }, reason);
  }
}

/** Answers one cause on each line, and nothing else on it. */
export async function answerCause(
  tx: Tx,
  caller: Caller,
  { cause, answer, lines, reason }: CauseAnswer,
  now: number,
) {
  const ids = lines.map(line => line.id);
  const decide = await decideOn(tx, caller, now, 'id', ids);
  decide.lines.forEach(line => assertOpen(line.period));
  const { unchanged, changedIds } = await asSeen(tx, decide.lines, lines);
  const { source } = ruleOf(cause);
  const openOn = (line: OpenLine) =>
    line.record.review === 'reviewed'
      ? undefined
      : openCauses(decide.inReview(line)).find(each => each.cause === cause);

  const asked = unchanged.filter(openOn);
  for (const line of asked) {
    const { spans } = openOn(line)!;
    if (source) {
      const decision = { accepted: answer === 'pay', reason, source };
      await acceptOrDecline(tx, decide, line, { ...decision, within: spans });
      continue;
    }
    if (answer === 'pay') {
      await pay(tx, decide, line, spans, reason);
    }
    if (openOn(line)) {
      await decide.leave(line, cause);
    }
  }
  return { ...wholePage(await decide.conclude(asked)), changedIds };
}
