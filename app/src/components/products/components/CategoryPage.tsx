import type { Category, Product } from '@topup/contract';
import type { ComponentType } from 'react';
import { useStrings } from '../../../hooks/useStrings';
import { productStrings } from '../../../strings/products';
import { NotLoaded, Screen } from '../../common';
import { useCategoryProducts } from '../hooks/useCategoryProducts';

interface CategoryPageProps {
  categoryCode: string;
  /** Scrolls by itself. */
  Picker: ComponentType<{ category: Category; products: Product[] }>;
}

export function CategoryPage({ categoryCode, Picker }: CategoryPageProps) {
  const strings = useStrings(productStrings);
  const { name, loaded, error, refresh } = useCategoryProducts(categoryCode);
  return (
    <Screen title={name ?? strings.products} scroll={!loaded}>
      {loaded ? (
        <Picker {...loaded} />
      ) : (
        <NotLoaded error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
