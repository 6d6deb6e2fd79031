import { useNavigation } from '@react-navigation/native';
import type { Deposit } from '@topup/contract';
import { rememberDeposit } from '../../../stores/deposits';

export function useOpenDeposit(deposit: Deposit): () => void {
  const navigation = useNavigation();
  return () => {
    rememberDeposit(deposit);
    navigation.navigate('Deposit', { depositId: deposit.id });
  };
}
