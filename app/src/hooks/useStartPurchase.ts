import { useNavigation } from '@react-navigation/native';
import { SECOND_MS } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { PurchaseParams } from '../navigation/routes';
import { toApiError } from '../services/api/toApiError';
import { refreshUser, useAccount } from '../stores/account';

/** Past this, Top Up Balance opens, and shows the answer when it comes. */
const BALANCE_WAIT_MS = 1.5 * SECOND_MS;

const hasNoMoney = () => useAccount.getState().user?.balance === 0;

function recheckBalance(): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, BALANCE_WAIT_MS);
    void refreshUser().catch(toApiError).finally(resolve);
  });
}

/** Opens Confirm, or Top Up Balance when there is nothing to pay with. */
export function useStartPurchase() {
  const navigation = useNavigation();
  return useCallback(
    async (purchase: PurchaseParams, total: Rupiah) => {
      // A phone would leave it open over the PIN pad.
      Keyboard.dismiss();
      // A deposit may have landed since the balance was last heard.
      if (hasNoMoney()) await recheckBalance();
      if (!navigation.isFocused()) return;
      if (hasNoMoney()) {
        navigation.navigate('TopUp', { purchaseTotal: total });
      } else {
        navigation.navigate('Confirm', purchase);
      }
    },
    [navigation]
  );
}
