import {
  BATCH_MAX,
  CUSTOMER_NAMES_MAX,
  DEPOSIT_MAX,
  DEPOSIT_MIN,
  EXPORT_ROWS_MAX,
  PROBLEMS_PER_SALE,
  UNPAID_SALES_MAX,
} from '@topup/contract';
import type { ErrorCode, ErrorDetails, Language } from '@topup/contract';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'The request is not valid',
  session_invalid: 'Sign in again',
  signature_invalid: 'The signature is not valid',
  pin_wrong: 'Wrong PIN',
  profile_required: 'Set a name and a PIN first',
  account_frozen: 'The account is frozen; contact support',
  not_found: 'Not found',
  duplicate_order: 'The same product was just ordered for this destination',
  request_too_large: 'The request is too large',
  code_wrong: 'Wrong or expired code',
  profile_exists: 'The PIN is already set',
  pin_reset_not_approved: 'Support has not approved a PIN reset',
  pin_unchanged: 'The new PIN is the same as the old one',
  transactions_pending: 'A transaction is still pending',
  balance_remaining: 'Acknowledge the remaining balance first',
  destination_invalid: 'The destination is not valid for this product',
  amount_invalid:
    'The amount is missing, or is not one that this product takes',
  zone_invalid: 'The zone ID is missing or not valid',
  serial_used: 'A serial is already activated or pending',
  batch_not_allowed: `Only voucher serials go in a batch, up to ${BATCH_MAX}`,
  balance_too_low: 'The balance is too low',
  out_of_stock: 'The product is out of stock',
  product_closed: 'The product is closed at this hour',
  price_changed: 'The price has changed',
  inquiry_required: 'A bill needs an inquiry for the same biller and customer',
  inquiry_expired: 'The inquiry has expired; make a new one',
  customer_unknown: 'The customer ID is not known',
  no_bill: 'There is no bill for this customer',
  bill_already_paid: 'This bill is already paid',
  bill_payment_pending: 'This bill is being paid',
  key_reused: 'This key was used for a different request',
  key_abandoned: 'This key was given up; order again with a new one',
  not_editable: 'Only a successful transaction has a selling price to edit',
  amount_out_of_range: `A deposit is from ${DEPOSIT_MIN} to ${DEPOSIT_MAX} rupiah`,
  method_unavailable: 'This deposit method is not offered',
  too_many_deposits: 'Pay or cancel a waiting deposit first',
  no_unique_code: 'No unique amount is free; try another bank or amount',
  not_cancellable: 'Only a waiting deposit can be cancelled',
  too_many_names: `At most ${CUSTOMER_NAMES_MAX} numbers can have a name`,
  too_many_unpaid: `At most ${UNPAID_SALES_MAX} sales can be marked as unpaid`,
  too_many_reports: `A sale takes at most ${PROBLEMS_PER_SALE} reports`,
  export_too_large: `An export holds at most ${EXPORT_ROWS_MAX} sales; choose fewer days`,
  pin_locked: 'The PIN is locked after too many wrong tries',
  rate_limited: 'Too many requests; try again later',
  outcome_unknown: 'The request may or may not have gone through',
  service_busy: 'Service busy, your balance was not charged',
};

/** An expected failure, which the API answers with its code. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
    options: { message?: string; cause?: unknown } = {}
  ) {
    super(options.message ?? MESSAGES[code], { cause: options.cause });
  }
}

export function invalidField(field: string, problem: string): Refusal {
  const message = `${field}: ${problem}`;
  return new Refusal('invalid_request', { field }, { message });
}

/** Pass to executeTakeFirstOrThrow. */
export function notFound(): Refusal {
  return new Refusal('not_found');
}

/** Something the operator must put right. Commands print its message and no stack. */
export class SetupError extends Error {}

/** The same words in each language. */
export type Phrase = Record<Language, string>;

/** Staff can put this right. Nothing has changed. */
export class StaffProblem extends Error {
  constructor(readonly phrase: Phrase) {
    super(phrase.en);
  }
}
