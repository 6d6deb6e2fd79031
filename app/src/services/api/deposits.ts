import type {
  Deposit,
  DepositRequest,
  LedgerEntry,
  Page,
} from '@topup/contract';
import { callApi } from './client';

export const createDeposit = (body: DepositRequest, idempotencyKey: string) =>
  callApi<Deposit>({ method: 'POST', path: '/deposits', body, idempotencyKey });

export const fetchDeposit = (id: string) =>
  callApi<Deposit>({ path: `/deposits/${id}` });

export const fetchDeposits = (cursor?: string) =>
  callApi<Page<Deposit>>({ path: '/deposits', query: { cursor } });

export const cancelDeposit = (id: string) =>
  callApi<Deposit>({ method: 'POST', path: `/deposits/${id}/cancel` });

export const fetchLedger = (cursor?: string) =>
  callApi<Page<LedgerEntry>>({ path: '/ledger', query: { cursor } });
