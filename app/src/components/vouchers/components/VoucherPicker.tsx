import { useNavigation } from '@react-navigation/native';
import type { Product } from '@topup/contract';
import { useCallback, useState } from 'react';
import { useStrings } from '../../../hooks/useStrings';
import { productStrings } from '../../../strings/products';
import { voucherStrings } from '../../../strings/vouchers';
import { NameChips, SearchBox } from '../../common';
import {
  NoProducts,
  ProductList,
  SEARCH_FROM_COUNT,
  groupProducts,
  operatorsOf,
  productsFor,
  searchProducts,
  toListEntries,
} from '../../products';

interface VoucherPickerProps {
  vouchers: Product[];
}

/** A serial does not tell its operator, so the operator and package come first. */
export function VoucherPicker({ vouchers }: VoucherPickerProps) {
  const strings = useStrings(productStrings);
  const { search: searchLabel } = useStrings(voucherStrings);
  const navigation = useNavigation();
  const operators = operatorsOf(vouchers);
  const [chosen, setChosen] = useState<string>();
  const operator = operators.find((name) => name === chosen) ?? operators[0];
  const [search, setSearch] = useState('');
  // A search takes in every operator, so each find is listed under its own.
  const sections = search
    ? groupProducts(searchProducts(vouchers, search), (one) => one.operator)
    : groupProducts(
        productsFor(vouchers, operator ?? null),
        (one) => one.group
      );
  const enterSerials = useCallback(
    ({ categoryCode, code }: Product) =>
      navigation.navigate('VoucherSerials', {
        categoryCode,
        productCode: code,
      }),
    [navigation]
  );

  return (
    <ProductList
      entries={toListEntries(sections, strings.otherProducts)}
      onChoose={enterSerials}
      header={
        <>
          {vouchers.length >= SEARCH_FROM_COUNT && (
            <SearchBox
              label={searchLabel}
              value={search}
              onChangeText={setSearch}
            />
          )}
          {search === '' && (
            <NameChips
              label={strings.operator}
              names={operators}
              chosen={operator}
              onChoose={setChosen}
            />
          )}
        </>
      }
      empty={<NoProducts isFiltered={search !== ''} />}
    />
  );
}
