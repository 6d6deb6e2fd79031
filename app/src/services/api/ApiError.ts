import type { ErrorCode, ErrorDetails } from '@topup/contract';

/**
 * The server's codes, and two of the app's own: `unreachable` when no answer of
 * ours came back, and `unexpected` for a fault on the phone.
 */
export type FailureCode = ErrorCode | 'unreachable' | 'unexpected';

/** Holds nothing of the request, so it is safe to report. */
export class ApiError extends Error {
  readonly code: FailureCode;
  readonly details: ErrorDetails;

  constructor(code: FailureCode, details: ErrorDetails = {}) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }

  /** The server may have done what was asked, though no answer says so. */
  get isOutcomeUnknown(): boolean {
    return this.code === 'unreachable' || this.code === 'outcome_unknown';
  }
}
