import type { SavedPrice } from '@topup/contract';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useResource } from '../../../hooks/useResource';
import { findProducts } from '../../../services/api/shop';
import { useSavedPrices } from './useShopPrices';

export type PricedProduct = Omit<SavedPrice, 'sellPrice'>;

const isUnprofitable = ({ isFee, sellPrice, basePrice }: SavedPrice) =>
  !isFee && sellPrice <= basePrice;

/** What the search finds. Without one, the saved prices, and first those that earn nothing. */
export function usePricedProducts(search: string) {
  const categories = useCatalogue().data?.categories;
  const saved = useSavedPrices();
  const found = useResource(
    search ? { key: `found:${search}`, load: () => findProducts(search) } : null
  );
  const unprofitable = saved.data?.filter(isUnprofitable) ?? [];
  const products: PricedProduct[] | undefined = search
    ? found.data?.products.map(
        ({ code, name, categoryCode, basePrice, openAmount }) => ({
          productCode: code,
          productName: name,
          categoryCode,
          basePrice,
          isFee: Boolean(
            openAmount ??
            categories?.find((one) => one.code === categoryCode)?.needsInquiry
          ),
        })
      )
    : saved.data && [
        ...unprofitable,
        ...saved.data.filter((one) => !isUnprofitable(one)),
      ];
  const { error, refresh } = search ? found : saved;
  return { products, unprofitableCount: unprofitable.length, error, refresh };
}
