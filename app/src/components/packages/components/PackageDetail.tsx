import { groupThousands } from '@topup/contract';
import type { Product } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import type { Quote } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { packageStrings } from '../../../strings/packages';
import { colors, radii, spacing } from '../../../theme';
import { Text } from '../../common';
import { pricePerMinute } from '../utils/packageFilter';
import { packageSummary } from '../utils/packageSummary';

interface PackageDetailProps {
  product: Product;
  quote: Quote;
}

/** The same four columns on every row, so that packages compare down the list. */
export function PackageDetail({ product, quote }: PackageDetailProps) {
  const strings = useStrings(packageStrings);
  const { language } = useFormat();
  const held = product.callPackage;
  if (!held) return null;

  const columns = [
    [strings.sameNetwork, held.sameNetworkMinutes],
    [strings.allNetworks, held.allNetworkMinutes],
    [strings.sms, held.smsCount],
    [strings.dayUnit(held.validityDays), held.validityDays],
  ] as const;
  const perMinute = pricePerMinute(product, quote.sellPrice);

  return (
    <View style={styles.detail}>
      <View
        role="img"
        aria-label={packageSummary(held, language)}
        style={styles.columns}
      >
        {columns.map(([label, value], index) => (
          <View
            key={label}
            style={[styles.column, index === columns.length - 1 && styles.last]}
          >
            <Text
              size="small"
              font="bold"
              color={value ? 'text' : 'muted'}
              maxFontSizeMultiplier={1.2}
            >
              {value ? groupThousands(value, language) : '–'}
            </Text>
            <Text size="caption" color="muted" maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {perMinute !== null && (
        <Text size="caption" color="secondary">
          {strings.perMinute(quote.write(Math.max(1, Math.round(perMinute))))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: spacing.sm, marginTop: spacing.xs },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
  // As wide as "1,000", and wider for a longer figure, so that none meets its neighbour.
  column: { minWidth: 40 },
  last: { alignItems: 'flex-end' },
});
