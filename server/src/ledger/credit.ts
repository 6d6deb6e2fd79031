import type { Trx } from '../db/database';
import { collectDebts } from './debts';
import { postToLedger } from './post';
import type { Posting } from './post';

/** Every credit comes this way, so that what a user owes is taken from it. */
export async function credit(
  trx: Trx,
  posting: Posting,
  at: Date
): Promise<void> {
  await postToLedger(trx, [posting], at);
  await collectDebts(trx, posting.userId, at);
}
