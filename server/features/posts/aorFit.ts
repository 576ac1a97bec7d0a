import type { Aor } from '@guard/core/geofence/aor';
import { createThinning } from '@guard/core/geofence/thinning';
import { hasPosition, isAccurateEnough } from '@guard/core/geofence/verdict';
import { isOnTrail } from '@guard/core/judge/facts';
import { judgePing } from '@guard/core/judge/judgedPing';
import { judgeShift } from '@guard/core/judge/judgeShift';
import { foldTrail, type JudgedFlag } from '@guard/core/judge/trail';
import { FIT_WINDOW_MS, type AorTrial } from '@guard/core/schemas/aorFit';
import type { Post } from '@guard/core/schemas/post';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/db/types';
import { eachPage } from '../../platform/http/paging';
import { postsOf } from '../../records/posts';
import { recentShifts } from './recentShifts';

const MOST_POSITIONS = 1500;
const MANY_DOUBTFUL_BREACHES = 3;
const POSTS_PER_READ = 200;

export async function recentPositions(db: Db, post: Post, now: number) {
  const since = now - FIT_WINDOW_MS;
  const thinning = createThinning(MOST_POSITIONS);
  for await (const shift of recentShifts(db, post, since)) {
    shift.fixes
      .filter(
        fix =>
          fix.at >= since &&
          isOnTrail(shift.facts, fix.at) &&
          !fix.mocked &&
          hasPosition(fix) &&
          isAccurateEnough(fix.accuracyM, shift.accuracyLimitAt(fix.at)),
      )
      .forEach(thinning.add);
  }
  return thinning.positions();
}

type Timed = Pick<JudgedFlag, 'openedAt' | 'closedAt'>;

const meetsAny = (one: Timed, others: Timed[]) =>
  others.some(
    other =>
      one.openedAt < (other.closedAt ?? Infinity) &&
      other.openedAt < (one.closedAt ?? Infinity),
  );

/** Judges the stored pings again as if `aor` had been in force. A breach that only shrinks is not spared. */
export async function tryAor(db: Db, post: Post, aor: Aor, now: number) {
  const since = now - FIT_WINDOW_MS;
  const trial: AorTrial = {
    doubtful: { total: 0, spared: 0 },
    clear: { total: 0, spared: 0 },
    added: 0,
  };
  for await (const shift of recentShifts(db, post, since)) {
    const { facts, fixes, breaches, accuracyLimitAt } = shift;
    const pings = fixes.map(fix =>
      judgePing(fix, aor, accuracyLimitAt(fix.at)),
    );
    const raised = judgeShift(facts, foldTrail(facts, pings), now).flags.filter(
      flag => flag.kind === 'aor_breach',
    );
    for (const breach of breaches) {
      const tally = breach.possiblyGpsError ? trial.doubtful : trial.clear;
      tally.total++;
      tally.spared += Number(!meetsAny(breach, raised));
    }
    trial.added += raised.filter(
      flag => flag.openedAt >= since && !meetsAny(flag, breaches),
    ).length;
  }
  return trial;
}

/** Breaches from before an AOR was redrawn are not held against the new one. */
export async function doubtedPosts(db: Db, agencyId: string, now: number) {
  const counted = postsOf(db, agencyId)
    .clearSelect()
    .select('posts.id as postId')
    .select(posts =>
      posts
        .selectFrom('flags')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('flags.postId', '=', 'posts.id')
        // Worded as its index is. Only a breach has this mark.
        .where(sql<SqlBool>`"possiblyGpsError" = 1 and "withdrawn" = 0`)
        .where('openedAt', '>=', now - FIT_WINDOW_MS)
        .where('openedAt', '>=', ({ selectFrom }) =>
          selectFrom('postAors')
            .select(({ fn }) => fn.max('effectiveAt').as('drawnAt'))
            .whereRef('postAors.postId', '=', 'posts.id'),
        )
        .$asScalar()
        .$notNull()
        .as('doubtfulBreaches'),
    );
  const doubted = [];
  for await (const posts of eachPage(counted, POSTS_PER_READ, {
    by: { sortName: 'text', id: 'text' },
  })) {
    doubted.push(
      ...posts.filter(post => post.doubtfulBreaches >= MANY_DOUBTFUL_BREACHES),
    );
  }
  return doubted.map(({ postId, doubtfulBreaches }) => ({
    postId,
    doubtfulBreaches,
  }));
}
