import type { Deposit, DepositMethod, Rupiah } from '@topup/contract';
import type { Generated } from 'kysely';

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

export interface PaymentTables {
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
}
