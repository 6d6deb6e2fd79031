import { useNavigation } from '@react-navigation/native';
import type { RecentSale } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { homeStrings } from '../../../strings/home';
import { spacing } from '../../../theme';
import { BatchRow, Button, SectionTitle, TransactionRow } from '../../common';
import { NoTransactions } from './NoTransactions';

interface RecentSalesProps {
  sales: RecentSale[];
}

export function RecentSales({ sales }: RecentSalesProps) {
  const navigation = useNavigation();
  const strings = useStrings(homeStrings);
  if (sales.length === 0) {
    return (
      <View style={styles.empty}>
        <NoTransactions />
      </View>
    );
  }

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
      {sales.map((sale) => {
        const { id, batchId } = sale.transaction;
        return batchId ? (
          <BatchRow key={id} batchId={batchId} {...sale} />
        ) : (
          <TransactionRow key={id} transaction={sale.transaction} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { marginVertical: -spacing.xl },
  sales: { gap: spacing.sm },
  seeAll: { marginRight: -spacing.md, marginVertical: -spacing.sm },
});
