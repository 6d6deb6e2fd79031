import type {
  ListedSale,
  Page,
  Transaction,
  TransactionList,
  TransactionQuery,
} from '@topup/contract';
import { callApi } from './client';

export const fetchTransaction = (id: string) =>
  callApi<Transaction>({ path: `/transactions/${id}` });

export const fetchTransactions = (query: TransactionQuery) =>
  callApi<Page<ListedSale>>({ path: '/transactions', query });

export const fetchBatch = (id: string) =>
  callApi<TransactionList>({ path: `/batches/${id}` });
