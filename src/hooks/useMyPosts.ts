import { useMemo } from 'react';
import { z } from 'zod';
import { flagsApi } from '../redux/endpoints/flags';
import { rememberedChoice } from '../services/session/rememberedChoice';
import { useCanCommand } from './useCanCommand';
import { useObservable } from './useObservable';

const allPostsShown = rememberedChoice('allPostsShown', z.boolean(), false);

/** The posts that this commander has chosen, and whether the screens keep to them. */
export function useMyPosts() {
  const skip = !useCanCommand();
  const { postIds, isLoading } = flagsApi.useMyPostsQuery(undefined, {
    skip,
    selectFromResult: ({ data, error }) => ({
      postIds: data?.postIds,
      isLoading: !skip && !data && !error,
    }),
  });
  const showsAll = useObservable(allPostsShown);
  return {
    isLoading,
    hasChosen: !!postIds?.length,
    /** Undefined while every post is shown. */
    only: useMemo(
      () => (postIds?.length && !showsAll ? new Set(postIds) : undefined),
      [postIds, showsAll],
    ),
    showAll: allPostsShown.set,
  };
}
