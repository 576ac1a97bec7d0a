import { aorSchema } from '../schemas/aor';
import {
  aorTrialSchema,
  doubtedPostSchema,
  recentPingsSchema,
} from '../schemas/aorFit';
import { idParams, pageOf } from '../schemas/fields';
import {
  newPostSchema,
  postChangeSchema,
  postListQuery,
  postSchema,
} from '../schemas/post';
import { OPERATIONS, STAFF } from '../schemas/role';
import type { Call } from './call';

export const postCalls = {
  list: {
    method: 'GET',
    path: '/posts',
    summary: 'Posts by name',
    access: STAFF,
    query: postListQuery,
    reply: pageOf(postSchema),
  },
  get: {
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post',
    access: STAFF,
    params: idParams,
    reply: postSchema,
  },
  create: {
    method: 'POST',
    path: '/posts',
    summary: 'Add a post with its AOR',
    access: OPERATIONS,
    body: newPostSchema,
    reply: postSchema,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/posts/:id',
    summary: 'Change a post; a redrawn AOR applies from now on',
    access: OPERATIONS,
    params: idParams,
    body: postChangeSchema,
    reply: postSchema,
  },
  deactivate: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Take no new shifts at a post; those already rostered stand',
    access: OPERATIONS,
    params: idParams,
    reply: postSchema,
  },
  doubted: {
    method: 'GET',
    path: '/posts/doubted',
    summary: 'Posts with many doubtful breaches in the last two weeks',
    access: STAFF,
    reply: pageOf(doubtedPostSchema),
  },
  recentPings: {
    method: 'GET',
    path: '/posts/:id/recent-pings',
    summary: "Where the post's pings of the last two weeks lay, thinned",
    access: OPERATIONS,
    params: idParams,
    reply: recentPingsSchema,
  },
  tryAor: {
    method: 'POST',
    path: '/posts/:id/aor-trial',
    summary: 'Judge the last two weeks again under this AOR; saves nothing',
    access: OPERATIONS,
    params: idParams,
    body: aorSchema,
    reply: aorTrialSchema,
  },
} as const satisfies Record<string, Call>;
