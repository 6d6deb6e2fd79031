import type { Instant, Rupiah } from './common';

export const BANK_NAMES = {
  bank_bca: 'BCA',
  bank_mandiri: 'Mandiri',
  bank_bni: 'BNI',
  bank_bri: 'BRI',
  // BRI Syariah is now part of BSI.
  bank_bris: 'BSI',
} as const;
export type BankMethod = keyof typeof BANK_NAMES;
export const BANK_METHODS = Object.keys(BANK_NAMES) as BankMethod[];

export const DEPOSIT_METHODS = [...BANK_METHODS, 'qris', 'store_cash'] as const;
export type DepositMethod = (typeof DEPOSIT_METHODS)[number];

export function isBankMethod(method: DepositMethod): method is BankMethod {
  return method in BANK_NAMES;
}

export const DEPOSIT_STATUSES = [
  'waiting',
  'paid',
  'expired',
  'cancelled',
] as const;
export type DepositStatus = (typeof DEPOSIT_STATUSES)[number];

/** POST /deposits, with an Idempotency-Key. */
export interface DepositRequest {
  amount: Rupiah;
  method: DepositMethod;
}

/** Why a payment waits for staff. docs/payments.md explains each. */
export const HOLD_REASONS = [
  'wrong_amount',
  'late',
  'maybe_late',
  'cancelled',
  'already_paid',
  'maybe_credited',
  'maybe_reported',
  'unconfirmed',
  'ambiguous',
  'account_closed',
  'id_reused',
  'reopened',
] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

export interface HeldPayment {
  amount: Rupiah;
  reason: HoldReason;
}

export interface Deposit {
  id: string;
  userId: string;
  method: DepositMethod;
  /** What a QRIS or store payment carries, and what support asks for. */
  reference: string;
  requestedAmount: Rupiah;
  uniqueCode: number;
  payAmount: Rupiah;
  /** Differs from payAmount when staff credited another amount. */
  creditedAmount: Rupiah | null;
  /** These five are null unless the deposit is waiting and its method uses them. */
  accountNumber: string | null;
  accountHolder: string | null;
  payCode: string | null;
  qrString: string | null;
  /** The QRIS merchant, or the store chain. */
  payeeName: string | null;
  status: DepositStatus;
  /** It is waiting, and a working source will credit its payment with no staff. */
  isAutomatic: boolean;
  /** More than one when staff credited a second payment. */
  creditedPayments: { amount: Rupiah }[];
  heldPayments: HeldPayment[];
  createdAt: Instant;
  expiresAt: Instant;
  paidAt: Instant | null;
}

export const LEDGER_TYPES = [
  'deposit',
  'purchase',
  'refund',
  'adjustment',
  'payout',
] as const;
export type LedgerType = (typeof LEDGER_TYPES)[number];

/** GET /ledger */
export interface LedgerEntry {
  id: string;
  userId: string;
  type: LedgerType;
  /** Signed. */
  amount: Rupiah;
  refId: string;
  /** What refId opens. Null for an adjustment, or a payment credited without a deposit. */
  refKind: 'transaction' | 'deposit' | null;
  productName: string | null;
  destination: string | null;
  zoneId: string | null;
  depositMethod: DepositMethod | null;
  /** What staff told the user about an adjustment. Early ones have none. */
  explanation: string | null;
  balanceAfter: Rupiah;
  createdAt: Instant;
}
