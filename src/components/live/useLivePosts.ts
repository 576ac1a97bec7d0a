import type { LiveGuard, LiveState } from '@guard/core/schemas/live';
import type { Post } from '@guard/core/schemas/post';
import type { Shift } from '@guard/core/schemas/shift';
import { useMemo } from 'react';
import { useSearch } from '../../hooks/useSearch';
import { livePostsOf, type LivePost } from './manning';
import { useLastTurningPoint } from './orders';
import { toSites } from './sites';

interface Entry {
  post: Post;
  guard?: LiveGuard;
  names: string;
}

const wordsOf = ({ post, names }: Entry) =>
  `${post.name} ${post.client} ${names}`;

const entriesOf = ({
  site: { post },
  guards,
  departures,
}: LivePost): Entry[] => [
  { post, names: departures.map(shift => shift.memberName).join(' ') },
  ...guards.map(guard => ({ post, guard, names: guard.fullName })),
];

/** Keeps some guards of each post. Its manning still speaks of them all. */
const narrowed = (
  posts: LivePost[],
  keepsGuard: (guard: LiveGuard) => boolean,
  keepsEmptyPost: (post: Post) => boolean,
) =>
  posts
    .map(each => ({ ...each, guards: each.guards.filter(keepsGuard) }))
    .filter(
      ({ guards, site }) => guards.length > 0 || keepsEmptyPost(site.post),
    );

/** The posts by name: `all` of them, and those `shown` under the search and the state filter. */
export function useLivePosts(
  posts: readonly Post[],
  guards: readonly LiveGuard[],
  departures: readonly Shift[],
  search: string,
  state: LiveState | undefined,
) {
  const now = useLastTurningPoint(guards);
  const sites = useMemo(() => toSites(posts), [posts]);
  const all = useMemo(
    () => livePostsOf(sites, guards, departures, now),
    [sites, guards, departures, now],
  );

  const isSearching = search.trim() !== '';
  const entries = useMemo(
    () => (isSearching ? all.flatMap(entriesOf) : undefined),
    [all, isSearching],
  );
  const matches = useSearch(entries, wordsOf, search);

  return useMemo(() => {
    const matched = new Set(matches?.map(({ post, guard }) => guard ?? post));
    const found = matches
      ? narrowed(
          all,
          guard => matched.has(guard),
          post => matched.has(post),
        )
      : all;
    const counts = { on_post: 0, outside: 0, stale: 0, not_clocked_in: 0 };
    found.forEach(each => each.guards.forEach(guard => counts[guard.state]++));
    const shown = state
      ? narrowed(
          found,
          guard => guard.state === state,
          () => false,
        )
      : found;
    return { all, shown, counts };
  }, [all, matches, state]);
}
