import { useNavigation } from '@react-navigation/native';
import type { RecentSale } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { homeStrings } from '../../../strings/home';
import { spacing } from '../../../theme';
import {
  Button,
  SectionTitle,
  StatusBadge,
  TransactionRow,
} from '../../common';
import { NoTransactions } from './NoTransactions';

interface RecentSalesProps {
  sales: RecentSale[];
  pendingCount: number;
}

export function RecentSales({ sales, pendingCount }: RecentSalesProps) {
  const navigation = useNavigation();
  const strings = useStrings(homeStrings);
  if (sales.length === 0) {
    return (
      <View style={styles.empty}>
        <NoTransactions />
      </View>
    );
  }

  const pendingInView = sales.reduce(
    (count, { batch, transaction }) =>
      count + (batch?.pending ?? Number(transaction.status === 'pending')),
    0
  );
  return (
    <View style={styles.sales}>
      <SectionTitle
        title={strings.recent}
        trailing={
          <Button
            compact
            variant="text"
            label={strings.seeAll}
            style={styles.seeAll}
            onPress={() => navigation.navigate('History')}
          />
        }
      />
      {pendingCount > pendingInView && (
        <View style={styles.pending}>
          <StatusBadge
            status="pending"
            label={strings.pendingCount(pendingCount)}
          />
        </View>
      )}
      {sales.map((sale) => (
        <TransactionRow key={sale.transaction.id} {...sale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { marginVertical: -spacing.xl },
  sales: { gap: spacing.sm },
  seeAll: { marginRight: -spacing.md, marginVertical: -spacing.sm },
  pending: { flexDirection: 'row' },
});
