import { destinationRule } from '@topup/contract';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { orderStrings } from '../strings/orders';
import { voucherStrings } from '../strings/vouchers';
import { EmptyState, NotLoaded, Screen } from './common';
import { useCategoryProducts } from './products';
import { SerialEntryForm } from './vouchers';

export function VoucherSerialsScreen({ route }: ScreenProps<'VoucherSerials'>) {
  const { categoryCode, productCode } = route.params;
  const strings = useStrings(voucherStrings);
  const { productGone } = useStrings(orderStrings);
  const { loaded, error, refresh } = useCategoryProducts(categoryCode);
  const product = loaded?.products.find(({ code }) => code === productCode);

  if (loaded && product) {
    return (
      <SerialEntryForm
        product={product}
        rule={destinationRule(loaded.category, product)}
      />
    );
  }
  return (
    <Screen title={strings.serialsTitle}>
      {loaded ? (
        <EmptyState icon="store" title={productGone} />
      ) : (
        <NotLoaded error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
