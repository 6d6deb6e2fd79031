import { useNavigation } from '@react-navigation/native';
import type { Transaction } from '@topup/contract';
import { memo } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useCustomerName } from '../../hooks/useShop';
import { useStrings } from '../../hooks/useStrings';
import { useLiveTransaction } from '../../hooks/useTransaction';
import { commonStrings } from '../../strings/common';
import { destinationWithZone } from '../../utils/destinations';
import { standingOf } from '../../utils/saleChanges';
import { Badge } from './Badge';
import { categoryIcon } from './categoryIcon';
import { MoneyRow } from './MoneyRow';
import { StatusBadge } from './StatusBadge';
import { Text } from './Text';

interface TransactionRowProps {
  transaction: Transaction;
}

function SaleBadge({ sale }: { sale: Transaction }) {
  const strings = useStrings(commonStrings);
  const standing = standingOf(sale);
  if (standing === 'codeLate')
    return <StatusBadge status="pending" label={strings.codeLate} />;
  return standing === 'success' && sale.isUnpaid ? (
    <Badge tone="pending" icon="wallet" label={strings.unpaid} />
  ) : (
    <StatusBadge status={sale.status} />
  );
}

/** Follows the transaction's status by itself, and opens its detail. */
export const TransactionRow = memo(function LiveTransactionRow({
  transaction: listed,
}: TransactionRowProps) {
  const sale = useLiveTransaction(listed);
  const navigation = useNavigation();
  const format = useFormat();
  const name = useCustomerName(sale.destination);
  return (
    <MoneyRow
      icon={categoryIcon(sale.categoryCode)}
      title={sale.productName}
      amount={format.rupiah(sale.sellPrice)}
      isRefunded={sale.status === 'refunded'}
      detail={
        <Text size="small" font="mono" color="secondary">
          {destinationWithZone(sale)}
          {name && <Text size="small" color="secondary">{` · ${name}`}</Text>}
        </Text>
      }
      date={format.shortDateTime(sale.createdAt)}
      note={<SaleBadge sale={sale} />}
      onPress={() => navigation.navigate('Status', { transactionId: sale.id })}
    />
  );
});
