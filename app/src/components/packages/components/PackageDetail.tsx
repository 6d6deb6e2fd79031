import { groupThousands } from '@topup/contract';
import type { Product } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { packageStrings } from '../../../strings/packages';
import { colors, radii, spacing } from '../../../theme';
import { Text } from '../../common';
import { pricePerMinute } from '../utils/packageFilter';
import { packageSummary } from '../utils/packageSummary';

interface PackageDetailProps {
  product: Product;
}

/** Fits "300 min" and "30 days" on one line at 320 dp. */
const COLUMN_SHARES = [66, 62, 47, 56];

/** The same four columns on every row, so that packages compare down the list. */
export function PackageDetail({ product }: PackageDetailProps) {
  const strings = useStrings(packageStrings);
  const { language, rupiah } = useFormat();
  const held = product.callPackage;
  if (!held) return null;

  const figure = (count: number) => groupThousands(count, language);
  const minutes = (count: number) => count && strings.minutes(figure(count));
  const columns = [
    [strings.sameNetwork, minutes(held.sameNetworkMinutes)],
    [strings.allNetworks, minutes(held.allNetworkMinutes)],
    [strings.sms, held.smsCount && figure(held.smsCount)],
    [strings.valid, held.validityDays && strings.days(held.validityDays)],
  ] as const;
  const perMinute = pricePerMinute(product);

  return (
    <View style={styles.detail}>
      <View
        role="img"
        aria-label={packageSummary(held, language)}
        style={styles.columns}
      >
        {columns.map(([label, value], index) => (
          <View key={label} style={{ flex: COLUMN_SHARES[index] }}>
            <Text
              size="small"
              font="bold"
              color={value ? 'text' : 'muted'}
              maxFontSizeMultiplier={1.2}
            >
              {value || '–'}
            </Text>
            <Text size="caption" color="muted" maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {perMinute !== null && (
        <Text size="caption" color="secondary">
          {strings.perMinute(rupiah(Math.max(1, Math.round(perMinute))))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: spacing.sm, marginTop: spacing.xs },
  columns: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
});
