import { useEffect, useMemo } from 'react';
import { POLL_INTERVAL } from '../../constants/polling';
import { useIsInView } from '../../hooks/useIsInView';
import { useMyPosts } from '../../hooks/useMyPosts';
import { liveApi } from '../../redux/endpoints/live';

/** Polls while the screen is in view. A poll that brings nothing redraws nothing. */
export function useLivePicture() {
  const isInView = useIsInView();
  const picture = liveApi.useLivePictureQuery(undefined, {
    pollingInterval: isInView ? POLL_INTERVAL : 0,
    refetchOnFocus: false,
    selectFromResult: ({ data, error }) => ({
      posts: data?.posts,
      guards: data?.guards,
      departures: data?.departures,
      error: data ? undefined : error,
    }),
  });
  const { refetch, posts, guards } = picture;
  useEffect(() => {
    if (isInView) {
      refetch();
    }
  }, [isInView, refetch]);

  const { only, isLoading } = useMyPosts();
  const shownPosts = useMemo(
    () => (only ? posts?.filter(post => only.has(post.id)) : posts),
    [posts, only],
  );
  const shownGuards = useMemo(
    () => (only ? guards?.filter(guard => only.has(guard.postId)) : guards),
    [guards, only],
  );
  return {
    ...picture,
    posts: isLoading ? undefined : shownPosts,
    guards: shownGuards,
  };
}
