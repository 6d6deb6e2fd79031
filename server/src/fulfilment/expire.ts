import { SECOND_MS } from '@topup/contract';
import { prepared } from '../db/prepared';
import type { Report } from '../suppliers/port';
import { later } from '../util/time';
import { IS_INHERITED } from './caseFile';
import type { Dispatcher } from './dispatch';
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

const selectExpired = prepared<[number, Date, Date], { reference: number }>(`
  select reference from attempts
  where supplier_id = $1 and step = 'send' and due_at is not null and status = 'unsent'
    and expires_at <= case lane when 'single' then $3::timestamptz else $2::timestamptz end
    and not ${IS_INHERITED}
  order by lane desc, turn limit ${EXPIRIES_PER_RUN}
`);

/** Refunds the sales that no send can have reached the supplier with in time. */
export async function expireUnsent({ db, now, supplier, settle }: Dispatcher) {
  const earlyMs = supplier.health.fault
    ? SEND_WITHIN_MS.single - WAIT_FOR_SUPPLIER_MS
    : 0;
  const expired = await selectExpired(
    db,
    supplier.id,
    now(),
    later(now(), earlyMs)
  );
  for (const { reference } of expired) {
    await settle({ reference, source: 'expiry', read: () => NEVER_SENT });
  }
}
