import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ListRenderItem } from 'react-native';
import type { PagedListView } from '../../hooks/usePagedList';
import { spacing } from '../../theme';
import { NotLoaded } from './NotLoaded';
import { RowSpace } from './RowSpace';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedListProps<Item extends { id: string }> {
  list: PagedListView<Item>;
  renderItem: ListRenderItem<Item>;
  header?: ReactElement;
  /** Shown only when the list is known to be empty. */
  empty: ReactElement;
}

const idOf = ({ id }: { id: string }) => id;

/** An infinite list, for a Screen with `scroll={false}`. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  header,
  empty,
}: PagedListProps<Item>) {
  return (
    <FlatList
      data={list.items}
      keyExtractor={idOf}
      renderItem={renderItem}
      ItemSeparatorComponent={RowSpace}
      ListHeaderComponent={header}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={
        list.items ? (
          empty
        ) : (
          <NotLoaded error={list.error} onRetry={list.refresh} />
        )
      }
      ListFooterComponent={
        // A shimmer left running out of sight would repaint the list on every frame.
        list.hasMore && (list.isLoadingMore || list.loadMoreError) ? (
          <NotLoaded
            error={list.loadMoreError}
            onRetry={list.loadMore}
            rows={1}
          />
        ) : null
      }
      onEndReached={() => {
        if (list.hasMore && !list.loadMoreError) void list.loadMore();
      }}
      // In screens. By default the next page is asked for only at the very end.
      onEndReachedThreshold={1.5}
      refreshControl={usePullToRefresh(list.refresh)}
      tabIndex={0}
      windowSize={7}
      maxToRenderPerBatch={4}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  footer: { paddingTop: spacing.sm },
});
