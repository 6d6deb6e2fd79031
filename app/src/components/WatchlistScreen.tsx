import { FlatList, StyleSheet } from 'react-native';
import type { ListRenderItem } from 'react-native';
import { useArePendingSalesBehind } from '../hooks/useArePendingSalesBehind';
import { useStrings } from '../hooks/useStrings';
import { useWatchlist } from '../hooks/useWatchlist';
import type { WatchedOrder } from '../hooks/useWatchlist';
import type { ScreenProps } from '../navigation/routes';
import { commonStrings } from '../strings/common';
import { watchlistStrings } from '../strings/watchlist';
import { spacing } from '../theme';
import { Button, CannotRefresh, EmptyState, RowSpace, Screen } from './common';
import { WatchedOrderCard } from './watchlist';

const renderOrder: ListRenderItem<WatchedOrder> = ({ item }) => (
  <WatchedOrderCard order={item} />
);

export function WatchlistScreen({ navigation }: ScreenProps<'Watchlist'>) {
  const strings = useStrings(watchlistStrings);
  const common = useStrings(commonStrings);
  const orders = useWatchlist();
  const isBehind = useArePendingSalesBehind();
  return (
    <Screen
      title={strings.title}
      scroll={false}
      tells={() => true}
      footer={isBehind && <CannotRefresh />}
    >
      <FlatList
        data={orders}
        renderItem={renderOrder}
        ItemSeparatorComponent={RowSpace}
        ListEmptyComponent={
          <EmptyState
            icon="checkCircle"
            title={strings.empty}
            message={strings.emptyHelp}
          >
            <Button label={common.done} onPress={navigation.goBack} />
          </EmptyState>
        }
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
});
