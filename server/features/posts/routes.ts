import { postCalls } from '@guard/core/api/posts';
import type { PostChange } from '@guard/core/schemas/post';
import { holdsWords } from '../../platform/db/search';
import { toBit } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { fetchPage, mapPage } from '../../platform/http/paging';
import { findPost, postsOf, toPost } from '../../records/posts';
import type { Api } from '../api';
import { changePost, createPost } from './savePost';

export function registerPostRoutes({ route, database, clock }: Api) {
  const change = (caller: Caller, id: string, fields: PostChange) =>
    database.write(async tx => {
      const post = await findPost(tx, caller.agencyId, id);
      await changePost(tx, caller, post, fields, clock.now());
      return findPost(tx, caller.agencyId, id);
    });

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

  route(postCalls.create, ({ body, caller }) =>
    database.write(async tx => {
      const id = await createPost(tx, caller, body, clock.now());
      return findPost(tx, caller.agencyId, id);
    }),
  );

  route(postCalls.update, ({ params, body, caller }) =>
    change(caller, params.id, body),
  );

  route(postCalls.deactivate, ({ params, caller }) =>
    change(caller, params.id, { active: false }),
  );
}
