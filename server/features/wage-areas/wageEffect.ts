import {
  type AreaTerms,
  type ChangedMinimum,
  changedMinimums,
} from '@guard/core/pay/minimumWage';
import type { WageEffect } from '@guard/core/schemas/wageArea';
import { addDays, dateAt, instantAt } from '@guard/core/time/calendar';
import { chunksOf } from '../../platform/db/chunks';
import type { Db } from '../../platform/db/types';
import { giveWay } from '../../platform/scheduling/giveWay';
import { loadPayTerms, termsOn } from '../../records/payTerms';
import { loadBook } from '../../records/periods';

const POSTS_PER_READ = 50;
/** The roster may not yet reach a coming rate, so those who stood there this lately count too. */
const RECENT_DAYS = 14;

/** Who stands at these posts during the stretch, with their own rates on their first and last shift there. */
async function guardsUnder(
  db: Db,
  { postIds, from, until }: ChangedMinimum,
  today: string,
  zone: string,
) {
  const midnight = (date: string) => instantAt(date, '00:00', zone);
  const since = from < today ? from : addDays(today, -RECENT_DAYS);
  const guards = await db
    .selectFrom('shifts')
    .select(({ fn }) => [
      'memberId',
      fn.min<number>('startAt').as('first'),
      fn.max<number>('startAt').as('last'),
    ])
    .where('postId', 'in', postIds)
    .where('status', '<>', 'cancelled')
    .where('startAt', '>=', midnight(since))
    .$if(!!until, all => all.where('startAt', '<', midnight(until!)))
    .groupBy('memberId')
    .execute();
  const termsOf = await loadPayTerms(
    db,
    guards.map(guard => guard.memberId),
  );
  return guards.flatMap(({ memberId, first, last }) =>
    [first, last].map(at => {
      const date = dateAt(Math.max(at, midnight(from)), zone);
      const { hourlyRate } = termsOn(termsOf.get(memberId), date);
      return { memberId, ownRate: hourlyRate ?? 0 };
    }),
  );
}

export async function wageEffect(
  db: Db,
  agencyId: string,
  before: AreaTerms,
  after: AreaTerms,
  now: number,
): Promise<WageEffect> {
  const book = await loadBook(db, agencyId);
  const { timezone } = book.agency;
  const today = dateAt(now, timezone);
  const cutOffs = book.stored.flatMap(({ startDate, endDate }) => [
    startDate,
    addDays(endDate, 1),
  ]);
  const [raised, lowered, locked] = [new Set(), new Set(), new Set()];

  for (const change of changedMinimums(before, after, cutOffs)) {
    for (const postIds of chunksOf(change.postIds, POSTS_PER_READ)) {
      const some = { ...change, postIds };
      const guards = await guardsUnder(db, some, today, timezone);
      for (const { memberId, ownRate } of guards) {
        if (ownRate < Math.max(change.before, change.after)) {
          (change.after > change.before ? raised : lowered).add(memberId);
          if (book.on(change.from).lock) {
            locked.add(memberId);
          }
        }
      }
      await giveWay();
    }
  }
  return {
    guards: new Set([...raised, ...lowered]).size,
    raisedGuards: raised.size,
    loweredGuards: lowered.size,
    lockedGuards: locked.size,
  };
}
