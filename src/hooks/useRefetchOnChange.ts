import { useEffect, useRef } from 'react';
import { flagsApi } from '../redux/endpoints/flags';
import { useIsInView } from './useIsInView';

interface Refetchable {
  isFetching: boolean;
  refetch: () => unknown;
}

/** Refetches when `version` changes, waiting until the screen is in view and any running fetch is over. */
export function useRefetchOnChange(
  { isFetching, refetch }: Refetchable,
  version: string | undefined,
) {
  const isInView = useIsInView();
  const fetched = useRef(version);
  useEffect(() => {
    if (isInView && !isFetching && fetched.current !== version) {
      fetched.current = version;
      refetch();
    }
  }, [isInView, isFetching, refetch, version]);
}

/** Keeps a query in step with the agency's flags. */
export function useRefetchOnFlagChange(query: Refetchable) {
  const { cursor } = flagsApi.endpoints.flagSummary.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ cursor: data?.cursor }),
  });
  useRefetchOnChange(query, cursor);
}
