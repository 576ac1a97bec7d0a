import { postCalls } from '@guard/core/api/posts';
import { allPagesQuery, api, mutation, query } from '../api';

export const postsApi = api.injectEndpoints({
  endpoints: build => ({
    posts: allPagesQuery(build, postCalls.list, ['Posts']),
    post: query(build, postCalls.get, ['Posts']),
    doubtedPosts: query(build, postCalls.doubted, ['Posts']),
    recentPings: query(build, postCalls.recentPings),
    aorTrial: query(build, postCalls.tryAor),
    createPost: mutation(build, postCalls.create, ['Posts']),
    updatePost: mutation(build, postCalls.update, ['Posts', 'Shifts']),
    deactivatePost: mutation(build, postCalls.deactivate, ['Posts']),
  }),
});
