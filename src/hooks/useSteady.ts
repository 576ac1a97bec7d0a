import { useState } from 'react';

/** An earlier value for as long as the new one is alike, so that what depends on it is not redrawn. */
export function useSteady<Value extends object>(
  value: Value,
  isAlike: (held: Value, value: Value) => boolean,
) {
  const [held, hold] = useState(value);
  if (isAlike(held, value)) {
    return held;
  }
  hold(value);
  return value;
}
