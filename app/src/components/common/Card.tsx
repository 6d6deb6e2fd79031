import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../theme';

interface CardProps extends ViewProps {
  /** For rows that bring their own padding. */
  flush?: boolean;
}

export function Card({ flush = false, style, ...rest }: CardProps) {
  return (
    <View
      style={[styles.card, flush ? styles.flush : styles.padded, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.button },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
});
