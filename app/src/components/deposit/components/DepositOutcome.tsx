import type { Deposit } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useBalance, useIsBalanceStale } from '../../../hooks/useBalance';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { spacing } from '../../../theme';
import { BigAmount, Card, DetailRow, IconTile, Text } from '../../common';
import { shownStatus } from '../utils/payments';
import { DEPOSIT_LOOKS } from '../utils/statusLooks';

interface DepositOutcomeProps {
  /** Closed, or waiting past its time until the server says how it ended. */
  deposit: Deposit;
}

/** Never shows a balance from before the credit. */
function BalanceNow() {
  const strings = useStrings(depositStrings);
  const format = useFormat();
  const balance = useBalance();
  const isStale = useIsBalanceStale();
  return (
    <Card testID="balance-now">
      <DetailRow
        strong
        label={strings.balanceNow}
        value={
          isStale || balance === undefined
            ? strings.updating
            : format.rupiah(balance)
        }
      />
    </Card>
  );
}

export function DepositOutcome({ deposit }: DepositOutcomeProps) {
  const status = shownStatus(deposit);
  const { title, message } = useStrings(depositStrings).outcomes[status];
  const { icon, tone } = DEPOSIT_LOOKS[status];
  const isPaid = deposit.status === 'paid';
  return (
    <>
      <View role="status" aria-live="polite" style={styles.outcome}>
        <IconTile name={icon} tone={tone} size={64} />
        <Text size="title" font="bold" align="center">
          {title}
        </Text>
        {isPaid && (
          <BigAmount
            amount={deposit.creditedAmount ?? deposit.payAmount}
            color="success"
          />
        )}
        <Text size="small" color="secondary" align="center">
          {message}
        </Text>
      </View>
      {isPaid && <BalanceNow />}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
});
