import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { RadioGroup } from './RadioGroup';
import type { Choices } from './RadioGroup';

export function Segmented<Value>(choices: Choices<Value>) {
  return <RadioGroup {...choices} style={styles.track} />;
}

const styles = StyleSheet.create({
  track: {
    padding: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.page,
  },
});
