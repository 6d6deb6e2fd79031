import { MINUTE_MS, SECOND_MS } from '@topup/contract';
import type { Catalogue, Product, ProductList } from '@topup/contract';
import { fetchCatalogue, fetchProducts } from '../services/api/catalogue';
import type { Tagged } from '../services/api/client';
import { peekResource, setResource } from './resources';
import type { Resource } from './resources';

export const catalogueResource: Resource<Tagged<Catalogue>> = {
  key: 'catalogue',
  load: fetchCatalogue,
  persist: true,
  freshForMs: MINUTE_MS,
  recheckAfterMs: () => MINUTE_MS,
};

export function productsResource(
  categoryCode: string
): Resource<Tagged<ProductList>> {
  return {
    key: `products:${categoryCode}`,
    load: (known) => fetchProducts(categoryCode, known),
    persist: true,
    freshForMs: 5 * SECOND_MS,
    recheckAfterMs: () => 30 * SECOND_MS,
  };
}

/** Applies what a refused order has just revealed about a product. */
export function correctProduct(
  product: Product,
  changes: Partial<Product>
): void {
  const resource = productsResource(product.categoryCode);
  const products = (peekResource(resource).data?.data.products ?? []).map(
    (one) => (one.code === product.code ? { ...one, ...changes } : one)
  );
  setResource(resource, { etag: undefined, data: { products } });
}
