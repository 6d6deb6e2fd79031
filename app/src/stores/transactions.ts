import { BATCH_MAX } from '@topup/contract';
import type { Transaction } from '@topup/contract';
import { fetchTransaction } from '../services/api/transactions';
import { serverNowMs } from '../services/serverClock';
import { userStorage } from '../services/storage';
import {
  isNewlyCorrected,
  isOpen,
  newsOf,
  supersedes,
} from '../utils/saleChanges';
import { noteBalanceChanged } from './account';
import type { Resource } from './resources';
import { isUnseen, markUnseen, restoreUnseenSales } from './unseenSales';
import { createUserStore } from './userStore';

/** The latest that is known of each transaction, whichever screen fetched it. */
interface Transactions {
  byId: ReadonlyMap<string, Transaction>;
  /** Pending, or waiting for a token or voucher code. */
  open: Transaction[];
  /** Rises whenever the status of a sale changes. */
  statusVersion: number;
}

const STORAGE_KEY = 'transactions';
/** About two days of a busy counter. */
const SINGLE_SALES_KEPT = 300;
const BATCH_SERIALS_KEPT = 2 * BATCH_MAX;

export const useTransactions = createUserStore<Transactions>({
  byId: new Map(),
  open: [],
  statusVersion: 0,
});

/** As the server lists them. A batch's serials share one time. */
export function newestFirst(a: Transaction, b: Transaction): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return Number(b.reference) - Number(a.reference);
}

/**
 * Batches have room of their own. A sale on the watchlist is the last to go, and
 * so is a corrected one, which would be news again if it were forgotten.
 */
function keptForOffline(all: Transaction[]): Transaction[] {
  const nowMs = serverNowMs();
  const watched = (sale: Transaction) =>
    Number(isOpen(sale) || isUnseen(sale) || isNewlyCorrected(sale, nowMs));
  all.sort((a, b) => watched(b) - watched(a) || newestFirst(a, b));
  return [
    ...all.filter(({ batchId }) => !batchId).slice(0, SINGLE_SALES_KEPT),
    ...all.filter(({ batchId }) => batchId).slice(0, BATCH_SERIALS_KEPT),
  ];
}

/** Every transaction that the server sends goes through here. Open ones are then polled. */
export function rememberTransactions(incoming: readonly Transaction[]): void {
  const { byId: known, statusVersion } = useTransactions.getState();
  const heard = incoming.map((sale) => {
    const before = known.get(sale.id);
    const after = !before || supersedes(sale, before) ? sale : before;
    return { before, after, news: newsOf(before, after, serverNowMs()) };
  });
  // Stored before the sales are, so that a kill between the two loses no news.
  markUnseen(
    heard.flatMap(({ after, news }) => (news ? [[after.id, news]] : []))
  );

  const changes = heard.filter(({ before, after }) => after !== before);
  if (changes.length === 0) return;
  const byId = new Map(known);
  changes.forEach(({ after }) => byId.set(after.id, after));
  const all = [...byId.values()];
  const hasNewStatus = changes.some(({ before, after, news }) =>
    before ? before.status !== after.status : news === 'corrected'
  );
  useTransactions.setState({
    byId,
    open: all.filter(isOpen),
    statusVersion: statusVersion + Number(hasNewStatus),
  });

  const kept = keptForOffline(all);
  if (kept.some((one) => one !== known.get(one.id))) {
    userStorage.keep(STORAGE_KEY, kept);
  }
  if (hasNewStatus) noteBalanceChanged();
}

export function transactionResource(id: string): Resource<void> {
  return {
    key: `transaction:${id}`,
    load: async () => rememberTransactions([await fetchTransaction(id)]),
  };
}

export async function restoreTransactions(): Promise<void> {
  const [kept = []] = await Promise.all([
    userStorage.read<Transaction[]>(STORAGE_KEY),
    restoreUnseenSales(),
  ]);
  useTransactions.setState({
    byId: new Map(kept.map((one) => [one.id, one])),
    open: kept.filter(isOpen),
  });
}
