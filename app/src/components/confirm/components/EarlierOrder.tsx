import { useNavigation } from '@react-navigation/native';
import { useStrings } from '../../../hooks/useStrings';
import { useWatchedOrder } from '../../../hooks/useWatchlist';
import type { WatchedOrder } from '../../../hooks/useWatchlist';
import type { ScreenProps } from '../../../navigation/routes';
import { orderStrings } from '../../../strings/orders';
import { watchlistStrings } from '../../../strings/watchlist';
import { Button, Notice } from '../../common';
import { WatchedOrderCard } from '../../watchlist';

interface EarlierOrderProps {
  order: WatchedOrder;
}

/** Stands where the PIN pad would, until the user knows how the order ended. */
export function EarlierOrder({ order }: EarlierOrderProps) {
  const navigation = useNavigation<ScreenProps<'Confirm'>['navigation']>();
  const strings = useStrings(watchlistStrings);
  const { backToHome } = useStrings(orderStrings);
  const { open } = useWatchedOrder(order);
  return open ? (
    <>
      <Notice
        tone="pending"
        title={strings.alreadyBought}
        message={strings.alreadyBoughtHelp}
      />
      <Button label={strings.seeOrder} onPress={open} />
    </>
  ) : (
    <>
      <WatchedOrderCard order={order} />
      <Button
        variant="secondary"
        label={backToHome}
        onPress={navigation.popToTop}
      />
    </>
  );
}
