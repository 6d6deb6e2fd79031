import { MOBILE_PATTERN, destinationRule } from '@topup/contract';
import type { Category, Product } from '@topup/contract';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { voucherStrings } from '../../../strings/vouchers';
import { spacing } from '../../../theme';
import { Segmented } from '../../common';
import { ProductPicker } from '../../products';
import { VoucherPicker } from './VoucherPicker';

interface ActivationPickerProps {
  category: Category;
  products: Product[];
}

const KINDS = ['serial', 'phone'] as const;

export function ActivationPicker({
  category,
  products,
}: ActivationPickerProps) {
  const strings = useStrings(voucherStrings);
  const [chosen, setChosen] = useState<(typeof KINDS)[number]>('serial');

  const offered = useMemo(() => {
    const isVoucher = (product: Product) =>
      destinationRule(category, product).kind === 'serial';
    return {
      serial: products.filter(isVoucher),
      phone: products.filter((product) => !isVoucher(product)),
    };
  }, [category, products]);

  // A starter SIM is bought as any other product for a phone number is.
  const starterCategory = useMemo<Category>(
    () => ({
      ...category,
      destinationKind: 'phone',
      destinationPattern: MOBILE_PATTERN,
      destinationLabel: strings.starterNumber,
      destinationHint: strings.starterHint,
      detectsOperator: true,
      translations: {},
    }),
    [category, strings]
  );

  const kinds = KINDS.filter((one) => offered[one].length > 0);
  const kind = kinds.includes(chosen) ? chosen : kinds[0];
  return (
    <>
      {kinds.length > 1 && (
        <View style={styles.kinds}>
          <Segmented
            label={strings.kind}
            options={kinds.map((value) => ({
              value,
              label: strings.kinds[value],
            }))}
            value={chosen}
            onChange={setChosen}
          />
        </View>
      )}
      {kind === 'phone' ? (
        <ProductPicker category={starterCategory} products={offered.phone} />
      ) : (
        <VoucherPicker vouchers={offered.serial} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
