import { useMyPosts } from '../hooks/useMyPosts';
import { useObservable } from '../hooks/useObservable';
import { flagNews } from '../services/watch/flagNews';

export function useOpenFlagCount() {
  const { only, isLoading } = useMyPosts();
  return useObservable(flagNews, news =>
    news && !isLoading ? news[only ? 'myOpenCount' : 'openCount'] : 0,
  );
}
