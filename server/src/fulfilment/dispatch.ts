import { startOfJakartaDayMs } from '@topup/contract';
import type { DbAndClock } from '../db/database';
import { prepared } from '../db/prepared';
import type { Row } from '../db/tables';
import type { Subject } from '../suppliers/port';
import type { Supplier } from '../suppliers/supplier';
import { IS_INHERITED, subjectOf } from './caseFile';
import type { Queue } from './lanes';
import { checkTime, FIRST_CHECK_MS, mayCheck, mayResend } from './schedule';
import type { Settler } from './settler';
import { twinsOf } from './twins';

export interface Dispatcher extends DbAndClock {
  supplier: Supplier;
  settle: Settler;
}

interface DueAttempt
  extends
    Pick<
      Row<'attempts'>,
      'reference' | 'supplierCode' | 'repeatNumber' | 'calls' | 'isAcknowledged'
    >,
    Pick<Row<'sales'>, 'destination' | 'zoneId' | 'amount' | 'price' | 'bill'> {
  isInherited: boolean;
  createdAt: Date;
  firstSentAt: Date;
  expiresAt: Date;
}

const PLAIN_ORDER: Subject = { reference: 0, productCode: '', destination: '' };

const SENDABLE = `step = 'send' and (status <> 'unsent' or expires_at > $2 or ${IS_INHERITED})`;

/** After the day's highest, with a place kept for each earlier attempt that another claim may be numbering. */
const REPEAT_NUMBER = `
  select 1 + coalesce(max(t.repeat_number), 0) + count(*) filter (
    where t.repeat_number is null and t.status <> 'failed' and t.reference < a.reference
  )
  from sales s, ${twinsOf('s', '$1', '$5')} and s.id = a.sale_id`;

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
          ${REPEAT_NUMBER}
        ) end
      where reference = any(array(
        select reference from attempts where supplier_id = $1 and due_at <= $2 and ${which}
        order by ${order} limit $3 for no key update skip locked
      ))
      returning reference, sale_id, supplier_code, is_acknowledged, turn, calls, repeat_number, first_sent_at, expires_at,
        ${IS_INHERITED} as is_inherited
    )
    select * from claimed, lateral (
      select destination, zone_id, amount, price, bill, created_at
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
  const checkAt = checkTime(
    supplier.dialect.checkTerms(PLAIN_ORDER),
    at,
    FIRST_CHECK_MS
  );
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
  const subject = subjectOf(due, due);
  const terms = supplier.dialect.checkTerms(subject);
  const isStillWanted = {
    send: () => now() < expiresAt,
    resend: () => mayResend(createdAt, firstSentAt, now()),
    // One that could buy is left to the schedule, which counts it as a resend.
    check: () =>
      (due.isAcknowledged || !terms?.isResend) &&
      mayCheck(terms, firstSentAt, now()),
  }[source];
  const report = await (isCheck
    ? supplier.ask('check', subject, { isStillWanted })
    : supplier.buy(subject, { isStillWanted }));
  await settle({ reference, source, call: calls, terms, read: () => report });
}
