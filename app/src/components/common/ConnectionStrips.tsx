import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsSandbox } from '../../hooks/useIsSandbox';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { colors, spacing, tints } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function ConnectionStrips() {
  const strings = useStrings(commonStrings);
  const isSandbox = useIsSandbox();
  const isOffline = useIsOffline();
  return (
    <>
      {isSandbox && (
        <View style={[styles.strip, styles.sandbox]}>
          <Icon name="flask" color="accent" size={13} />
          <Text
            size="caption"
            font="semibold"
            color="accent"
            style={styles.words}
          >
            {strings.playMoney}
          </Text>
        </View>
      )}
      {isOffline && (
        <View
          role="alert"
          aria-live="polite"
          style={[styles.strip, styles.offline]}
        >
          <Icon name="offline" color="onFill" size={18} />
          <Text
            size="small"
            font="semibold"
            color="onFill"
            style={styles.words}
          >
            {strings.offline}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  sandbox: { paddingVertical: spacing.xxs, backgroundColor: tints.accent },
  offline: { paddingVertical: spacing.sm, backgroundColor: colors.pending },
  words: { flexShrink: 1 },
});
