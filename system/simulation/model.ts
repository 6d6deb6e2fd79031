// What the rules say should happen. It shares no code or constant with the server.

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const WIB = 7 * 60 * MINUTE;

export type Verdict = 'success' | 'failed';

/** What a supplier can say. No stock is the one failure that another supplier could mend. */
export type Word = Verdict | 'noStock';

export interface ModelOrder {
  id: string;
  receiptNumber: string;
  /** What the supplier that has it now knows it by. */
  reference: string;
  /** Set once the first supplier has had no stock, and the second has it. */
  leftReference?: string;
  isBill: boolean;
  account: Account;
  productCode: string;
  destination: string;
  price: number;
  placedAt: number;
  sends: number;
  /** A check has found nothing, in time for it to be sent again. */
  isResendDue?: boolean;
  /** The first result that reached the server, until staff correct it. */
  verdict?: Verdict;
  /** A later report of the other result. */
  contradiction?: 'open' | 'rejected';
  isCorrected?: boolean;
  /** The supplier changed its result, whether or not the server heard. */
  isReversed?: boolean;
}

export interface ModelDeposit {
  account: Account;
  payAmount: number;
  closesAt: number;
  cancelledAt?: number;
  isPaid?: boolean;
}

export class Account {
  balance = 0;
  deposits: ModelDeposit[] = [];
  readonly ordersTo = new Map<string, ModelOrder[]>();
  /** Oldest first. */
  readonly #debts = new Map<ModelOrder, number>();
  #wrongPins = 0;
  #locks = 0;
  #lockedUntil = 0;

  get owed(): number {
    return [...this.#debts.values()].reduce((sum, debt) => sum + debt, 0);
  }

  credit(amount: number): void {
    this.balance += amount;
    for (const [order, debt] of this.#debts) {
      const taken = Math.min(debt, this.balance);
      this.balance -= taken;
      this.#debts.set(order, debt - taken);
    }
  }

  chargeAgain(order: ModelOrder): void {
    this.#debts.set(order, order.price);
    this.credit(0);
  }

  refund(order: ModelOrder): void {
    const debt = this.#debts.get(order) ?? 0;
    if (debt > 0) this.#debts.set(order, 0);
    this.credit(order.price - debt);
  }

  enterPin(isRight: boolean, now: number) {
    if (now < this.#lockedUntil) return 'pin_locked';
    if (isRight) {
      this.#wrongPins = this.#locks = 0;
      return undefined;
    }
    if ((this.#wrongPins += 1) < 3) return 'pin_wrong';
    this.#lockedUntil = now + Math.min(15 * MINUTE * 2 ** this.#locks, DAY);
    this.#locks += 1;
    this.#wrongPins = 0;
    return 'pin_locked';
  }

  standingOrdersTo(destination: string): ModelOrder[] {
    const orders = this.ordersTo.get(destination) ?? [];
    return orders.filter(({ verdict }) => verdict !== 'failed');
  }

  duplicateOf(productCode: string, destination: string, now: number) {
    return this.standingOrdersTo(destination).findLast(
      (order) =>
        order.productCode === productCode &&
        (!order.verdict || now - order.placedAt < 2 * MINUTE)
    );
  }

  refuseCost(total: number) {
    return total > this.balance ? 'balance_too_low' : undefined;
  }
}

export function isWaiting(deposit: ModelDeposit, now: number): boolean {
  return (
    !deposit.isPaid &&
    deposit.cancelledAt === undefined &&
    now < deposit.closesAt
  );
}

export function nextMidnight(at: number): number {
  return Math.floor((at + WIB) / DAY + 1) * DAY - WIB;
}

export function inquiryEnd(askedAt: number): number {
  return Math.min(askedAt + 10 * MINUTE, nextMidnight(askedAt));
}

export class Model {
  readonly orders = new Map<string, ModelOrder>();
  readonly billPayments: { payment: ModelOrder; month: string }[] = [];

  place(order: ModelOrder): void {
    const { account, destination } = order;
    this.orders.set(order.reference, order);
    account.ordersTo.set(destination, [
      ...(account.ordersTo.get(destination) ?? []),
      order,
    ]);
    account.balance -= order.price;
  }

  /** True when the order must now move to the second supplier. */
  hear(order: ModelOrder, word: Word, now: number): boolean {
    const mayMove =
      !order.verdict &&
      !order.leftReference &&
      !order.isBill &&
      now - order.placedAt < 30 * MINUTE;
    if (word === 'noStock' && mayMove) return true;
    this.#end(order, word === 'success' ? word : 'failed');
    return false;
  }

  move(order: ModelOrder, reference: string): void {
    this.orders.delete(order.reference);
    this.orders.set(reference, order);
    order.leftReference = order.reference;
    Object.assign(order, {
      reference,
      sends: 0,
      isResendDue: false,
      isReversed: false,
    });
  }

  #end(order: ModelOrder, verdict: Verdict): void {
    if (order.verdict) {
      if (order.verdict !== verdict) order.contradiction ??= 'open';
      return;
    }
    order.verdict = verdict;
    if (verdict === 'failed') order.account.refund(order);
  }

  hearNotFound(order: ModelOrder, now: number): void {
    order.isResendDue = order.sends < 3 && now - order.placedAt < 30 * MINUTE;
  }

  acceptContradiction(order: ModelOrder): void {
    order.verdict = order.verdict === 'failed' ? 'success' : 'failed';
    order.contradiction = undefined;
    order.isCorrected = true;
    if (order.verdict === 'failed') order.account.refund(order);
    else order.account.chargeAgain(order);
  }

  refuseBill(customerId: string, billMonth: string) {
    const earlier = this.billPayments.filter(
      ({ payment }) => payment.destination === customerId
    );
    if (earlier.some(({ payment }) => !payment.verdict)) {
      return 'bill_payment_pending';
    }
    const isPaid = earlier.some(
      ({ payment, month }) =>
        payment.verdict === 'success' && month === billMonth
    );
    return isPaid ? 'bill_already_paid' : undefined;
  }
}
