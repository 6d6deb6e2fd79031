import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { colors, radii, spacing } from '../../theme';
import type { Tone } from '../../theme';
import type { IconName } from './iconPaths';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MoneyRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  amount: string;
  isMoneyIn?: boolean;
  isRefunded?: boolean;
  /** A line between the title and the date. */
  detail?: ReactNode;
  date: string;
  /** Beside the date. */
  note: ReactNode;
  onPress?: () => void;
}

/** A sale, a deposit or a line of the statement. */
export function MoneyRow(row: MoneyRowProps) {
  const Frame = row.onPress ? Touchable : View;
  const isTextLarge = useIsTextLarge();
  const amountColor = row.isMoneyIn ? 'success' : 'text';
  return (
    <Frame onPress={row.onPress} style={styles.row}>
      <IconTile name={row.icon} tone={row.tone} />
      <View style={styles.lines}>
        <View style={!isTextLarge && styles.line}>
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
            color={row.isRefunded ? 'muted' : amountColor}
            style={row.isRefunded && styles.struck}
          >
            {row.amount}
          </Text>
        </View>
        {row.detail}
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
  wrapping: { flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.xxs },
  title: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
