import { useNavigation } from '@react-navigation/native';
import type { Transaction } from '@topup/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { batchStrings } from '../../../strings/batch';
import { colors, radii, spacing } from '../../../theme';
import { Icon, StatusBadge, Text, Touchable } from '../../common';

interface SerialRowProps {
  transaction: Transaction;
}

export const SerialRow = memo(function BatchSerialRow({
  transaction: { id, destination, status },
}: SerialRowProps) {
  const strings = useStrings(batchStrings);
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Status', { transactionId: id })}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text size="small" font="mono">
          {destination}
        </Text>
        <StatusBadge status={status} label={strings.states[status]} />
      </View>
      <Icon name="chevronRight" color="muted" size={18} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
