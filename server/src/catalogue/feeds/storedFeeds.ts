import { createHash } from 'node:crypto';
import { raiseAlert } from '../../alerts/raiseAlert';
import type { Database, Trx } from '../../db/database';
import { applyPlan } from '../priceList/applyPlan';
import type { FeedPlan } from './planFeed';

export interface Feeder {
  id: number;
  name: string;
}

const SUMMARY = [
  'supplierId',
  'digest',
  'state',
  'doubt',
  'receivedAt',
] as const;

export function listFeeds(db: Database) {
  return db.selectFrom('feeds').select(SUMMARY).orderBy('supplierId').execute();
}

export function findFeed(db: Database, supplierId: number) {
  return db
    .selectFrom('feeds')
    .select([...SUMMARY, 'codes'])
    .where('supplierId', '=', supplierId)
    .executeTakeFirst();
}

export function findDocuments(db: Database, supplierId: number) {
  return db
    .selectFrom('feeds')
    .select(['documents', 'digest'])
    .where('supplierId', '=', supplierId)
    .executeTakeFirst();
}

/** Keeps the latest feed for staff to look at. True when they have already discarded this very one. */
export async function keepFeed(
  trx: Trx,
  supplierId: number,
  bodies: Uint8Array[],
  receivedAt: Date
): Promise<boolean> {
  const digest = bodies
    .map((body) => createHash('sha256').update(body).digest('base64url'))
    .join();
  const same = await trx
    .updateTable('feeds')
    .set({ receivedAt })
    .where('supplierId', '=', supplierId)
    .where('digest', '=', digest)
    .returning('state')
    .executeTakeFirst();
  if (same) return same.state === 'discarded';
  const feed = {
    documents: bodies.map((body) => Buffer.from(body)),
    digest,
    receivedAt,
    state: 'held' as const,
  };
  await trx
    .insertInto('feeds')
    .values({ supplierId, ...feed })
    .onConflict((conflict) => conflict.column('supplierId').doUpdateSet(feed))
    .execute();
  return false;
}

const alertOf = ({ name }: Feeder) => ({
  kind: 'feed_held' as const,
  detail: `Supplier ${name}`,
});

async function closeAlert(trx: Trx, supplier: Feeder, at: Date) {
  const { kind, detail } = alertOf(supplier);
  await trx
    .updateTable('alerts')
    .set({ resolvedAt: at })
    .where('kind', '=', kind)
    .where('detail', '=', detail)
    .where('resolvedAt', 'is', null)
    .execute();
}

const feedOf = (trx: Trx, { id }: Feeder) =>
  trx.updateTable('feeds').where('supplierId', '=', id);

export async function holdFeed(
  trx: Trx,
  supplier: Feeder,
  doubt: string,
  at: Date
): Promise<void> {
  await feedOf(trx, supplier).set({ state: 'held', doubt }).execute();
  await raiseAlert(trx, alertOf(supplier), at);
}

export async function acceptFeed(
  trx: Trx,
  supplier: Feeder,
  plan: FeedPlan,
  at: Date
): Promise<void> {
  await applyPlan(trx, plan);
  await feedOf(trx, supplier)
    .set({ state: 'applied', doubt: null, codes: plan.codes })
    .execute();
  await closeAlert(trx, supplier, at);
}

export async function discardFeed(
  trx: Trx,
  supplier: Feeder,
  at: Date
): Promise<void> {
  await feedOf(trx, supplier).set({ state: 'discarded' }).execute();
  await closeAlert(trx, supplier, at);
}
