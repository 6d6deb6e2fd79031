import type { Deposit } from '@topup/contract';
import { latestDeposit } from '../../../stores/deposits';
import { useResources } from '../../../stores/resources';

/** A listed deposit, or what its detail has learnt since. Asks the server nothing. */
export function useKnownDeposit(listed: Deposit): Deposit {
  return useResources(() => latestDeposit(listed));
}
