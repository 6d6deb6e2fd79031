import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useQuote } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { pricingStrings } from '../../../strings/pricing';
import { colors, radii, spacing } from '../../../theme';
import { Text, Touchable } from '../../common';
import type { PricedProduct } from '../hooks/usePricedProducts';
import { Margin } from './Margin';

interface ProductPriceRowProps {
  product: PricedProduct;
  onPress: (product: PricedProduct) => void;
}

export function ProductPriceRow({ product, onPress }: ProductPriceRowProps) {
  const { productCode: code, categoryCode, basePrice, isFee } = product;
  const strings = useStrings(pricingStrings);
  const { rupiah } = useFormat();
  const { sellPrice, savedPrice } = useQuote({ code, categoryCode }, basePrice);
  const figure = isFee ? savedPrice : sellPrice;
  const notes = [
    isFee ? strings.fee : strings.cost(rupiah(basePrice)),
    savedPrice === null && strings.byRule,
  ];
  return (
    <Touchable onPress={() => onPress(product)} style={styles.row}>
      <Text size="small" font="semibold">
        {product.productName}
      </Text>
      {figure !== null && (
        <View style={styles.figures}>
          <Text font="bold">{rupiah(figure)}</Text>
          {!isFee && <Margin cost={basePrice} sellPrice={figure} />}
        </View>
      )}
      <Text size="caption" color="muted">
        {notes.filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
