import type { Deposit, HeldPayment } from '@topup/contract';

/** A copy that an older release cached has none. */
export function heldPaymentsOf(deposit: Partial<Deposit>): HeldPayment[] {
  return deposit.heldPayments ?? [];
}

/** An unpaid deposit is `held` once money has come for it, so that nobody pays it again. */
export function shownStatus(deposit: Deposit) {
  const isHeld =
    deposit.status !== 'paid' && heldPaymentsOf(deposit).length > 0;
  return isHeld ? 'held' : deposit.status;
}
