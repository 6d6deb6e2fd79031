import type { Bill, FailReason, Lookup, Rupiah } from '@topup/contract';

/** What a supplier is asked for under one reference: a purchase, a bill or a name. */
export interface Subject {
  reference: number;
  /** The supplier's code. */
  productCode: string;
  destination: string;
  zoneId?: string | null;
  /** From 1, among the day's purchases of this product for this destination. */
  repeatNumber?: number | null;
  /** Of a product with an open amount. */
  amount?: Rupiah | null;
  /** What the user paid, for a supplier that can refuse to charge more. */
  maxCost?: Rupiah;
  /** A bill's payment is read as a bill too. */
  expects?: 'bill' | 'owner';
  /** It buys nothing. */
  isQuestion?: boolean;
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
  /** The supplier wants no calls for this long. */
  restMs?: number;
  sn?: string;
  reason?: FailReason | 'no_bill' | 'timeout';
  supplierRef?: string;
  /** Another reference that a duplicate notice names. */
  earlierReference?: number;
  cost?: Rupiah;
  /** What paying an inquiry's bill will cost. */
  comingCost?: Rupiah;
  balance?: Rupiah;
  bill?: QuotedBill;
  owner?: Lookup;
}

export interface HttpCall {
  /** With its query, below the supplier's address. */
  path: string;
  /** Makes it a POST. */
  json?: object;
  /** This supplier states results under HTTP 400 too. */
  tellsInErrors?: boolean;
}

export interface Callback {
  query: string;
  body: string;
  headers: Partial<Record<string, string | string[]>>;
}

/** How a supplier may be asked what became of a request. */
export interface CheckTerms {
  /** A check is the order again, which buys if the order never arrived. */
  isResend: boolean;
  /** The least time between two calls under one reference. */
  gapMs: number;
  /** How long a reference is surely known. Null is until midnight in Jakarta. */
  knownForMs: number | null;
}

/** A supplier's own price list, which may come in several parts. */
export interface Feed {
  parts: Record<string, HttpCall>;
  /** The least time between two readings, of whichever part. */
  gapMs: number;
  /** Why this body is no list, if it is a refusal. */
  refusalIn(body: string): string | undefined;
}

/** Turns requests into bytes, and bytes into reports. It decides nothing. */
export interface Dialect {
  takesRepeatNumber: boolean;
  hasBalance: boolean;
  /** A bill is paid under the reference of its inquiry. */
  paysUnderInquiry?: boolean;
  /** The code under which it tells a meter's owner, with no product. */
  meterLookupCode?: string;
  feed?: Feed;
  /** Otherwise only its product tells this question from a purchase. */
  marksAsQuestion(subject: Subject): boolean;
  /** Null where it can't be asked. */
  checkTerms(subject: Subject): CheckTerms | null;
  /** A question that must succeed before this purchase is sent. */
  prelude?(subject: Subject): Subject | undefined;
  encode(request: SupplierRequest): HttpCall;
  readReply(body: string, request: SupplierRequest): Report;
  /** Only a dialect that signs its callbacks can tell. */
  isForged?(callback: Callback): boolean;
  /** Nothing when the callback names no reference. */
  openCallback(
    callback: Callback
  ): { reference: number; read(subject: Subject): Report } | undefined;
}

/** What every dialect is told of the seller's account. */
export interface Account {
  memberId: string;
  pin: string;
  password: string;
  /** Null is the dialect's usual one. */
  orderPath: string | null;
  /** What the supplier wants between a game's user ID and zone. */
  zoneSeparator: string;
}
