import { StyleSheet, View } from 'react-native';
import { radii, spacing, tints } from '../../theme';
import type { Tone } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Text } from './Text';

export interface BadgeProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function Badge({ tone, icon, label }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: tints[tone] }]}>
      <Icon name={icon} color={tone} size={14} />
      <Text size="caption" font="semibold" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
