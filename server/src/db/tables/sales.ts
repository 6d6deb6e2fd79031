import type {
  Bill,
  CallPackage,
  FailReason,
  ProblemReport,
  Rupiah,
  TransactionStatus,
} from '@topup/contract';
import type { Generated } from 'kysely';
import type { Fault, Report, Verdict } from '../../suppliers/port';
import type { SnKind } from './catalogue';

export type Lane = 'single' | 'batch';

export type MessageSource =
  'send' | 'resend' | 'check' | 'callback' | 'expiry' | 'staff';

export interface SaleTables {
  supplierQuestions: {
    reference: number;
    userId: string;
    /** The biller, or the category and operator of a look-up. */
    topic: string;
    /** Who is being asked, or has answered. */
    supplierId: number;
    supplierCode: string;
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
    supplierId: number;
    supplierCode: string;
    /** Set where the supplier wants the payment under the inquiry's reference. */
    paymentReference: number | null;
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
    /** Within its order; 0 for a single order. */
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
    /** Of a product with an open amount. */
    amount: Rupiah | null;
    inquiryId: string | null;
    bill: Bill | null;
    price: Rupiah;
    /** The latest offer's cost or the bill's quote. An attempt has what was charged. */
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
    isUnpaid: Generated<boolean>;
    problems: ProblemReport[] | null;
    /** Set while a problem waits for staff. */
    reportedAt: Date | null;
    answeredAt: Date | null;
  };
  /** One try at delivering a sale, at one supplier. */
  attempts: {
    /** What the supplier knows it by. */
    reference: number;
    saleId: string;
    supplierId: number;
    supplierCode: string;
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
    /** A failed attempt has one only if it was delivered after all. */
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
    /** From 1, among those in the settings. Null for any other. */
    position: number | null;
    isPaused: Generated<boolean>;
    /** Set while its orders are refused. */
    fault: Fault | null;
    balance: Rupiah | null;
    checkedAt: Date | null;
  };
  /** The latest reading of each part of a supplier's price feed. */
  feedParts: {
    supplierId: number;
    part: string;
    triedAt: Date;
    readAt: Date | null;
    body: Uint8Array | null;
    fault: string | null;
    faultySince: Date | null;
  };
  workers: {
    id: string;
    supplierId: number;
    isTakingOrders: boolean;
    singleRoom: number;
    batchRoom: number;
    seenAt: Date;
  };
}
