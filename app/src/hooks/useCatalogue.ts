import type { Catalogue, Category, Product } from '@topup/contract';
import { catalogueResource, productsResource } from '../stores/catalogue';
import { useResource } from './useResource';
import type { ResourceView } from './useResource';

export function useCatalogue(): ResourceView<Catalogue> {
  const view = useResource(catalogueResource);
  return { ...view, data: view.data?.data };
}

export function useCategory(code: string | undefined): Category | undefined {
  return useCatalogue().data?.categories.find((one) => one.code === code);
}

/** For a sale's labels, which outlast its category's being on sale. */
export function useCategoryOfSale(
  code: string | undefined
): Category | undefined {
  const hidden = useCatalogue().data?.hiddenCategories;
  return useCategory(code) ?? hidden?.find((one) => one.code === code);
}

export function useProducts(categoryCode: string): ResourceView<Product[]> {
  const view = useResource(productsResource(categoryCode));
  return { ...view, data: view.data?.data.products };
}
