import { useNavigation } from '@react-navigation/native';
import type { UnpaidSale } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { MoneyRow, StatusBadge, Text } from '../../common';

interface UnpaidRowProps {
  sale: UnpaidSale;
}

export function UnpaidRow({ sale }: UnpaidRowProps) {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <MoneyRow
      icon="receipt"
      title={sale.productName}
      amount={format.rupiah(sale.sellPrice)}
      detail={
        <Text size="small" font="mono" color="secondary">
          {sale.destination}
        </Text>
      }
      date={format.shortDateTime(sale.createdAt)}
      note={sale.status === 'pending' && <StatusBadge status="pending" />}
      onPress={() => navigation.navigate('Status', { transactionId: sale.id })}
    />
  );
}
