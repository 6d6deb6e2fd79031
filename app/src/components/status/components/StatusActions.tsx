import { useNavigation } from '@react-navigation/native';
import type { Category, Transaction } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useStartPurchase } from '../../../hooks/useStartPurchase';
import { useStrings } from '../../../hooks/useStrings';
import type { ScreenProps } from '../../../navigation/routes';
import { useIsOffline } from '../../../stores/connection';
import { commonStrings } from '../../../strings/common';
import { orderStrings } from '../../../strings/orders';
import { spacing } from '../../../theme';
import { Button } from '../../common';

interface StatusActionsProps {
  transaction: Transaction;
  category: Category | undefined;
}

export function StatusActions({ transaction, category }: StatusActionsProps) {
  const { id, status, categoryCode, productCode, destination, zoneId } =
    transaction;
  const navigation = useNavigation<ScreenProps<'Status'>['navigation']>();
  const strings = useStrings(orderStrings);
  const common = useStrings(commonStrings);
  const isOffline = useIsOffline();
  const startPurchase = useStartPurchase();

  if (status === 'pending') {
    return <Button label={strings.backToHome} onPress={navigation.popToTop} />;
  }

  function orderAgain() {
    if (category?.needsInquiry) {
      navigation.navigate('BillInquiry', {
        categoryCode,
        billerCode: productCode,
        customerId: destination,
      });
    } else {
      startPurchase(
        {
          categoryCode,
          productCode,
          destinations: [destination],
          zoneId: zoneId ?? undefined,
        },
        transaction.price
      );
    }
  }

  const isSuccess = status === 'success';
  // A paid bill or an activated voucher cannot be bought a second time.
  const isRepeatable =
    category &&
    !(
      isSuccess &&
      (category.needsInquiry || category.destinationKind === 'serial')
    );
  return (
    <View style={styles.actions}>
      {isRepeatable && (
        <Button
          variant="secondary"
          label={isSuccess ? strings.buyAgain : common.retry}
          disabled={isOffline}
          style={styles.action}
          onPress={orderAgain}
        />
      )}
      {isSuccess ? (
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
