import { useNavigation } from '@react-navigation/native';
import type { RecentSale, Transaction } from '@topup/contract';
import { memo } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useStrings } from '../../hooks/useStrings';
import { useLiveTransaction } from '../../hooks/useTransaction';
import { commonStrings } from '../../strings/common';
import { destinationWithZone } from '../../utils/destinations';
import { standingOf } from '../../utils/saleChanges';
import { categoryIcon } from './categoryIcon';
import { MoneyRow } from './MoneyRow';
import { StatusBadge } from './StatusBadge';
import { Text } from './Text';

interface TransactionRowProps {
  transaction: Transaction;
  /** Given, the row stands for the whole batch and opens it. */
  batch?: RecentSale['batch'];
}

function BatchBadge({ pending, refunded }: NonNullable<RecentSale['batch']>) {
  const strings = useStrings(commonStrings);
  if (pending > 0) {
    return (
      <StatusBadge status="pending" label={strings.batchPending(pending)} />
    );
  }
  return refunded > 0 ? (
    <StatusBadge status="refunded" label={strings.batchRefunded(refunded)} />
  ) : (
    <StatusBadge status="success" />
  );
}

function SaleBadge({ sale }: { sale: Transaction }) {
  const strings = useStrings(commonStrings);
  return standingOf(sale) === 'codeLate' ? (
    <StatusBadge status="pending" label={strings.codeLate} />
  ) : (
    <StatusBadge status={sale.status} />
  );
}

/** Follows the transaction's status by itself, and opens its detail. */
export const TransactionRow = memo(function LiveTransactionRow({
  transaction: listed,
  batch,
}: TransactionRowProps) {
  const transaction = useLiveTransaction(listed);
  const navigation = useNavigation();
  const strings = useStrings(commonStrings);
  const format = useFormat();
  const { id, batchId, status } = transaction;
  const count = batch ? batch.pending + batch.success + batch.refunded : 1;
  const isRefunded = batch ? batch.refunded === count : status === 'refunded';
  const paidCount = isRefunded ? count : count - (batch?.refunded ?? 0);

  function open() {
    if (batch && batchId) navigation.navigate('Batch', { batchId });
    else navigation.navigate('Status', { transactionId: id });
  }

  return (
    <MoneyRow
      icon={categoryIcon(transaction.categoryCode)}
      title={transaction.productName}
      amount={format.rupiah(transaction.price * paidCount)}
      isRefunded={isRefunded}
      detail={
        <Text size="small" font={batch ? 'regular' : 'mono'} color="secondary">
          {batch ? strings.batchOf(count) : destinationWithZone(transaction)}
        </Text>
      }
      date={format.shortDateTime(transaction.createdAt)}
      note={
        batch ? <BatchBadge {...batch} /> : <SaleBadge sale={transaction} />
      }
      onPress={open}
    />
  );
});
