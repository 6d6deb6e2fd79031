import type { Transaction } from '@topup/contract';
import { useResource } from '../../../hooks/useResource';
import { useSave } from '../../../hooks/useSave';
import {
  markUnpaid,
  nameCustomer,
  reportProblem,
} from '../../../services/api/counter';
import {
  peekResource,
  replaceInResource,
  setResource,
} from '../../../stores/resources';
import { namesResource, unpaidResource } from '../../../stores/shop';
import {
  rememberTransactions,
  transactionResource,
} from '../../../stores/transactions';

export const useUnpaid = () => useResource(unpaidResource);

export function useNameCustomer({ id, destination }: Transaction) {
  return useSave(namesResource, async (name: string) => {
    const saved = await nameCustomer(id, name);
    replaceInResource(
      namesResource,
      (one) => one.destination === destination,
      name ? saved : null
    );
  });
}

export function useMarkUnpaid({ id }: Transaction) {
  return useSave(transactionResource(id), async (isUnpaid: boolean) =>
    rememberTransactions(
      (await markUnpaid({ ids: [id], isUnpaid })).transactions
    )
  );
}

export function useMarkPaid() {
  return useSave(unpaidResource, async (ids: string[]) => {
    rememberTransactions(
      (await markUnpaid({ ids, isUnpaid: false })).transactions
    );
    const listed = peekResource(unpaidResource).data ?? [];
    setResource(
      unpaidResource,
      listed.filter(({ id }) => !ids.includes(id))
    );
  });
}

export function useReportProblem({ id }: Transaction) {
  return useSave(transactionResource(id), async (text: string) =>
    rememberTransactions([await reportProblem(id, text)])
  );
}
