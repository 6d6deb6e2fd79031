import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { ColorName } from '../../theme';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  /** A row without a value is left out. */
  value: ReactNode;
  mono?: boolean;
  strong?: boolean;
  color?: ColorName;
  labelColor?: ColorName;
}

/** The value drops under its label when both do not fit on a line. */
export function DetailRow({
  label,
  value,
  mono,
  strong,
  color,
  labelColor = strong ? 'text' : 'muted',
}: DetailRowProps) {
  if (value === null || value === undefined || value === '') return null;
  const textFont = strong ? 'bold' : 'semibold';
  return (
    <View style={styles.row}>
      <Text size="small" color={labelColor} style={styles.label}>
        {label}
      </Text>
      <Text
        size={strong ? 'heading' : 'small'}
        font={mono ? 'mono' : textFont}
        color={color}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
