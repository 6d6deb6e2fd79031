import { LRUCache } from 'lru-cache';
import { withPinVerdict } from '../accounts/pinGate';
import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { Refusal } from '../errors';
import { gather } from '../util/gather';
import type { Order } from './order';
import { placeOrders } from './placeOrders';
import type { Placed } from './placeOrders';
import type { KnownOffers } from './readFacts';

const OFFERS_KEPT = 5000;

export type Purchase = Omit<Order, 'verdict'>;

/** Takes purchases. Those that arrive together share one commit and its round trips. */
export function orderDesk(context: Context) {
  const offers: KnownOffers = new LRUCache({ max: OFFERS_KEPT });
  const placeTogether = gather<Order, Placed | undefined>(
    { groupSize: 64, groupsAtOnce: 2 },
    (orders) =>
      placeOrders(context, offers, orders, { wait: false }).catch(
        (error: unknown) => {
          const wasRolledBack =
            error instanceof Refusal && error.code === 'service_busy';
          if (!wasRolledBack) throw error;
          // Each then tries alone, so a busy account or a fault stops only its own order.
          return orders.map(() => undefined);
        }
      )
  );

  async function place(order: Order): Promise<Row<'transactions'>[]> {
    // A bill's guard spans users, and a batch would hold up its companions.
    const canShare = !order.isBatch && order.inquiryId === undefined;
    const placed =
      (canShare ? await placeTogether(order) : undefined) ??
      ((
        await placeOrders(context, offers, [order], { wait: true })
      )[0] as Placed);
    if (placed instanceof Refusal) throw placed;
    return placed;
  }

  return (session: Session, pin: string, purchase: Purchase) =>
    withPinVerdict(context, session, pin, (verdict) =>
      place(Object.assign(purchase, { verdict }))
    );
}
