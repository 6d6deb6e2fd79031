import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { useWatchedOrder } from '../../../hooks/useWatchlist';
import type { WatchedOrder } from '../../../hooks/useWatchlist';
import { watchlistStrings } from '../../../strings/watchlist';
import { spacing } from '../../../theme';
import { Button, Notice, WATCH_LOOKS } from '../../common';

interface WatchedOrderCardProps {
  order: WatchedOrder;
}

export function WatchedOrderCard({ order }: WatchedOrderCardProps) {
  const strings = useStrings(watchlistStrings);
  const format = useFormat();
  const { title, open, dismiss } = useWatchedOrder(order);
  const [sale] = order.sales;
  const lines = [
    order.summary,
    sale && format.shortDateTime(sale.createdAt),
    order.kind === 'checking' && strings.checkingHelp,
  ];
  return (
    <Notice
      {...WATCH_LOOKS[order.kind]}
      title={title}
      message={lines.filter(Boolean).join('\n')}
    >
      {!order.isInDoubt && (
        <View style={styles.actions}>
          {dismiss && (
            <Button
              compact
              variant="text"
              label={strings.dismiss}
              onPress={dismiss}
            />
          )}
          {open && (
            <Button
              compact
              variant="text"
              label={strings.seeOrder}
              onPress={open}
            />
          )}
        </View>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginVertical: -spacing.md,
  },
});
