import type { Database } from '../db/database';
import type { AlertKind, Role } from '../db/tables';
import { openAlerts } from './workload';

/** Those that support can act on, and whose details hold no cost. Any other kind is an owner's. */
const SUPPORT_KINDS: AlertKind[] = [
  'contradiction',
  'duplicate_notice',
  'partly_delivered',
  'sn_repeated',
  'payment_refunded',
];

export function mayHandle(role: Role, kind: AlertKind): boolean {
  return role === 'owner' || SUPPORT_KINDS.includes(kind);
}

export function alertsFor(db: Database, role: Role) {
  const alerts = openAlerts(db).select((eb) =>
    eb('inquiryId', 'is not', null).as('isOfBill')
  );
  return role === 'owner' ? alerts : alerts.where('kind', 'in', SUPPORT_KINDS);
}

export type OpenAlert = Awaited<
  ReturnType<ReturnType<typeof alertsFor>['execute']>
>[number];

export async function countAlertsFor(db: Database, role: Role) {
  const { count } = await db
    .selectFrom(alertsFor(db, role).clearOrderBy().as('open'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
