import type { User } from './accounts';
import type { Deposit } from './deposits';
import type { Transaction, TransactionStatus } from './orders';

export interface RecentSale {
  /** Of a batch, its first serial. */
  transaction: Transaction;
  /** How many serials are in each state; null for a single order. */
  batch: Record<TransactionStatus, number> | null;
}

/** GET /overview: all that Home shows, in one round trip. */
export interface Overview {
  /** Read last, so the balance is never older than the rows beside it. */
  user: User;
  /** The last three sales. A batch counts as one. */
  recent: RecentSale[];
  /** The latest that staff corrected in the last 30 days, at most 20. */
  corrected: Transaction[];
  pendingCount: number;
  waitingDeposits: Deposit[];
}
