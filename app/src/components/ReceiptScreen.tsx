import { useNewSale } from '../hooks/useNewSale';
import { useStrings } from '../hooks/useStrings';
import { useTransaction } from '../hooks/useTransaction';
import type { ScreenProps } from '../navigation/routes';
import { orderStrings } from '../strings/orders';
import { receiptStrings } from '../strings/receipt';
import { shopStrings } from '../strings/shop';
import { EmptyState, IconButton, NotLoaded, Screen } from './common';
import { SaleReceipt, ShareButtons } from './receipt';

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>) {
  const strings = useStrings(receiptStrings);
  const { shopDetails } = useStrings(shopStrings);
  const { data, error, refresh } = useTransaction(route.params.transactionId);
  const { newSale } = useStrings(orderStrings);
  const startNew = useNewSale(data?.categoryCode);
  const sale = data?.status === 'success' ? data : undefined;

  return (
    <Screen
      facesCustomerOf={route.params.transactionId}
      title={strings.title}
      headerActions={
        <>
          <IconButton
            icon="store"
            label={shopDetails}
            onPress={() => navigation.navigate('Shop')}
          />
          {startNew && (
            <IconButton icon="plus" label={newSale} onPress={startNew} />
          )}
        </>
      }
      footer={sale && <ShareButtons sale={sale} />}
    >
      {!data && <NotLoaded error={error} onRetry={refresh} />}
      {data && !sale && (
        <EmptyState
          icon="receipt"
          title={strings.noReceipt}
          message={strings.noReceiptHelp}
        />
      )}
      {sale && <SaleReceipt sale={sale} isKeptCopy={error !== undefined} />}
    </Screen>
  );
}
