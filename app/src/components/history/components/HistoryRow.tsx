import type { ListedSale } from '@topup/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing } from '../../../theme';
import { formatDay } from '../../../utils/dates';
import { BatchRow, Text, TransactionRow } from '../../common';

interface HistoryRowProps {
  transaction: ListedSale;
  /** A serial then stands for its batch. */
  isGrouped: boolean;
  startsDay: boolean;
}

export const HistoryRow = memo(function DatedRow({
  transaction,
  isGrouped,
  startsDay,
}: HistoryRowProps) {
  const language = useLanguage();
  const { batchId, batch, batchSales } = transaction;
  return (
    <View>
      {startsDay && (
        <Text
          role="heading"
          size="small"
          font="semibold"
          color="secondary"
          style={styles.day}
        >
          {formatDay(transaction.createdAt, language)}
        </Text>
      )}
      {isGrouped && batchId ? (
        <BatchRow {...{ batchId, transaction, batch, batchSales }} />
      ) : (
        <TransactionRow transaction={transaction} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.sm },
});
