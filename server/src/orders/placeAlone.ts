import { lockUser } from '../accounts/lockUser';
import { judgePin } from '../accounts/pinGate';
import { commit } from '../db/commit';
import type { DbAndClock } from '../db/database';
import type { Row } from '../db/tables';
import { Refusal } from '../util/errors';
import { decideOrder } from './decideOrder';
import type { Order } from './order';
import { replayOrder } from './orderKeys';
import { readSituations } from './readSituations';
import type { KnownListings } from './readSituations';
import { writeSales } from './writeSales';

/** Locks the user's row first, so it can give any order its final answer. */
export function placeAlone(
  parts: DbAndClock,
  known: KnownListings,
  order: Order
): Promise<Row<'sales'>[]> {
  return commit<Row<'sales'>[]>(parts.db, async (trx) => {
    await lockUser(trx, order.userId);
    const now = parts.now();
    const [situation] = await readSituations(trx, [order], known, now);
    if (situation?.facts.isKeyUsed) return replayOrder(trx, order);
    const decision = await decideOrder(trx, order, situation, (user) =>
      judgePin(trx, user, order.verdict, now)
    );
    if (decision instanceof Refusal) return decision;
    const rows = await writeSales(trx, decision, now);
    if (rows.length === 0) throw new Error('A locked user has changed');
    return rows;
  });
}
