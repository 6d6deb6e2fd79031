import type { Product } from '@topup/contract';
import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { useQuote } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { pricingStrings } from '../../../strings/pricing';
import { productStrings } from '../../../strings/products';
import { colors, radii, spacing } from '../../../theme';
import { Badge, Text, Touchable } from '../../common';
import { PackageDetail } from '../../packages';
import { useUnavailability } from '../hooks/useUnavailability';

export interface ProductRowProps {
  product: Product;
  onPress: (product: Product) => void;
}

/** Here a name and its price share a line only in smaller type. */
const NARROW_BELOW = 360;

export const ProductRow = memo(function ProductChoice({
  product,
  onPress,
}: ProductRowProps) {
  const strings = useStrings(productStrings);
  const format = useFormat();
  const pricing = useStrings(pricingStrings);
  const { openAmount, basePrice } = product;
  const quote = useQuote(
    product,
    basePrice,
    openAmount ? 'openAmount' : 'fixed'
  );
  const cost = format.rupiah(basePrice);
  const fee = quote.areCostsHidden ? '' : strings.plusFee(cost);
  const isOffline = useIsOffline();
  const isTextLarge = useIsTextLarge();
  const unavailability = useUnavailability(product);
  const size = useWindowDimensions().width < NARROW_BELOW ? 'small' : 'body';
  return (
    <Touchable
      disabled={unavailability !== null || isOffline}
      onPress={() => onPress(product)}
      style={[styles.row, unavailability !== null && styles.unavailable]}
    >
      <View style={!isTextLarge && styles.line}>
        <Text
          size={size}
          font="semibold"
          color={unavailability ? 'muted' : 'text'}
          style={styles.name}
        >
          {product.name}
        </Text>
        <Text
          size={size}
          font="bold"
          color={unavailability ? 'muted' : 'accent'}
        >
          {openAmount ? fee : quote.write(quote.sellPrice)}
        </Text>
      </View>
      {openAmount && (
        <Text size="small" color="muted">
          {strings.amountRange(
            format.rupiah(openAmount.min),
            format.rupiah(openAmount.max)
          )}
        </Text>
      )}
      <PackageDetail product={product} quote={quote} />
      {product.description && !product.callPackage ? (
        <Text size="small" color="muted">
          {product.description}
        </Text>
      ) : null}
      {quote.showsCostApart && !openAmount && (
        <Text size="caption" color={quote.isUnprofitable ? 'failure' : 'muted'}>
          {pricing.cost(cost)}
        </Text>
      )}
      {unavailability && (
        <View style={styles.reason}>
          <Badge
            tone="secondary"
            icon={product.inStock ? 'clock' : 'closeCircle'}
            label={unavailability}
          />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  // Greyed by colour rather than faded, so that the reason stays readable.
  unavailable: {
    opacity: 1,
    backgroundColor: colors.page,
    borderColor: colors.raised,
  },
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  name: { flexShrink: 1 },
  reason: { flexDirection: 'row', marginTop: spacing.xs },
});
