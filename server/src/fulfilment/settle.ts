import { raiseAlert } from '../alerts/raiseAlert';
import { setStock } from '../catalogue/products';
import type { Trx } from '../db/database';
import type { MessageSource } from '../db/tables';
import { credit } from '../ledger/credit';
import type { Reading, Report } from '../suppliers/port';
import { lockCases, saveCases } from './caseFile';
import type { CaseFile } from './caseFile';
import { raiseContradiction } from './contradictions';
import { judge } from './judge';
import type { Ruling } from './judge';
import { findTwins } from './twins';

/** A message about the attempt with this reference. */
export interface News {
  reference: number;
  source: MessageSource;
  /** Which of the attempt's calls it answers. */
  call?: number;
  /** A callback can be read only once it is known what was ordered. */
  read(reading: Reading): Report;
}

async function hear(trx: Trx, file: CaseFile, news: News, now: Date) {
  const { productCode, destination, zoneId, bill } = file.sale;
  const report = news.read({
    reference: news.reference,
    productCode,
    destination,
    zoneId,
    expects: bill ? 'bill' : undefined,
  });
  const twins =
    report.evidence === 'duplicate' ? await findTwins(trx, file) : [];
  return judge({ ...file, ...news, report, twins }, now);
}

/** These wait for a user's row or for the catalogue. */
function mayWait({ sale, isSoldAtLoss }: Ruling): boolean {
  return sale?.status === 'refunded' || isSoldAtLoss;
}

async function carryOut(trx: Trx, ruling: Ruling, now: Date): Promise<void> {
  const { sale } = ruling.file;
  if (ruling.sale?.status === 'refunded') {
    const { userId, price: amount, id: refId } = sale;
    await credit(trx, { userId, type: 'refund', amount, refId }, now);
  }
  if (ruling.isSoldAtLoss) await setStock(trx, [sale.productCode], false);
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
  if (!file) return false;
  const ruling = await hear(trx, file, news, now);
  await carryOut(trx, ruling, now);
  await saveCases(trx, [ruling], now);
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
    const ruling = await hear(trx, file, news[place] as News, now);
    if (mayWait(ruling)) continue;
    await carryOut(trx, ruling, now);
    rulings.push(ruling);
    isTaken[place] = true;
  }
  if (rulings.length > 0) await saveCases(trx, rulings, now);
  return isTaken;
}
