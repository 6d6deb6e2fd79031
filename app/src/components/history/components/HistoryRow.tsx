import type { Transaction } from '@topup/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing } from '../../../theme';
import { formatDay } from '../../../utils/dates';
import { Text, TransactionRow } from '../../common';

interface HistoryRowProps {
  transaction: Transaction;
  startsDay: boolean;
}

export const HistoryRow = memo(function DatedRow({
  transaction,
  startsDay,
}: HistoryRowProps) {
  const language = useLanguage();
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
      <TransactionRow transaction={transaction} />
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.sm },
});
