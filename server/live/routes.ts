import { liveCalls } from '@guard/core/api/live';
import type { Api } from '../api';
import { readCounters, readSince } from '../judging/changeCounters';
import { postsOf, toPost } from '../posts/queries';
import { loadLiveGuards, loadRemovedIds } from './liveGuards';

export function registerLiveRoutes({ route, database: { read } }: Api) {
  route(liveCalls.get, async ({ query, caller: { agencyId } }) => {
    const { liveNo, setupVersion } = await readCounters(read, agencyId);
    const [seenNo = Infinity, seenSetup] = readSince(query.since);
    const cursor = `${liveNo}.${setupVersion}`;

    // Posts and names rarely change; when one does, everything is sent again.
    if (seenSetup === setupVersion && seenNo <= liveNo) {
      const hasNews = seenNo < liveNo;
      const removedShiftIds = hasNews
        ? await loadRemovedIds(read, agencyId, seenNo)
        : [];
      if (removedShiftIds) {
        const guards = hasNews
          ? await loadLiveGuards(read, agencyId, seenNo)
          : [];
        return { full: false, posts: [], guards, removedShiftIds, cursor };
      }
    }

    const guards = await loadLiveGuards(read, agencyId, 0);
    const manned = new Set(guards.map(guard => guard.postId));
    const posts = await postsOf(read, agencyId).orderBy('sortName').execute();
    return {
      full: true,
      posts: posts
        .filter(post => post.active || manned.has(post.id))
        .map(toPost),
      guards,
      removedShiftIds: [],
      cursor,
    };
  });
}
