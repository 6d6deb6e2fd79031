// What the rules say should happen. It shares no code or constant with the server.

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const WIB = 7 * 60 * MINUTE;

export type Verdict = 'success' | 'failed';

export interface ModelOrder {
  id: string;
  reference: string;
  account: Account;
  productCode: string;
  destination: string;
  price: number;
  placedAt: number;
  /** The first result that reached the server. */
  verdict?: Verdict;
  isContradicted?: boolean;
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
  #wrongPins = 0;
  #locks = 0;
  #lockedUntil = 0;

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

export function inquiryEnd(askedAt: number): number {
  const midnight = Math.floor((askedAt + WIB) / DAY + 1) * DAY - WIB;
  return Math.min(askedAt + 10 * MINUTE, midnight);
}

export class Model {
  readonly orders = new Map<string, ModelOrder>();
  readonly payments = new Map<string, 'credited' | 'unmatched'>();
  readonly billPayments = new Map<string, ModelOrder>();

  place(order: ModelOrder): void {
    const { account, destination } = order;
    this.orders.set(order.reference, order);
    account.ordersTo.set(destination, [
      ...(account.ordersTo.get(destination) ?? []),
      order,
    ]);
    account.balance -= order.price;
  }

  hear(reference: string, verdict: Verdict): void {
    const order = this.orders.get(reference) as ModelOrder;
    if (order.verdict) {
      order.isContradicted ||= order.verdict !== verdict;
      return;
    }
    order.verdict = verdict;
    if (verdict === 'failed') order.account.balance += order.price;
  }

  isBillPaid(bill: string): boolean {
    const payment = this.billPayments.get(bill);
    return payment !== undefined && payment.verdict !== 'failed';
  }

  receive(id: string, deposit: ModelDeposit, amount: number, paidAt: number) {
    if (!this.payments.has(id)) {
      const matches =
        !deposit.isPaid &&
        amount === deposit.payAmount &&
        paidAt <= deposit.closesAt &&
        paidAt < (deposit.cancelledAt ?? Infinity);
      this.payments.set(id, matches ? 'credited' : 'unmatched');
      deposit.isPaid ||= matches;
      if (matches) deposit.account.balance += amount;
    }
    return this.payments.get(id);
  }
}
