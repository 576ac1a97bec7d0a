import { searchable, searchWords } from '@guard/core/text/search';
import { useDeferredValue, useMemo } from 'react';

/**
 * The items that hold every word of the query, in any order.
 * Declare `wordsOf` outside the component, so that items are folded only once.
 */
export function useSearch<Item>(
  items: readonly Item[] | undefined,
  wordsOf: (item: Item) => string,
  query: string,
) {
  const deferredQuery = useDeferredValue(query);
  const isSearching = searchWords(deferredQuery).length > 0;
  const texts = useMemo(
    () =>
      isSearching ? items?.map(item => searchable(wordsOf(item))) : undefined,
    [items, wordsOf, isSearching],
  );
  return useMemo(() => {
    const words = searchWords(deferredQuery);
    return texts
      ? items?.filter((_, index) =>
          words.every(word => texts[index]?.includes(word)),
        )
      : items;
  }, [items, texts, deferredQuery]);
}
