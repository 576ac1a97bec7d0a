import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that runs the latest `callback` but keeps its identity, so memoised children stay as they are. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
