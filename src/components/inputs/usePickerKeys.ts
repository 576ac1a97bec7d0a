import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useStableCallback } from '../../hooks/useStableCallback';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** From the search box, the arrow keys move through the matches and Enter picks one. */
export function usePickerKeys<Item>(
  query: string,
  matches: readonly Item[] | undefined,
  onPick: (item: Item) => void,
) {
  const isWide = useIsWide();
  const search = useRef<TextInput>(null);
  const list = useRef<FlashListRef<Item>>(null);
  const [moved, setMoved] = useState<{ query: string; to: number }>();
  const atFirst = isWide && query ? 0 : -1;
  const index = moved?.query === query ? moved.to : atFirst;
  const active = matches?.[index];

  // A render late, so that the modal has noted where to give the focus back.
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    setShown(true);
    // On a phone the keyboard would cover the choices.
    if (isShown && isWide) {
      search.current?.focus();
    }
  }, [isShown, isWide]);

  // Enter can come before the matches have caught up with the typing.
  const [isEntered, setEntered] = useState(false);
  const isCurrent = useDeferredValue(query) === query && !!matches;
  const pickActive = useStableCallback(() => active && onPick(active));
  useEffect(() => {
    if (isEntered && isCurrent) {
      setEntered(false);
      pickActive();
    }
  }, [isEntered, isCurrent, pickActive]);

  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key } = event.nativeEvent;
    const step = STEPS[key];
    if (key === 'Enter' && index >= 0) {
      event.preventDefault();
      setEntered(true);
    } else if (step && matches?.length) {
      event.preventDefault();
      const to = Math.min(Math.max(index + step, 0), matches.length - 1);
      setMoved({ query, to });
      void list.current?.scrollToIndex({ index: to, viewPosition: 0.5 });
    }
  }

  return { search, list, active, onKeyPress };
}
