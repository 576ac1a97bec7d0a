import { isSameHoliday } from '@guard/core/pay/philippineHolidays';
import type { Holiday } from '@guard/core/schemas/holiday';
import { holidayChanged } from '../../derived/changes';
import { toBit, type Tx } from '../../platform/db/types';
import { notFound, refusal } from '../../platform/http/errors';
import { detailsOf, recordAudit, type Actor } from '../../records/audit';
import { selectHolidays } from '../../records/holidays';

/** A repeat would make the day a double holiday. */
async function assertNotRepeated(
  tx: Tx,
  agencyId: string,
  { id, date, name }: Holiday,
) {
  const others = await selectHolidays(tx, agencyId)
    .where('date', '=', date)
    .where('id', '!=', id)
    .execute();
  const listed = others.find(other => isSameHoliday(other.name, name));
  if (listed) {
    throw refusal(
      'holiday_repeated',
      `That holiday is already on the list for that date, as ${listed.name}.`,
      'name',
    );
  }
}

async function limitToPosts(
  tx: Tx,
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

const audited = ({ date, name, kind, postIds }: Holiday) => ({
  date,
  name,
  kind,
  posts: postIds.length,
});

/** Adds, changes or removes a holiday. Open periods follow it, and locked ones do not. */
export async function saveHoliday(
  tx: Tx,
  actor: Actor,
  wanted: Holiday,
  before: Holiday | null,
  now: number,
) {
  const { agencyId } = actor;
  const holiday = { ...wanted, postIds: [...new Set(wanted.postIds)].sort() };
  const { id, date, name, kind, active } = holiday;
  if (active) {
    await assertNotRepeated(tx, agencyId, holiday);
  }
  const values = { date, name, kind, active: toBit(active) };
  await tx
    .insertInto('holidays')
    .values({ id, agencyId, ...values })
    .onConflict(conflict => conflict.column('id').doUpdateSet(values))
    .execute();
  await limitToPosts(tx, agencyId, holiday);
  await holidayChanged(tx, agencyId, before, holiday);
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
