import { SnapFault } from '../banks/snap/connection';
import type { SnapBank } from '../banks/snap/snapBank';
import { commit } from '../db/commit';
import type { Database, DbAndClock } from '../db/database';
import type { Row } from '../db/tables';
import { QUERY_EVERY_MS, SNAP_QRIS } from '../payments/snapQris';
import { noteFault, noteHeard } from '../payments/sources';
import { Refusal } from '../util/errors';
import { randomDigits } from '../util/secrets';
import { later } from '../util/time';
import { qrisMerchantName } from './qris';
import { findDeposit } from './readDeposits';

type Deposit = Row<'deposits'>;

/** Nobody can have paid a deposit that never had a code, so the same request may start afresh. */
function withdraw(db: Database, { id }: Deposit) {
  return commit(db, async (trx) => {
    const deposit = await trx
      .selectFrom('deposits')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst();
    if (deposit?.instructions.qrString) return deposit;
    await trx
      .deleteFrom('reservedAmounts')
      .where('method', '=', 'qris')
      .where('depositId', '=', id)
      .execute();
    await trx.deleteFrom('deposits').where('id', '=', id).execute();
    return new Refusal('method_unavailable');
  });
}

/**
 * Has the bank make a new deposit's QRIS code. If it cannot, the deposit keeps
 * the one made from the static code, or without that is refused.
 */
export async function withBankCode(
  { db, now }: DbAndClock,
  bank: SnapBank,
  deposit: Deposit
): Promise<Deposit> {
  const { id: depositId, userId, payAmount, expiresAt } = deposit;
  // New for each try: a bank refuses one that it has seen, even if its answer was lost.
  const partnerReference = `${now().getTime()}${randomDigits(9)}`;
  let made;
  try {
    made = await bank.makeQris(partnerReference, payAmount, expiresAt);
  } catch (error) {
    if (!(error instanceof SnapFault)) throw error;
    await noteFault(db, SNAP_QRIS, error.message);
    return deposit.instructions.qrString ? deposit : withdraw(db, deposit);
  }
  await noteHeard(db, SNAP_QRIS, now());

  const { bankReference, qrString } = made;
  const queryAt = later(now(), QUERY_EVERY_MS);
  return commit(db, async (trx) => {
    const isFirst = await trx
      .insertInto('qrisCodes')
      .values({ depositId, partnerReference, bankReference, queryAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('depositId')
      .executeTakeFirst();
    if (isFirst) {
      await trx
        .updateTable('deposits')
        .set({
          instructions: { qrString, payeeName: qrisMerchantName(qrString) },
        })
        .where('id', '=', depositId)
        .execute();
    }
    return findDeposit(trx, userId, depositId);
  });
}
