import type { Category, Product } from '@topup/contract';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import { useSellingPriceOf } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import type { DestinationValues } from '../../../navigation/routes';
import { productStrings } from '../../../strings/products';
import { EmptyState, SearchBox, categoryIcon } from '../../common';
import {
  ALL_PACKAGES,
  NoMatchingPackage,
  PackageControls,
  arrangePackages,
} from '../../packages';
import { useDestinationForm } from '../hooks/useDestinationForm';
import {
  groupProducts,
  productsFor,
  searchProducts,
  toListEntries,
} from '../utils/productSections';
import type { ProductListEntry } from '../utils/productSections';
import { AmountDialog } from './AmountDialog';
import { DestinationFields } from './DestinationFields';
import { NoProducts } from './NoProducts';
import { ProductList } from './ProductList';

interface ProductPickerProps {
  category: Category;
  products: Product[];
  filledIn?: DestinationValues;
}

export const SEARCH_FROM_COUNT = 9;
/** Packages have filters, which serve better until the list is long. */
const PACKAGE_SEARCH_FROM_COUNT = 30;

export function ProductPicker({
  category,
  products,
  filledIn,
}: ProductPickerProps) {
  const strings = useStrings(productStrings);
  const list = useRef<FlatList<ProductListEntry>>(null);
  const showFields = useCallback(
    () => list.current?.scrollToOffset({ offset: 0 }),
    []
  );
  const form = useDestinationForm(category, products, showFields, filledIn);
  const { operator, lastBoughtCode } = form;
  const [search, setSearch] = useState('');
  const [packageFilter, setPackageFilter] = useState(ALL_PACKAGES);
  const sellingPriceOf = useSellingPriceOf();

  // Choosing a product chooses its wallet or game too, which saves a tap.
  const offersAll = operator === null && !category.detectsOperator;
  const offered = useMemo(
    () => (offersAll ? products : productsFor(products, operator)),
    [products, operator, offersAll]
  );
  const hasPackages = offered.some(({ callPackage }) => callPackage);
  const searchFromCount = hasPackages
    ? PACKAGE_SEARCH_FROM_COUNT
    : SEARCH_FROM_COUNT;
  const entries = useMemo(() => {
    const matching = searchProducts(offered, search);
    const found = hasPackages
      ? arrangePackages(matching, packageFilter, sellingPriceOf)
      : matching;
    const others = found.filter(({ code }) => code !== lastBoughtCode);
    return toListEntries(
      [
        {
          heading: strings.lastBought,
          products: found.filter(({ code }) => code === lastBoughtCode),
        },
        ...groupProducts(others, (one) =>
          hasPackages ? null : (offersAll && one.operator) || one.group
        ),
      ],
      strings.otherProducts
    );
  }, [
    offered,
    offersAll,
    search,
    hasPackages,
    packageFilter,
    sellingPriceOf,
    lastBoughtCode,
    strings,
  ]);

  function emptyState() {
    if (operator === null && !offersAll && form.operators.length > 0) {
      return (
        <EmptyState
          icon={categoryIcon(category.code)}
          title={strings.typeNumber}
          message={strings.typeNumberHelp}
        />
      );
    }
    if (hasPackages && search === '') {
      return (
        <NoMatchingPackage onClear={() => setPackageFilter(ALL_PACKAGES)} />
      );
    }
    return <NoProducts isFiltered={offered.length > 0} />;
  }

  return (
    <ProductList
      ref={list}
      entries={entries}
      onChoose={form.buy}
      header={
        <>
          <DestinationFields category={category} form={form} />
          {form.awaitingAmount && (
            <AmountDialog
              category={category}
              {...form.awaitingAmount}
              onClose={form.stopAwaitingAmount}
            />
          )}
          {hasPackages && (
            <PackageControls
              filter={packageFilter}
              onChange={setPackageFilter}
            />
          )}
          {(offered.length >= searchFromCount || search !== '') && (
            <SearchBox
              label={strings.search}
              value={search}
              onChangeText={setSearch}
            />
          )}
        </>
      }
      empty={emptyState()}
    />
  );
}
