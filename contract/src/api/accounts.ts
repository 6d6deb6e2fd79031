import type { Instant, Rupiah } from './common';

/** POST /auth/otp */
export interface CodeRequest {
  phone: string;
}

/** POST /auth/verify */
export interface VerifyRequest {
  phone: string;
  code: string;
}

export interface SignIn {
  token: string;
  /** True until POST /me/profile has been called. */
  isNewUser: boolean;
}

export const PIN_RESET_STATES = [
  'none',
  'requested',
  'approved',
  'declined',
] as const;

/** GET /me, and the answer of every route that changes the account. */
export interface User {
  id: string;
  /** E.164 */
  phone: string;
  name: string;
  hasProfile: boolean;
  balance: Rupiah;
  /** For sales that were refunded and then found delivered. Taken from the next credits. */
  owed: Rupiah;
  /** Rises with each ledger row, so an older balance can be told from a newer one. */
  balanceVersion: number;
  pinLockedUntil: Instant | null;
  /** By staff. It can't buy, deposit, change its PIN or be deleted meanwhile. */
  isFrozen: boolean;
  /** POST /me/pin-reset asks for it; staff approve or decline it. */
  pinReset: (typeof PIN_RESET_STATES)[number];
  shopName: string;
  receiptFooter: string;
  createdAt: Instant;
}

/** POST /me/profile */
export interface ProfileRequest {
  name: string;
  pin: string;
}

/** PATCH /me. An empty shop name or footer removes it. */
export interface AccountChanges {
  name?: string;
  shopName?: string;
  receiptFooter?: string;
}

/** POST /me/pin */
export interface PinChangeRequest {
  currentPin: string;
  newPin: string;
}

/** POST /me/pin-reset/complete, with a fresh code from POST /auth/otp. */
export interface PinResetRequest {
  code: string;
  newPin: string;
}

/** DELETE /me */
export interface DeletionRequest {
  pin: string;
  acknowledgedBalance?: Rupiah;
}

/** The balance that was left, which the user claims from support. */
export interface Payout {
  reference: string;
  amount: Rupiah;
  /** When the seller must have paid it. */
  dueAt: Instant;
}

export interface Deletion {
  payout: Payout | null;
}
