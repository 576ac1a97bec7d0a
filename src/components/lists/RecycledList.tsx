import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useLayoutEffect, useState, type Ref } from 'react';

export type RecycledListProps<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
};

const DRAWING = {
  // New items at the top must push the list down, not hide above its edge.
  maintainVisibleContentPosition: { disabled: true },
  // The first screenful comes in batches, and each batch lays the page out.
  overrideProps: { initialDrawBatchSize: 20 },
  // As on a phone. A browser's default draws twice as many items out of sight.
  drawDistance: 250,
};

/**
 * The app's one FlashList. That takes in new data while it renders, so a deferred
 * render which React drops for a scroll leaves it with the layouts of one list
 * and the rows of another. It is therefore given only props that are committed.
 */
export function RecycledList<Item>(props: RecycledListProps<Item>) {
  const [committed, commit] = useState(props);
  // An update from a layout effect is drawn before the paint, and is never dropped.
  useLayoutEffect(() => commit(props), [props]);
  return <FlashList {...DRAWING} {...committed} />;
}
