import { LRUCache } from 'lru-cache';
import { verifyPin } from '../accounts/pinGate';
import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import type { Order } from './order';
import { placeAlone } from './placeAlone';
import type { KnownOffers } from './readSituations';
import { sharedPlacer } from './sharedPlacer';

const OFFERS_KEPT = 5000;

export type Purchase = Omit<Order, 'verdict'>;

/** Takes purchases, each user's in turn. The session may be a recalled one. */
export function orderDesk(context: Context) {
  const offers: KnownOffers = new LRUCache({ max: OFFERS_KEPT });
  const placeWithOthers = sharedPlacer(context, offers);

  async function place(
    session: Session,
    pin: string,
    purchase: Purchase
  ): Promise<Row<'transactions'>[]> {
    const verdict = await verifyPin(context, session, pin);
    const order = Object.assign(purchase, { verdict });
    // A bill's guard spans users, and a batch would hold up its companions.
    const canShare = !order.isBatch && order.inquiryId === undefined;
    const row = canShare && (await placeWithOthers(order));
    if (row) return [row];

    const current = await context.sessions.confirm(session);
    if (current.pinHash !== verdict?.pinHash) {
      order.verdict = await verifyPin(context, current, pin);
    }
    return placeAlone(context, offers, order);
  }

  return (session: Session, pin: string, purchase: Purchase) =>
    context.turns.take(session.userId, () => place(session, pin, purchase));
}
