import { TRAVEL_MS } from '@guard/core/judge/limits';
import { minutesIn } from '@guard/core/judge/minutes';
import type { LineClaim } from '@guard/core/pay/claims';
import type { JudgedTime } from '@guard/core/pay/judgedTime';
import { intersectSpans, mergeSpans } from '@guard/core/time/spans';
import { formerTermsOf } from '../../records/formerTerms';
import type { Findings } from './shiftFindings';

/** The claims that a commander makes by moving the guard or extending the shift. */
function orderedClaims(
  { shift, assessment }: Findings,
  { startAt, excused }: JudgedTime,
): LineClaim[] {
  const way =
    shift.movedByName === null
      ? []
      : [{ from: startAt, to: startAt + TRAVEL_MS }];
  return [
    {
      id: 'move',
      source: 'commander',
      basis: 'move',
      kind: 'on_orders',
      spans: intersectSpans(way, excused),
      reason: shift.moveNote,
      byName: shift.movedByName,
    },
    {
      id: 'extension',
      source: 'commander',
      basis: 'extension',
      kind: 'on_post',
      spans: intersectSpans(assessment.untracked, excused),
      reason: null,
      byName:
        formerTermsOf(shift).findLast(terms => terms.endAt < shift.endAt)
          ?.changedByName ?? null,
    },
  ];
}

/** A claim made ahead of time stops where the guard was then taken off the shift. */
const statedIn = ({ shift: { endedAt, orderedAt }, statedClaims }: Findings) =>
  statedClaims.map(
    ({ id, source, kind, from, to, reason, byName, createdAt }): LineClaim => {
      const limit =
        orderedAt !== null && createdAt < orderedAt
          ? Math.max(createdAt, endedAt ?? orderedAt)
          : to;
      return {
        id,
        source,
        basis: 'stated',
        kind,
        spans: mergeSpans([{ from, to: Math.min(to, limit) }]),
        reason,
        byName,
      };
    },
  );

export const claimsOf = (findings: Findings, time: JudgedTime) =>
  [
    ...findings.phoneClaims,
    ...orderedClaims(findings, time),
    ...statedIn(findings),
  ].filter(claim => minutesIn(claim.spans) > 0);
