import type { User } from './accounts';
import type { Deposit } from './deposits';
import type { BatchFigures, Transaction } from './orders';

export interface RecentSale extends BatchFigures {
  /** Of a batch, its first serial. */
  transaction: Transaction;
}

/** GET /overview: all that Home shows, in one round trip. */
export interface Overview {
  /** Read last, so the balance is never older than the rows beside it. */
  user: User;
  /** The last three sales. A batch counts as one. */
  recent: RecentSale[];
  /** The latest that staff corrected in the last 30 days, at most 20. */
  corrected: Transaction[];
  /** Likewise, those whose reported problem staff answered. */
  answered: Transaction[];
  pendingCount: number;
  waitingDeposits: Deposit[];
}
