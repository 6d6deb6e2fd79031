import { useNavigation } from '@react-navigation/native';
import type { Product } from '@topup/contract';
import { useCallback, useState } from 'react';
import { useStrings } from '../../../hooks/useStrings';
import { productStrings } from '../../../strings/products';
import { Chip, ChipRow } from '../../common';
import {
  NoProducts,
  ProductList,
  groupProducts,
  operatorsOf,
  productsFor,
  toListEntries,
} from '../../products';

interface VoucherPickerProps {
  vouchers: Product[];
}

/** A serial does not tell its operator, so the operator and package come first. */
export function VoucherPicker({ vouchers }: VoucherPickerProps) {
  const strings = useStrings(productStrings);
  const navigation = useNavigation();
  const operators = operatorsOf(vouchers);
  const [chosen, setChosen] = useState<string>();
  const operator = operators.find((name) => name === chosen) ?? operators[0];
  const offered = productsFor(vouchers, operator ?? null);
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
      entries={toListEntries(
        groupProducts(offered, ({ group }) => group),
        strings.otherProducts
      )}
      onChoose={enterSerials}
      header={
        <ChipRow wrap label={strings.operator}>
          {operators.map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === operator}
              onPress={() => setChosen(name)}
            />
          ))}
        </ChipRow>
      }
      empty={<NoProducts isFiltered={false} />}
    />
  );
}
