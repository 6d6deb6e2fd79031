import { useNavigation } from '@react-navigation/native';
import type { BatchFigures, Transaction } from '@topup/contract';
import { useFormat } from '../../hooks/useFormat';
import { useKeptBatch } from '../../hooks/useKeptBatch';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { figuresOf } from '../../utils/batchTally';
import { categoryIcon } from './categoryIcon';
import { MoneyRow } from './MoneyRow';
import { StatusBadge } from './StatusBadge';
import { Text } from './Text';

interface BatchRowProps extends Partial<BatchFigures> {
  batchId: string;
  /** Any of its serials. */
  transaction: Transaction;
}

function BatchBadge({ pending, refunded }: NonNullable<BatchFigures['batch']>) {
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

/** Stands for a whole batch, and opens it. Without the server's figures, it takes the phone's. */
export function BatchRow({ batchId, transaction, ...listed }: BatchRowProps) {
  const navigation = useNavigation();
  const strings = useStrings(commonStrings);
  const format = useFormat();
  const kept = useKeptBatch(batchId);
  const { batch, batchSales } =
    listed.batchSales === undefined && kept ? figuresOf(kept) : listed;
  const standing = batch ? batch.pending + batch.success : undefined;
  const amount =
    standing === 0
      ? transaction.sellPrice * (batch?.refunded ?? 0)
      : batchSales;
  return (
    <MoneyRow
      icon={categoryIcon(transaction.categoryCode)}
      title={transaction.productName}
      amount={amount === undefined ? '' : format.rupiah(amount)}
      isRefunded={standing === 0}
      detail={
        <Text size="small" color="secondary">
          {batch
            ? strings.batchOf(batch.refunded + (standing ?? 0))
            : strings.batch}
        </Text>
      }
      date={format.shortDateTime(transaction.createdAt)}
      note={batch && <BatchBadge {...batch} />}
      onPress={() => navigation.navigate('Batch', { batchId })}
    />
  );
}
