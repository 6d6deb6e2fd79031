import { useNavigation } from '@react-navigation/native';
import type { Category, Transaction } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStrings } from '../../../hooks/useStrings';
import type { ScreenProps } from '../../../navigation/routes';
import { commonStrings } from '../../../strings/common';
import { orderStrings } from '../../../strings/orders';
import { spacing } from '../../../theme';
import { Button } from '../../common';
import { useNextOrder } from '../hooks/useNextOrder';

interface StatusActionsProps {
  transaction: Transaction;
  category: Category | undefined;
}

export function StatusActions({ transaction, category }: StatusActionsProps) {
  const { id, status } = transaction;
  const navigation = useNavigation<ScreenProps<'Status'>['navigation']>();
  const strings = useStrings(orderStrings);
  const common = useStrings(commonStrings);
  const isOffline = useIsOffline();
  const nextOrder = useNextOrder(transaction, category);

  if (status === 'pending') {
    return <Button label={strings.backToHome} onPress={navigation.popToTop} />;
  }

  return (
    <View style={styles.actions}>
      {nextOrder && (
        <Button
          {...nextOrder}
          variant="secondary"
          disabled={isOffline}
          style={styles.action}
        />
      )}
      {status === 'success' ? (
        <Button
          icon="receipt"
          label={strings.receipt}
          style={styles.action}
          onPress={() => navigation.navigate('Receipt', { transactionId: id })}
        />
      ) : (
        <Button
          label={common.done}
          style={styles.action}
          onPress={navigation.goBack}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
