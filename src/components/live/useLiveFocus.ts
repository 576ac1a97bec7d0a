import type { LiveGuard } from '@guard/core/schemas/live';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Watch } from './manning';

export interface LiveFocus {
  watch: Watch;
  guard?: LiveGuard;
}

/** `id` is a post's or a shift's. */
function find(watches: readonly Watch[], id: string): LiveFocus | undefined {
  for (const watch of watches) {
    const guard = watch.guards.find(each => each.shiftId === id);
    if (guard || watch.site.post.id === id) {
      return { watch, guard };
    }
  }
  return undefined;
}

/** The post or guard being looked at. It lapses with a new filter, or when the guard goes off duty. */
export function useLiveFocus(watches: readonly Watch[], filterKey: string) {
  const [id, setId] = useState<string>();
  const clearFocus = useCallback(() => setId(undefined), []);
  useEffect(clearFocus, [clearFocus, filterKey]);
  return {
    focus: id ? find(watches, id) : undefined,
    focusOn: useCallback((postOrShiftId: string) => {
      Keyboard.dismiss();
      setId(postOrShiftId);
    }, []),
    clearFocus,
  };
}
