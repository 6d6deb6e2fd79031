import type { Instant } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { radii, spacing, tints } from '../../../theme';
import { Countdown, Icon, Text } from '../../common';

interface DeadlineProps {
  expiresAt: Instant;
}

export function Deadline({ expiresAt }: DeadlineProps) {
  const strings = useStrings(depositStrings);
  const format = useFormat();
  return (
    <View style={styles.banner}>
      <Icon name="clock" color="pending" />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text size="small" font="bold">
            {strings.waitingForPayment}
          </Text>
          <Countdown
            until={expiresAt}
            size="small"
            font="bold"
            color="pending"
          />
        </View>
        <Text size="caption" color="secondary">
          {strings.payBefore(format.dateTime(expiresAt))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: tints.pending,
  },
  words: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
