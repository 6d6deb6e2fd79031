import type { Transaction } from '@topup/contract';
import { useCategory } from '../../../hooks/useCatalogue';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { Button } from '../../common';
import { useNextOrder } from '../hooks/useNextOrder';

interface OrderAgainProps {
  /** A settled one. */
  transaction: Transaction;
}

export function OrderAgain({ transaction }: OrderAgainProps) {
  const isOffline = useIsOffline();
  const nextOrder = useNextOrder(
    transaction,
    useCategory(transaction.categoryCode)
  );
  return (
    nextOrder && (
      <Button {...nextOrder} compact variant="secondary" disabled={isOffline} />
    )
  );
}
