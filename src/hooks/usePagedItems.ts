import type { Page } from '@guard/core/schemas/fields';
import { useMemo } from 'react';

interface PagedResult<Item> {
  data?: { pages: Page<Item>[] };
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

/** The pages of a `pagedQuery` as one list, undefined until the first arrives. */
export function usePagedItems<Item>(result: PagedResult<Item>) {
  const { data, hasNextPage, isFetching, fetchNextPage } = result;
  return {
    items: useMemo(() => data?.pages.flatMap(page => page.items), [data]),
    loadMore() {
      if (hasNextPage && !isFetching) {
        fetchNextPage();
      }
    },
  };
}
