import type { Database } from '../db/database';
import { lookAlikes } from '../payments/byHand';
import { notFound } from '../util/errors';

const TWINS_MAX = 50;

/** A payment with its deposit, and the others that may be the same money. */
export async function readPaymentRecord(db: Database, id: string) {
  const payment = await db
    .selectFrom('payments')
    .leftJoin('users', 'users.id', 'userId')
    .selectAll('payments')
    .select('name')
    .where('payments.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return {
    payment,
    deposit: await db
      .selectFrom('deposits')
      .selectAll()
      .where('id', '=', payment.depositId)
      .executeTakeFirst(),
    twins: await lookAlikes(db, payment)
      .where('id', '<>', id)
      .limit(TWINS_MAX)
      .execute(),
  };
}
