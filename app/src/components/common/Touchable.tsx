import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { opacity, sizes } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A thumb-sized target that shows when it is pressed or disabled. */
export function Touchable({ style, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
