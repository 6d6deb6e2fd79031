import { categoryText } from '@topup/contract';
import { useCatalogue, useProducts } from '../../../hooks/useCatalogue';
import { useLanguage } from '../../../hooks/useLanguage';
import { ApiError } from '../../../services/api/ApiError';

const WITHDRAWN = new ApiError('not_found');

/** A category with its products; `loaded` is set once both are known. */
export function useCategoryProducts(categoryCode: string) {
  const language = useLanguage();
  const catalogue = useCatalogue();
  const products = useProducts(categoryCode);
  const category = catalogue.data?.categories.find(
    ({ code }) => code === categoryCode
  );
  return {
    name: category && categoryText(category, language).name,
    loaded: category && products.data && { category, products: products.data },
    error:
      catalogue.data && !category
        ? WITHDRAWN
        : (products.error ?? catalogue.error),
    refresh: () => Promise.all([catalogue.refresh(), products.refresh()]),
  };
}
