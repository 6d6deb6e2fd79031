import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import type { WatchedOrder } from '../../hooks/useWatchlist';
import { watchlistStrings } from '../../strings/watchlist';
import { spacing } from '../../theme';
import { Badge } from './Badge';
import { Touchable } from './Touchable';
import { WATCH_LOOKS } from './watchLooks';

interface WatchlistButtonProps {
  orders: WatchedOrder[];
}

/** In the header, so that sales which come and go move nothing under a thumb. */
export function WatchlistButton({ orders }: WatchlistButtonProps) {
  const navigation = useNavigation();
  const strings = useStrings(watchlistStrings);
  const [first] = orders;
  if (!first) return null;
  return (
    <Touchable
      aria-label={strings.count(orders.length)}
      onPress={() => navigation.navigate('Watchlist')}
      style={styles.button}
    >
      <View aria-hidden>
        <Badge {...WATCH_LOOKS[first.kind]} label={String(orders.length)} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.sm },
});
