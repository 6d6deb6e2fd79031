import type {
  BankMethod,
  Deposit,
  DepositMethod,
  HoldReason,
  Rupiah,
} from '@topup/contract';
import type { Generated } from 'kysely';

export type UnmatchedReason = HoldReason | 'no_deposit';

/** A statement's pending rows are a source apart: each comes again once it is booked. */
export type Source =
  'hook' | 'notice' | 'snap' | 'statement' | 'pending_row' | 'hand';

export type NoticeOutcome = 'payment' | 'no_payment' | 'unread' | 'not_listed';

export type PayInstructions = Partial<
  Pick<
    Deposit,
    'accountNumber' | 'accountHolder' | 'payCode' | 'qrString' | 'payeeName'
  >
>;

/** Every `account` is a number without its leading zeros, or '' for none or unknown. */
export interface PaymentTables {
  deposits: {
    id: Generated<string>;
    serial: Generated<number>;
    userId: string;
    requestKey: string;
    method: DepositMethod;
    account: string;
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
    account: string;
    payAmount: Rupiah;
    depositId: string;
    reservedUntil: Date;
  };
  /** The money. */
  payments: {
    id: Generated<string>;
    method: DepositMethod;
    amount: Rupiah;
    payer: string | null;
    /** By when it had been paid. */
    paidAt: Date;
    receivedAt: Date;
    status: 'unmatched' | 'credited' | 'dismissed';
    /** Stays once staff credit it, so a credit without one was automatic. */
    unmatchedReason: UnmatchedReason | null;
    /** It has a sighting that matching has not yet weighed. */
    isDue: Generated<boolean>;
    /** Staff have stated that no payment like it is the same money. */
    isOtherMoney: Generated<boolean>;
    /** While unmatched, these two are the likeliest deposit and its owner. */
    depositId: string | null;
    userId: string | null;
    creditRef: string | null;
    creditedAt: Date | null;
  };
  /** One source's word that a payment came. */
  sightings: {
    id: Generated<number>;
    paymentId: string;
    source: Source;
    /** Of a statement. Two layouts word one row differently, so each is a source. */
    layout: string;
    /** The source's own name for it, the same in every repeat. Never personal. */
    key: string;
    account: string;
    /** Equal, unless only the day is known. */
    paidFrom: Date;
    paidUntil: Date;
    isDayOnly: boolean;
    /** The time is the bank's booking, which can follow the payment by days. */
    isBooking: boolean;
    reference: string | null;
    payer: string | null;
    /** The one deposit that it points to, wherever staff then put the money. */
    depositId: string | null;
    seenAt: Date;
  };
  /** Credits that staff took back. Only ever added to. */
  creditReversals: {
    id: string;
    paymentId: string;
    creditRef: string;
    userId: string;
    amount: Rupiah;
    createdAt: Date;
  };
  /** Those in the settings of the server that started last. */
  bankAccounts: {
    method: BankMethod;
    account: string;
    /** How far SNAP's statement has been read, and when it was last tried. */
    readUntil: Date | null;
    polledAt: Date | null;
  };
  /** What is expected to report a method's payments with no staff. */
  paymentSources: {
    source: Extract<Source, 'hook' | 'notice' | 'snap'>;
    method: DepositMethod;
    /** The most that it credits by itself. */
    amountMax: Rupiah | null;
    heardAt: Date | null;
    quietSince: Date | null;
    fault: string | null;
  };
  /** The last week's forwarded notifications, for staff. */
  notices: {
    id: Generated<number>;
    app: string;
    text: string;
    outcome: NoticeOutcome;
    receivedAt: Date;
  };
  /** Codes that the bank made. */
  qrisCodes: {
    depositId: string;
    partnerReference: string;
    bankReference: string;
    /** Null once its end is known. */
    queryAt: Date | null;
  };
}
