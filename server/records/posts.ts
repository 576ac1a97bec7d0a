import type { Aor } from '@guard/core/geofence/aor';
import type { Post } from '@guard/core/schemas/post';
import type { Selectable } from 'kysely';
import type { Db, Tx } from '../platform/db/types';
import { found } from '../platform/http/errors';
import type { PostsTable } from './schema/tables';

export const postsOf = (db: Db, agencyId: string) =>
  db.selectFrom('posts').selectAll().where('agencyId', '=', agencyId);

/** An AOR from the JSON it is stored as. It was checked when it was saved. */
export const readAor = (stored: string) => JSON.parse(stored) as Aor;

export const toPost = (row: Selectable<PostsTable>): Post => ({
  id: row.id,
  agencyId: row.agencyId,
  name: row.name,
  client: row.client,
  type: row.type,
  active: row.active === 1,
  roundTheClock: row.roundTheClock === 1,
  ...readAor(row.aor),
});

export async function findPost(db: Db, agencyId: string, id: string) {
  const row = await postsOf(db, agencyId)
    .where('id', '=', id)
    .executeTakeFirst();
  return toPost(found(row, 'post'));
}

export const recordAor = (
  tx: Tx,
  postId: string,
  aor: string,
  effectiveAt: number,
) =>
  tx
    .insertInto('postAors')
    .values({ postId, effectiveAt, aor })
    .onConflict(conflict =>
      conflict.columns(['postId', 'effectiveAt']).doUpdateSet({ aor }),
    )
    .execute();
