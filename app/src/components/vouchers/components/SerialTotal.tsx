import type { Rupiah } from '@topup/contract';
import { View } from 'react-native';
import { useBalance } from '../../../hooks/useBalance';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { voucherStrings } from '../../../strings/vouchers';
import { DetailRow } from '../../common';

interface SerialTotalProps {
  count: number;
  priceEach: Rupiah;
}

export function SerialTotal({ count, priceEach }: SerialTotalProps) {
  const strings = useStrings(voucherStrings);
  const { rupiah } = useFormat();
  const balance = useBalance();
  const total = count * priceEach;
  return (
    <View aria-live="polite">
      <DetailRow strong label={strings.count(count)} value={rupiah(total)} />
      {balance !== undefined && (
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
