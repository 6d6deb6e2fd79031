import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { colors, radii, sizes, spacing } from '../../theme';

const Placeholder = createShimmerPlaceholder(LinearGradient);
const SWEEP = [colors.card, colors.line, colors.card];

interface ShimmerProps {
  rows?: number;
  height?: number;
}

export function Shimmer({ rows = 4, height = 68 }: ShimmerProps) {
  const strings = useStrings(commonStrings);
  return (
    <View role="progressbar" aria-label={strings.loading} style={styles.rows}>
      {Array.from({ length: rows }, (_, row) => (
        <Placeholder
          key={row}
          width={sizes.widestPhone}
          height={height}
          isInteraction={false}
          shimmerColors={SWEEP}
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { alignSelf: 'stretch', gap: spacing.sm },
  row: { width: '100%', borderRadius: radii.button },
});
