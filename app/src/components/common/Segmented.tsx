import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  /** Read aloud, not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text
              size="small"
              font={isChosen ? 'bold' : 'semibold'}
              color={isChosen ? 'onFill' : 'secondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.page,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.row,
  },
  chosen: { backgroundColor: colors.accent },
});
