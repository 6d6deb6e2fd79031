import type { FailReason, Rupiah } from '@topup/contract';
import type { Generated } from 'kysely';

export type AlertKind =
  | 'contradiction'
  | 'duplicate_notice'
  | 'partly_delivered'
  | 'abandoned_delivered'
  | 'feed_unreadable'
  | 'question_would_buy'
  | 'sn_repeated'
  | 'cost_above_price'
  | 'bill_amount_differs'
  | 'bill_unreadable'
  | 'debt_written_off'
  | 'supplier_balance_empty'
  | 'supplier_refused'
  | 'feed_held'
  | 'source_quiet'
  | 'notice_unread'
  | 'statement_cut'
  | 'payment_refunded'
  | 'payment_unreadable';

/** How somebody says that a sale ended. */
export interface Claim {
  verdict: 'success' | 'failed';
  sn?: string;
  cost?: Rupiah;
  reason?: FailReason;
  /** Of the attempt that it is about. */
  reference?: number;
}

export interface AlertTables {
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
