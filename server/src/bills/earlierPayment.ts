import { startOfJakartaDayMs } from '@topup/contract';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { Refusal } from '../util/errors';
import { splitPeriods } from '../suppliers/text/readBill';

type Quote = Pick<
  Row<'inquiries'>,
  'userId' | 'billerCode' | 'customerId' | 'bill'
>;

/** Refuses a bill when any user's pending or successful payment covers one of its periods. */
export async function refuseIfPaid(
  db: Database,
  quote: Quote,
  now: Date
): Promise<void> {
  const payments = await db
    .selectFrom('transactions')
    .select(['id', 'userId', 'bill', 'status', 'createdAt'])
    .where('productCode', '=', quote.billerCode)
    .where('destination', '=', quote.customerId)
    .where('inquiryId', 'is not', null)
    .where('status', '<>', 'refunded')
    .execute();
  const periods = splitPeriods(quote.bill.period);
  const earlier = payments.find(({ bill, status, createdAt }) => {
    const paid = splitPeriods(bill?.period ?? '');
    if (paid.length > 0 && periods.length > 0) {
      return paid.some((period) => periods.includes(period));
    }
    // Some billers name no period; a payment still open or made today is the same bill.
    return (
      status === 'pending' ||
      createdAt.getTime() >= startOfJakartaDayMs(now.getTime())
    );
  });
  if (!earlier) return;
  const isOwn = earlier.userId === quote.userId;
  throw new Refusal(
    'bill_already_paid',
    isOwn ? { transactionId: earlier.id } : {}
  );
}
