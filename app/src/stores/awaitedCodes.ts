import type { Transaction } from '@topup/contract';
import { serverNowMs } from '../services/serverClock';
import { userStorage } from '../services/storage';
import { mayGetCode } from '../utils/saleChanges';
import { createUserStore } from './userStore';

const STORAGE_KEY = 'awaitedCodes';

/** Successes that may yet get a code. A stored sale can't tell, since no voucher's code is stored. */
export const useAwaitedCodes = createUserStore({
  ids: [] as Transaction['id'][],
});

/** Takes the latest copy of each sale that the server has just sent. */
export function noteAwaitedCodes(heard: Transaction[]): void {
  const known = useAwaitedCodes.getState().ids;
  const awaited = new Set(known);
  for (const sale of heard) {
    if (mayGetCode(sale, serverNowMs())) awaited.add(sale.id);
    else awaited.delete(sale.id);
  }
  const ids = [...awaited];
  if (ids.join() === known.join()) return;
  useAwaitedCodes.setState({ ids });
  userStorage.keep(STORAGE_KEY, ids);
}

export async function restoreAwaitedCodes(): Promise<void> {
  const ids = await userStorage.read<Transaction['id'][]>(STORAGE_KEY);
  useAwaitedCodes.setState({ ids: ids ?? [] });
}
