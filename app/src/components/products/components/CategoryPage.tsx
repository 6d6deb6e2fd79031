import type { Category, Product } from '@topup/contract';
import type { ReactNode } from 'react';
import { useStrings } from '../../../hooks/useStrings';
import { productStrings } from '../../../strings/products';
import { NotLoaded, Screen } from '../../common';
import { useCategoryProducts } from '../hooks/useCategoryProducts';

interface CategoryPageProps {
  categoryCode: string;
  /** Scrolls by itself. */
  children: (loaded: { category: Category; products: Product[] }) => ReactNode;
}

export function CategoryPage({ categoryCode, children }: CategoryPageProps) {
  const strings = useStrings(productStrings);
  const { name, loaded, error, refresh } = useCategoryProducts(categoryCode);
  return (
    <Screen title={name ?? strings.products} scroll={!loaded}>
      {loaded ? (
        children(loaded)
      ) : (
        <NotLoaded error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
