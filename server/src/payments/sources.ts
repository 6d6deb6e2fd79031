import { DAY_MS, HOUR_MS, MINUTE_MS } from '@topup/contract';
import type { BankMethod, DepositMethod } from '@topup/contract';
import { raiseAlert } from '../alerts/raiseAlert';
import type { Database, DbAndClock } from '../db/database';
import { lockName } from '../db/lockName';
import type { Row } from '../db/tables';
import { later } from '../util/time';

export type PaymentSource = Row<'paymentSources'>;
export type SourceName = Pick<PaymentSource, 'source' | 'method'>;
export type ExpectedSource = SourceName & Pick<PaymentSource, 'amountMax'>;

export interface OwnAccount {
  method: BankMethod;
  account: string;
}

/** A listener or a phone speaks only when money comes. SNAP answers whenever it is asked. */
const QUIET_AFTER_MS = { hook: HOUR_MS, notice: HOUR_MS, snap: 15 * MINUTE_MS };

const WAITING_USERS_TO_DOUBT = 3;

/** Spares the row a write for every payment. */
const HEARD_PRECISION_MS = 10_000;

const alertDetail = ({ source, method }: SourceName) => `${source} ${method}`;

export function readSources(db: Database): Promise<PaymentSource[]> {
  return db
    .selectFrom('paymentSources')
    .selectAll()
    .orderBy('method')
    .orderBy('source')
    .execute();
}

export function isWorking({ quietSince, fault }: PaymentSource): boolean {
  return !quietSince && !fault;
}

export function readOwnAccounts(db: Database): Promise<OwnAccount[]> {
  return db.selectFrom('bankAccounts').select(['method', 'account']).execute();
}

/** Stores what the settings name. A listener needs no setting, so it stays known once heard. */
export function registerSources(
  db: Database,
  sources: ExpectedSource[],
  accounts: OwnAccount[]
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockName(trx, 'payment sources');
    await trx
      .deleteFrom('paymentSources')
      .where('source', '<>', 'hook')
      .where((eb) =>
        eb.not(
          eb.or(sources.map(({ source, method }) => eb.and({ source, method })))
        )
      )
      .execute();
    await trx
      .deleteFrom('bankAccounts')
      .where((eb) => eb.not(eb.or(accounts.map((it) => eb.and({ ...it })))))
      .execute();
    for (const source of sources) {
      await trx
        .insertInto('paymentSources')
        .values(source)
        .onConflict((conflict) =>
          conflict.columns(['source', 'method']).doUpdateSet(source)
        )
        .execute();
    }
    for (const account of accounts) {
      await trx
        .insertInto('bankAccounts')
        .values(account)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  });
}

export async function noteHeard(db: Database, name: SourceName, now: Date) {
  const heard = { heardAt: now, quietSince: null, fault: null };
  const changed = await db
    .insertInto('paymentSources')
    .values({ ...name, ...heard })
    .onConflict((conflict) =>
      conflict
        .columns(['source', 'method'])
        .doUpdateSet(heard)
        .where((eb) =>
          eb.or([
            eb('paymentSources.heardAt', 'is', null),
            eb('paymentSources.heardAt', '<', later(now, -HEARD_PRECISION_MS)),
            eb('paymentSources.fault', 'is not', null),
          ])
        )
    )
    .returning('source')
    .executeTakeFirst();
  if (!changed) return;
  await db
    .updateTable('alerts')
    .set({ resolvedAt: now })
    .where('kind', '=', 'source_quiet')
    .where('detail', '=', alertDetail(name))
    .where('resolvedAt', 'is', null)
    .execute();
}

export async function noteFault(db: Database, name: SourceName, fault: string) {
  await db
    .updateTable('paymentSources')
    .set({ fault })
    .where((eb) => eb.and(name))
    .execute();
}

/** Those of the last two days that nobody has cancelled. */
function recentDeposits(db: Database, method: DepositMethod, now: Date) {
  return db
    .selectFrom('deposits')
    .where('method', '=', method)
    .where('cancelledAt', 'is', null)
    .where('createdAt', '>', later(now, -2 * DAY_MS));
}

export function unpaidDeposits(db: Database, method: DepositMethod, now: Date) {
  return recentDeposits(db, method, now)
    .select('id')
    .where('paidAt', 'is', null);
}

/** SNAP is asked, so its silence is a fault, which matters once a deposit has waited through it. */
async function isSnapMissed(
  { db, now }: DbAndClock,
  { method, heardAt, fault }: PaymentSource,
  since: Date
): Promise<boolean> {
  // A deposit that the bank made no code for is refused, and so never waits.
  if (fault && method === 'qris') return true;
  const waiting = await unpaidDeposits(db, method, now())
    .where('createdAt', '<=', since)
    .where('expiresAt', '>=', heardAt ?? new Date(0))
    .limit(1)
    .executeTakeFirst();
  return waiting !== undefined;
}

/** The others are silent when nobody pays. It takes a payment that they missed, or more unpaid deposits than chance gives. */
async function isListenerMissed(
  { db, now }: DbAndClock,
  { method, heardAt }: PaymentSource,
  since: Date
): Promise<boolean> {
  const madeAfter = later(heardAt ?? new Date(0), HEARD_PRECISION_MS);
  const unheard = recentDeposits(db, method, now()).where(
    'createdAt',
    '>',
    madeAfter
  );
  const paidAnyway = await unheard
    .select('id')
    .where('paidAt', '<=', since)
    .limit(1)
    .executeTakeFirst();
  if (paidAnyway) return true;
  const waitingUsers = await unheard
    .select('userId')
    .distinct()
    .where('paidAt', 'is', null)
    .where('createdAt', '<=', since)
    .limit(WAITING_USERS_TO_DOUBT)
    .execute();
  return waitingUsers.length === WAITING_USERS_TO_DOUBT;
}

/** Tells staff, once, of a source that has said nothing for long when it should have. */
export async function watchSources(parts: DbAndClock): Promise<void> {
  const { db, now } = parts;
  for (const known of await readSources(db)) {
    const { source, method, heardAt, quietSince } = known;
    const since = later(now(), -QUIET_AFTER_MS[source]);
    if (quietSince || (heardAt && heardAt > since)) continue;
    const isMissed = source === 'snap' ? isSnapMissed : isListenerMissed;
    if (!(await isMissed(parts, known, since))) continue;
    await db.transaction().execute(async (trx) => {
      const quiet = await trx
        .updateTable('paymentSources')
        .set({ quietSince: now() })
        .where((eb) => eb.and({ source, method }))
        .where('heardAt', 'is not distinct from', heardAt)
        .returning(['source', 'method'])
        .executeTakeFirst();
      if (!quiet) return;
      const detail = alertDetail(quiet);
      await raiseAlert(trx, { kind: 'source_quiet', detail }, now());
    });
  }
}
