import type { AccountChanges } from '@topup/contract';
import { useAction } from '../../../hooks/useAction';
import { saveShopDetails } from '../../../services/api/shop';
import { rememberUser } from '../../../stores/account';

export function useSaveShop() {
  return useAction(async (changes: AccountChanges) =>
    rememberUser(await saveShopDetails(changes))
  );
}
