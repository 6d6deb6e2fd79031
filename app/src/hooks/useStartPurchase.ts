import { useNavigation } from '@react-navigation/native';
import type { Rupiah } from '@topup/contract';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { PurchaseParams } from '../navigation/routes';
import { useAccount } from '../stores/account';

/** Opens Confirm, or Top Up Balance when there is nothing to pay with. */
export function useStartPurchase() {
  const navigation = useNavigation();
  return useCallback(
    (purchase: PurchaseParams, total: Rupiah) => {
      // A phone would leave it open over the PIN pad.
      Keyboard.dismiss();
      if (useAccount.getState().user?.balance === 0) {
        navigation.navigate('TopUp', { suggestedAmount: total });
      } else {
        navigation.navigate('Confirm', purchase);
      }
    },
    [navigation]
  );
}
