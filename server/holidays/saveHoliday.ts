import type { Holiday } from '@guard/core/schemas/holiday';
import { type Actor, detailsOf, recordAudit } from '../audit/recordAudit';
import { searchColumns } from '../db/search';
import { type Db, toBit } from '../db/tables';
import { notFound, refusal } from '../http/errors';
import { loadBook } from '../periods/periodAccess';
import {
  markAllStale,
  markStaleAtPosts,
} from '../timesheets/pricing/staleness';
import { datesPaidBy } from './dayTypes';
import { selectHolidays } from './queries';

/** A repeat would double the day's pay, so case, accents, spaces and apostrophes do not hide one. */
const comparable = (name: string) =>
  searchColumns(name).searchText.replace(/[^\p{L}\p{N}]/gu, '');

async function assertNotRepeated(
  tx: Db,
  agencyId: string,
  { id, date, name }: Holiday,
) {
  const others = await selectHolidays(tx, agencyId)
    .where('date', '=', date)
    .where('id', '!=', id)
    .execute();
  if (others.some(other => comparable(other.name) === comparable(name))) {
    throw refusal(
      'holiday_repeated',
      'That holiday is already on the list for that date.',
      'name',
    );
  }
}

async function limitToPosts(
  tx: Db,
  agencyId: string,
  { id, postIds }: Holiday,
) {
  await tx.deleteFrom('holidayPosts').where('holidayId', '=', id).execute();
  if (postIds.length === 0) {
    return;
  }
  const posts = await tx
    .selectFrom('posts')
    .select('id')
    .where('id', 'in', postIds)
    .where('agencyId', '=', agencyId)
    .execute();
  if (posts.length < postIds.length) {
    throw notFound('post', 'postIds');
  }
  await tx
    .insertInto('holidayPosts')
    .values(postIds.map(postId => ({ holidayId: id, postId })))
    .execute();
}

/** Leaves alone the guards whom a local holiday cannot reach. */
async function repriceAround(
  tx: Db,
  agencyId: string,
  { date, postIds }: Holiday,
) {
  const { storedOpen } = await loadBook(tx, agencyId);
  const affected = storedOpen.filter(period => {
    const { from, to } = datesPaidBy(period);
    return date >= from && date <= to;
  });
  await (postIds.length > 0
    ? markStaleAtPosts(tx, affected, postIds)
    : markAllStale(tx, affected));
}

const payEffectOf = ({ date, kind, active, postIds }: Holiday) =>
  [date, kind, active, postIds.toSorted()].join();

const audited = ({ date, name, kind, postIds }: Holiday) => ({
  date,
  name,
  kind,
  posts: postIds.length,
});

/** Adds, changes or removes a holiday. Open periods follow it, and locked ones do not. */
export async function saveHoliday(
  tx: Db,
  actor: Actor,
  wanted: Holiday,
  before: Holiday | null,
  now: number,
) {
  const { agencyId } = actor;
  const holiday = { ...wanted, postIds: [...new Set(wanted.postIds)].sort() };
  const { id, date, name, kind, active } = holiday;
  await assertNotRepeated(tx, agencyId, holiday);
  const values = { date, name, kind, active: toBit(active) };
  await tx
    .insertInto('holidays')
    .values({ id, agencyId, ...values })
    .onConflict(conflict => conflict.column('id').doUpdateSet(values))
    .execute();
  await limitToPosts(tx, agencyId, holiday);
  if (!before || payEffectOf(before) !== payEffectOf(holiday)) {
    for (const each of before ? [before, holiday] : [holiday]) {
      await repriceAround(tx, agencyId, each);
    }
  }
  await recordAudit(tx, actor, {
    at: now,
    action: !before
      ? 'holiday.created'
      : active
        ? 'holiday.changed'
        : 'holiday.removed',
    subjectId: id,
    subject: `${name}, ${date}`,
    details: detailsOf(audited(holiday), before ? audited(before) : {}),
  });
  return holiday;
}
