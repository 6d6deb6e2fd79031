import type { Transaction } from '@topup/contract';
import { userStorage } from '../services/storage';
import { createUserStore } from './userStore';

/** What the user has yet to see of a sale: that it exists, or what became of it. */
export type Unseen = 'placed' | 'changed';

export type UnseenSales = Record<Transaction['id'], Unseen>;

const STORAGE_KEY = 'unseenSales';

export const useUnseenSales = createUserStore<UnseenSales>({});

function replaceAll(unseen: UnseenSales): void {
  useUnseenSales.setState(unseen, true);
  userStorage.keep(STORAGE_KEY, unseen);
}

export const isUnseen = ({ id }: Transaction) =>
  id in useUnseenSales.getState();

/** A sale that is already unseen keeps its first reason. */
export function markUnseen(sales: readonly Transaction[], what: Unseen): void {
  if (sales.every(isUnseen)) return;
  replaceAll({
    ...Object.fromEntries(sales.map(({ id }) => [id, what])),
    ...useUnseenSales.getState(),
  });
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
