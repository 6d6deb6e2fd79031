import type { Fault, Report, Verdict } from '../port';

export type Reason = NonNullable<Report['reason']>;

/** What one of a dialect's status codes says. */
export interface CodeMeaning {
  verdict: Verdict;
  reason?: Reason;
  /** Set where the request was turned away. */
  refusal?: Fault | 'other';
}

export const DELIVERED: CodeMeaning = { verdict: 'success' };
export const WORKING: CodeMeaning = { verdict: 'pending' };
export const UNKNOWN: CodeMeaning = { verdict: 'unknown' };

export function failed(reason: Reason): CodeMeaning {
  return { verdict: 'failed', reason };
}

export function refused(
  refusal: Fault | 'other',
  reason?: Reason
): CodeMeaning {
  return { verdict: 'failed', refusal, reason };
}

/** What the codes around a message say of its order. */
export interface Coding {
  meaning?: CodeMeaning;
  isDuplicate?: boolean;
  /** It counts only beside another sign, so it can only cast doubt. */
  hearsay?: Verdict;
}
