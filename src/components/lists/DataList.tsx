import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../themes/metrics';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { FailureNotice } from '../feedback/FailureNotice';
import { Pending } from '../feedback/Pending';
import { RecycledList, type RecycledListProps } from './RecycledList';

type Passed<Item> = Pick<
  RecycledListProps<Item>,
  'ref' | 'getItemType' | 'extraData' | 'onEndReached'
>;

interface Props<Item> extends Passed<Item> {
  /** Undefined until the first answer. */
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement | null;
  empty: EmptyStateProps;
  /** Shown above any items that are still held. */
  error?: unknown;
  /** Pulling down, and the retry after an error. */
  onRefresh?: () => void;
  loadingMore?: boolean;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  /** No gap between items, for rows that draw their own lines. */
  dense?: boolean;
}

const Gap = () => <View style={styles.gap} />;

export function DataList<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  error,
  onRefresh,
  loadingMore,
  header,
  footer,
  dense,
  ...passed
}: Props<Item>) {
  const placeholder = items ? <EmptyState {...empty} /> : <Pending />;
  return (
    <RecycledList
      {...passed}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={dense ? undefined : Gap}
      ListHeaderComponent={
        header || error ? (
          <View style={styles.header}>
            {header}
            <FailureNotice error={error} onRetry={onRefresh} />
          </View>
        ) : null
      }
      ListEmptyComponent={error ? null : placeholder}
      ListFooterComponent={
        <View style={styles.footer}>
          {loadingMore && <Pending />}
          {footer}
        </View>
      }
      onRefresh={onRefresh && (() => onRefresh())}
      refreshing={false}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  header: { gap: space.md, paddingBottom: space.md },
  // The guard's raised button overlaps the end of a list.
  footer: { gap: space.md, paddingTop: space.md, paddingBottom: TOUCH_TARGET },
  gap: { height: space.md },
});
