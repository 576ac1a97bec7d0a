import type { LiveState } from '@guard/core/schemas/live';
import { useCallback, useState } from 'react';
import { useMyPosts } from '../../hooks/useMyPosts';

export function useLiveFilters() {
  /** Undefined while a phone's search field is put away. */
  const [search, setSearch] = useState<string>();
  const [state, setState] = useState<LiveState>();
  const { only = [] } = useMyPosts();
  return {
    search: search ?? '',
    state,
    isSearching: search !== undefined,
    /** Differs for every choice of filters. */
    key: `${state} ${search} ${[...only]}`,
    setSearch,
    toggleSearch: useCallback(
      () => setSearch(text => (text === undefined ? '' : undefined)),
      [],
    ),
    toggleState: useCallback(
      (pressed: LiveState) =>
        setState(chosen => (chosen === pressed ? undefined : pressed)),
      [],
    ),
    clear: useCallback(() => {
      setSearch(undefined);
      setState(undefined);
    }, []),
  };
}
