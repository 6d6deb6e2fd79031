import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { RadioGroup } from './RadioGroup';
import type { Choices } from './RadioGroup';

/** Shortcuts for a field: three to a row, or fewer when the text is large. */
export function ChoiceTiles<Value>(choices: Choices<Value>) {
  return (
    <RadioGroup {...choices} style={styles.grid} optionStyle={styles.tile} />
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  tile: {
    minWidth: '31%',
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
