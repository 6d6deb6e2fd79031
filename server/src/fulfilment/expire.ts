import { SECOND_MS } from '@topup/contract';
import { LIVE_OFFER } from '../catalogue/offers';
import { prepared } from '../db/prepared';
import type { Report } from '../suppliers/port';
import { later } from '../util/time';
import { IS_INHERITED } from './caseFile';
import type { Dispatcher } from './dispatch';
import { isTakingOrders } from './failOver';
import { capacityOf } from './presence';
import { SEND_WITHIN_MS } from './schedule';

/** How long a customer is kept waiting for a supplier that is known to be failing. */
const WAIT_FOR_SUPPLIER_MS = 20 * SECOND_MS;
const EXPIRIES_PER_RUN = 500;

const NEVER_SENT: Report = {
  verdict: 'failed',
  evidence: 'never_sent',
  reason: 'unavailable',
  text: 'Never sent: the supplier could not take it in time',
};

const HAS_OTHER_OFFER = `exists (
  select from sales sale, offers o join suppliers s on s.id = o.supplier_id
  where sale.id = a.sale_id and sale.bill is null and o.product_code = sale.product_code
    and ${LIVE_OFFER} and ${isTakingOrders('o.supplier_id')}
    and o.supplier_id not in (select supplier_id from attempts where sale_id = sale.id)
)`;

const UNSENT = `
  supplier_id = $1 and step = 'send' and due_at is not null and status = 'unsent' and not ${IS_INHERITED}`;
const SOME = `order by lane desc, turn limit ${EXPIRIES_PER_RUN}`;

const selectExpired = prepared<[number, Date, Date], { reference: number }>(`
  select reference from attempts where ${UNSENT}
    and expires_at <= case lane when 'single' then $3::timestamptz else $2::timestamptz end
  ${SOME}
`);

const selectMovable = prepared<[number], { reference: number }>(
  `select reference from attempts a where ${UNSENT} and ${HAS_OTHER_OFFER} ${SOME}`
);

/** Ends the attempts that no send can have reached the supplier with, and that can wait no longer or need not. */
export async function expireUnsent({ db, now, supplier, settle }: Dispatcher) {
  const giveUp = { source: 'expiry', read: () => NEVER_SENT } as const;
  // While a trial is due, one of them is about to be it.
  if (capacityOf(supplier, 'single') === 0) {
    for (const { reference } of await selectMovable(db, supplier.id)) {
      await settle({ ...giveUp, reference, isOnlyToMove: true });
    }
  }
  const earlyMs = supplier.health.fault
    ? SEND_WITHIN_MS.single - WAIT_FOR_SUPPLIER_MS
    : 0;
  const expired = await selectExpired(
    db,
    supplier.id,
    now(),
    later(now(), earlyMs)
  );
  for (const { reference } of expired) await settle({ ...giveUp, reference });
}
