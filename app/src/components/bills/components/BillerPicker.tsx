import { StackActions, useNavigation } from '@react-navigation/native';
import type { Category, Product } from '@topup/contract';
import { useCallback, useMemo, useState } from 'react';
import { useStrings } from '../../../hooks/useStrings';
import { billStrings } from '../../../strings/bills';
import { productStrings } from '../../../strings/products';
import { SearchBox } from '../../common';
import {
  NoProducts,
  ProductList,
  RecentDestinations,
  SEARCH_FROM_COUNT,
  groupProducts,
  searchProducts,
  toListEntries,
  useRecentDestinations,
} from '../../products';
import { BillerRow } from './BillerRow';

interface BillerPickerProps {
  category: Category;
  products: Product[];
}

export function BillerPicker({ category, products }: BillerPickerProps) {
  const navigation = useNavigation();
  const strings = useStrings(billStrings);
  const { otherProducts } = useStrings(productStrings);
  const recents = useRecentDestinations(category.code);
  const [search, setSearch] = useState('');

  const open = useCallback(
    (billerCode: string, customerId?: string) =>
      navigation.dispatch(
        StackActions.push('BillInquiry', {
          categoryCode: category.code,
          billerCode,
          customerId,
        })
      ),
    [navigation, category.code]
  );
  const choose = useCallback((biller: Product) => open(biller.code), [open]);

  // Its kind becomes its group, so that "listrik" or "air" finds it.
  const billers = useMemo(
    () =>
      products.map((biller) => ({
        ...biller,
        group:
          biller.operator &&
          (strings.kinds[biller.operator] ?? biller.operator),
      })),
    [products, strings]
  );
  const entries = useMemo(() => {
    const kinds = groupProducts(
      searchProducts(billers, search),
      ({ group }) => group
    );
    // The kinds with a biller for every town go last, so they bury no other.
    kinds.sort((a, b) => a.products.length - b.products.length);
    return toListEntries(kinds, otherProducts);
  }, [billers, search, otherProducts]);

  return (
    <ProductList
      Row={BillerRow}
      entries={entries}
      onChoose={choose}
      header={
        <>
          {products.length >= SEARCH_FROM_COUNT && (
            <SearchBox
              label={strings.search}
              value={search}
              onChangeText={setSearch}
            />
          )}
          {search === '' && (
            <RecentDestinations
              recents={recents}
              onChoose={(recent) =>
                open(recent.productCode, recent.destination)
              }
            />
          )}
        </>
      }
      empty={<NoProducts isFiltered={products.length > 0} />}
    />
  );
}
