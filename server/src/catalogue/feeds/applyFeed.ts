import type { Database, DbAndClock } from '../../db/database';
import { lockName } from '../../db/lockName';
import { FileError } from '../../sheets/table';
import { notFound } from '../../util/errors';
import {
  changeLines,
  remarkLines,
  summarisePlan,
} from '../priceList/describePlan';
import type { ListSupplier } from '../priceList/currentCatalogue';
import { FILE_MAX_BYTES } from '../priceList/limits';
import { supplierById } from '../priceList/listSupplier';
import { keyOf } from '../priceList/matchRow';
import type { PriceList } from '../priceList/readPriceList';
import { loadCatalogue } from '../priceList/storedCatalogue';
import { planFeed, readFeed } from './planFeed';
import type { FeedPlan } from './planFeed';
import { acceptFeed, findFeed, holdFeed, keepFeed } from './storedFeeds';

export interface FeedResult {
  outcome: 'applied' | 'held' | 'previewed';
  /** For a command to print. */
  lines: string[];
}

/** What staff have marked out of stock stays so, whatever the feed says. */
async function keepingHeldOut(
  db: Database,
  supplierId: number,
  list: PriceList
): Promise<PriceList> {
  const held = await db
    .selectFrom('offers')
    .select('supplierCode')
    .where((eb) => eb.and({ supplierId, isHeldOut: true }))
    .execute();
  const keys = new Set(held.map(({ supplierCode }) => keyOf(supplierCode)));
  const rows = list.rows.map((row) =>
    keys.has(keyOf(row.values.code))
      ? { ...row, values: { ...row.values, inStock: false } }
      : row
  );
  return { ...list, rows };
}

export async function planFeedNow(
  db: Database,
  supplier: ListSupplier & { id: number },
  list: PriceList
): Promise<FeedPlan> {
  const earlier = await findFeed(db, supplier.id);
  return planFeed(
    await keepingHeldOut(db, supplier.id, list),
    await loadCatalogue(db, supplier),
    earlier?.codes ?? []
  );
}

function asUnreadable(error: unknown): FileError {
  if (error instanceof FileError) return error;
  throw error;
}

function doubtOf(plan: FeedPlan | FileError): string | null {
  return plan instanceof FileError
    ? `It cannot be read. ${plan.message.split('\n')[0]}`
    : plan.doubt;
}

function reportOf(plan: FeedPlan, verdict: string, isWhole: boolean): string[] {
  return [
    ...remarkLines(plan),
    ...changeLines(plan, isWhole),
    `${verdict}: ${summarisePlan(plan)}.`,
  ];
}

/** Makes a supplier's offers follow its feed, unless the feed looks wrong. Then it waits for staff. */
export async function applyFeed(
  { db, now }: DbAndClock,
  { supplierId, documents }: { supplierId: number; documents: Uint8Array[] },
  { dryRun = false }: { dryRun?: boolean } = {}
): Promise<FeedResult> {
  const supplier = await supplierById(db, supplierId);
  if (!supplier) throw notFound();
  const list = await readFeed(documents).catch(asUnreadable);
  const planIn = async (source: Database) =>
    list instanceof FileError
      ? list
      : planFeedNow(source, supplier, list).catch(asUnreadable);

  if (dryRun) {
    const plan = await planIn(db);
    const doubt = doubtOf(plan);
    const lines =
      plan instanceof FileError
        ? []
        : reportOf(plan, 'Nothing was saved. The feed gives', true);
    if (doubt) lines.push(`The feed would be held for staff. ${doubt}`);
    return { outcome: 'previewed', lines };
  }
  return db.transaction().execute(async (trx): Promise<FeedResult> => {
    await lockName(trx, 'catalogue');
    const plan = await planIn(trx);
    const doubt = doubtOf(plan);
    // One byte past the limit is enough to show staff that it is too large.
    const kept = documents.map((body) => body.subarray(0, FILE_MAX_BYTES + 1));
    const wasDiscarded = await keepFeed(trx, supplierId, kept, now());
    if (!doubt && !(plan instanceof FileError)) {
      await acceptFeed(trx, supplier, plan, now());
      return { outcome: 'applied', lines: reportOf(plan, 'Saved', false) };
    }
    if (!wasDiscarded) await holdFeed(trx, supplier, doubt ?? '', now());
    const fate = wasDiscarded
      ? 'is the one that staff discarded'
      : 'is held for staff, under Price list in the back office';
    return {
      outcome: 'held',
      lines: [
        `Nothing was changed. The feed of ${supplier.name} ${fate}. ${doubt}`,
      ],
    };
  });
}
