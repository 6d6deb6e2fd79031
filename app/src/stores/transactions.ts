import { PAGE_SIZE_MAX } from '@topup/contract';
import type { Transaction } from '@topup/contract';
import { fetchBatch, fetchTransactions } from '../services/api/transactions';
import { userStorage } from '../services/storage';
import { noteBalanceChanged } from './account';
import { createUserStore } from './userStore';

/** The latest that is known of each transaction, whichever screen fetched it. */
interface Transactions {
  byId: ReadonlyMap<string, Transaction>;
  pending: Transaction[];
}

const STORAGE_KEY = 'transactions';
/** About two days of a busy counter. */
const KEPT_FOR_OFFLINE = 300;

export const useTransactions = createUserStore<Transactions>({
  byId: new Map(),
  pending: [],
});

const isPending = ({ status }: Transaction) => status === 'pending';

function supersedes(incoming: Transaction, known: Transaction | undefined) {
  if (!known) return true;
  if (isPending(incoming) !== isPending(known)) return isPending(known);
  return (
    incoming.updatedAt >= known.updatedAt &&
    JSON.stringify(incoming) !== JSON.stringify(known)
  );
}

/** As the server lists them. A batch's serials share one time. */
export function newestFirst(a: Transaction, b: Transaction): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return Number(b.reference) - Number(a.reference);
}

/** Every transaction that the server sends goes through here. Pending ones are then polled. */
export function rememberTransactions(incoming: readonly Transaction[]): void {
  const known = useTransactions.getState().byId;
  const changed = incoming.filter((one) => supersedes(one, known.get(one.id)));
  if (changed.length === 0) return;

  const byId = new Map(known);
  changed.forEach((one) => byId.set(one.id, one));
  const all = [...byId.values()];
  useTransactions.setState({ byId, pending: all.filter(isPending) });

  const kept = all.sort(newestFirst).slice(0, KEPT_FOR_OFFLINE);
  if (kept.some((one) => one !== known.get(one.id))) {
    userStorage.keep(STORAGE_KEY, kept);
  }
  const hasSettled = (one: Transaction) =>
    known.get(one.id)?.status === 'pending' && !isPending(one);
  if (changed.some(hasSettled)) noteBalanceChanged();
}

/** One request for the single orders, and one for each batch however large. */
export async function refreshPendingTransactions(): Promise<void> {
  const { pending } = useTransactions.getState();
  const batchIds = new Set(pending.flatMap(({ batchId }) => batchId ?? []));
  const singleIds = pending.flatMap(({ id, batchId }) => (batchId ? [] : id));

  const requests = [...batchIds].map(
    async (id) => (await fetchBatch(id)).transactions
  );
  while (singleIds.length > 0) {
    const ids = singleIds.splice(0, PAGE_SIZE_MAX).join(',');
    requests.push(
      fetchTransactions({ ids, limit: PAGE_SIZE_MAX }).then(
        ({ items }) => items
      )
    );
  }
  await Promise.all(requests.map((items) => items.then(rememberTransactions)));
}

export async function restoreTransactions(): Promise<void> {
  const kept = (await userStorage.read<Transaction[]>(STORAGE_KEY)) ?? [];
  useTransactions.setState({
    byId: new Map(kept.map((one) => [one.id, one])),
    pending: kept.filter(isPending),
  });
}
