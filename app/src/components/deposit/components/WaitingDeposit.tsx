import type { Deposit } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useHasPassed } from '../../../hooks/useServerTime';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { radii, spacing, tints } from '../../../theme';
import { Countdown, Icon, Text, Touchable } from '../../common';
import { useKnownDeposit } from '../hooks/useKnownDeposit';
import { useOpenDeposit } from '../hooks/useOpenDeposit';
import { methodName } from '../utils/methods';
import { shownAmount, shownStatus } from '../utils/payments';

interface WaitingDepositProps {
  deposit: Deposit;
}

/** Goes away once the deposit is paid or closed. */
export function WaitingDeposit({ deposit: listed }: WaitingDepositProps) {
  const deposit = useKnownDeposit(listed);
  const strings = useStrings(depositStrings);
  const format = useFormat();
  const open = useOpenDeposit(deposit);
  const isTimeUp = useHasPassed(deposit.expiresAt);
  if (deposit.status !== 'waiting' || isTimeUp) return null;
  const isHeld = shownStatus(deposit) === 'held';
  return (
    <Touchable onPress={open} style={styles.row}>
      <Icon name="clock" color="pending" />
      <View style={styles.words}>
        <Text size="small" font="bold">
          {isHeld ? strings.outcomes.held.title : strings.waitingForPayment}
        </Text>
        <Text size="small" color="secondary">
          {format.rupiah(shownAmount(deposit))} ·{' '}
          {methodName(deposit.method, strings)}
        </Text>
        {!isHeld && (
          <Countdown
            until={deposit.expiresAt}
            phrase={strings.timeLeft}
            size="caption"
            font="semibold"
            color="pending"
          />
        )}
      </View>
      <Icon name="chevronRight" color="pending" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: tints.pending,
  },
  words: { flex: 1 },
});
