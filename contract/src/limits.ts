export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const PIN_LENGTH = 6;
export const PIN_TRIES = 3;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_RESEND_SECONDS = 60;
export const SIGN_IN_CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const PAYOUT_DAYS = 14;

export const NAME_MAX_LENGTH = 60;
export const RECEIPT_FOOTER_MAX_LENGTH = 160;
export const SEARCH_MAX_LENGTH = 80;

export const DEPOSIT_MIN = 10_000;
export const DEPOSIT_MAX = 10_000_000;
export const WAITING_DEPOSITS_MAX = 3;
export const SELL_PRICE_MAX = 100_000_000;
export const MARKUP_PERCENT_MAX = 100;

export const CUSTOMER_NAMES_MAX = 2000;
export const UNPAID_SALES_MAX = 1000;
export const EXPORT_ROWS_MAX = 20_000;
export const PROBLEM_MAX_LENGTH = 500;
export const PROBLEMS_PER_SALE = 5;
export const PRODUCTS_FOUND_MAX = 50;

export const BATCH_MAX = 200;
export const PAGE_SIZE = 30;
export const PAGE_SIZE_MAX = 100;

export const DUPLICATE_WINDOW_MS = 2 * MINUTE_MS;
export const INQUIRY_LIFETIME_MS = 10 * MINUTE_MS;
export const QUESTION_PATIENCE_MS = MINUTE_MS;
export const FLAG_AFTER_MS = 30 * MINUTE_MS;
export const CORRECTION_IS_NEWS_MS = 30 * DAY_MS;
export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** On Home. */
export const RECENT_SALES = 3;
