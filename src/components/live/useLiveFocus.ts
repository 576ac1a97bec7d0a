import type { LiveGuard } from '@guard/core/schemas/live';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { LivePost } from './manning';

export interface LiveFocus extends LivePost {
  guard?: LiveGuard;
}

/** `id` is a post's or a shift's. */
function find(posts: readonly LivePost[], id: string): LiveFocus | undefined {
  for (const livePost of posts) {
    const guard = livePost.guards.find(each => each.shiftId === id);
    if (guard || livePost.site.post.id === id) {
      return { ...livePost, guard };
    }
  }
  return undefined;
}

/** The post or guard being looked at. It lapses with a new filter, or when the guard goes off duty. */
export function useLiveFocus(posts: readonly LivePost[], filterKey: string) {
  const [id, setId] = useState<string>();
  const clearFocus = useCallback(() => setId(undefined), []);
  useEffect(clearFocus, [clearFocus, filterKey]);
  return {
    focus: id ? find(posts, id) : undefined,
    focusOn: useCallback((postOrShiftId: string) => {
      Keyboard.dismiss();
      setId(postOrShiftId);
    }, []),
    clearFocus,
  };
}
