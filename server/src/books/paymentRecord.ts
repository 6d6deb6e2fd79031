import { parseMobile, parseRupiah, toE164 } from '@topup/contract';
import type { DepositStatus } from '@topup/contract';
import { containing } from '../db/containing';
import type { Database, DbAndClock } from '../db/database';
import type { Row } from '../db/tables';
import { lookAlikes } from '../payments/byHand';
import { sightingsOf } from '../payments/matchPayment';
import { asReference } from '../payments/meantDeposits';
import { notFound } from '../util/errors';
import { nearMisses } from './nearMisses';

const TWINS_MAX = 50;

/** A payment with its sightings and deposit, the others that may be the same money, and its near misses. */
export async function readPaymentRecord(db: Database, id: string) {
  const payment = await db
    .selectFrom('payments')
    .leftJoin('users', 'users.id', 'userId')
    .selectAll('payments')
    .select('name')
    .where('payments.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const sightings = await sightingsOf(db, id);
  return {
    payment,
    sightings,
    deposit: await db
      .selectFrom('deposits')
      .selectAll()
      .where('id', '=', payment.depositId)
      .executeTakeFirst(),
    twins: await lookAlikes(db, payment)
      .where('id', '<>', id)
      .clearOrderBy()
      .orderBy((eb) =>
        eb.case().when('userId', '=', payment.userId).then(0).end()
      )
      .orderBy('paidAt', 'desc')
      .limit(TWINS_MAX)
      .execute(),
    suggestions:
      payment.status === 'dismissed'
        ? []
        : await nearMisses(db, payment, sightings),
  };
}

export type PaymentRecord = Awaited<ReturnType<typeof readPaymentRecord>>;

function depositsNamed(db: Database, typed: string) {
  const phone = parseMobile(typed);
  const deposits = db.selectFrom('deposits').select('deposits.id');
  return phone
    ? deposits
        .innerJoin('users', 'users.id', 'userId')
        .where('phone', '=', toE164(phone))
    : deposits.where('reference', '=', asReference(typed));
}

/** By amount, payer, or a deposit's reference or phone number. Newest first. */
export function matchingPayments(
  db: Database,
  status: Row<'payments'>['status'] | undefined,
  typed: string
) {
  return db
    .selectFrom('payments')
    .selectAll()
    .$if(status !== undefined, (rows) =>
      rows.where('status', '=', status ?? 'credited')
    )
    .$if(typed !== '', (rows) =>
      rows.where((eb) =>
        eb.or([
          eb('amount', '=', parseRupiah(typed) ?? 0),
          eb('payer', 'ilike', containing(typed)),
          eb('depositId', 'in', depositsNamed(db, typed)),
        ])
      )
    )
    .orderBy('receivedAt', 'desc')
    .orderBy('id', 'desc');
}

/** By amount, reference or phone number. Newest first. */
export function matchingDeposits(
  { db, now }: DbAndClock,
  status: DepositStatus | undefined,
  typed: string
) {
  const amount = parseRupiah(typed) ?? 0;
  const all = db
    .selectFrom('deposits')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('deposits')
    .select('name')
    .$if(typed !== '', (rows) =>
      rows.where((eb) =>
        eb.or([
          eb('payAmount', '=', amount),
          eb('requestedAmount', '=', amount),
          eb('deposits.id', 'in', depositsNamed(db, typed)),
        ])
      )
    )
    .orderBy('serial', 'desc');
  if (!status) return all;
  if (status === 'paid') return all.where('paidAt', 'is not', null);
  const unpaid = all.where('paidAt', 'is', null);
  if (status === 'cancelled')
    return unpaid.where('cancelledAt', 'is not', null);
  return unpaid
    .where('cancelledAt', 'is', null)
    .where('expiresAt', status === 'waiting' ? '>' : '<=', now());
}
