import type { Transaction } from '@topup/contract';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useArePendingSalesBehind } from '../../../hooks/useArePendingSalesBehind';
import { useFormat } from '../../../hooks/useFormat';
import { useAreCostsHidden } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { orderStrings } from '../../../strings/orders';
import { colors, radii, spacing, tints } from '../../../theme';
import { destinationWithZone } from '../../../utils/destinations';
import { standingOf } from '../../../utils/saleChanges';
import { CannotRefresh, Icon, STATUS_LOOKS, Text } from '../../common';

interface StatusHeroProps {
  transaction: Transaction;
}

export function StatusHero({ transaction }: StatusHeroProps) {
  const { status, failReason, price } = transaction;
  const standing = standingOf(transaction);
  const isCodeLate = standing === 'codeLate';
  const common = useStrings(commonStrings);
  const strings = useStrings(orderStrings);
  const format = useFormat();
  const areCostsHidden = useAreCostsHidden();
  const { tone, icon } = STATUS_LOOKS[isCodeLate ? 'pending' : status];
  const isBehind = useArePendingSalesBehind() && status === 'pending';
  const isMoving = standing === 'pending' && !isBehind;
  return (
    <View role="status" aria-live="polite" style={styles.hero}>
      <View style={[styles.disc, { backgroundColor: tints[tone] }]}>
        {isMoving ? (
          <ActivityIndicator size="large" color={colors[tone]} aria-hidden />
        ) : (
          <Icon name={icon} color={tone} size={36} />
        )}
      </View>
      <Text role="heading" size="title" font="bold" color={tone} align="center">
        {isCodeLate ? common.codeLate : common.status[status]}
      </Text>
      <View style={styles.lines}>
        <Text font="semibold" align="center">
          {transaction.productName}
        </Text>
        <Text font="mono" color="secondary" align="center">
          {destinationWithZone(transaction)}
        </Text>
      </View>
      {isMoving && (
        <Text size="small" color="muted" align="center">
          {strings.pendingHelp}
        </Text>
      )}
      {isBehind && <CannotRefresh />}
      {status === 'refunded' && (
        <Text size="small" color="secondary" align="center">
          {strings.reasons[failReason ?? 'rejected']}{' '}
          {/* A reversed sale may have been paid only in part. */}
          {standing === 'refunded' &&
            (areCostsHidden
              ? strings.refundedInFull
              : strings.refunded(format.rupiah(price)))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, paddingTop: spacing.xs },
  disc: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  lines: { gap: spacing.xxs },
});
