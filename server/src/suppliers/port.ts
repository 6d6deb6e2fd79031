import type { Bill, FailReason, Lookup, Rupiah } from '@topup/contract';

/** What a supplier is asked for under one reference: a purchase, a bill or a name. */
export interface Subject {
  reference: number;
  productCode: string;
  destination: string;
  zoneId?: string | null;
  /** From 1, among the day's purchases of this product for this destination. */
  repeatNumber?: number | null;
}

export type SupplierRequest =
  | { kind: 'send' | 'check'; subject: Subject }
  /** A probe takes the route that orders take, and names nothing to buy. */
  | { kind: 'balance' | 'probe' };

/** Why a supplier takes no orders, whatever is ordered. */
export type Fault =
  | 'no_connection'
  | 'no_answer'
  | 'error_page'
  | 'login_refused'
  | 'deposit_empty';

export type Verdict = 'success' | 'failed' | 'pending' | 'unknown';

/** What a verdict rests on. */
export type Evidence =
  /** The order's own stated status. */
  | 'status'
  /** A duplicate notice: the status of this order or of an earlier one. */
  | 'duplicate'
  /** The request was turned away. An order may exist all the same. */
  | 'refusal'
  | 'not_found'
  | 'partly_delivered'
  | 'throttled'
  /** The request cannot have arrived. */
  | 'never_sent'
  | 'none';

/** A bill as it was written. A figure that was not given is null. */
export interface QuotedBill extends Omit<
  Bill,
  'amount' | 'adminFee' | 'total'
> {
  adminFee: Rupiah | null;
  total: Rupiah | null;
  /** The only amount given, which may or may not hold the fee. */
  loneFigure: Rupiah | null;
}

/** A supplier's message in our words. The judge decides what it may do. */
export interface Report {
  verdict: Verdict;
  evidence: Evidence;
  /** The supplier's own words, or a note. Only staff ever see it. */
  text: string;
  fault?: Fault;
  /** The supplier wants fewer calls at once. */
  isOverloaded?: boolean;
  sn?: string;
  reason?: FailReason | 'no_bill';
  supplierRef?: string;
  /** Another reference that a duplicate notice names. */
  earlierReference?: number;
  cost?: Rupiah;
  balance?: Rupiah;
  bill?: QuotedBill;
  owner?: Lookup;
}

/** What a report is read for. A bill's payment is read as a bill too. */
export type Reading = Subject & { expects?: 'bill' | 'owner' };

export interface HttpCall {
  /** With its query, below the supplier's address. */
  path: string;
}

export interface Callback {
  query: string;
  body: string;
}

/** Turns requests into bytes, and bytes into reports. It decides nothing. */
export interface Dialect {
  takesRepeatNumber: boolean;
  hasBalance: boolean;
  encode(request: SupplierRequest): HttpCall;
  /** Without a reading, the reply is about the seller's account. */
  readReply(body: string, reading?: Reading): Report;
  /** Nothing when the callback names no reference. */
  openCallback(
    callback: Callback
  ): { reference: number; read(reading: Reading): Report } | undefined;
}
