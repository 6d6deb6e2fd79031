import type { Deposit, DepositRequest } from '@topup/contract';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { createDeposit } from '../../../services/api/deposits';
import { newIdempotencyKey } from '../../../services/idempotencyKey';
import { rememberNewDeposit } from '../../../stores/deposits';

/** An amount and method keep their key until answered, so a retry finds the deposit of a lost reply. */
export function useCreateDeposit(onCreated: (deposit: Deposit) => void) {
  const [keys] = useState(() => new Map<string, string>());

  return useAction(async (request: DepositRequest) => {
    const attempt = `${request.method} ${request.amount}`;
    const key = keys.get(attempt) ?? newIdempotencyKey();
    keys.set(attempt, key);
    const deposit = await createDeposit(request, key);
    keys.delete(attempt);
    rememberNewDeposit(deposit);
    onCreated(deposit);
  });
}
