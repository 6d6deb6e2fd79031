import { useNavigation } from '@react-navigation/native';
import type { Transaction } from '@topup/contract';
import { useNewSale } from '../../../hooks/useNewSale';
import { useIsShop } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import type { ScreenProps } from '../../../navigation/routes';
import { orderStrings } from '../../../strings/orders';
import { Button, ButtonRow } from '../../common';
import { PrintButton } from '../../receipt';
import { OrderAgain } from './OrderAgain';

interface StatusActionsProps {
  transaction: Transaction;
}

/** One row, so that a small phone still shows the whole token. */
export function StatusActions({ transaction }: StatusActionsProps) {
  const { id, status, categoryCode } = transaction;
  const navigation = useNavigation<ScreenProps<'Status'>['navigation']>();
  const strings = useStrings(orderStrings);
  const hasPrint = useIsShop() && status === 'success';
  const startNew = useNewSale(categoryCode);
  return (
    <ButtonRow>
      {hasPrint && (
        <PrintButton compact variant="secondary" sale={transaction} />
      )}
      {status === 'success' && (
        <Button
          compact
          variant="secondary"
          icon="receipt"
          label={strings.receipt}
          onPress={() => navigation.navigate('Receipt', { transactionId: id })}
        />
      )}
      {status === 'pending' && (
        <Button
          compact
          variant="secondary"
          label={strings.backToHome}
          onPress={navigation.popToTop}
        />
      )}
      {status === 'refunded' && <OrderAgain transaction={transaction} />}
      {startNew && (
        <Button
          compact
          icon="plus"
          label={hasPrint ? strings.newShort : strings.newSale}
          accessibleName={strings.newSale}
          onPress={startNew}
        />
      )}
    </ButtonRow>
  );
}
