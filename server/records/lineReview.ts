import { roundToMinutes } from '@guard/core/judge/minutes';
import { reviewOf } from '@guard/core/pay/review';
import type { Evidence } from './lines';

export const minutesPastEnd = (clockOutAt: number | null, endAt: number) =>
  roundToMinutes(Math.max(0, (clockOutAt ?? endAt) - endAt));

export const reviewOfEvidence = (
  evidence: Evidence,
  changedSinceDecision: 0 | 1,
) =>
  reviewOf({
    ...evidence,
    explained: evidence.explanations.length > 0,
    changedSinceDecision: changedSinceDecision === 1,
    minutesPastEnd: minutesPastEnd(evidence.clockOutAt, evidence.time.endAt),
  });

export const statusOf = ({ clockInAt }: Evidence) =>
  clockInAt === null ? 'missed' : 'completed';

/** The review columns of a line that nobody has ticked off. */
export function untickedReview(
  evidence: Evidence,
  changedSinceDecision: 0 | 1,
) {
  const { reasons, stakeMin } = reviewOfEvidence(
    evidence,
    changedSinceDecision,
  );
  return {
    review: reasons.length > 0 ? 'unreviewed' : 'clear',
    stakeMin,
    reviewedAt: null,
    reviewedByName: null,
  } as const;
}
