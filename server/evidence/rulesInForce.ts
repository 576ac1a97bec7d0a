import type { Aor } from '@guard/core/geofence/aor';
import { groupBy } from '../db/groupBy';
import { selectIn } from '../db/selectIn';
import type { Db } from '../db/tables';
import { readAor } from '../posts/queries';

export interface Rules {
  aor: Aor;
  accuracyLimitM: number;
  breachGraceSec: number;
}

interface Placed {
  agencyId: string;
  postId: string;
}

export type RulesAt = (shift: Placed, at: number) => Rules;

/** A history is newest first, and its oldest entry covers all earlier time. */
const inForce = <Entry extends { effectiveAt: number }>(
  history: Entry[],
  at: number,
) => history.find(entry => entry.effectiveAt <= at) ?? history.at(-1)!;

/** The AOR and limits of these shifts at any time, so no edit rewrites the past. */
export async function loadRules(db: Db, shifts: Placed[]): Promise<RulesAt> {
  const aorRows = await selectIn(
    shifts.map(shift => shift.postId),
    ids =>
      db
        .selectFrom('postAors')
        .selectAll()
        .where('postId', 'in', ids)
        .orderBy('effectiveAt', 'desc'),
  );
  const limitRows = await selectIn(
    shifts.map(shift => shift.agencyId),
    ids =>
      db
        .selectFrom('agencyLimits')
        .selectAll()
        .where('agencyId', 'in', ids)
        .orderBy('effectiveAt', 'desc'),
  );
  const aors = groupBy(
    aorRows.map(row => ({ ...row, aor: readAor(row.aor) })),
    row => row.postId,
  );
  const limits = groupBy(limitRows, row => row.agencyId);

  return ({ agencyId, postId }, at) => {
    const { aor } = inForce(aors.get(postId)!, at);
    const { accuracyLimitM, breachGraceSec } = inForce(
      limits.get(agencyId)!,
      at,
    );
    return { aor, accuracyLimitM, breachGraceSec };
  };
}
