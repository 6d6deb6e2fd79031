import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tints } from '../../theme';
import type { Tone } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'info',
  secondary: 'info',
  success: 'checkCircle',
  pending: 'warning',
  failure: 'warning',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons or further lines. */
  children?: ReactNode;
}

export function Notice({
  tone = 'accent',
  icon = TONE_ICONS[tone],
  title,
  message,
  children,
}: NoticeProps) {
  return (
    <View
      role={tone === 'failure' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tints[tone] }]}
    >
      <View style={styles.row}>
        <Icon name={icon} color={tone} size={20} />
        <View style={styles.words}>
          {title ? (
            <Text size="small" font="bold">
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text size="small" color={title ? 'secondary' : 'text'}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'stretch',
    padding: spacing.md,
    gap: spacing.md,
    borderRadius: radii.button,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1, gap: spacing.xxs },
});
