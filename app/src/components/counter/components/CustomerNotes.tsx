import { NAME_MAX_LENGTH } from '@topup/contract';
import type { Transaction } from '@topup/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCustomerName, useIsShop } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { counterStrings } from '../../../strings/counter';
import { spacing } from '../../../theme';
import {
  Button,
  Card,
  Checkbox,
  Divider,
  ErrorNotice,
  ListRow,
} from '../../common';
import { useMarkUnpaid, useNameCustomer } from '../hooks/useSaleNotes';
import { TextDialog } from './TextDialog';

interface CustomerNotesProps {
  sale: Transaction;
}

/** The customer's name, and whether they have paid. Someone who is no shop has to ask for them. */
export function CustomerNotes({ sale }: CustomerNotesProps) {
  const strings = useStrings(counterStrings);
  const name = useCustomerName(sale.destination);
  const isShop = useIsShop();
  const naming = useNameCustomer(sale);
  const marking = useMarkUnpaid(sale);
  const [isAskedFor, setIsAskedFor] = useState(sale.isUnpaid);
  const [isNaming, setIsNaming] = useState(false);

  if (sale.status === 'refunded') return null;
  if (!isShop && !isAskedFor) {
    return (
      <Button
        compact
        variant="text"
        label={strings.forCustomer}
        onPress={() => setIsAskedFor(true)}
      />
    );
  }
  return (
    <Card flush>
      <ListRow
        icon="user"
        title={name ?? strings.addName}
        onPress={() => setIsNaming(true)}
      />
      <Divider />
      <View
        aria-busy={marking.isRunning}
        style={[styles.mark, marking.isRunning && styles.saving]}
      >
        <Checkbox
          label={strings.notPaidYet}
          checked={Boolean(sale.isUnpaid)}
          onChange={marking.run}
        />
        <ErrorNotice error={marking.error} />
      </View>
      {isNaming && (
        <TextDialog
          title={sale.destination}
          label={strings.customerName}
          hint={strings.nameHint}
          initial={name}
          maxLength={NAME_MAX_LENGTH}
          saving={naming}
          onClose={() => {
            setIsNaming(false);
            naming.clearError();
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  saving: { opacity: 0.5 },
});
