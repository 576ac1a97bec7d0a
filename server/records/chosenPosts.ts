import { OPERATIONS } from '@guard/core/schemas/role';
import type { Db } from '../platform/db/types';

export const postsChosenBy = (db: Db, memberId: string) =>
  db
    .selectFrom('chosenPosts')
    .select('chosenPosts.postId')
    .where('chosenPosts.memberId', '=', memberId);

/** The choice of a member who has left, or no longer commands, does not count. */
export const choicesInForce = (db: Db) =>
  db
    .selectFrom('chosenPosts')
    .innerJoin('members as chooser', 'chooser.id', 'chosenPosts.memberId')
    .select('chosenPosts.postId')
    .where('chooser.active', '=', 1)
    .where('chooser.role', 'in', OPERATIONS);
