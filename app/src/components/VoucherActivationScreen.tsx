import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { productStrings } from '../strings/products';
import { NotLoaded, Screen } from './common';
import { useCategoryProducts } from './products';
import { ActivationPicker } from './vouchers';

export function VoucherActivationScreen({
  route,
}: ScreenProps<'VoucherActivation'>) {
  const strings = useStrings(productStrings);
  const { name, loaded, error, refresh } = useCategoryProducts(
    route.params.categoryCode
  );
  return (
    <Screen title={name ?? strings.products} scroll={!loaded}>
      {loaded ? (
        <ActivationPicker {...loaded} />
      ) : (
        <NotLoaded error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
