import type { Deposit } from '@topup/contract';
import { useAction } from '../../../hooks/useAction';
import { cancelDeposit } from '../../../services/api/deposits';
import { depositResource, rememberDeposit } from '../../../stores/deposits';
import { loadResource } from '../../../stores/resources';

export function useCancelDeposit({ id }: Deposit) {
  return useAction(async () => {
    try {
      rememberDeposit(await cancelDeposit(id));
    } catch (caught) {
      // A payment may have won the race, or only the reply may have been lost.
      void loadResource(depositResource(id));
      throw caught;
    }
  });
}
