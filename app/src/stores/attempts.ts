import type { BatchRequest, OrderRequest, Transaction } from '@topup/contract';
import type { ApiError, FailureCode } from '../services/api/ApiError';
import { fetchHealth } from '../services/api/health';
import { resolveOrder, sendOrder } from '../services/api/orders';
import { toApiError } from '../services/api/toApiError';
import { newIdempotencyKey } from '../services/idempotencyKey';
import { userStorage } from '../services/storage';
import { noteBalanceChanged } from './account';
import { rememberBatch } from './batches';
import { rememberNewSale } from './overview';
import { rememberTransactions } from './transactions';
import { createUserStore, sameSessionCheck } from './userStore';

/** All that is saved of an order before it is sent. Never the PIN. */
interface SavedAttempt {
  key: string;
  /** Tells the user which order is meant. */
  summary: string;
}

type Outcome =
  | { state: 'sending' | 'checking' | 'notCharged' }
  | { state: 'placed'; transactionId: string; batchId: string | null }
  | { state: 'refused'; error: ApiError };

/** One try at an order, kept until the user has seen how it ended. */
export type Attempt = SavedAttempt & Outcome;

const STORAGE_KEY = 'attempts';

/**
 * After these only resolving the key tells the truth. A 503 is among them
 * because Android may have sent the same request twice.
 */
const INCONCLUSIVE: FailureCode[] = [
  'unreachable',
  'unexpected',
  'outcome_unknown',
  'service_busy',
  'key_abandoned',
];

export const useAttempts = createUserStore({ attempts: [] as Attempt[] });

const allAttempts = () => useAttempts.getState().attempts;

const toSave = (): SavedAttempt[] =>
  allAttempts().map(({ key, summary }) => ({ key, summary }));

function conclude(key: string, outcome: Outcome): void {
  useAttempts.setState({
    attempts: allAttempts().map((attempt) =>
      attempt.key === key ? { ...attempt, ...outcome } : attempt
    ),
  });
}

function concludeWith(key: string, transactions: Transaction[]): void {
  const [first] = transactions;
  if (!first) return conclude(key, { state: 'notCharged' });
  rememberTransactions(transactions);
  rememberBatch(transactions);
  rememberNewSale(transactions);
  noteBalanceChanged();
  conclude(key, {
    state: 'placed',
    transactionId: first.id,
    batchId: first.batchId,
  });
}

async function send(key: string, order: OrderRequest | BatchRequest) {
  const isSameSession = sameSessionCheck();
  try {
    await Promise.all([
      fetchHealth(),
      userStorage.write(STORAGE_KEY, toSave()),
    ]);
  } catch (caught) {
    toApiError(caught);
    return conclude(key, { state: 'notCharged' });
  }
  if (!isSameSession()) return;
  try {
    concludeWith(key, await sendOrder(order, key));
  } catch (caught) {
    const error = toApiError(caught);
    conclude(
      key,
      INCONCLUSIVE.includes(error.code)
        ? { state: 'checking' }
        : { state: 'refused', error }
    );
  }
}

/** Sends the order once, and never again by itself. Gives the attempt's key. */
export function startAttempt(
  order: OrderRequest | BatchRequest,
  summary: string
): string {
  const key = newIdempotencyKey();
  useAttempts.setState({
    attempts: [...allAttempts(), { key, summary, state: 'sending' }],
  });
  void send(key, order);
  return key;
}

export async function resolveUnknownAttempts(): Promise<void> {
  await Promise.all(
    allAttempts()
      .filter(({ state }) => state === 'checking')
      .map(async ({ key }) => concludeWith(key, await resolveOrder(key)))
  );
}

export function dismissAttempt(key: string): void {
  useAttempts.setState({
    attempts: allAttempts().filter((attempt) => attempt.key !== key),
  });
  userStorage.keep(STORAGE_KEY, toSave());
}

/** Whatever was not seen to end before the app closed is asked about again. */
export async function restoreAttempts(): Promise<void> {
  const saved = (await userStorage.read<SavedAttempt[]>(STORAGE_KEY)) ?? [];
  useAttempts.setState({
    attempts: saved.map((attempt) => ({ ...attempt, state: 'checking' })),
  });
}
