import type { Deposit } from '@topup/contract';
import { StyleSheet, Text as InheritingText, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { colors } from '../../../theme';
import { BigAmount, Card, CopyButton, Notice, Text } from '../../common';

interface PayAmountProps {
  deposit: Deposit;
}

export function PayAmount({ deposit }: PayAmountProps) {
  const strings = useStrings(depositStrings);
  const figure = useFormat().rupiah(deposit.payAmount);
  const isUnique = deposit.uniqueCode > 0;
  return (
    <Card>
      <View>
        <Text size="small" color="muted" align="center">
          {strings.payExactly}
        </Text>
        <BigAmount amount={deposit.payAmount} testID="pay-amount">
          {figure.slice(0, -3)}
          <InheritingText style={isUnique && styles.highlighted}>
            {figure.slice(-3)}
          </InheritingText>
        </BigAmount>
      </View>
      {deposit.accountNumber !== null && (
        <CopyButton
          text={String(deposit.payAmount)}
          what={strings.amountName}
        />
      )}
      {isUnique && (
        <Notice
          tone="pending"
          title={strings.doNotRound}
          message={strings.doNotRoundHelp}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  highlighted: { color: colors.pending, textDecorationLine: 'underline' },
});
