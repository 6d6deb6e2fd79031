import type { Deposit } from '@topup/contract';
import { fetchDeposit, fetchDeposits } from '../services/api/deposits';
import { noteBalanceChanged } from './account';
import { overviewResource } from './overview';
import { pagedResource } from './pages';
import { amendResource, peekResource, setResource } from './resources';
import type { Resource } from './resources';

export const DEPOSIT_LIST = {
  key: 'deposits',
  loadPage: fetchDeposits,
  persist: true,
};

export function depositResource(id: string): Resource<Deposit> {
  return {
    key: `deposit:${id}`,
    async load(known) {
      const deposit = await fetchDeposit(id);
      if (deposit.status === 'paid') noteBalanceChanged();
      // A poll that brings nothing new then re-renders nothing.
      return known && JSON.stringify(known) === JSON.stringify(deposit)
        ? known
        : deposit;
    },
  };
}

/** Staff can credit an expired or cancelled deposit, so "paid" comes last. */
const PROGRESS = { waiting: 0, expired: 1, cancelled: 1, paid: 2 };

export function latestDeposit(listed: Deposit): Deposit {
  const known = peekResource(depositResource(listed.id)).data;
  return known && PROGRESS[known.status] > PROGRESS[listed.status]
    ? known
    : listed;
}

/** Lets the detail open at once. A list's older copy never reopens a closed deposit. */
export function rememberDeposit(deposit: Deposit): void {
  const resource = depositResource(deposit.id);
  const known = peekResource(resource).data;
  if (known && PROGRESS[known.status] >= PROGRESS[deposit.status]) return;
  if (deposit.status === 'paid') noteBalanceChanged();
  setResource(resource, deposit);
}

/** Home's saved copy then holds it, should Android close the app while the bank's is open. */
export function rememberNewDeposit(deposit: Deposit): void {
  const withIt = (listed: Deposit[]) => [
    deposit,
    ...listed.filter(({ id }) => id !== deposit.id),
  ];
  rememberDeposit(deposit);
  void amendResource(overviewResource, (known) => ({
    ...known,
    waitingDeposits: withIt(known.waitingDeposits),
  }));
  void amendResource(pagedResource(DEPOSIT_LIST), (known) => ({
    ...known,
    items: withIt(known.items),
  }));
}
