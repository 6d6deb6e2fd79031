import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { Tone } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  disabled,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text font="semibold">{title}</Text>
        {subtitle ? (
          <Text size="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ??
        (onPress && <Icon name="chevronRight" color="muted" size={18} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
});
