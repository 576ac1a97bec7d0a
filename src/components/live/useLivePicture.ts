import { useEffect } from 'react';
import { useIsInView } from '../../hooks/useIsInView';
import { liveApi } from '../../redux/endpoints/live';
import { POLL_INTERVAL } from '../../redux/polling';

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
  const { refetch } = picture;
  useEffect(() => {
    if (isInView) {
      refetch();
    }
  }, [isInView, refetch]);
  return picture;
}
