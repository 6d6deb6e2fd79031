import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choices<Value> {
  /** Read aloud, not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

interface RadioGroupProps<Value> extends Choices<Value> {
  style: StyleProp<ViewStyle>;
  optionStyle?: StyleProp<ViewStyle>;
}

/** Options that share a row, with the chosen one filled. None is narrower than its label. */
export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  style,
  optionStyle,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, optionStyle, isChosen && styles.chosen]}
          >
            <Text
              size="small"
              font="bold"
              color={isChosen ? 'onFill' : 'text'}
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
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.row,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
});
