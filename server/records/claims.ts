import { minutesIn } from '@guard/core/judge/minutes';
import {
  type ClaimedLine,
  claimedMinutes,
  decisionsOn,
  spansOf,
} from '@guard/core/pay/claims';
import type { Claim } from '@guard/core/schemas/claim';
import { subtractSpans } from '@guard/core/time/spans';
import { toIso, toIsoOrNull } from '@guard/core/time/units';
import { groupBy } from '../platform/db/groupBy';
import { selectIn } from '../platform/db/selectIn';
import type { Db } from '../platform/db/types';

// A flag's claim that was made ahead of time stops where the flag does.
const statedClaims = (db: Db) =>
  db
    .selectFrom('claims')
    .leftJoin('flags as answered', 'answered.key', 'claims.flagKey')
    .where('claims.active', '=', 1);

/** Commanders' claims that cover the present. */
export const claimsVouchingAt = (db: Db, now: number) =>
  statedClaims(db)
    .select('claims.key')
    .where('claims.source', '=', 'commander')
    .where('claims.from', '<=', now)
    .where('claims.to', '>', now)
    .where('answered.closedAt', 'is', null);

/** What commanders and guards have claimed for each shift, oldest first. */
export async function loadStatedClaims(db: Db, shiftKeys: number[]) {
  const rows = await selectIn(shiftKeys, keys =>
    statedClaims(db)
      .selectAll('claims')
      .select('answered.closedAt')
      .where('claims.shiftKey', 'in', keys)
      .orderBy('claims.key'),
  );
  const claims = rows.map(({ closedAt, ...claim }) => {
    const limit = Math.max(claim.from, claim.createdAt, closedAt ?? Infinity);
    return { ...claim, to: Math.min(claim.to, limit) };
  });
  return groupBy(claims, claim => claim.shiftKey);
}

export function presentClaims(shiftId: string, line: ClaimedLine): Claim[] {
  const vouched = spansOf(
    line.claims.filter(claim => claim.source === 'commander'),
  );
  return line.claims.map(claim => {
    const { spans, ...said } = claim;
    const claimedMin = claimedMinutes(line, [claim]);
    const decision =
      claimedMin > 0 ? undefined : decisionsOn(claim, line.decisions).at(-1);
    return {
      ...said,
      shiftId,
      from: toIso(spans[0]!.from),
      to: toIso(spans.at(-1)!.to),
      minutes: minutesIn(spans),
      claimedMin,
      backed: minutesIn(subtractSpans(spans, vouched)) === 0,
      state: !decision
        ? 'undecided'
        : decision.accepted
          ? 'accepted'
          : 'declined',
      decidedAt: toIsoOrNull(decision?.at ?? null),
      decidedByName: decision?.byName ?? null,
      decisionReason: decision?.reason ?? null,
    };
  });
}
