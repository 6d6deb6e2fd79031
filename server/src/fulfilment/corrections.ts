import { emptyIfDeleted } from '../accounts/payouts';
import type { Trx } from '../db/database';
import type { Claim } from '../db/tables';
import { credit } from '../ledger/credit';
import {
  collectDebts,
  lockAccount,
  recordDebt,
  takenFor,
} from '../ledger/debts';
import { saveCases } from './caseFile';
import type { CaseFile } from './caseFile';
import { closeAgreeing } from './contradictions';
import { endedAs } from './judge';
import { NO_STEP } from './schedule';

type Sale = CaseFile['sale'];

/** A new debit. What the balance can't cover is owed. */
async function chargeAgain(trx: Trx, { id, userId, price }: Sale, now: Date) {
  await recordDebt(trx, { userId, saleId: id }, 'incurred', price, now);
  await collectDebts(trx, userId, now);
}

/** Gives back what was taken, and lets go of the rest. */
async function refund(trx: Trx, { id, userId, price }: Sale, now: Date) {
  const debtor = { userId, saleId: id };
  const { taken: amount, repeat } = await takenFor(trx, id);
  const { loss } = await trx
    .selectFrom('debts')
    .select(({ fn }) => fn.sum<number | null>('amount').as('loss'))
    .where((eb) => eb.and({ ...debtor, kind: 'written_off' }))
    .executeTakeFirstOrThrow();
  await recordDebt(trx, debtor, 'written_off', -(loss ?? 0), now);
  await recordDebt(trx, debtor, 'cancelled', amount - price, now);
  if (amount === 0) return;
  await credit(trx, { userId, type: 'refund', amount, refId: id, repeat }, now);
}

/** Makes a settled sale what `claim` says, with its money, its cost and its alerts. */
export async function correct(
  trx: Trx,
  file: CaseFile,
  claim: Claim,
  note: string,
  now: Date
): Promise<void> {
  const { sale } = file;
  const ended = endedAs(claim, now);
  const isTurned = ended.sale.status !== sale.status;
  if (isTurned) {
    await lockAccount(trx, sale.userId);
    await (claim.verdict === 'success' ? chargeAgain : refund)(trx, sale, now);
    await emptyIfDeleted(trx, sale.userId, now);
  }
  const [reported] = await closeAgreeing(trx, { ...sale, ...ended.sale }, now);
  const sn = claim.sn ?? reported?.sn ?? null;
  const cost = claim.cost ?? reported?.cost ?? file.attempt.cost;
  await saveCases(
    trx,
    [
      {
        file,
        sale: { ...(isTurned && ended.sale), sn, correctedAt: now },
        attempt: { cost, ...ended.attempt, ...NO_STEP },
        message: { source: 'staff', text: note, verdict: claim.verdict },
      },
    ],
    now
  );
}
