import { groupThousands } from '@topup/contract';
import type { DayClose, Rupiah } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { counterStrings } from '../../../strings/counter';
import { historyStrings } from '../../../strings/history';
import { Card, DetailRow, Divider, Text } from '../../common';

interface DayFiguresProps {
  close: DayClose;
}

/** Each card's rows add up to the figure under its line. */
export function DayFigures({ close }: DayFiguresProps) {
  const strings = useStrings(counterStrings);
  const { salesCount } = useStrings(historyStrings);
  const { rupiah, language } = useFormat();
  const signed = (amount: Rupiah) => (amount > 0 ? '+' : '') + rupiah(amount);
  const ifAny = (amount: Rupiah) => (amount === 0 ? null : signed(amount));
  return (
    <>
      <Card testID="trade">
        <Text size="small" font="bold">
          {salesCount(groupThousands(close.count, language))}
        </Text>
        <DetailRow label={strings.sales} value={rupiah(close.sales)} />
        <DetailRow label={strings.cost} value={signed(-close.cost)} />
        <Divider />
        <DetailRow
          strong
          label={strings.profit}
          value={rupiah(close.profit)}
          color={close.profit < 0 ? 'failure' : 'success'}
        />
        <DetailRow
          label={strings.collected}
          value={rupiah(close.sales - close.unpaid)}
        />
        <DetailRow
          label={strings.stillUnpaid}
          value={rupiah(close.unpaid)}
          color={close.unpaid > 0 ? 'pending' : 'text'}
        />
      </Card>
      <Card testID="movements">
        <DetailRow
          label={strings.openingBalance}
          value={rupiah(close.openingBalance)}
        />
        <DetailRow label={strings.deposits} value={signed(close.deposits)} />
        <DetailRow label={strings.cost} value={signed(-close.cost)} />
        <DetailRow
          label={strings.pendingCost}
          value={ifAny(-close.pendingCost)}
        />
        <DetailRow label={strings.carried} value={ifAny(close.carried)} />
        <DetailRow
          label={strings.adjustments}
          value={ifAny(close.adjustments)}
        />
        <Divider />
        <DetailRow
          strong
          label={strings.closingBalance}
          value={rupiah(close.closingBalance)}
        />
      </Card>
    </>
  );
}
