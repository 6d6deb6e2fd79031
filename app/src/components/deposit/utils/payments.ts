import type { Deposit, HeldPayment, Rupiah } from '@topup/contract';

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

/** What came, or else what is to be paid. */
export function shownAmount(deposit: Deposit): Rupiah {
  return (
    deposit.creditedAmount ??
    heldPaymentsOf(deposit)[0]?.amount ??
    deposit.payAmount
  );
}
