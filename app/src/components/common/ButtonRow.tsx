import { Children } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

interface ButtonRowProps {
  children: ReactNode;
}

/** Side by side, or stacked when their labels don't fit. */
export function ButtonRow({ children }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={styles.cell}>{button}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
