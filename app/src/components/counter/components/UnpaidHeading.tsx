import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { counterStrings } from '../../../strings/counter';
import { spacing } from '../../../theme';
import { Button, Text } from '../../common';
import type { Debtor } from '../utils/debtors';

interface UnpaidHeadingProps {
  debtor: Debtor;
  onPaid: () => void;
}

export function UnpaidHeading({ debtor, onPaid }: UnpaidHeadingProps) {
  const strings = useStrings(counterStrings);
  const { rupiah } = useFormat();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text role="heading" font="bold">
          {debtor.name}
        </Text>
        <Text size="small" font="semibold" color="pending">
          {rupiah(debtor.total)}
        </Text>
      </View>
      <Button
        compact
        variant="secondary"
        icon="check"
        label={strings.markPaid}
        accessibleName={strings.markPaidBy(debtor.name)}
        onPress={onPaid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  words: { flex: 1 },
});
