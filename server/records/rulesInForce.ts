import type { Aor } from '@guard/core/geofence/aor';
import { groupBy } from '../platform/db/groupBy';
import { prepareForList, type List } from '../platform/db/prepared';
import type { Db, Tx } from '../platform/db/types';
import { loadAgency, recordLimits } from './agencies';
import { readAor, recordAor } from './posts';

interface Rules {
  aor: Aor;
  accuracyLimitM: number;
  breachGraceSec: number;
  pingIntervalSec: number;
}

export interface Placed {
  agencyId: string;
  postId: string;
}

export type RulesAt = (shift: Placed, at: number) => Rules;

/** A history is newest first, and its oldest entry covers all earlier time. */
const inForce = <Entry extends { effectiveAt: number }>(
  history: Entry[],
  at: number,
) => history.find(entry => entry.effectiveAt <= at) ?? history.at(-1)!;

const loadAorRows = prepareForList('text', (db, postIds: List<string>) =>
  db
    .selectFrom('postAors')
    .select(['postId', 'effectiveAt', 'aor'])
    .where('postId', 'in', postIds)
    .orderBy('effectiveAt', 'desc'),
);

const loadLimitRows = prepareForList('text', (db, agencyIds: List<string>) =>
  db
    .selectFrom('agencyLimits')
    .innerJoin('agencies', 'agencies.id', 'agencyLimits.agencyId')
    .select([
      'agencyId',
      'setupVersion',
      'effectiveAt',
      'agencyLimits.accuracyLimitM',
      'agencyLimits.breachGraceSec',
      'agencyLimits.pingIntervalSec',
    ])
    .where('agencyId', 'in', agencyIds)
    .orderBy('effectiveAt', 'desc'),
);

/** Each post's AORs, as read at one `setupVersion` of its agency. */
export type KnownAors = Map<
  string,
  { setupVersion: number; history: { effectiveAt: number; aor: Aor }[] }
>;

/**
 * The AOR and limits of these shifts at any time, so no edit rewrites the past.
 * A caller that keeps `known` must clear it on a rollback, which frees
 * the versions that it saw for use again.
 */
export async function loadRules(
  db: Db,
  shifts: Placed[],
  known: KnownAors = new Map(),
): Promise<RulesAt> {
  const agencyIds = new Set(shifts.map(shift => shift.agencyId));
  const limits = groupBy(
    await loadLimitRows(db, [...agencyIds]),
    row => row.agencyId,
  );

  const unread = new Map<string, number>();
  for (const { agencyId, postId } of shifts) {
    const { setupVersion } = limits.get(agencyId)![0]!;
    if (known.get(postId)?.setupVersion !== setupVersion) {
      unread.set(postId, setupVersion);
    }
  }
  const aorRows = await loadAorRows(db, [...unread.keys()]);
  for (const [postId, rows] of groupBy(aorRows, row => row.postId)) {
    known.set(postId, {
      setupVersion: unread.get(postId)!,
      history: rows.map(({ effectiveAt, aor }) => ({
        effectiveAt,
        aor: readAor(aor),
      })),
    });
  }

  return ({ agencyId, postId }, at) => {
    const { aor } = inForce(known.get(postId)!.history, at);
    const { accuracyLimitM, breachGraceSec, pingIntervalSec } = inForce(
      limits.get(agencyId)!,
      at,
    );
    return { aor, accuracyLimitM, breachGraceSec, pingIntervalSec };
  };
}

/** Edits dated after `instant` take effect `now` instead. False if there are none. */
export async function redateRules(tx: Tx, instant: number, now: number) {
  const aors = await tx
    .deleteFrom('postAors')
    .where('effectiveAt', '>', instant)
    .returning('postId')
    .execute();
  for (const { postId } of aors) {
    const { aor } = await tx
      .selectFrom('posts')
      .select('aor')
      .where('id', '=', postId)
      .executeTakeFirstOrThrow();
    await recordAor(tx, postId, aor, now);
  }
  const limits = await tx
    .deleteFrom('agencyLimits')
    .where('effectiveAt', '>', instant)
    .returning('agencyId')
    .execute();
  for (const { agencyId } of limits) {
    await recordLimits(tx, await loadAgency(tx, agencyId), now);
  }
  return aors.length + limits.length > 0;
}
