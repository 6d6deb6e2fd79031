import { useNavigation } from '@react-navigation/native';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { Button, EmptyState } from '../../common';

interface NoMoneyYetProps {
  title: string;
  message: string;
}

export function NoMoneyYet(words: NoMoneyYetProps) {
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  return (
    <EmptyState icon="wallet" {...words}>
      <Button
        label={common.topUpBalance}
        disabled={useIsOffline()}
        onPress={() => navigation.navigate('TopUp', undefined, { pop: true })}
      />
    </EmptyState>
  );
}
