import type { BatchRequest, OrderRequest, Transaction } from '@topup/contract';
import type { ApiError, FailureCode } from '../services/api/ApiError';
import { fetchHealth } from '../services/api/health';
import { resolveOrder, sendOrder } from '../services/api/orders';
import { toApiError } from '../services/api/toApiError';
import { newIdempotencyKey } from '../services/idempotencyKey';
import { userStorage } from '../services/storage';
import { mayBeSameOrder } from '../utils/orderNames';
import type { OrderNames } from '../utils/orderNames';
import { noteBalanceChanged } from './account';
import { rememberBatch } from './batches';
import { rememberNewSale } from './overview';
import { rememberTransactions } from './transactions';
import { markUnseen } from './unseenSales';
import { createUserStore, sameSessionCheck } from './userStore';

/** All that is saved of an order before it is sent. Never the PIN. */
interface SavedAttempt extends OrderNames {
  key: string;
}

interface Unplaced {
  state: 'sending' | 'checking' | 'notCharged' | 'refused';
  refusal?: ApiError;
}

export type Progress = Unplaced | { state: 'placed'; sale: Transaction };

/** One try at an order, kept until it is a sale or the user has seen that it is none. */
export interface Attempt extends SavedAttempt, Unplaced {
  onProgress?: (progress: Progress) => void;
}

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

export const isInDoubt = ({ state }: Attempt) =>
  state === 'sending' || state === 'checking';

const toSave = (): SavedAttempt[] =>
  allAttempts().map(({ key, summary, subject }) => ({ key, summary, subject }));

/** Two checks of one key can overlap, and only the first answer is news. */
const findInDoubt = (key: string) =>
  allAttempts().find((attempt) => attempt.key === key && isInDoubt(attempt));

function conclude(key: string, outcome: Unplaced): void {
  const attempt = findInDoubt(key);
  if (!attempt) return;
  useAttempts.setState({
    attempts: allAttempts().map((one) =>
      one === attempt ? { ...one, ...outcome } : one
    ),
  });
  attempt.onProgress?.(outcome);
}

function concludeWith(key: string, transactions: Transaction[]): void {
  const [sale] = transactions;
  if (!sale) return conclude(key, { state: 'notCharged' });
  const attempt = findInDoubt(key);
  if (!attempt) return;
  // The key is dropped last, so that a kill part of the way loses nothing.
  markUnseen(transactions.map(({ id }) => [id, 'placed']));
  rememberTransactions(transactions);
  rememberNewSale(rememberBatch(transactions));
  noteBalanceChanged();
  dismissAttempt(key);
  attempt.onProgress?.({ state: 'placed', sale });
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
        : { state: 'refused', refusal: error }
    );
  }
}

/** Sends the order once, and never again by itself. Gives the attempt's key. */
export function startAttempt(
  order: OrderRequest | BatchRequest,
  names: OrderNames,
  onProgress: Attempt['onProgress']
): string {
  const key = newIdempotencyKey();
  // An earlier try's "not charged" would be read as being about this one.
  const others = allAttempts().filter(
    (one) => isInDoubt(one) || !mayBeSameOrder(one, names)
  );
  useAttempts.setState({
    attempts: [...others, { key, ...names, state: 'sending', onProgress }],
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
