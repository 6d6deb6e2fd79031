import type { Rupiah } from '@topup/contract';

/** What the stand-in has to say of one request. */
export interface Telling {
  reference: number;
  product: string;
  destination: string;
  status: 'pending' | 'success' | 'failed';
  /** OtomaX's, which each dialect puts in its own way. */
  code: number;
  /** The SN of a success, or the cause of a failure. */
  detail: string | null;
  cost: Rupiah;
  /** After the cost. */
  balance: Rupiah;
  /** It has been told before, of this order or of an earlier one. */
  isRepeat?: boolean;
}

export interface CallbackRequest {
  query?: Record<string, string>;
  type?: string;
  body?: string;
  headers?: Record<string, string>;
}

export type BillLabels = Record<
  'name' | 'billed' | 'fee' | 'total' | 'months' | 'period' | 'meter',
  string
>;

export const PLAIN_BILL: BillLabels = {
  name: 'NAMA:',
  billed: 'TAG:',
  fee: 'ADMIN:',
  total: 'TTAG:',
  months: 'JMLBLN:',
  period: 'PERIODE:',
  meter: 'STAND:',
};
