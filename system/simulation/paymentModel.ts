// What the rules say of a payment. It shares no code or constant with the server.
import type { Deposit } from '@topup/contract';
import { nextMidnight } from './model';
import type { ModelDeposit } from './model';

export interface RealPayment {
  deposit: Deposit;
  modelled: ModelDeposit;
  amount: number;
  paidAt: Date;
  bookedAt: Date;
  /** Differs for each, and serves as its id. */
  payer: string;
  seenBy: Set<string>;
}

/** A source says that the money had come by `paidBy`. The first proof of an exact, timely payment credits. */
export function see(
  payment: RealPayment,
  source: string,
  paidBy = +payment.paidAt
) {
  const { modelled: deposit, amount } = payment;
  payment.seenBy.add(source);
  const isTimely =
    paidBy <= deposit.closesAt && paidBy < (deposit.cancelledAt ?? Infinity);
  if (deposit.isPaid || amount !== deposit.payAmount || !isTimely) return;
  deposit.isPaid = true;
  deposit.account.credit(amount);
}

/** A row without a time proves only its day, or the moment that it was first read. */
export function seeDay(payment: RealPayment, source: string, now: number) {
  if (payment.seenBy.has(source)) return;
  see(payment, source, Math.min(nextMidnight(+payment.paidAt) - 1, now));
}
