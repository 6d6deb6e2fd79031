import { startOfJakartaDayMs } from '@topup/contract';
import type { Trx } from '../db/database';
import { prepared } from '../db/prepared';
import type { CaseFile } from './caseFile';
import type { Twin } from './weigh';

/**
 * SQL for the attempts, `t`, of other sales, `e`, that a supplier takes for the
 * same purchase as `sale`: any user's, of that product for that destination that day.
 */
export function twinsOf(sale: string, supplierId: string, dayStart: string) {
  return `
    sales e, lateral (select * from attempts where sale_id = e.id offset 0) t
    where e.destination = ${sale}.destination and e.product_code = ${sale}.product_code
      and e.zone_id is not distinct from ${sale}.zone_id
      and e.created_at > ${dayStart}::timestamptz - interval '1 hour'
      and coalesce(t.first_sent_at, e.created_at) >= ${dayStart}
      and t.supplier_id = ${supplierId} and e.id <> ${sale}.id`;
}

const selectTwins = prepared<[string, number, Date], Twin>(`
  select t.reference, t.status, e.sn from sales s, ${twinsOf('s', '$2', '$3')}
    and s.id = $1 and t.first_sent_at is not null and not t.drew_duplicate
`);

export function findTwins(trx: Trx, { sale, attempt }: CaseFile) {
  const sentMs = (attempt.firstSentAt ?? sale.createdAt).getTime();
  const dayStart = new Date(startOfJakartaDayMs(sentMs));
  return selectTwins(trx, sale.id, attempt.supplierId, dayStart);
}
