import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceTilesProps<Value> {
  /** Read aloud, not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Shortcuts for a field: three to a row, or fewer when the text is large. */
export function ChoiceTiles<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceTilesProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.tile, isChosen && styles.chosen]}
          >
            <Text size="small" font="bold" color={isChosen ? 'onFill' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
});
