import { roundToMinutes } from '@guard/core/judge/minutes';
import { claimedMinutes } from '@guard/core/pay/claims';
import { reviewOf } from '@guard/core/pay/review';
import type { Bit } from '../platform/db/types';
import type { Evidence, LineContent } from './lines';

export const minutesPastEnd = (clockOutAt: number | null, endAt: number) =>
  roundToMinutes(Math.max(0, (clockOutAt ?? endAt) - endAt));

export const reviewFactsOf = (
  line: LineContent,
  changedSinceDecision: Bit,
) => ({
  ...line,
  explained: line.explanations.length > 0,
  changedSinceDecision: changedSinceDecision === 1,
  minutesPastEnd: minutesPastEnd(line.clockOutAt, line.time.endAt),
  claimedMin: claimedMinutes(line),
  hasDecidedClaims: line.decisions.length > 0,
});

export const statusOf = ({ cancelled, clockInAt }: Evidence) =>
  cancelled ? 'cancelled' : clockInAt === null ? 'missed' : 'completed';

/** The review columns of a line that nobody has ticked off. */
export function untickedReview(line: LineContent, changedSinceDecision: Bit) {
  const facts = reviewFactsOf(line, changedSinceDecision);
  const { reasons, stakeMin } = reviewOf(facts);
  return {
    review: reasons.length > 0 ? 'unreviewed' : 'clear',
    stakeMin,
    claimedMin: line.claims.length > 0 ? facts.claimedMin : null,
    reviewedAt: null,
    reviewedByName: null,
  } as const;
}
