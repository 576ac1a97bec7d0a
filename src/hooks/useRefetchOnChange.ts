import { useEffect, useRef } from 'react';
import { flagNews } from '../services/watch/flagNews';
import { useIsInView } from './useIsInView';
import { useObservable } from './useObservable';

interface Refetchable {
  /** A skipped query, which throws if it is refetched. */
  isUninitialized: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Refetches when `version` changes, waiting until the screen is in view and any running fetch is over. */
export function useRefetchOnChange(
  { isUninitialized, isFetching, refetch }: Refetchable,
  version: string | undefined,
) {
  const canFetch = useIsInView() && !isUninitialized && !isFetching;
  const fetched = useRef(version);
  useEffect(() => {
    if (canFetch && fetched.current !== version) {
      fetched.current = version;
      refetch();
    }
  }, [canFetch, refetch, version]);
}

/** Keeps a query in step with the agency's flags. */
export function useRefetchOnFlagChange(query: Refetchable) {
  const cursor = useObservable(flagNews, news => news?.cursor);
  useRefetchOnChange(query, cursor);
}
