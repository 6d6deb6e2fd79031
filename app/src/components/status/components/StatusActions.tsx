import { useNavigation } from '@react-navigation/native';
import type { Category, Transaction } from '@topup/contract';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useNewSale } from '../../../hooks/useNewSale';
import { useIsShop } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import type { ScreenProps } from '../../../navigation/routes';
import { commonStrings } from '../../../strings/common';
import { orderStrings } from '../../../strings/orders';
import { Button, ButtonRow } from '../../common';
import { PrintButton } from '../../receipt';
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
  const isShop = useIsShop();
  const nextOrder = useNextOrder(transaction, category);
  const startNew = useNewSale(transaction.categoryCode);
  const newSale = startNew && (
    <Button compact icon="plus" label={strings.newSale} onPress={startNew} />
  );
  const again = nextOrder && (
    <Button {...nextOrder} compact variant="secondary" disabled={isOffline} />
  );

  if (status === 'pending') {
    return (
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={strings.backToHome}
          onPress={navigation.popToTop}
        />
        {newSale}
      </ButtonRow>
    );
  }
  if (status === 'refunded') {
    return (
      <ButtonRow>
        {again}
        <Button compact label={common.done} onPress={navigation.goBack} />
      </ButtonRow>
    );
  }
  return (
    <>
      <ButtonRow>
        {isShop ? (
          <PrintButton compact variant="secondary" sale={transaction} />
        ) : (
          again
        )}
        <Button
          compact
          variant="secondary"
          icon="receipt"
          label={strings.receipt}
          onPress={() => navigation.navigate('Receipt', { transactionId: id })}
        />
      </ButtonRow>
      <ButtonRow>
        {isShop && again}
        {newSale}
      </ButtonRow>
    </>
  );
}
