import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import { BUDGET_KEY } from '../accounts/signInCodes';
import { readSupplierStates } from '../books/supplierState';
import { queues } from '../books/workload';
import type { DbAndClock } from '../db/database';
import type { AlertKind, Cause } from '../db/tables';
import { isWorking, readSources, unpaidDeposits } from '../payments/sources';
import type { SmsSettings } from '../sms/sendSms';
import type { SupplierSettings } from '../suppliers/settings';
import { EMPTY_BELOW } from '../suppliers/supplier';
import type { Trouble } from './causes';

export interface Looking extends DbAndClock {
  settings: { suppliers: SupplierSettings[]; sms: SmsSettings };
}

const BUDGET_WARNING_PERCENT = 80;

/** These have alarms of their own, which end with the trouble and not when staff close the alert. */
const TOLD_APART: AlertKind[] = [
  'supplier_balance_empty',
  'supplier_refused',
  'source_quiet',
  'feed_held',
];

async function atSuppliers({ db, settings }: Looking): Promise<Trouble[]> {
  const states = await readSupplierStates(db);
  const faults = await db.selectFrom('supplierTroubles').selectAll().execute();
  const heldFeeds = await db
    .selectFrom('feeds')
    .select('supplierId')
    .where('state', '=', 'held')
    .execute();
  const troubles: Trouble[] = [];
  if (states.every(({ workers }) => workers === 0))
    troubles.push({ cause: 'no_worker', subject: '' });

  for (const { name: subject, lowBalance } of settings.suppliers) {
    const state = states.find(({ name }) => name === subject);
    // To pause a supplier is to say that one knows.
    if (!state || state.isPaused) continue;
    const isOwn = (it: { supplierId: number }) => it.supplierId === state.id;
    const fault = faults.find(isOwn)?.fault;
    const figure = state.balance;
    const isBelow = (limit: number) => figure !== null && figure < limit;
    if (fault === 'deposit_empty' || isBelow(Math.min(EMPTY_BELOW, lowBalance)))
      troubles.push({ cause: 'supplier_empty', subject, figure });
    if (fault && fault !== 'deposit_empty')
      troubles.push({ cause: 'supplier_down', subject, detail: fault });
    if (isBelow(lowBalance))
      troubles.push({ cause: 'supplier_low', subject, figure });
    if (heldFeeds.some(isOwn)) troubles.push({ cause: 'feed_held', subject });
  }
  return troubles;
}

async function inQueues(parts: Looking): Promise<Trouble[]> {
  const waiting = queues(parts);
  const tally = <Tables, Name extends keyof Tables, Found>(
    cause: Cause,
    rows: SelectQueryBuilder<Tables, Name, Found>,
    joinedAt: keyof Found & string
  ) => sql`
    select ${cause}::text as cause, '' as subject, count(*) as figure,
      (extract(epoch from max(${sql.ref(joinedAt)})) * 1000)::bigint as mark
    from ${rows.clearOrderBy()} waiting having count(*) > 0`;
  const tallies = [
    tally('sales_flagged', waiting.flaggedOrders, 'flagAt'),
    tally('payments_held', waiting.unmatchedPayments, 'receivedAt'),
    tally(
      'office_alerts',
      waiting.openAlerts.where('alerts.kind', 'not in', TOLD_APART),
      'createdAt'
    ),
    tally('pin_resets', waiting.pinResets, 'pinResetRequestedAt'),
    tally('problems_reported', waiting.problems, 'reportedAt'),
    tally('payouts', waiting.unpaidPayouts, 'createdAt'),
  ];
  const all = sql<Trouble>`${sql.join(tallies, sql` union all `)}`;
  return (await all.execute(parts.db)).rows;
}

/** It is worth a night's sleep only while somebody waits for a credit that nothing else will give. */
async function atSources({ db, now }: Looking): Promise<Trouble[]> {
  const sources = await readSources(db);
  const troubles: Trouble[] = [];
  for (const { source, method } of sources.filter((it) => it.quietSince)) {
    const waiting = await unpaidDeposits(db, method, now())
      .where('expiresAt', '>', now())
      .limit(1)
      .executeTakeFirst();
    const isCovered = sources.some(
      (other) => other.method === method && isWorking(other)
    );
    // While the bank makes no QRIS codes, deposits are refused and so none waits.
    const isMissed = waiting || (source === 'snap' && method === 'qris');
    troubles.push({
      cause: 'source_quiet',
      subject: `${source} ${method}`,
      canWait: isCovered || !isMissed,
    });
  }
  return troubles;
}

async function inBudget({ db, now, settings }: Looking): Promise<Trouble[]> {
  const { dailyBudget } = settings.sms;
  if (!dailyBudget) return [];
  const spent = await db
    .selectFrom('rateLimits')
    .select('used')
    .where('key', '=', BUDGET_KEY)
    .where('resetsAt', '>', now())
    .executeTakeFirst();
  const share = Math.min((spent?.used ?? 0) / dailyBudget, 1);
  const figure = Math.floor(100 * share);
  return figure >= BUDGET_WARNING_PERCENT
    ? [{ cause: 'sms_budget', subject: '', figure, mark: Math.floor(share) }]
    : [];
}

async function inAudit({ db }: Looking): Promise<Trouble[]> {
  const { auditBreaches: figure, hasAuditFailed } = await db
    .selectFrom('alarmWatch')
    .select(['auditBreaches', 'hasAuditFailed'])
    .executeTakeFirstOrThrow();
  const troubles: Trouble[] = [];
  if (figure > 0)
    troubles.push({ cause: 'audit_breach', subject: '', figure, mark: figure });
  if (hasAuditFailed) troubles.push({ cause: 'audit_failed', subject: '' });
  return troubles;
}

/** Everything that needs a person now. */
export async function findTroubles(parts: Looking): Promise<Trouble[]> {
  const troubles: Trouble[] = [];
  for (const find of [inAudit, atSuppliers, inQueues, atSources, inBudget])
    troubles.push(...(await find(parts)));
  return troubles;
}
