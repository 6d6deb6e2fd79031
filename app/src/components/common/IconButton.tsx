import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read aloud, not shown. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
