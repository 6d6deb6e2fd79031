import type { Logger } from 'pino';
import { acceptUncounted } from '../accounts/pinGate';
import { commitStatement } from '../db/commit';
import type { DbAndClock } from '../db/database';
import type { Row } from '../db/tables';
import { Refusal } from '../util/errors';
import { gather } from '../util/gather';
import { decideOrder } from './decideOrder';
import type { Draft } from './draftOrder';
import type { Order } from './order';
import { readSituations } from './readSituations';
import type { KnownListings } from './readSituations';
import { writeSales } from './writeSales';

const GROUP_SIZE = 64;

/**
 * Places a single order in two statements, each shared with other users' orders:
 * one reads, and one writes if the user's row is still as it was read. It refuses
 * nothing: an order that it gives no row for is unwritten, and left to `placeAlone`.
 */
export function sharedPlacer(
  { db, now, log }: DbAndClock & { log: Logger },
  known: KnownListings
) {
  const read = gather(
    { groupSize: GROUP_SIZE, groupsAtOnce: 1 },
    (orders: Order[]) => readSituations(db, orders, known, now())
  );
  const write = gather(
    { groupSize: GROUP_SIZE, groupsAtOnce: 2 },
    async (drafts: Draft[]) => {
      const rows = await commitStatement(writeSales(db, drafts, now()));
      return drafts.map(({ id }) => rows.find((row) => row.id === id));
    }
  );

  return async (order: Order): Promise<Row<'sales'> | undefined> => {
    try {
      const decision = await decideOrder(
        db,
        order,
        await read(order),
        (user) =>
          acceptUncounted(user, order.verdict)
            ? undefined
            : new Refusal('pin_wrong')
      );
      if (decision instanceof Refusal) return undefined;
      return await write(decision[0] as Draft);
    } catch (error) {
      const mayBeWritten =
        error instanceof Refusal && error.code === 'outcome_unknown';
      if (mayBeWritten) throw error;
      // Tried alone, a fault stops only the order that causes it.
      log.warn({ err: error }, 'shared statement failed');
      return undefined;
    }
  };
}
