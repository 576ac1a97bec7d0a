import { useTranslation } from 'react-i18next';
import { postsApi } from '../../redux/endpoints/posts';

const NAMED = 5;

/** "Gate 1, Gate 2 and 30 more", or only their number until the posts have loaded. Empty for none. */
export function usePostNames() {
  const { t } = useTranslation('timesheets');
  const { data: posts = [] } = postsApi.usePostsQuery({ query: {} });
  return (postIds: readonly string[]) => {
    const ids = new Set(postIds);
    const named = posts.filter(post => ids.has(post.id)).slice(0, NAMED);
    const names = named.map(post => post.name).join(', ');
    const count = ids.size - named.length;
    return count > 0
      ? t(names ? 'posts.andMore' : 'posts.count', { names, count })
      : names;
  };
}
