import { useNavigation } from '@react-navigation/native';
import type { Rupiah } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { Button, Notice } from '../../common';

interface ShortfallProps {
  /** Zero or less once the balance covers the purchase. */
  amount: Rupiah;
}

export function Shortfall({ amount }: ShortfallProps) {
  const navigation = useNavigation();
  const strings = useStrings(depositStrings);
  const format = useFormat();
  if (amount > 0) {
    return <Notice message={strings.shortfall(format.rupiah(amount))} />;
  }
  return (
    <Notice tone="success" message={strings.covered}>
      <Button
        compact
        label={strings.backToPurchase}
        onPress={navigation.goBack}
      />
    </Notice>
  );
}
