import { MINUTE_MS, SECOND_MS } from '@topup/contract';
import type { Catalogue, ProductList } from '@topup/contract';
import { fetchCatalogue, fetchProducts } from '../services/api/catalogue';
import type { Tagged } from '../services/api/client';
import type { Resource } from './resources';

export const catalogueResource: Resource<Tagged<Catalogue>> = {
  key: 'catalogue',
  load: fetchCatalogue,
  persist: true,
  freshForMs: MINUTE_MS,
};

export function productsResource(
  categoryCode: string
): Resource<Tagged<ProductList>> {
  return {
    key: `products:${categoryCode}`,
    load: (known) => fetchProducts(categoryCode, known),
    persist: true,
    freshForMs: 5 * SECOND_MS,
  };
}
