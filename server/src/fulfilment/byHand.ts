import type { FailReason } from '@topup/contract';
import { alreadyClosed } from '../alerts/closeAlert';
import type { Trx } from '../db/database';
import type { Claim } from '../db/tables';
import { notFound, StaffProblem } from '../util/errors';
import { isAbandoned, isErased, lockCases } from './caseFile';
import type { CaseFile } from './caseFile';
import { correct } from './corrections';
import { isFlagged } from './flags';
import { contradicts } from './judge';
import { settle } from './settle';
import { codeOf } from './sn';

/** One thing that a member of staff does to one sale. */
export interface StaffAct {
  trx: Trx;
  receiptNumber: number;
  /** Kept with the supplier's messages. */
  note: string;
  now: Date;
}

/** With the attempt that stands, or else the likeliest to have delivered. */
async function lockSale(
  { trx, receiptNumber }: StaffAct,
  claimed?: number
): Promise<CaseFile> {
  const { reference } = await trx
    .selectFrom('sales')
    .innerJoin('attempts', 'saleId', 'id')
    .select('attempts.reference')
    .where('sales.reference', '=', receiptNumber)
    .orderBy((eb) => eb('attempts.status', '=', 'failed'))
    .orderBy((eb) => eb('attempts.reference', '<>', claimed ?? 0))
    .orderBy((eb) => eb('cost', 'is', null))
    .orderBy('attempts.reference', 'desc')
    .executeTakeFirstOrThrow(notFound);
  const file = (await lockCases(trx, [reference], 'wait'))[0] as CaseFile;
  if (isAbandoned(file)) throw changedMeanwhile(file.sale);
  return file;
}

function requireUsable({ snKind }: CaseFile['sale'], { sn }: Claim): void {
  if (sn && !codeOf({ snKind, sn })) {
    throw new StaffProblem({
      en: 'An electricity SN holds a token of 20 digits.',
      id: 'SN listrik harus memuat token 20 angka.',
    });
  }
}

function changedMeanwhile({ reference }: CaseFile['sale']): StaffProblem {
  return new StaffProblem({
    en: `Order ${reference} has already been settled or corrected. Nothing was changed.`,
    id: `Pesanan ${reference} sudah diselesaikan atau dikoreksi. Tidak ada yang diubah.`,
  });
}

export async function settleFlagged(act: StaffAct, claim: Claim) {
  const { sale, attempt } = await lockSale(act);
  if (sale.status !== 'pending') throw changedMeanwhile(sale);
  if (!isFlagged(sale, act.now)) {
    throw new StaffProblem({
      en: 'The supplier may still answer. An order is settled by hand only once it is flagged.',
      id: 'Supplier masih mungkin menjawab. Pesanan baru bisa diselesaikan manual setelah ditandai.',
    });
  }
  requireUsable(sale, claim);
  await settle(
    act.trx,
    {
      reference: attempt.reference,
      source: 'staff',
      read: () => ({ ...claim, evidence: 'status', text: act.note }),
    },
    act.now
  );
  return sale;
}

/** `seenCorrection` is the sale's correctedAt as staff saw it, so a stale form undoes nothing. */
async function correctSale(
  act: StaffAct,
  from: CaseFile['sale']['status'],
  claim: Claim,
  seenCorrection: string
) {
  const file = await lockSale(act);
  const { sale } = file;
  if (sale.status !== from || correctionMark(sale) !== seenCorrection) {
    throw changedMeanwhile(sale);
  }
  if (claim.sn && isErased(sale)) {
    throw new StaffProblem({
      en: 'This account has been erased, so it keeps no SN.',
      id: 'Data akun ini sudah dihapus, jadi SN tidak disimpan.',
    });
  }
  requireUsable(sale, claim);
  await correct(act.trx, file, claim, act.note, act.now);
  return sale;
}

export function correctionMark(sale: Pick<CaseFile['sale'], 'correctedAt'>) {
  return sale.correctedAt?.toISOString() ?? '';
}

export function reverseSuccess(
  act: StaffAct,
  reason: FailReason,
  seen: string
) {
  return correctSale(act, 'success', { verdict: 'failed', reason }, seen);
}

export function acceptLateSuccess(
  act: StaffAct,
  sn: string | undefined,
  seen: string
) {
  return correctSale(act, 'refunded', { verdict: 'success', sn }, seen);
}

export function setSn(act: StaffAct, sn: string, seen: string) {
  return correctSale(act, 'success', { verdict: 'success', sn }, seen);
}

/** Takes the supplier's later word on a sale. Closing the alert instead rejects it. */
export async function acceptContradiction(
  act: Omit<StaffAct, 'receiptNumber'>,
  alertId: number
) {
  const open = act.trx
    .selectFrom('alerts')
    .innerJoin('sales', 'sales.id', 'saleId')
    .select(['claim', 'reference'])
    .where('alerts.id', '=', alertId)
    .where('resolvedAt', 'is', null);
  const seen = await open.executeTakeFirstOrThrow(alreadyClosed);
  const file = await lockSale(
    { ...act, receiptNumber: seen.reference },
    seen.claim?.reference
  );
  const { claim } = await open
    .forUpdate('alerts')
    .executeTakeFirstOrThrow(alreadyClosed);
  if (!claim || !contradicts(file.sale, claim)) {
    throw changedMeanwhile(file.sale);
  }
  await correct(act.trx, file, claim, act.note, act.now);
  return file.sale;
}
