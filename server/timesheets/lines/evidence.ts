import { judgedTimeOf } from '@guard/core/pay/judgedTime';
import { reviewOf, STAYED_PAST_END_MIN } from '@guard/core/pay/review';
import { roundToMinutes } from '@guard/core/judge/minutes';
import { type Mark, MARKS } from '@guard/core/schemas/line';
import type { Findings } from '../../judging/shiftFindings';
import type { Evidence } from './stored';

const minutesPastEnd = (clockOutAt: number | null, endAt: number) =>
  roundToMinutes(Math.max(0, (clockOutAt ?? endAt) - endAt));

export function evidenceOf(findings: Findings, now: number): Evidence {
  const { facts, assessment, flags, refusedAttempts } = findings;
  const closedBy = assessment.close?.by;
  const clockOutAt = closedBy === 'clock_out' ? facts.clockOutAt : null;
  const marked: Record<Mark, boolean> = {
    offline: findings.offline,
    mock: flags.some(flag => flag.kind === 'mock_location'),
    new_phone: flags.some(flag => flag.kind === 'new_device'),
    doubtful_clock: findings.doubtfulClock,
    auto_closed: closedBy === 'auto',
    ended_by_commander: closedBy === 'commander',
    stayed_past_end:
      minutesPastEnd(clockOutAt, facts.endAt) > STAYED_PAST_END_MIN,
    refused_attempts: refusedAttempts > 0,
  };
  return {
    time: judgedTimeOf(facts, assessment, flags, now),
    clockInAt: facts.clockInAt,
    clockOutAt,
    marks: MARKS.filter(mark => marked[mark]),
    refusedAttempts,
    strayPings: facts.clockInAt === null ? findings.storedPings : 0,
    explanations: flags.flatMap(flag => flag.explanation ?? []).sort(),
    endNote: findings.endNote,
    breachShrank: findings.breachShrank,
  };
}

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
