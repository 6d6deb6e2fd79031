import { SECOND_MS } from '@topup/contract';
import { sql } from 'kysely';
import type { Database, DbAndClock } from '../db/database';
import type { Lane } from '../db/tables';
import type { Supplier } from '../suppliers/supplier';
import type { Queue } from './lanes';
import { SEND_WITHIN_MS } from './schedule';

const LEAVE_WITHIN_MS = 10 * SECOND_MS;

/** The estimate of a supplier's speed lags behind it. */
const SAFETY = 0.7;

const ROOM_MAX = 1_000_000;

/** SQL for a worker that has not missed several heartbeats. */
export const IS_ALIVE = "seen_at > now() - interval '5 seconds'";

const SHARE_OF_CALLS: Record<Queue, number> = {
  single: 1,
  batch: 1 / 8,
  check: 1 / 4,
};

/** How many of a queue's attempts this process may have under way. */
export function capacityOf(
  { health, pace, isResting }: Supplier,
  queue: Queue
): number {
  if (isResting) return 0;
  if (queue !== 'check' && !health.isSound) return health.isTrialDue ? 1 : 0;
  return Math.ceil(pace.callsAtOnce * SHARE_OF_CALLS[queue]);
}

/** How many sales may wait in a lane, for this process to send them in time. */
export function roomOf(supplier: Supplier, lane: Lane): number {
  if (!supplier.isTakingOrders) return capacityOf(supplier, lane);
  const waitMs = lane === 'single' ? LEAVE_WITHIN_MS : SEND_WITHIN_MS.batch;
  const room = supplier.pace.roomWithin(SAFETY * waitMs) * SHARE_OF_CALLS[lane];
  return Math.min(Math.ceil(room), ROOM_MAX);
}

/** Tells the other processes that this worker is alive, and how much it can take. */
export async function announceWorker(
  db: Database,
  id: string,
  suppliers: Supplier[]
): Promise<void> {
  const states = suppliers.map((supplier) => ({
    id,
    supplierId: supplier.id,
    isTakingOrders: supplier.isTakingOrders,
    singleRoom: roomOf(supplier, 'single'),
    batchRoom: roomOf(supplier, 'batch'),
    // The database's time, which all processes share and no sandbox moves.
    seenAt: sql<Date>`now()`,
  }));
  await db
    .insertInto('workers')
    .values(states)
    .onConflict((conflict) =>
      conflict.columns(['id', 'supplierId']).doUpdateSet(({ ref }) => ({
        isTakingOrders: ref('excluded.isTakingOrders'),
        singleRoom: ref('excluded.singleRoom'),
        batchRoom: ref('excluded.batchRoom'),
        seenAt: ref('excluded.seenAt'),
      }))
    )
    .execute();
}

export async function withdrawWorker(db: Database, id: string): Promise<void> {
  await db.deleteFrom('workers').where('id', '=', id).execute();
}

/** For staff and metrics. No decision rests on it. */
export async function recordSupplierState(
  { db, now }: DbAndClock,
  { id, health, balance }: Supplier
): Promise<void> {
  await db
    .updateTable('suppliers')
    .set({
      fault: health.isSound ? null : health.fault,
      balance,
      checkedAt: now(),
    })
    .where('id', '=', id)
    .execute();
}
