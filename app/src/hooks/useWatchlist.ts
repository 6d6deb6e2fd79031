import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { placedOrderRoute } from '../navigation/placedOrderRoute';
import { useAttempts } from '../stores/attempts';
import { useTransactions } from '../stores/transactions';
import { useUnseenSales } from '../stores/unseenSales';
import { acknowledge, watchlistOf } from '../stores/watchlist';
import type { WatchedOrder } from '../stores/watchlist';
import { watchlistStrings } from '../strings/watchlist';
import { useFormat } from './useFormat';
import { useStrings } from './useStrings';

export type { WatchKind, WatchedOrder } from '../stores/watchlist';

export function useWatchlist(): WatchedOrder[] {
  const { attempts } = useAttempts();
  const known = useTransactions();
  const unseen = useUnseenSales();
  return useMemo(
    () => watchlistOf(attempts, known, unseen),
    [attempts, known, unseen]
  );
}

/** What to say of a watched order, and what the user can do about it. */
export function useWatchedOrder(order: WatchedOrder) {
  const navigation = useNavigation();
  const { titles } = useStrings(watchlistStrings);
  const format = useFormat();
  const [sale] = order.sales;
  const route = sale && placedOrderRoute(sale);
  return {
    title: order.refusal ? format.error(order.refusal) : titles[order.kind],
    // Pushed, so that Back returns to the sale that was open.
    open:
      route &&
      (() => navigation.dispatch(StackActions.push(route.name, route.params))),
    dismiss:
      order.isNews && !order.isInDoubt ? () => acknowledge(order) : undefined,
  };
}
