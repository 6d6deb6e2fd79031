import type { Transaction } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { useAreCostsHidden } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { billStrings } from '../../../strings/bills';
import { orderStrings } from '../../../strings/orders';
import { pricingStrings } from '../../../strings/pricing';
import { tariffAndPower } from '../../../utils/destinations';
import { BillRows } from '../../bills';
import { Card, DetailRow } from '../../common';

interface TransactionDetailsProps {
  transaction: Transaction;
}

export function TransactionDetails({ transaction }: TransactionDetailsProps) {
  const { meter, bill, price, sellPrice, createdAt, reference } = transaction;
  const strings = useStrings(orderStrings);
  const billWords = useStrings(billStrings);
  const format = useFormat();
  const { yourCost } = useStrings(pricingStrings);
  const areCostsHidden = useAreCostsHidden();
  const kwh = meter?.kwh ? format.decimal(meter.kwh) : null;
  return (
    <Card>
      <DetailRow
        label={billWords.customerName}
        value={bill?.customerName ?? meter?.name}
      />
      {meter && (
        <DetailRow label={billWords.tariff} value={tariffAndPower(meter)} />
      )}
      <DetailRow label={strings.kwh} value={kwh} />
      {bill && <BillRows bill={bill} total={sellPrice} />}
      <DetailRow
        label={bill ? strings.total : strings.price}
        value={format.rupiah(sellPrice)}
      />
      {price !== sellPrice && !areCostsHidden && (
        <DetailRow label={yourCost} value={format.rupiah(price)} />
      )}
      <DetailRow label={strings.date} value={format.dateTime(createdAt)} />
      <DetailRow mono label={strings.reference} value={reference} />
    </Card>
  );
}
