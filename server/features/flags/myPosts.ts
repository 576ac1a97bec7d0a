import type { Db, Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { notFound } from '../../platform/http/errors';
import { postsChosenBy } from '../../records/chosenPosts';

export async function loadMyPosts(db: Db, { memberId }: Caller) {
  const rows = await postsChosenBy(db, memberId).orderBy('postId').execute();
  return { postIds: rows.map(row => row.postId) };
}

export async function chooseMyPosts(tx: Tx, caller: Caller, postIds: string[]) {
  const { memberId, agencyId } = caller;
  await tx.deleteFrom('chosenPosts').where('memberId', '=', memberId).execute();
  if (postIds.length === 0) {
    return;
  }
  const posts = await tx
    .selectFrom('posts')
    .select('id')
    .where('id', 'in', postIds)
    .where('agencyId', '=', agencyId)
    .execute();
  if (posts.length < new Set(postIds).size) {
    throw notFound('post', 'postIds');
  }
  await tx
    .insertInto('chosenPosts')
    .values(posts.map(post => ({ memberId, postId: post.id })))
    .execute();
}
