import { startOfJakartaDayMs } from '@topup/contract';
import type { DbAndClock } from '../db/database';
import { prepared } from '../db/prepared';
import type { Lane } from '../db/tables';
import type { Reading } from '../suppliers/port';
import type { Supplier } from '../suppliers/supplier';
import { IS_INHERITED } from './caseFile';
import { checkTime, FIRST_CHECK_MS, mayCheck, mayResend } from './schedule';
import type { Settler } from './settler';
import { twinsOf } from './twins';

export interface Dispatcher extends DbAndClock {
  supplier: Supplier;
  settle: Settler;
}

/** Each has its own share of the calls to a supplier, so none waits behind another. */
export type Queue = Lane | 'check';

interface DueAttempt extends Omit<Reading, 'expects'> {
  isBill: boolean;
  calls: number;
  isInherited: boolean;
  createdAt: Date;
  firstSentAt: Date;
  expiresAt: Date;
}

const SENDABLE = `step = 'send' and (status <> 'unsent' or expires_at > $2 or ${IS_INHERITED})`;

function claimStatement(which: string, order: string) {
  return prepared<[number, Date, number, Date, Date | null], DueAttempt>(`
    with claimed as (
      update attempts a
      set step = 'check', calls = calls + 1, due_at = $4,
        status = case status when 'unsent' then 'sent' else status end,
        first_sent_at = coalesce(first_sent_at, case
          when ${IS_INHERITED} then (select created_at from sales where id = sale_id) else $2
        end),
        repeat_number = case when calls > 0 or $5::timestamptz is null then repeat_number else (
          select count(*) + 1 from sales s, ${twinsOf('s', '$1', '$5')}
            and s.id = a.sale_id and e.reference < s.reference
        ) end
      where reference = any(array(
        select reference from attempts where supplier_id = $1 and due_at <= $2 and ${which}
        order by ${order} limit $3 for no key update skip locked
      ))
      returning reference, sale_id, turn, calls, repeat_number, first_sent_at, expires_at,
        ${IS_INHERITED} as is_inherited
    )
    select * from claimed, lateral (
      select product_code, destination, zone_id, bill is not null as is_bill, created_at
      from sales where id = sale_id limit 1
    ) sale
    order by ${order}
  `);
}

const CLAIMS: Record<Queue, ReturnType<typeof claimStatement>> = {
  single: claimStatement(`lane = 'single' and ${SENDABLE}`, 'turn'),
  batch: claimStatement(`lane = 'batch' and ${SENDABLE}`, 'turn'),
  // Newest first: somebody is still waiting for those.
  check: claimStatement("step = 'check'", 'reference desc'),
};

/**
 * A call is committed before it is made, so whatever happens to this process,
 * the attempt is asked about before it is ever sent again.
 */
export function claimDue(
  { db, now, supplier }: Dispatcher,
  queue: Queue,
  limit: number
): Promise<DueAttempt[]> {
  const at = now();
  const numberedFrom = supplier.dialect.takesRepeatNumber
    ? new Date(startOfJakartaDayMs(at.getTime()))
    : null;
  const checkAt = checkTime(at, FIRST_CHECK_MS);
  return CLAIMS[queue](db, supplier.id, at, limit, checkAt, numberedFrom);
}

export async function dispatch(
  { now, supplier, settle }: Dispatcher,
  queue: Queue,
  due: DueAttempt
): Promise<void> {
  const { reference, calls, createdAt, firstSentAt, expiresAt } = due;
  const isCheck = queue === 'check' || due.isInherited;
  const source = isCheck ? 'check' : calls === 1 ? 'send' : 'resend';
  const isStillWanted = {
    send: () => now() < expiresAt,
    resend: () => mayResend(createdAt, firstSentAt, now()),
    check: () => mayCheck(firstSentAt, now()),
  }[source];
  const subject: Reading = { ...due, expects: due.isBill ? 'bill' : undefined };
  const report = await (isCheck
    ? supplier.ask('check', subject, { isStillWanted })
    : supplier.buy(subject, { isStillWanted }));
  await settle({ reference, source, call: calls, read: () => report });
}
