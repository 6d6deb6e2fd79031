import type { Rupiah } from '@topup/contract';
import { h2h } from './h2h/dialect';
import type { H2hSettings } from './h2h/encode';

export const DIALECTS = { h2h };

export interface SupplierSettings extends H2hSettings {
  name: string;
  dialect: keyof typeof DIALECTS;
  url: string;
  timeoutMs: number;
  /** Calls at once from one process. */
  maxCalls: number;
  callbackSecret: string;
  /** Addresses or CIDR ranges that may call back. */
  callbackAddresses: string[];
  lowBalance: Rupiah;
}

export const SUPPLIER_DEFAULTS = {
  name: 'main',
  dialect: 'h2h',
  timeoutMs: 20_000,
  maxCalls: 64,
  lowBalance: 1_000_000,
  login: 'signature',
  balanceSignature: 'empty_fields',
  orderPath: '/trx',
  checkPath: null,
  balancePath: '/balance',
  repeatField: null,
  zoneSeparator: '',
} satisfies Partial<SupplierSettings>;
