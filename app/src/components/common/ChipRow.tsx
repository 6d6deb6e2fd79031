import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

interface ChipRowProps {
  /** Read aloud, not shown. */
  label: string;
  /** Wraps onto more lines instead of scrolling to the screen's edges. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, wrap = false, children }: ChipRowProps) {
  const chips = (
    <View
      role="group"
      aria-label={label}
      style={[styles.chips, wrap && styles.wrap]}
    >
      {children}
    </View>
  );
  return wrap ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.gutters}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  gutters: { paddingHorizontal: spacing.lg },
});
