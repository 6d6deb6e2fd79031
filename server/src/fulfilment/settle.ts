import { raiseAlert } from '../alerts/raiseAlert';
import { pauseOffers } from '../catalogue/manageOffers';
import type { Trx } from '../db/database';
import type { MessageSource } from '../db/tables';
import { credit } from '../ledger/credit';
import type { CheckTerms, Report, Subject } from '../suppliers/port';
import { isAbandoned, lockCases, saveCases, subjectOf } from './caseFile';
import type { CaseFile } from './caseFile';
import { raiseContradiction } from './contradictions';
import {
  cancelAttempt,
  deliveryAfterAll,
  findNextOffer,
  findUnsentNext,
  moveToOffer,
} from './failOver';
import { judge } from './judge';
import type { Ruling } from './judge';
import { findTwins } from './twins';

/** A message about the attempt with this reference. */
export interface News {
  reference: number;
  source: MessageSource;
  /** Which of the attempt's calls it answers. */
  call?: number;
  terms?: CheckTerms | null;
  /** Who called back. A supplier speaks only of its own attempts. */
  supplierId?: number;
  /** It counts only if the sale has somewhere else to go. */
  isOnlyToMove?: boolean;
  /** A callback can be read only once it is known what was ordered. */
  read(subject: Subject): Report;
}

/** Nothing when the news is not for this case after all. */
async function hear(trx: Trx, file: CaseFile, news: News, now: Date) {
  const { supplierId } = file.attempt;
  if ((news.supplierId ?? supplierId) !== supplierId) return undefined;
  const report = news.read(subjectOf(file.sale, file.attempt));
  const isDuplicate = report.evidence === 'duplicate';
  const twins = isDuplicate ? await findTwins(trx, file) : [];
  const mayFail =
    (isDuplicate || report.verdict === 'failed') && !isAbandoned(file);
  const nextOffer = mayFail ? await findNextOffer(trx, file, now) : undefined;
  if (news.isOnlyToMove && !nextOffer) return undefined;
  const unsentNext = isAbandoned(file)
    ? await findUnsentNext(trx, file)
    : undefined;
  return judge({ ...file, ...news, report, twins, nextOffer, unsentNext }, now);
}

/** These wait for a user's row or for the catalogue. */
function mayWait({ sale, isSoldAtLoss }: Ruling): boolean {
  return sale?.status === 'refunded' || isSoldAtLoss;
}

async function save(trx: Trx, rulings: Ruling[], now: Date): Promise<void> {
  await saveCases(trx, rulings, now);
  for (const { file, nextOffer } of rulings) {
    if (nextOffer) await moveToOffer(trx, file, nextOffer, now);
  }
}

async function carryOut(trx: Trx, ruling: Ruling, now: Date): Promise<void> {
  const { sale, attempt } = ruling.file;
  if (ruling.cancels) await cancelAttempt(trx, ruling.cancels);
  if (ruling.sale?.status === 'refunded') {
    const { userId, price: amount, id: refId } = sale;
    await credit(trx, { userId, type: 'refund', amount, refId }, now);
    const delivery = await deliveryAfterAll(trx, ruling.file);
    if (delivery) await raiseContradiction(trx, sale, delivery, now);
  }
  if (ruling.isSoldAtLoss)
    await pauseOffers(trx, attempt.supplierId, [sale.productCode], true);
  if (ruling.contradiction) {
    await raiseContradiction(trx, sale, ruling.contradiction, now);
  }
  for (const alert of ruling.alerts) await raiseAlert(trx, alert, now);
}

/**
 * The one way that a pending sale is settled, whether by a reply, a callback, a
 * check, its expiry or staff. False when no attempt has that reference.
 */
export async function settle(trx: Trx, news: News, now: Date) {
  const [file] = await lockCases(trx, [news.reference], 'wait');
  const ruling = file && (await hear(trx, file, news, now));
  if (!ruling) return false;
  await carryOut(trx, ruling, now);
  await save(trx, [ruling], now);
  return true;
}

/** The same for many, and tells which it took. It leaves any that would hold up the rest. */
export async function settleTogether(
  trx: Trx,
  news: News[],
  now: Date
): Promise<boolean[]> {
  const references = news.map(({ reference }) => reference);
  const isTaken = news.map(() => false);
  const rulings: Ruling[] = [];
  for (const file of await lockCases(trx, references, 'skip')) {
    const place = references.indexOf(file.attempt.reference);
    // Another of the sale's attempts may just have changed what was read of it.
    if (rulings.some((earlier) => earlier.file.sale.id === file.sale.id))
      continue;
    const ruling = await hear(trx, file, news[place] as News, now);
    if (!ruling || mayWait(ruling)) continue;
    await carryOut(trx, ruling, now);
    rulings.push(ruling);
    isTaken[place] = true;
  }
  if (rulings.length > 0) await save(trx, rulings, now);
  return isTaken;
}
