import { BANK_NAMES, isBankMethod } from '@topup/contract';
import type { DepositMethod } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { spacing } from '../../../theme';
import { Card, ChoiceTiles, ListRow, RadioRow } from '../../common';
import { methodIcon, methodName } from '../utils/methods';

interface MethodPickerProps {
  methods: DepositMethod[];
  chosen: DepositMethod | undefined;
  onChoose: (method: DepositMethod) => void;
}

export function MethodPicker({ methods, chosen, onChoose }: MethodPickerProps) {
  const strings = useStrings(depositStrings);
  const banks = methods.filter(isBankMethod);
  const others = methods.filter((method) => !isBankMethod(method));
  return (
    <View role="radiogroup" aria-label={strings.payWith} style={styles.cards}>
      {banks.length > 0 && (
        <Card flush>
          <ListRow icon="bank" title={strings.bankTransfer} />
          <View style={styles.banks}>
            <ChoiceTiles<DepositMethod>
              label={strings.bankTransfer}
              options={banks.map((value) => ({
                value,
                label: BANK_NAMES[value],
              }))}
              value={chosen ?? null}
              onChange={onChoose}
            />
          </View>
        </Card>
      )}
      {others.map((method) => (
        <Card flush key={method}>
          <RadioRow
            icon={methodIcon(method)}
            title={methodName(method, strings)}
            subtitle={strings.methodHelp[method]}
            isChosen={method === chosen}
            onPress={() => onChoose(method)}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  banks: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
