import { useNavigation } from '@react-navigation/native';
import type { RecentSale, Transaction } from '@topup/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useStrings } from '../../hooks/useStrings';
import { useLiveTransaction } from '../../hooks/useTransaction';
import { commonStrings } from '../../strings/common';
import { colors, radii, spacing } from '../../theme';
import { destinationWithZone } from '../../utils/destinations';
import { categoryIcon } from './categoryIcon';
import { IconTile } from './IconTile';
import { StatusBadge } from './StatusBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TransactionRowProps {
  transaction: Transaction;
  /** Given, the row stands for the whole batch and opens it. */
  batch?: RecentSale['batch'];
}

function BatchBadge({ pending, refunded }: NonNullable<RecentSale['batch']>) {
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

/** Follows the transaction's status by itself, and opens its detail. */
export const TransactionRow = memo(function LiveTransactionRow({
  transaction: listed,
  batch,
}: TransactionRowProps) {
  const transaction = useLiveTransaction(listed);
  const navigation = useNavigation();
  const strings = useStrings(commonStrings);
  const format = useFormat();
  const isTextLarge = useIsTextLarge();
  const { id, batchId, status } = transaction;
  const count = batch ? batch.pending + batch.success + batch.refunded : 1;
  const isRefunded = batch ? batch.refunded === count : status === 'refunded';
  const paidCount = isRefunded ? count : count - (batch?.refunded ?? 0);

  function open() {
    if (batch && batchId) navigation.navigate('Batch', { batchId });
    else navigation.navigate('Status', { transactionId: id });
  }

  return (
    <Touchable onPress={open} style={styles.row}>
      <IconTile name={categoryIcon(transaction.categoryCode)} />
      <View style={styles.lines}>
        <View style={!isTextLarge && styles.line}>
          <Text
            size="small"
            font="semibold"
            numberOfLines={2}
            style={styles.name}
          >
            {transaction.productName}
          </Text>
          <Text
            size="small"
            font="bold"
            color={isRefunded ? 'muted' : 'text'}
            style={isRefunded && styles.struck}
          >
            {format.rupiah(transaction.price * paidCount)}
          </Text>
        </View>
        <Text size="small" font={batch ? 'regular' : 'mono'} color="secondary">
          {batch ? strings.batchOf(count) : destinationWithZone(transaction)}
        </Text>
        <View style={[styles.line, styles.wrapping]}>
          <Text size="caption" color="muted">
            {format.shortDateTime(transaction.createdAt)}
          </Text>
          {batch ? <BatchBadge {...batch} /> : <StatusBadge status={status} />}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.xxs },
  name: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
