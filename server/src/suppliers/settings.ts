import type { Rupiah } from '@topup/contract';
import { h2h } from './h2h/dialect';
import type { H2hSettings } from './h2h/encode';
import { irs } from './irs/dialect';
import type { IrsSettings } from './irs/encode';
import { json } from './json/dialect';
import type { JsonSettings } from './json/encode';

export const DIALECTS = { h2h, irs, json };

export interface SupplierSettings
  extends H2hSettings, IrsSettings, JsonSettings {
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
  /** A published price list, in place of the dialect's own feed. */
  feedUrl: string | null;
  readsFeed: boolean;
}

export const SUPPLIER_DEFAULTS = {
  name: 'main',
  dialect: 'h2h',
  timeoutMs: 20_000,
  maxCalls: 64,
  lowBalance: 1_000_000,
  login: 'signature',
  balanceSignature: 'empty_fields',
  orderPath: null,
  checkPath: null,
  balancePath: '/balance',
  repeatField: null,
  zoneSeparator: '',
  refusalCodes: [],
  webhookSecret: null,
  feedUrl: null,
  readsFeed: true,
} satisfies Partial<SupplierSettings>;
