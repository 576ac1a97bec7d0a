import { useMemo } from 'react';
import { postsApi } from '../redux/endpoints/posts';

/** Props for a picker of the active posts, and of `keptId` even if it is not active. */
export function usePostChoices(keptId?: string) {
  const { data, error, refetch } = postsApi.usePostsQuery({ query: {} });
  const choices = useMemo(
    () =>
      data
        ?.filter(post => post.active || post.id === keptId)
        .map(post => ({
          value: post.id,
          label: post.name,
          detail: post.client,
        })),
    [data, keptId],
  );
  return { choices, loadError: error, onRetry: refetch };
}
