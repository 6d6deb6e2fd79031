import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { Tone } from '../../theme';
import type { IconName } from './iconPaths';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'secondary',
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconTile name={icon} tone={tone} size={56} />
      <View style={styles.words}>
        <Text role="heading" size="heading" font="bold" align="center">
          {title}
        </Text>
        {message ? (
          <Text size="small" color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  words: { alignSelf: 'stretch', gap: spacing.xs },
  actions: { minWidth: '60%', maxWidth: '100%', gap: spacing.sm },
});
