import type { Transaction } from '@topup/contract';
import { userStorage } from '../services/storage';
import { NEWS } from '../utils/saleChanges';
import type { News } from '../utils/saleChanges';
import { createUserStore } from './userStore';

export type UnseenSales = Record<Transaction['id'], News>;

const STORAGE_KEY = 'unseenSales';

export const useUnseenSales = createUserStore<UnseenSales>({});

function replaceAll(unseen: UnseenSales): void {
  useUnseenSales.setState(unseen, true);
  userStorage.keep(STORAGE_KEY, unseen);
}

export const isUnseen = ({ id }: Transaction) =>
  id in useUnseenSales.getState();

/** A sale that is already unseen keeps the weightier news. */
export function markUnseen(news: [Transaction['id'], News][]): void {
  const unseen = useUnseenSales.getState();
  const weightier = news.filter(([id, what]) => {
    const earlier = unseen[id];
    return !earlier || NEWS.indexOf(what) > NEWS.indexOf(earlier);
  });
  if (weightier.length === 0) return;
  replaceAll({ ...unseen, ...Object.fromEntries(weightier) });
}

export function markSeen(sales: readonly Transaction[]): void {
  if (!sales.some(isUnseen)) return;
  const rest = { ...useUnseenSales.getState() };
  sales.forEach(({ id }) => delete rest[id]);
  replaceAll(rest);
}

export async function restoreUnseenSales(): Promise<void> {
  const unseen = await userStorage.read<UnseenSales>(STORAGE_KEY);
  useUnseenSales.setState(unseen ?? {}, true);
}
