import type { Database } from '../db/database';
import type { Lane } from '../db/tables';

/** Each has its own share of the calls to a supplier, so none waits behind another. */
export type Queue = Lane | 'check';

export function laneOf(destinationCount: number): Lane {
  return destinationCount > 1 ? 'batch' : 'single';
}

/**
 * The turn of an order's first sale; its others follow one by one. A batch joins
 * the round that is being served, behind its own shop's, so that shops take turns.
 */
export async function firstTurn(
  db: Database,
  lane: Lane,
  userId: string,
  now: Date
): Promise<number> {
  if (lane === 'single') return now.getTime();
  const { round, own } = await db
    .selectFrom('attempts')
    .innerJoin('sales', 'id', 'saleId')
    .select(({ fn }) => [
      fn.min<number | null>('turn').as('round'),
      fn
        .max<number | null>('turn')
        .filterWhere('userId', '=', userId)
        .as('own'),
    ])
    .where('lane', '=', lane)
    .where('step', '=', 'send')
    .where('dueAt', 'is not', null)
    .where('attempts.status', '=', 'unsent')
    .executeTakeFirstOrThrow();
  return own === null ? (round ?? 0) : own + 1;
}
