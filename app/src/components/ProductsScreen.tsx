import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { productStrings } from '../strings/products';
import { NotLoaded, Screen } from './common';
import { ProductPicker, useCategoryProducts } from './products';

export function ProductsScreen({ route }: ScreenProps<'Products'>) {
  const strings = useStrings(productStrings);
  const { name, loaded, error, refresh } = useCategoryProducts(
    route.params.categoryCode
  );
  return (
    <Screen title={name ?? strings.products} scroll={!loaded}>
      {loaded ? (
        <ProductPicker {...loaded} />
      ) : (
        <NotLoaded error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
