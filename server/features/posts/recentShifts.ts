import { AUTO_CLOSE_MS } from '@guard/core/judge/limits';
import type { Post } from '@guard/core/schemas/post';
import { chunksOf } from '../../platform/db/chunks';
import { groupBy } from '../../platform/db/groupBy';
import type { Db } from '../../platform/db/types';
import { giveWay } from '../../platform/scheduling/giveWay';
import { loadJudgedShiftsByKey } from '../../records/judgedShifts';
import { loadFixes } from '../../records/pings';
import { loadRules } from '../../records/rulesInForce';
import { loadFacts } from '../../records/shiftEvidence';
import { endingAfter, shiftsOf } from '../../records/shifts';

/** A mall's two weeks hold a million pings, nearly all of them alike. */
const QUIET_SHIFTS_READ = 120;
const SHIFTS_PER_READ = 20;

const evenSample = <Item>(items: Item[], most: number) =>
  items.filter((_, index) => index % Math.ceil(items.length / most) === 0);

/**
 * A post's shifts since then, with their pings and breaches: every one that had a
 * breach, and a sample of the rest. One is held at a time, and uploads go between.
 */
export async function* recentShifts(db: Db, post: Post, since: number) {
  const place = { agencyId: post.agencyId, postId: post.id };
  const rulesAt = await loadRules(db, [place]);
  const accuracyLimitAt = (at: number) => rulesAt(place, at).accuracyLimitM;
  const breachesOf = groupBy(
    await db
      .selectFrom('flags')
      .select(['shiftKey', 'openedAt', 'closedAt', 'possiblyGpsError'])
      .where(eb => eb.and({ ...place, kind: 'aor_breach', withdrawn: 0 }))
      .where('openedAt', '>=', since)
      .execute(),
    breach => breach.shiftKey,
  );
  const worked = await endingAfter(
    shiftsOf(db, post.agencyId),
    since - AUTO_CLOSE_MS,
  )
    .clearSelect()
    .select('shifts.key')
    .where('shifts.postId', '=', post.id)
    .where('shifts.clockInAt', 'is not', null)
    .orderBy('shifts.startAt')
    .orderBy('shifts.key')
    .execute();
  const quiet = worked
    .map(({ key }) => key)
    .filter(key => !breachesOf.has(key));
  const keys = [...breachesOf.keys(), ...evenSample(quiet, QUIET_SHIFTS_READ)];

  for (const chunk of chunksOf(keys, SHIFTS_PER_READ)) {
    const shifts = await loadJudgedShiftsByKey(db, chunk);
    for (const { shift, facts } of await loadFacts(db, shifts)) {
      await giveWay();
      yield {
        facts,
        fixes: await loadFixes(db, shift.key),
        breaches: breachesOf.get(shift.key) ?? [],
        accuracyLimitAt,
      };
    }
  }
}
