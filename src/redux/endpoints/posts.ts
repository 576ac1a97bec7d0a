import { postCalls } from '@guard/core/api/posts';
import { allPagesQuery, api, mutation, query } from '../api';

export const postsApi = api.injectEndpoints({
  endpoints: build => ({
    posts: allPagesQuery(build, postCalls.list, ['Posts']),
    post: query(build, postCalls.get, ['Posts']),
    createPost: mutation(build, postCalls.create, ['Posts']),
    updatePost: mutation(build, postCalls.update, ['Posts', 'Shifts']),
    deactivatePost: mutation(build, postCalls.deactivate, ['Posts']),
  }),
});
