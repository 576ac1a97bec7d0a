import { roundToMinutes } from '@guard/core/judge/minutes';
import { type LineInReview, openCauses } from '@guard/core/pay/causes';
import { claimedMinutes } from '@guard/core/pay/claims';
import { reviewOf } from '@guard/core/pay/review';
import type { Agency } from '@guard/core/schemas/agency';
import {
  contentOf,
  type Evidence,
  type LineContent,
  type LineRecord,
} from './lines';

export const minutesPastEnd = (clockOutAt: number | null, endAt: number) =>
  roundToMinutes(Math.max(0, (clockOutAt ?? endAt) - endAt));

export const reviewFactsOf = (
  line: LineContent,
  changedSinceDecision: LineRecord['changedSinceDecision'],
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

export type ReviewSettings = Pick<Agency, 'lateToleranceMin'>;

type ReviewedRecord = Pick<
  LineRecord,
  'evidence' | 'override' | 'decisions' | 'answered' | 'changedSinceDecision'
>;

export const inReview = (
  record: ReviewedRecord,
  { lateToleranceMin }: ReviewSettings,
  content = contentOf(record),
): LineInReview => ({
  ...content,
  answered: record.answered?.split(',') ?? [],
  changedSinceDecision: record.changedSinceDecision === 1,
  lateToleranceMin,
});

export const reviewStateOf = (causes: readonly unknown[]) =>
  causes.length > 0 ? 'unreviewed' : 'clear';

/** The review columns of a line that nobody has ticked off. */
export function untickedReview(
  record: ReviewedRecord,
  settings: ReviewSettings,
) {
  const content = contentOf(record);
  const facts = reviewFactsOf(content, record.changedSinceDecision);
  return {
    review: reviewStateOf(openCauses(inReview(record, settings, content))),
    stakeMin: reviewOf(facts).stakeMin,
    claimedMin: content.claims.length > 0 ? facts.claimedMin : null,
    reviewedAt: null,
    reviewedByName: null,
  } as const;
}
