import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import { verifyPin } from '../accounts/pinGate';
import type { PinKeeping } from '../accounts/pinGate';
import type { SessionReader } from '../accounts/sessionReader';
import type { Session } from '../accounts/sessions';
import type { Row } from '../db/tables';
import type { Admission } from '../fulfilment/admission';
import type { Order } from './order';
import { placeAlone } from './placeAlone';
import type { KnownListings } from './readSituations';
import { sharedPlacer } from './sharedPlacer';

interface DeskParts extends PinKeeping {
  log: Logger;
  sessions: SessionReader;
  admission: Admission;
}

const LISTINGS_KEPT = 5000;

type Request = Omit<Order, 'verdict' | 'queues'>;

/** Takes orders, each user's in turn. The session may be a recalled one. */
export function orderDesk(parts: DeskParts) {
  const listings: KnownListings = new LRUCache({ max: LISTINGS_KEPT });
  const placeWithOthers = sharedPlacer(parts, listings);

  async function place(
    session: Session,
    pin: string,
    request: Request
  ): Promise<Row<'sales'>[]> {
    const verdict = await verifyPin(parts, session, pin);
    const queues = await parts.admission.queues();
    const order = Object.assign(request, { verdict, queues });
    // A bill's guard spans users, and a batch would hold up its companions.
    const canShare = !order.isBatch && order.inquiryId === undefined;
    const row = canShare && (await placeWithOthers(order));
    if (row) return [row];

    const current = await parts.sessions.confirm(session);
    if (current.pinHash !== verdict?.pinHash) {
      order.verdict = await verifyPin(parts, current, pin);
    }
    return placeAlone(parts, listings, order);
  }

  return (session: Session, pin: string, request: Request) =>
    parts.turns.take(session.userId, () => place(session, pin, request));
}
