import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ListRenderItem } from 'react-native';
import type { PagedListView } from '../../hooks/usePagedList';
import { spacing } from '../../theme';
import { NotLoaded } from './NotLoaded';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedListProps<Item extends { id: string }> {
  list: PagedListView<Item>;
  renderItem: ListRenderItem<Item>;
  header?: ReactElement;
  /** Shown only when the list is known to be empty. */
  empty: ReactElement;
}

const idOf = ({ id }: { id: string }) => id;

/** Not a `gap`: the list would leave that out when it works out where its rows are. */
function Space() {
  return <View style={styles.space} />;
}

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
      ItemSeparatorComponent={Space}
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
        list.hasMore ? (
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
  space: { height: spacing.sm },
  footer: { paddingTop: spacing.sm },
});
