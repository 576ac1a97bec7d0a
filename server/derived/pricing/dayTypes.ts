import { dayTypeOf } from '@guard/core/pay/buckets';
import type { DateRange } from '@guard/core/periods/payCalendar';
import { addDays } from '@guard/core/time/calendar';
import type { Db } from '../../platform/db/types';

/** The dates on which shifts that start in this range can have paid minutes, overrides included. */
export const datesPaidBy = ({ startDate, endDate }: DateRange) => ({
  from: addDays(startDate, -1),
  to: addDays(endDate, 2),
});

/** For a shift at one of these posts, the dates around its start that are not ordinary. */
export async function loadDayTypes(
  db: Db,
  agencyId: string,
  range: DateRange,
  postIds: string[],
) {
  const { from, to } = datesPaidBy(range);
  const holidays = await db
    .selectFrom('holidays')
    .select(['id', 'date', 'kind'])
    .select(query =>
      query
        .selectFrom('holidayPosts')
        .select('postId')
        .whereRef('holidayId', '=', 'holidays.id')
        .limit(1)
        .as('somePostId'),
    )
    .where('agencyId', '=', agencyId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('active', '=', 1)
    .orderBy('date')
    .execute();
  const localIds = holidays
    .filter(each => each.somePostId)
    .map(each => each.id);
  const limits =
    localIds.length > 0 && postIds.length > 0
      ? await db
          .selectFrom('holidayPosts')
          .selectAll()
          .where('holidayId', 'in', localIds)
          .where('postId', 'in', postIds)
          .execute()
      : [];
  const holdsAt = new Set(limits.map(each => each.holidayId + each.postId));
  const reach = new Map<string, ReturnType<typeof datesPaidBy>>();

  return (postId: string, date: string) => {
    const near =
      reach.get(date) ?? datesPaidBy({ startDate: date, endDate: date });
    reach.set(date, near);
    const here = holidays.filter(
      each =>
        each.date >= near.from &&
        each.date <= near.to &&
        (!each.somePostId || holdsAt.has(each.id + postId)),
    );
    return Object.fromEntries(
      here.map(holiday => [
        holiday.date,
        dayTypeOf(
          here
            .filter(each => each.date === holiday.date)
            .map(each => each.kind),
        ),
      ]),
    );
  };
}
