import type { Product } from '@topup/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../stores/connection';
import { colors, radii, spacing } from '../../../theme';
import { Badge, Icon, Text, Touchable } from '../../common';
import { PackageDetail } from '../../packages';
import { useUnavailability } from '../hooks/useUnavailability';

interface ProductRowProps {
  product: Product;
  onPress: (product: Product) => void;
  /** A biller has no price until its bill is checked. */
  hidePrice?: boolean;
}

export const ProductRow = memo(function ProductChoice({
  product,
  onPress,
  hidePrice,
}: ProductRowProps) {
  const format = useFormat();
  const isOffline = useIsOffline();
  const unavailability = useUnavailability(product);
  return (
    <Touchable
      disabled={unavailability !== null || isOffline}
      onPress={() => onPress(product)}
      style={[styles.row, unavailability !== null && styles.unavailable]}
    >
      <View style={styles.line}>
        <Text
          font="semibold"
          color={unavailability ? 'muted' : 'text'}
          style={styles.name}
        >
          {product.name}
        </Text>
        {hidePrice ? (
          <Icon name="chevronRight" color="muted" size={18} />
        ) : (
          <Text font="bold" color={unavailability ? 'muted' : 'accent'}>
            {format.rupiah(product.basePrice)}
          </Text>
        )}
      </View>
      <PackageDetail product={product} />
      {product.description && !product.callPackage ? (
        <Text size="small" color="muted">
          {product.description}
        </Text>
      ) : null}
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
  line: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
  reason: { flexDirection: 'row', marginTop: spacing.xs },
});
