import { postCalls } from '@guard/core/api/posts';
import type { PostChange } from '@guard/core/schemas/post';
import { holdsWords } from '../../platform/db/search';
import { toBit, type Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { fetchPage, mapPage, wholePage } from '../../platform/http/paging';
import { findPost, postsOf, toPost } from '../../records/posts';
import type { Api } from '../api';
import { doubtedPosts, recentPositions, tryAor } from './aorFit';
import { changePost, createPost } from './savePost';

async function change(
  tx: Tx,
  caller: Caller,
  id: string,
  fields: PostChange,
  now: number,
) {
  const post = await findPost(tx, caller.agencyId, id);
  await changePost(tx, caller, post, fields, now);
  return findPost(tx, caller.agencyId, id);
}

export function registerPostRoutes({ route, act, database, clock }: Api) {
  route(postCalls.list, async ({ query, caller }) => {
    let posts = postsOf(database.read, caller.agencyId);
    if (query.search) {
      posts = posts.where(holdsWords('posts.searchText', query.search));
    }
    if (query.active !== undefined) {
      posts = posts.where('active', '=', toBit(query.active));
    }
    const page = await fetchPage(posts, query, {
      by: { sortName: 'text', id: 'text' },
    });
    return mapPage(page, toPost);
  });

  route(postCalls.get, ({ params, caller }) =>
    findPost(database.read, caller.agencyId, params.id),
  );

  route(postCalls.doubted, async ({ caller }) =>
    wholePage(await doubtedPosts(database.read, caller.agencyId, clock.now())),
  );

  route(postCalls.recentPings, async ({ params, caller }) => {
    const post = await findPost(database.read, caller.agencyId, params.id);
    return {
      positions: await recentPositions(database.read, post, clock.now()),
    };
  });

  route(postCalls.tryAor, async ({ params, body, caller }) => {
    const post = await findPost(database.read, caller.agencyId, params.id);
    return tryAor(database.read, post, body, clock.now());
  });

  act(postCalls.create, async (tx, { body, caller, now }) => {
    const id = await createPost(tx, caller, body, now);
    return findPost(tx, caller.agencyId, id);
  });

  act(postCalls.update, (tx, { params, body, caller, now }) =>
    change(tx, caller, params.id, body, now),
  );

  act(postCalls.deactivate, (tx, { params, caller, now }) =>
    change(tx, caller, params.id, { active: false }, now),
  );
}
