import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import type { Tone } from '../../../theme';
import { IconTile, Text, Touchable } from '../../common';
import type { IconName } from '../../common';

interface MoneyRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  amount: string;
  isMoneyIn: boolean;
  date: string;
  /** Under the amount. */
  note: ReactNode;
  onPress?: () => void;
}

/** A row of Deposits or of the statement. */
export function MoneyRow(row: MoneyRowProps) {
  const Frame = row.onPress ? Touchable : View;
  return (
    <Frame onPress={row.onPress} style={styles.row}>
      <IconTile name={row.icon} tone={row.tone} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            size="small"
            font="semibold"
            numberOfLines={3}
            style={styles.title}
          >
            {row.title}
          </Text>
          <Text
            size="small"
            font="bold"
            color={row.isMoneyIn ? 'success' : 'text'}
          >
            {row.amount}
          </Text>
        </View>
        <View style={[styles.line, styles.wrapping]}>
          <Text size="caption" color="muted">
            {row.date}
          </Text>
          {row.note}
        </View>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap', alignItems: 'center' },
  title: { flex: 1 },
});
