import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given, the chip is one choice among several; otherwise it is a button. */
  selected?: boolean;
  /** A button that opens choices, filled while one of them is `selected`. */
  opensMenu?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  opensMenu,
  icon,
  disabled,
}: ChipProps) {
  const ink = selected ? 'onFill' : 'secondary';
  const isChoice = selected !== undefined && !opensMenu;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isChoice ? selected : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} color={ink} size={16} />}
        <Text size="small" font="semibold" color={ink} style={styles.label}>
          {label}
        </Text>
        {opensMenu && <Icon name="chevronDown" color={ink} size={14} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
});
