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

const statedClaims = (db: Db) =>
  db.selectFrom('claims').where('claims.active', '=', 1);

/** What commanders and guards have claimed for each shift, oldest first. */
export async function loadStatedClaims(db: Db, shiftKeys: number[]) {
  const claims = await selectIn(shiftKeys, keys =>
    statedClaims(db).selectAll().where('shiftKey', 'in', keys).orderBy('key'),
  );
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
