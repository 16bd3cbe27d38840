import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens.js';

const PAGE_SIZE = 50;

/** Returns `{limit, loadMore}` for a query whose limit grows as its PagedList is scrolled. */
export function usePageLimit() {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return { limit, loadMore: () => setLimit(2 * limit) };
}

/** A virtualized list of `items` with ids. It calls `onLoadMore`, if given, near its end. */
export function PagedList({ items, renderItem, header, onLoadMore }) {
  return (
    <FlashList
      data={items}
      renderItem={({ item }) => renderItem(item, styles.item)}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      onEndReached={onLoadMore}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  item: { marginTop: spacing.md },
});
