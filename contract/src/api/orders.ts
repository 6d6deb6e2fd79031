import type { Bill } from './bills';
import type { CallPackage } from './catalogue';
import type { Instant, PageQuery, Rupiah } from './common';

/** POST /orders, with an Idempotency-Key. Answers a Transaction. */
export interface OrderRequest {
  productCode: string;
  destination: string;
  pin: string;
  zoneId?: string;
  /** For a product with an open amount, and no other. */
  amount?: Rupiah;
  inquiryId?: string;
  expectedPrice?: Rupiah;
  /** The transactionId of a duplicate_order refusal. */
  repeatOf?: string;
}

/** POST /orders/batch/check. Answers {problems}. */
export interface BatchCheckRequest {
  productCode: string;
  destinations: string[];
}

/** POST /orders/batch, with an Idempotency-Key. Answers a TransactionList. */
export interface BatchRequest extends BatchCheckRequest {
  pin: string;
  /** Of each serial. */
  expectedPrice?: Rupiah;
  /** The batch in which these serials were refunded. They join it, at its selling price. */
  retryOf?: string;
}

export const SERIAL_FAULTS = [
  'malformed',
  'repeated',
  'activated',
  'pending',
] as const;

export interface SerialProblem {
  destination: string;
  fault: (typeof SERIAL_FAULTS)[number];
}

/**
 * In the order they were placed. Also the answer of POST /orders/resolve (empty:
 * the key is now dead), GET /batches/{id} and PATCH /batches/{id} {sellPrice}.
 */
export interface TransactionList {
  transactions: Transaction[];
}

/** A failure is refunded in the same commit, so "failed" is only ever a filter. */
export const TRANSACTION_STATUSES = ['pending', 'success', 'refunded'] as const;
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

export const FAIL_REASONS = [
  'wrong_destination',
  'out_of_stock',
  'product_closed',
  'out_of_area',
  'bill_already_paid',
  'repeat_refused',
  'unavailable',
  'rejected',
] as const;
export type FailReason = (typeof FAIL_REASONS)[number];

export interface Meter {
  name: string | null;
  tariff: string | null;
  power: string | null;
  kwh: number | null;
}

/** POST /transactions/{id}/problems takes {text}, and answers the Transaction. */
export interface ProblemReport {
  text: string;
  reportedAt: Instant;
  answer: string | null;
  answeredAt: Instant | null;
}

export interface Transaction {
  id: string;
  userId: string;
  /** Short and numeric: what a receipt prints and support asks for. */
  reference: string;
  productCode: string;
  productName: string;
  productDescription: string;
  categoryCode: string;
  operator: string | null;
  callPackage: CallPackage | null;
  destination: string;
  zoneId: string | null;
  /** Of a product with an open amount. Its name ends in it. */
  amount: Rupiah | null;
  price: Rupiah;
  /** Starts at the shop's saved price or rule, or else the price. */
  sellPrice: Rupiah;
  status: TransactionStatus;
  /** A success can arrive without one; a later report fills it in. A bill's is only a reference. */
  sn: string | null;
  /** The SN is a code that anyone could redeem, so it stays out of plain storage. */
  snIsRedeemable: boolean;
  /** Electricity only: exactly 20 digits. */
  token: string | null;
  meter: Meter | null;
  supplierRef: string | null;
  failReason: FailReason | null;
  inquiryId: string | null;
  bill: Bill | null;
  batchId: string | null;
  /** It succeeded, and its token or voucher code has yet to come. */
  awaitsCode: boolean;
  /** Set while staff have it: after 30 minutes pending, or successful without its token or voucher code. */
  flaggedAt: Instant | null;
  /** When staff last changed its result or SN. */
  correctedAt: Instant | null;
  /** The shop's note that its customer has yet to pay. A copy that a phone has kept may lack it. */
  isUnpaid?: boolean;
  /** Oldest first. Absent when none was reported. */
  problems?: ProblemReport[];
  createdAt: Instant;
  updatedAt: Instant;
}

/** Stands beside one serial for its whole batch. A refunded serial that was retried counts once. */
export interface BatchFigures {
  /** How many serials are in each state; null for a single order. */
  batch: Record<TransactionStatus, number> | null;
  /** The selling prices of those that are not refunded. */
  batchSales?: Rupiah;
}

/** A row of GET /transactions. It has the figures only with `batches=grouped`. */
export type ListedSale = Transaction & Partial<BatchFigures>;

/** `to` is exclusive. */
export interface DateRange {
  from?: Instant;
  to?: Instant;
}

/** GET /transactions */
export interface TransactionQuery extends PageQuery, DateRange {
  status?: TransactionStatus | 'failed';
  category?: string;
  /** A reference, or part of a destination, SN or customer's name, in any spelling. */
  q?: string;
  /** Lists a batch once, except in a search. */
  batches?: 'grouped';
  /** Comma-separated, at most PAGE_SIZE_MAX: one request polls many orders. */
  ids?: string;
}

/** GET /reports/sales?from=&to=, over successful transactions. */
export interface SalesReport {
  count: number;
  cost: Rupiah;
  sales: Rupiah;
  profit: Rupiah;
}

/** GET /recent-destinations?category=&product= gives {items}. Refunded sales are left out. */
export interface RecentDestination {
  destination: string;
  zoneId: string | null;
  /** What was last bought for it. */
  productCode: string;
  operator: string | null;
  customerName: string | null;
}
