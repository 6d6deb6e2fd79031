import type { Rupiah } from './common';
import type { SerialProblem } from './orders';

export const ERROR_STATUS = {
  invalid_request: 400,
  session_invalid: 401,
  signature_invalid: 401,
  pin_wrong: 403,
  profile_required: 403,
  account_frozen: 403,
  not_found: 404,
  duplicate_order: 409,
  request_too_large: 413,
  code_wrong: 422,
  profile_exists: 422,
  pin_reset_not_approved: 422,
  pin_unchanged: 422,
  transactions_pending: 422,
  balance_remaining: 422,
  destination_invalid: 422,
  zone_invalid: 422,
  amount_invalid: 422,
  serial_used: 422,
  batch_not_allowed: 422,
  balance_too_low: 422,
  out_of_stock: 422,
  product_closed: 422,
  price_changed: 422,
  inquiry_required: 422,
  inquiry_expired: 422,
  customer_unknown: 422,
  no_bill: 422,
  bill_already_paid: 422,
  bill_payment_pending: 422,
  key_reused: 422,
  key_abandoned: 422,
  not_editable: 422,
  amount_out_of_range: 422,
  method_unavailable: 422,
  too_many_deposits: 422,
  no_unique_code: 422,
  not_cancellable: 422,
  too_many_names: 422,
  too_many_unpaid: 422,
  too_many_reports: 422,
  export_too_large: 422,
  pin_locked: 423,
  rate_limited: 429,
  /** The request may or may not have taken effect. */
  outcome_unknown: 500,
  /** This request changed nothing. */
  service_busy: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorDetails {
  /** invalid_request */
  field?: string;
  /** pin_wrong, code_wrong */
  triesLeft?: number;
  /** pin_locked, rounded up */
  minutesLeft?: number;
  /** rate_limited */
  retryAfterSeconds?: number;
  /** duplicate_order; bill_already_paid and bill_payment_pending when the payment is the user's own */
  transactionId?: string;
  /** price_changed: the price now */
  price?: Rupiah;
  /** balance_too_low, balance_remaining */
  balance?: Rupiah;
  /** balance_too_low */
  shortfall?: Rupiah;
  /** no_unique_code: the nearest amount that has a free total */
  nearestAmount?: Rupiah;
  /** destination_invalid in a batch, serial_used */
  problems?: SerialProblem[];
}

export interface ErrorBody {
  error: { code: ErrorCode; message: string } & ErrorDetails;
}
