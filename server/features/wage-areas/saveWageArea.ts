import { isDeepStrictEqual } from 'node:util';
import { type AreaTerms, NO_AREA } from '@guard/core/pay/minimumWage';
import type { WageArea } from '@guard/core/schemas/wageArea';
import { wageAreaChanged } from '../../derived/changes';
import { searchColumns } from '../../platform/db/search';
import { selectIn } from '../../platform/db/selectIn';
import { type Db, toBit, type Tx } from '../../platform/db/types';
import { notFound, refusal } from '../../platform/http/errors';
import { type Actor, detailsOf, recordAudit } from '../../records/audit';
import { postsOf } from '../../records/posts';
import {
  loadAreasOfPosts,
  wageAreasOf,
  wagesJson,
} from '../../records/wageAreas';

/** The area with its lists in order, once its posts are known to be free for it. */
export async function checkedTerms<Area extends AreaTerms & { id?: string }>(
  db: Db,
  agencyId: string,
  area: Area,
): Promise<Area> {
  const postIds = [...new Set(area.postIds)].sort();
  const posts = await selectIn(postIds, ids =>
    postsOf(db, agencyId).where('id', 'in', ids),
  );
  if (posts.length < postIds.length) {
    throw notFound('post', 'postIds');
  }
  const areaOf = await loadAreasOfPosts(db, postIds);
  for (const post of posts) {
    const other = areaOf.get(post.id);
    if (other && other.id !== area.id) {
      throw refusal(
        'post_in_another_area',
        `${post.name} is in the wage area ${other.name}. Take it out of that one first.`,
        'postIds',
      );
    }
  }
  const rates = area.rates.toSorted((a, b) =>
    a.effectiveFrom.localeCompare(b.effectiveFrom),
  );
  return { ...area, postIds, rates };
}

async function storeArea(tx: Tx, agencyId: string, area: WageArea) {
  const { id, name, postIds, revision } = area;
  const { sortName } = searchColumns(name);
  const namesake = await wageAreasOf(tx, agencyId)
    .where('sortName', '=', sortName)
    .where('id', '<>', id)
    .executeTakeFirst();
  if (namesake) {
    throw refusal('name_taken', 'Another wage area has that name.', 'name');
  }
  const values = {
    name,
    sortName,
    revision,
    rates: wagesJson.write(area.rates),
    active: toBit(area.active),
  };
  await tx
    .insertInto('wageAreas')
    .values({ id, agencyId, ...values })
    .onConflict(conflict => conflict.column('id').doUpdateSet(values))
    .execute();
  await tx.deleteFrom('wageAreaPosts').where('wageAreaId', '=', id).execute();
  if (postIds.length > 0) {
    await tx
      .insertInto('wageAreaPosts')
      .values(postIds.map(postId => ({ postId, wageAreaId: id })))
      .execute();
  }
}

/** The posts and rates that `area` has and `other` lacks. */
function onlyIn(area: AreaTerms, other: AreaTerms) {
  const postIds = new Set(other.postIds);
  const rates = area.rates
    .filter(rate => !other.rates.some(each => isDeepStrictEqual(each, rate)))
    .map(rate => `${rate.dailyRate} (${rate.effectiveFrom})`);
  return {
    posts: area.postIds.filter(id => !postIds.has(id)).length || undefined,
    rates: rates.join(', ') || undefined,
  };
}

/** Adds, changes or removes an area. Open periods follow it, and locked ones gain differences. */
export async function saveWageArea(
  tx: Tx,
  actor: Actor,
  wanted: WageArea,
  before: WageArea | null,
  now: number,
) {
  const { agencyId } = actor;
  const checked = await checkedTerms(tx, agencyId, wanted);
  if (before && isDeepStrictEqual(checked, before)) {
    return before;
  }
  if (before && wanted.revision !== before.revision) {
    throw refusal(
      'changed',
      'A colleague has changed this wage area. Look at it again.',
    );
  }
  const area = { ...checked, revision: checked.revision + 1 };
  const former = before ?? NO_AREA;
  await storeArea(tx, agencyId, area);
  await wageAreaChanged(tx, agencyId, former, area);

  const [added, removed] = [onlyIn(area, former), onlyIn(former, area)];
  const verb = !before ? 'created' : area.active ? 'changed' : 'removed';
  await recordAudit(tx, actor, {
    at: now,
    action: `wage_area.${verb}`,
    subjectId: area.id,
    subject: area.name,
    details: detailsOf(
      {
        name: area.name,
        ratesAdded: added.rates,
        ratesRemoved: removed.rates,
        postsAdded: added.posts,
        postsRemoved: removed.posts,
      },
      { name: before?.name },
    ),
  });
  return area;
}
