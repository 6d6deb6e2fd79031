import type {
  Bill,
  CallPackage,
  Category,
  Deposit,
  DepositMethod,
  FailReason,
  LedgerType,
  Mode,
  Product,
  Rupiah,
  TransactionStatus,
} from '@topup/contract';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { Fault, Report, Verdict } from '../suppliers/port';

export type SnKind = 'plain' | 'token' | 'redeemable';

export type Lane = 'single' | 'batch';

export type MessageSource =
  'send' | 'resend' | 'check' | 'callback' | 'expiry' | 'staff';

export type AlertKind =
  | 'contradiction'
  | 'duplicate_notice'
  | 'partly_delivered'
  | 'sn_repeated'
  | 'cost_above_price'
  | 'bill_amount_differs'
  | 'bill_unreadable'
  | 'debt_written_off'
  | 'supplier_balance_empty'
  | 'supplier_refused'
  | 'payment_unreadable';

/** How somebody says that a sale ended. */
export interface Claim {
  verdict: 'success' | 'failed';
  sn?: string;
  cost?: Rupiah;
  reason?: FailReason;
}

export type UnmatchedReason =
  | 'no_deposit'
  | 'wrong_amount'
  | 'late'
  | 'cancelled'
  | 'already_paid'
  | 'account_closed'
  | 'id_reused';

export type PayInstructions = Partial<
  Pick<
    Deposit,
    'accountNumber' | 'accountHolder' | 'payCode' | 'qrString' | 'payeeName'
  >
>;

export interface Tables {
  installation: { mode: Mode; secretCheck: string | null };
  users: {
    id: Generated<string>;
    phone: string;
    name: Generated<string>;
    shopName: Generated<string>;
    receiptFooter: Generated<string>;
    pinHash: string | null;
    pinFailCount: Generated<number>;
    pinLockCount: Generated<number>;
    pinLockedUntil: Date | null;
    pinResetRequestedAt: Date | null;
    pinResetApprovedAt: Date | null;
    pinResetDeclinedAt: Date | null;
    /** Only the ledger writes these two. */
    balance: ColumnType<Rupiah, never, never>;
    balanceVersion: ColumnType<number, never, never>;
    createdAt: Date;
    deletionRequestedAt: Date | null;
    erasedAt: Date | null;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Date };
  signInCodes: {
    phoneHash: string;
    codeHash: string;
    guessesLeft: number;
    expiresAt: Date;
  };
  rateLimits: { key: string; used: number; resetsAt: Date };
  ledgerEntries: {
    id: Generated<string>;
    userId: string;
    position: number;
    type: LedgerType;
    amount: Rupiah;
    refId: string;
    repeat: Generated<number>;
    balanceAfter: Rupiah;
    createdAt: Date;
  };
  /** Only ever added to. A user owes the sum of their rows. */
  debts: {
    id: Generated<number>;
    userId: string;
    saleId: string;
    kind: 'incurred' | 'collected' | 'cancelled' | 'written_off';
    amount: Rupiah;
    createdAt: Date;
  };
  adjustmentExplanations: { refId: string; userId: string; text: string };
  payouts: {
    id: string;
    userId: string;
    reference: string;
    amount: Rupiah;
    createdAt: Date;
    paidAt: Date | null;
  };
  categories: Omit<Category, 'hasNameLookup'> & {
    position: number;
    snKind: SnKind;
    /** The supplier's product that returns a destination's owner. */
    lookupCode: string | null;
  };
  /** A product's code is also the supplier's code for it. */
  products: Product & {
    cost: Rupiah;
    /** A biller's paired inquiry product at the supplier. */
    inquiryCode: string | null;
    /** Whether a biller's lone RP figure holds its admin fee. Null while unknown. */
    rpIncludesFee: boolean | null;
  };
  catalogueState: { tag: string };
  savedPrices: { userId: string; productCode: string; sellPrice: Rupiah };
  supplierQuestions: {
    reference: number;
    userId: string;
    productCode: string;
    destination: string;
    expects: 'bill' | 'owner';
    answer: Report | null;
    /** Until its user has been answered. */
    isOpen: Generated<boolean>;
    askedAt: Date;
  };
  questionFees: { reference: number; cost: Rupiah; createdAt: Date };
  inquiries: {
    id: Generated<string>;
    userId: string;
    billerCode: string;
    customerId: string;
    bill: Bill;
    /** The supplier's quote, before the seller's fee. */
    supplierTotal: Rupiah;
    createdAt: Date;
    expiresAt: Date;
  };
  /** What a user bought. The API calls it a transaction. */
  sales: {
    id: string;
    userId: string;
    /** The receipt's number. */
    reference: Generated<number>;
    orderKey: string;
    /** Within its batch; 0 for a single order. */
    position: number;
    batchId: string | null;
    productCode: string;
    productName: string;
    productDescription: string;
    categoryCode: string;
    operator: string | null;
    callPackage: CallPackage | null;
    snKind: SnKind;
    destination: string;
    zoneId: string | null;
    inquiryId: string | null;
    bill: Bill | null;
    price: Rupiah;
    /** The product's cost or the bill's quote. An attempt has what was charged. */
    listedCost: Rupiah;
    sellPrice: Rupiah;
    status: TransactionStatus;
    sn: string | null;
    supplierRef: string | null;
    failReason: FailReason | null;
    searchText: string;
    /** When it goes to staff, unless what it waits for comes first. */
    flagAt: Date | null;
    createdAt: Date;
    updatedAt: Date;
    settledAt: Date | null;
    correctedAt: Date | null;
  };
  /** One try at delivering a sale, at one supplier. */
  attempts: {
    /** What the supplier knows it by. */
    reference: number;
    saleId: string;
    supplierId: number;
    /** It is "sent" from the moment that a send may have reached the supplier. */
    status: 'unsent' | 'sent' | 'success' | 'failed';
    lane: Lane;
    /** Its place in its lane. */
    turn: number;
    /** The next call, and when it is due. */
    step: 'send' | 'check';
    dueAt: Date | null;
    /** When it is refunded if it is still unsent. */
    expiresAt: Date;
    calls: number;
    /** Of the calls, the checks that were answered. */
    checks: number;
    resends: number;
    repeatNumber: number | null;
    isAcknowledged: boolean;
    drewDuplicate: boolean;
    cost: Rupiah | null;
    firstSentAt: Date | null;
  };
  snOwners: { fingerprint: number; saleId: string };
  abandonedKeys: { userId: string; orderKey: string; createdAt: Date };
  supplierMessages: {
    id: Generated<number>;
    saleId: string;
    /** The attempt's. */
    reference: number;
    source: MessageSource;
    text: string;
    verdict: Verdict;
    createdAt: Date;
  };
  suppliers: {
    id: Generated<number>;
    /** Null until a server first starts. */
    name: string | null;
    /** Set while its orders are refused. */
    fault: Fault | null;
    balance: Rupiah | null;
    checkedAt: Date | null;
  };
  workers: {
    id: string;
    supplierId: number;
    singleRoom: number;
    batchRoom: number;
    seenAt: Date;
  };
  jobs: { name: string; dueAt: Date };
  deposits: {
    id: Generated<string>;
    serial: Generated<number>;
    userId: string;
    requestKey: string;
    method: DepositMethod;
    reference: string;
    requestedAmount: Rupiah;
    uniqueCode: number;
    payAmount: Rupiah;
    instructions: PayInstructions;
    creditedAmount: Rupiah | null;
    createdAt: Date;
    expiresAt: Date;
    cancelledAt: Date | null;
    paidAt: Date | null;
  };
  reservedAmounts: {
    method: DepositMethod;
    payAmount: Rupiah;
    depositId: string;
    reservedUntil: Date;
  };
  payments: {
    id: Generated<string>;
    listenerId: string;
    method: DepositMethod;
    amount: Rupiah;
    reference: string | null;
    payer: string | null;
    paidAt: Date;
    receivedAt: Date;
    status: 'unmatched' | 'credited' | 'dismissed';
    unmatchedReason: UnmatchedReason | null;
    /** While unmatched, these two are the likeliest deposit and its owner. */
    depositId: string | null;
    userId: string | null;
    creditRef: string | null;
  };
  staff: {
    id: Generated<string>;
    username: string;
    passwordHash: string;
    createdAt: Date;
    disabledAt: Date | null;
  };
  staffSessions: { tokenHash: string; staffId: string; expiresAt: Date };
  auditLog: {
    id: Generated<number>;
    actor: string;
    action: string;
    userId: string | null;
    subject: string | null;
    formId: string | null;
    reason: string;
    detail: Generated<Record<string, string | number | boolean | null>>;
    createdAt: Date;
  };
  alerts: {
    id: Generated<number>;
    kind: AlertKind;
    saleId: string | null;
    /** Never personal. */
    detail: Generated<string>;
    /** Of a contradiction. Kept once rejected, so that it is not raised again. */
    claim: Claim | null;
    createdAt: Date;
    resolvedAt: Date | null;
  };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
