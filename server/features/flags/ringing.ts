import { ESCALATE_AFTER_MIN, type RingingFlag } from '@guard/core/schemas/flag';
import { BULK_MAX_ITEMS } from '@guard/core/schemas/override';
import { MINUTE } from '@guard/core/time/units';
import { expressionBuilder, sql } from 'kysely';
import type { Db, Tables } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { choicesInForce, postsChosenBy } from '../../records/chosenPosts';
import { claimsVouchingAt } from '../../records/claims';
import { flagsOf } from '../../records/flags';

const eb = expressionBuilder<Tables, 'flags' | 'shifts'>();

export const isOnMyPost = (db: Db, { memberId }: Caller) =>
  eb('flags.postId', 'in', postsChosenBy(db, memberId));

const isOnUnchosenPost = (db: Db) =>
  eb.not(
    eb.exists(
      choicesInForce(db).where(
        'chosenPosts.postId',
        '=',
        eb.ref('flags.postId'),
      ),
    ),
  );

export const concerns = (db: Db, caller: Caller) =>
  eb.or([isOnMyPost(db, caller), isOnUnchosenPost(db)]);

/**
 * The open flags that call for this member now: they last, in time for which the
 * guard is due on post, and no commander has relieved or vouched for the guard.
 */
export function loadRinging(
  db: Db,
  caller: Caller,
  now: number,
): Promise<RingingFlag[]> {
  const escalateAfter = ESCALATE_AFTER_MIN * MINUTE;
  // An earlier release stored no such time, and a clock that ran ahead a wrong one.
  const ringsFrom = sql<number>`case when "ringsFrom" < ${now + escalateAfter} then "ringsFrom" else "openedAt" end`;
  const rangAt = (instant: number) =>
    eb.and([eb(ringsFrom, '<=', instant), eb('shifts.startAt', '<=', instant)]);

  return flagsOf(db, caller)
    .clearSelect()
    .select([
      'flags.id',
      'flags.kind',
      'members.fullName as memberName',
      'posts.name as postName',
      eb
        .case()
        .when(isOnMyPost(db, caller))
        .then(sql.lit('my_post' as const))
        .when(isOnUnchosenPost(db))
        .then(sql.lit('unchosen_post' as const))
        .else(sql.lit('unanswered' as const))
        .end()
        .as('why'),
    ])
    .where('flags.state', '=', 'open')
    .where('flags.closedAt', 'is', null)
    .where('shifts.status', '<>', 'cancelled')
    .where('shifts.endedAt', 'is', null)
    .where('shifts.endAt', '>', now)
    .where(rangAt(now))
    .where(eb.or([concerns(db, caller), rangAt(now - escalateAfter)]))
    .where(
      eb.not(
        eb.exists(
          claimsVouchingAt(db, now).where(
            'claims.shiftKey',
            '=',
            eb.ref('flags.shiftKey'),
          ),
        ),
      ),
    )
    .orderBy('flags.key', 'desc')
    .limit(BULK_MAX_ITEMS)
    .execute();
}
