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

export type SnKind = 'plain' | 'token' | 'redeemable';

/** Each lane has its own share of calls to the supplier, so none waits behind another. */
export type Lane = 'single' | 'batch' | 'check';

export type MessageSource = 'send' | 'check' | 'callback' | 'staff';

export type AlertKind =
  | 'contradiction'
  | 'reference_reused'
  | 'bill_amount_differs'
  | 'supplier_balance_empty'
  | 'supplier_refused'
  | 'payment_unreadable';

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
    balanceAfter: Rupiah;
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
  };
  catalogueState: { tag: string };
  savedPrices: { userId: string; productCode: string; sellPrice: Rupiah };
  supplierQuestions: {
    reference: Generated<number>;
    userId: string;
    productCode: string;
    destination: string;
    answer: string | null;
    askedAt: Date;
  };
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
  transactions: {
    id: string;
    userId: string;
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
    cost: Rupiah;
    sellPrice: Rupiah;
    status: TransactionStatus;
    sn: string | null;
    supplierRef: string | null;
    failReason: FailReason | null;
    searchText: string;
    lane: Lane;
    /** When to call the supplier next. Never null while pending. */
    dueAt: Date | null;
    attempts: number;
    firstSentAt: Date | null;
    createdAt: Date;
    updatedAt: Date;
    settledAt: Date | null;
  };
  abandonedKeys: { userId: string; orderKey: string; createdAt: Date };
  supplierMessages: {
    id: Generated<number>;
    userId: string;
    transactionId: string;
    source: MessageSource;
    text: string;
    outcome: 'pending' | 'success' | 'failed';
    createdAt: Date;
  };
  supplierState: {
    isDown: boolean;
    balance: Rupiah | null;
    checkedAt: Date | null;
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
    transactionId: string | null;
    /** Never personal. */
    detail: Generated<string>;
    createdAt: Date;
    resolvedAt: Date | null;
  };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
