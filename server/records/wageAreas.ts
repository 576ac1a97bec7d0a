import { minimumWageSchema, type WageArea } from '@guard/core/schemas/wageArea';
import { columnFormat } from '@guard/core/storage/storedFormat';
import { z } from 'zod';
import { groupBy } from '../platform/db/groupBy';
import { selectIn } from '../platform/db/selectIn';
import type { Db, Tables } from '../platform/db/types';
import { found } from '../platform/http/errors';

export const wagesJson = columnFormat(z.array(minimumWageSchema));

export const wageAreasOf = (db: Db, agencyId: string) =>
  db
    .selectFrom('wageAreas')
    .selectAll()
    .where('agencyId', '=', agencyId)
    .where('active', '=', 1);

export async function presentWageAreas(
  db: Db,
  rows: Tables['wageAreas'][],
): Promise<WageArea[]> {
  const links = await selectIn(
    rows.map(row => row.id),
    ids =>
      db.selectFrom('wageAreaPosts').selectAll().where('wageAreaId', 'in', ids),
  );
  const linksOf = groupBy(links, link => link.wageAreaId);
  return rows.map(({ id, name, rates, active, revision }) => ({
    id,
    name,
    postIds: (linksOf.get(id) ?? []).map(link => link.postId).sort(),
    rates: wagesJson.read(rates),
    active: active === 1,
    revision,
  }));
}

export async function findWageArea(db: Db, agencyId: string, id: string) {
  const rows = await wageAreasOf(db, agencyId).where('id', '=', id).execute();
  return found((await presentWageAreas(db, rows))[0], 'wage area');
}

/** The area of each of these posts that has one. */
export async function loadAreasOfPosts(db: Db, postIds: readonly string[]) {
  const rows = await selectIn(postIds, ids =>
    db
      .selectFrom('wageAreaPosts')
      .innerJoin('wageAreas', 'wageAreas.id', 'wageAreaId')
      .select(['postId', 'id', 'name', 'rates'])
      .where('postId', 'in', ids),
  );
  return new Map(
    rows.map(({ postId, id, name, rates }) => [
      postId,
      { id, name, rates: wagesJson.read(rates) },
    ]),
  );
}
