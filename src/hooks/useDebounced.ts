import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** The value as it stood when the typing last paused. */
export function useDebounced<T>(value: T) {
  const [debounced, setDebounced] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debounced;
}
