import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { postsApi } from '../redux/endpoints/posts';

export const EVERY_POST = Symbol('every post');

/** Props for a picker of the active posts, and of `kept` even if it is not active. */
export function usePostChoices(kept?: string | typeof EVERY_POST) {
  const { t } = useTranslation('posts');
  const { data, error, refetch } = postsApi.usePostsQuery({ query: {} });
  const choices = useMemo(
    () =>
      data
        ?.filter(post => post.active || kept === EVERY_POST || post.id === kept)
        .sort((one, other) => Number(other.active) - Number(one.active))
        .map(post => ({
          value: post.id,
          label: post.name,
          detail: post.active
            ? post.client
            : `${post.client} · ${t('inactive')}`,
        })),
    [data, kept, t],
  );
  return { choices, loadError: error, onRetry: refetch };
}
