import { DAY_MS, formatRupiah } from '@topup/contract';
import type { DepositMethod } from '@topup/contract';
import type { Database, Trx } from '../db/database';
import type { Row } from '../db/tables';
import { lockAccount } from '../ledger/debts';
import { StaffProblem } from '../util/errors';
import type { Phrase } from '../util/errors';
import { jakartaTime, later } from '../util/time';
import { findBeneficiary } from './beneficiary';
import type { Naming } from './beneficiary';
import { creditPayment, takeCreditBack } from './creditPayment';
import type { Beneficiary } from './creditPayment';
import { lockPayment, sightingsOf } from './matchPayment';
import { paymentSeenAs, receivePayment } from './receivePayment';
import { BOOKING_LAG_MS, lockAmounts } from './sighting';
import type { PaymentReport } from './sighting';

type Payment = Row<'payments'>;

/** Whatever their bank, since a record by hand may name the wrong one. */
export function lookAlikes(
  db: Database,
  { amount, paidAt }: Pick<Payment, 'amount' | 'paidAt'>,
  withinMs = BOOKING_LAG_MS + DAY_MS
) {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('amount', '=', amount)
    .where('paidAt', '>', later(paidAt, -withinMs))
    .where('paidAt', '<', later(paidAt, withinMs))
    .orderBy('paidAt');
}

function describe({ amount, paidAt }: Payment): Phrase {
  const time = jakartaTime(paidAt);
  return {
    en: `A payment of ${formatRupiah(amount, 'en')} at ${time}`,
    id: `Pembayaran ${formatRupiah(amount, 'id')} pada ${time}`,
  };
}

const STATUS_IN_INDONESIAN = {
  unmatched: 'belum cocok',
  credited: 'dikreditkan',
  dismissed: 'diabaikan',
};

/** Of a record by hand, from the bank's own id for the payment. */
export function handKey(method: DepositMethod, statementId: string): string {
  return `by hand: ${method} ${statementId}`;
}

export async function recordByHand(
  trx: Trx,
  report: PaymentReport,
  { mayHaveTwin }: { mayHaveTwin: boolean },
  now: Date
) {
  await lockAmounts(trx, [report.amount]);
  if (await paymentSeenAs(trx, 'hand', report.key).executeTakeFirst()) {
    throw new StaffProblem({
      en: 'That statement id is already recorded.',
      id: 'Id mutasi itu sudah tercatat.',
    });
  }
  const twin = await lookAlikes(trx, report, DAY_MS)
    .where('method', '=', report.method)
    .limit(1)
    .executeTakeFirst();
  if (twin && !mayHaveTwin) {
    throw new StaffProblem({
      en: `${describe(twin).en} by that method is already recorded (${twin.status}). If the statement shows both, choose “Record it too”.`,
      id: `${describe(twin).id} lewat metode itu sudah tercatat (${STATUS_IN_INDONESIAN[twin.status]}). Jika keduanya ada di mutasi, pilih “Tetap catat”.`,
    });
  }
  const isOtherMoney = twin !== undefined;
  return receivePayment(trx, 'hand', report, now, { isOtherMoney });
}

async function lockIn(trx: Trx, id: string, status: Payment['status']) {
  const payment = await lockPayment(trx, id);
  if (payment.status === status) return payment;
  throw new StaffProblem({
    en: 'This payment has already been dealt with. Nothing was changed.',
    id: 'Pembayaran ini sudah ditangani. Tidak ada yang diubah.',
  });
}

/** Why this may be money that has been credited before. */
async function doubtAbout(
  trx: Trx,
  payment: Payment,
  { userId, depositId }: Beneficiary
): Promise<Phrase | undefined> {
  const deposit = await trx
    .selectFrom('deposits')
    .select(['reference', 'paidAt'])
    .where('id', '=', depositId)
    .executeTakeFirst();
  if (deposit?.paidAt)
    return {
      en: `Deposit ${deposit.reference} is already paid.`,
      id: `Deposit ${deposit.reference} sudah dibayar.`,
    };
  if (
    ['already_paid', 'maybe_credited', 'maybe_reported'].includes(
      payment.unmatchedReason ?? ''
    )
  ) {
    return {
      en: 'This may be a payment that is already credited.',
      id: 'Pembayaran ini mungkin sudah dikreditkan.',
    };
  }
  // One source never reports the same money under two ids, unless it is a person.
  const sources = (await sightingsOf(trx, payment.id))
    .map(({ source }) => source)
    .filter((source) => source !== 'hand');
  const twins = await lookAlikes(trx, payment)
    .where('status', '=', 'credited')
    // Many people send a round sum, but a unique total is one person's.
    .$if(payment.amount % 1000 === 0, (all) => all.where('userId', '=', userId))
    .execute();
  for (const twin of twins) {
    const seen = await sightingsOf(trx, twin.id);
    if (!seen.some(({ source }) => sources.some((it) => it === source))) {
      return {
        en: `${describe(twin).en} is already credited to ${twin.userId === userId ? 'this' : 'another'} user.`,
        id: `${describe(twin).id} sudah dikreditkan ke pengguna ${twin.userId === userId ? 'ini' : 'lain'}.`,
      };
    }
  }
  return undefined;
}

export interface CreditOrder extends Naming {
  isOtherMoney: boolean;
}

async function creditTo(
  trx: Trx,
  payment: Payment,
  beneficiary: Beneficiary,
  isOtherMoney: boolean,
  now: Date
) {
  const { id } = payment;
  const { deletionRequestedAt } = await lockAccount(trx, beneficiary.userId);
  const sightings = await sightingsOf(trx, id);
  if (
    deletionRequestedAt &&
    sightings.every(({ paidFrom }) => paidFrom >= deletionRequestedAt)
  ) {
    throw new StaffProblem({
      en: 'That account has been deleted. Credit the owner’s new account by phone number, or return the money and dismiss the payment.',
      id: 'Akun itu sudah dihapus. Kreditkan ke akun barunya lewat nomor HP, atau kembalikan uangnya dan abaikan pembayaran ini.',
    });
  }
  const doubt = await doubtAbout(trx, payment, beneficiary);
  if (doubt && !isOtherMoney) {
    throw new StaffProblem({
      en: `${doubt.en} Nothing was changed. If the bank’s statement shows both payments, choose “It is other money”.`,
      id: `${doubt.id} Tidak ada yang diubah. Jika kedua pembayaran ada di mutasi bank, pilih “Ini uang lain”.`,
    });
  }
  await creditPayment(trx, payment, beneficiary, now);
  // Earlier notes on this payment are about this user, and are erased with them.
  await trx
    .updateTable('auditLog')
    .set({ userId: beneficiary.userId })
    .where('subject', '=', id)
    .where('userId', 'is', null)
    .execute();
  return change(trx, id, {
    isOtherMoney: isOtherMoney || payment.isOtherMoney,
  });
}

function change(trx: Trx, id: string, changes: Partial<Payment>) {
  return trx
    .updateTable('payments')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function creditByHand(
  trx: Trx,
  id: string,
  order: CreditOrder,
  now: Date
): Promise<Payment> {
  const payment = await lockIn(trx, id, 'unmatched');
  const beneficiary = await findBeneficiary(trx, order);
  return creditTo(trx, payment, beneficiary, order.isOtherMoney, now);
}

/** `holder` is the user that staff saw it credited to. */
async function lockCredit(trx: Trx, id: string, holder: string) {
  const payment = await lockIn(trx, id, 'credited');
  if (payment.userId === holder) return payment;
  throw new StaffProblem({
    en: 'This credit was moved after you opened the page. Nothing was changed.',
    id: 'Kredit ini dipindahkan setelah Anda membuka halaman. Tidak ada yang diubah.',
  });
}

/** Gives the payment as it was. */
export async function takeBackByHand(
  trx: Trx,
  id: string,
  holder: string,
  now: Date
): Promise<Payment> {
  const payment = await lockCredit(trx, id, holder);
  await takeCreditBack(trx, payment, now);
  return payment;
}

/** Gives the payment as it was, and as it is. */
export async function moveCredit(
  trx: Trx,
  id: string,
  holder: string,
  order: CreditOrder,
  now: Date
): Promise<Payment[]> {
  const payment = await lockCredit(trx, id, holder);
  const beneficiary = await findBeneficiary(trx, order);
  if (beneficiary.userId === holder) {
    throw new StaffProblem({
      en: 'That user already has this credit.',
      id: 'Kredit ini memang sudah milik pengguna itu.',
    });
  }
  for (const userId of [holder, beneficiary.userId].sort()) {
    await lockAccount(trx, userId);
  }
  await takeCreditBack(trx, payment, now);
  const freed = await lockIn(trx, id, 'unmatched');
  return [
    payment,
    await creditTo(trx, freed, beneficiary, order.isOtherMoney, now),
  ];
}

export async function confirmOtherMoney(trx: Trx, id: string) {
  await lockIn(trx, id, 'credited');
  return change(trx, id, { isOtherMoney: true });
}

export async function dismissPayments(trx: Trx, ids: string[]) {
  const payments = await trx
    .selectFrom('payments')
    .select('amount')
    .where('id', 'in', ids)
    .execute();
  await lockAmounts(
    trx,
    payments.map(({ amount }) => amount)
  );
  const dismissed = [];
  for (const id of ids) {
    await lockIn(trx, id, 'unmatched');
    dismissed.push(
      await change(trx, id, { status: 'dismissed', isDue: false })
    );
  }
  return dismissed;
}

/** It waits for staff again, and is never credited by itself. */
export async function reopenPayment(trx: Trx, id: string) {
  await lockIn(trx, id, 'dismissed');
  return change(trx, id, { status: 'unmatched', unmatchedReason: 'reopened' });
}
