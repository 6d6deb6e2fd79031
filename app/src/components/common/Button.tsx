import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.accent, ink: 'onFill' },
  success: { fill: colors.success, ink: 'onFill' },
  danger: { fill: colors.failure, ink: 'onFill' },
  secondary: { fill: colors.raised, ink: 'text' },
  text: { fill: 'transparent', ink: 'accent' },
  dangerText: { fill: 'transparent', ink: 'failure' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** When the label alone does not say what it acts on. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  compact = false,
  accessibleName,
  style,
}: ButtonProps) {
  const { fill, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} size={compact ? 18 : 20} />
      )}
      <Text
        size={compact ? 'small' : 'body'}
        font="bold"
        color={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
