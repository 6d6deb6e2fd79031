import { commit, orBusy } from '../db/commit';
import type { DbAndClock, Trx } from '../db/database';
import type { Row, Source } from '../db/tables';
import { matchPayment } from './matchPayment';
import { recordSightings } from './recordSightings';
import type { Recording } from './recordSightings';
import { sightingOf } from './sighting';
import type { PaymentReport } from './sighting';
import { noteHeard } from './sources';

export function paymentSeenAs(trx: Trx, source: Source, key: string) {
  return trx
    .selectFrom('payments')
    .innerJoin('sightings', 'paymentId', 'payments.id')
    .selectAll('payments')
    .where((eb) => eb.and({ source, key }));
}

/** Records one sighting once, and credits its payment only if that matches a deposit exactly. */
export async function receivePayment(
  trx: Trx,
  source: Source,
  report: PaymentReport,
  now: Date,
  recording?: Recording
): Promise<Row<'payments'>> {
  async function record(key: string, how?: Recording) {
    const sighting = sightingOf(source, { ...report, key });
    const { due } = await recordSightings(trx, [sighting], now, how);
    for (const { id } of due) await matchPayment(trx, id, now);
    return paymentSeenAs(trx, source, key).executeTakeFirstOrThrow();
  }

  const { key, method, amount } = report;
  const payment = await record(key, recording);
  if (payment.method === method && payment.amount === amount) return payment;
  // Other money under a known id is no repeat, and must not be dropped as one.
  return record(`${key} (${method} ${amount})`, { holdAs: 'id_reused' });
}

/** For a source that reports by itself, and is thereby known to be working. */
export async function hearPayment(
  { db, now }: DbAndClock,
  source: 'hook' | 'snap',
  report: PaymentReport
): Promise<Row<'payments'>> {
  await orBusy(noteHeard(db, { source, method: report.method }, now()));
  return commit(db, (trx) => receivePayment(trx, source, report, now()));
}
