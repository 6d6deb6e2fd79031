import type { Product } from '@topup/contract';
import { View } from 'react-native';
import { useBalance } from '../../../hooks/useBalance';
import { useFormat } from '../../../hooks/useFormat';
import { useQuote } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { voucherStrings } from '../../../strings/vouchers';
import { DetailRow } from '../../common';

interface SerialTotalProps {
  count: number;
  product: Product;
}

export function SerialTotal({ count, product }: SerialTotalProps) {
  const strings = useStrings(voucherStrings);
  const { rupiah } = useFormat();
  const balance = useBalance();
  const quote = useQuote(product, product.basePrice);
  const total = count * product.basePrice;
  return (
    <View aria-live="polite">
      <DetailRow
        strong
        label={strings.count(count)}
        value={quote.write(count * quote.sellPrice)}
      />
      {balance !== undefined && !quote.areCostsHidden && (
        <DetailRow
          label={strings.balanceAfter}
          color={balance < total ? 'failure' : 'secondary'}
          value={
            balance < total
              ? strings.short(rupiah(total - balance))
              : rupiah(balance - total)
          }
        />
      )}
    </View>
  );
}
