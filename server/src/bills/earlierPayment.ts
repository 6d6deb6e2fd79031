import { startOfJakartaDayMs } from '@topup/contract';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { splitPeriods } from '../suppliers/text/readBill';
import { Refusal } from '../util/errors';

type Customer = Pick<Row<'inquiries'>, 'userId' | 'billerCode' | 'customerId'>;

/** Any user's payments for this customer that have not been refunded. */
function paymentsFor(db: Database, { billerCode, customerId }: Customer) {
  return db
    .selectFrom('sales')
    .select(['id', 'userId', 'bill', 'status', 'createdAt'])
    .where('productCode', '=', billerCode)
    .where('destination', '=', customerId)
    .where('inquiryId', 'is not', null)
    .where('status', '<>', 'refunded');
}

function refuse(
  { userId }: Customer,
  payment: Pick<Row<'sales'>, 'id' | 'userId' | 'status'> | undefined
): void {
  if (!payment) return;
  throw new Refusal(
    payment.status === 'pending' ? 'bill_payment_pending' : 'bill_already_paid',
    payment.userId === userId ? { transactionId: payment.id } : {}
  );
}

/** A payment names no period, so one that is pending may pay whatever is due. */
export async function refuseIfBeingPaid(db: Database, customer: Customer) {
  const pending = paymentsFor(db, customer).where('status', '=', 'pending');
  refuse(customer, await pending.executeTakeFirst());
}

/** Also refuses a bill when a successful payment covers one of its periods. */
export async function refuseIfPaid(
  db: Database,
  quote: Customer & Pick<Row<'inquiries'>, 'bill'>,
  now: Date
): Promise<void> {
  const periods = splitPeriods(quote.bill.period);
  const payments = await paymentsFor(db, quote).orderBy('status').execute();
  const earlier = payments.find(({ bill, status, createdAt }) => {
    if (status === 'pending') return true;
    const paid = splitPeriods(bill?.period ?? '');
    // Where no month is named, only a payment made today is surely the same bill.
    return paid.length > 0 && periods.length > 0
      ? paid.some((period) => periods.includes(period))
      : createdAt.getTime() >= startOfJakartaDayMs(now.getTime());
  });
  refuse(quote, earlier);
}
