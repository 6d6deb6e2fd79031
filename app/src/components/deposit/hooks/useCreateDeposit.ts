import type { Deposit, DepositRequest } from '@topup/contract';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { createDeposit } from '../../../services/api/deposits';
import { newIdempotencyKey } from '../../../services/idempotencyKey';
import { rememberDeposit } from '../../../stores/deposits';
import { overviewResource } from '../../../stores/overview';
import { loadResource } from '../../../stores/resources';

/** An amount and method keep their key until answered, so a retry finds the deposit of a lost reply. */
export function useCreateDeposit(onCreated: (deposit: Deposit) => void) {
  const [keys] = useState(() => new Map<string, string>());

  return useAction(async (request: DepositRequest) => {
    const attempt = `${request.method} ${request.amount}`;
    const key = keys.get(attempt) ?? newIdempotencyKey();
    keys.set(attempt, key);
    const deposit = await createDeposit(request, key);
    keys.delete(attempt);
    rememberDeposit(deposit);
    // Home's saved copy then holds it, should Android close the app while the bank's is open.
    void loadResource(overviewResource);
    onCreated(deposit);
  });
}
