import { hash } from 'node:crypto';
import { DAY_MS, isBankMethod, MINUTE_MS } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { raiseAlert } from '../alerts/raiseAlert';
import { accountKey } from '../banks/accountKey';
import { NOTICE_APPS } from '../banks/notices/apps';
import { readNotice } from '../banks/notices/readNotice';
import type { Notice, NoticedPayment } from '../banks/notices/readNotice';
import { commit } from '../db/commit';
import type { Database, DbAndClock, Trx } from '../db/database';
import type { NoticeOutcome } from '../db/tables';
import { storable } from '../util/storable';
import { later } from '../util/time';
import { receivePayment } from './receivePayment';
import { BOOKING_LAG_MS, lockAmounts } from './sighting';
import { noteHeard, readOwnAccounts } from './sources';

export interface NoticeSettings {
  /** The forwarder's bearer token. */
  secret: string;
  /** The package names that may credit. */
  apps: string[];
  /** The most that notifications alone credit one user in a day. */
  dailyLimit: Rupiah;
}

export const NOTICE_DAILY_LIMIT = 2_000_000;

export interface ForwardedNotice extends Notice {
  /** When the phone showed it. */
  at?: Date;
  /** For an app that does not say which account. */
  account?: string;
}

/** Android posts a notification again, and a forwarder may too. */
const REPOST_WITHIN_MS = 10 * MINUTE_MS;
const KEPT_MS = 7 * DAY_MS;
const TEXT_MAX_LENGTH = 300;

/** An account that is not ours keeps its digits, and so matches no deposit. */
async function accountOf(trx: Trx, { method, account = '' }: NoticedPayment) {
  const ending = /\d*$/.exec(account)?.[0] ?? '';
  if (!ending || ending === account) return accountKey(ending);
  const [own, another] = (await readOwnAccounts(trx)).filter(
    (it) =>
      it.method === method &&
      it.account.padStart(ending.length, '0').endsWith(ending)
  );
  return another ? '' : (own?.account ?? `*${ending}`);
}

/** The same for every repeat of it, also from the bank's other app. */
async function keyOf(trx: Trx, app: string, read: NoticedPayment, at: Date) {
  const { method, amount, account, paidAt, id, payer } = read;
  const sender = isBankMethod(method) ? method : app;
  const words = [sender, amount, account, paidAt?.getTime(), id, payer];
  const identity = hash('sha1', words.join(), 'hex');
  if (id || paidAt) return identity;
  const earlier = await trx
    .selectFrom('sightings')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .select('key')
    .where((eb) => eb.and({ amount, source: 'notice' }))
    .where('paidAt', '>', later(at, -BOOKING_LAG_MS))
    .where((eb) =>
      eb.between(
        'paidFrom',
        later(at, -REPOST_WITHIN_MS),
        later(at, REPOST_WITHIN_MS)
      )
    )
    .where('key', 'like', `${identity}@%`)
    .executeTakeFirst();
  return earlier?.key ?? `${identity}@${at.getTime()}`;
}

async function sight(
  trx: Trx,
  notice: ForwardedNotice,
  noticed: NoticedPayment,
  now: Date
) {
  const read = { ...noticed, account: noticed.account ?? notice.account };
  // A phone's clock can be ahead, but the money had come by now.
  const named = read.paidAt ?? notice.at ?? now;
  const paidAt = named > now ? now : named;
  await lockAmounts(trx, [read.amount]);
  const report = {
    key: await keyOf(trx, notice.app, read, paidAt),
    method: read.method,
    amount: read.amount,
    paidAt,
    account: isBankMethod(read.method) ? await accountOf(trx, read) : '',
    payer: read.payer && storable(read.payer, TEXT_MAX_LENGTH),
  };
  return receivePayment(trx, 'notice', report, now);
}

/** Gives the payment's status, or `ignored` for a notification that reports none. */
export async function receiveNotice(
  { db, now }: DbAndClock,
  { apps }: NoticeSettings,
  notice: ForwardedNotice
) {
  const { app, title, text } = notice;
  const isListed = apps.includes(app);
  const known = isListed ? NOTICE_APPS.get(app) : undefined;
  const read = isListed ? readNotice(notice) : null;
  let outcome: NoticeOutcome = read ? 'payment' : 'no_payment';
  if (!isListed) outcome = 'not_listed';
  else if (known?.wordings.length) {
    await noteHeard(db, { source: 'notice', method: known.method }, now());
  } else if (/(Rp|IDR)\.?\s*\d/i.test(text)) outcome = 'unread';

  return commit(db, async (trx) => {
    await trx
      .insertInto('notices')
      .values({
        app,
        // An app that is not listed may be a chat.
        text: isListed ? storable(`${title}: ${text}`, TEXT_MAX_LENGTH) : '',
        outcome,
        receivedAt: now(),
      })
      .execute();
    if (outcome === 'unread') {
      await raiseAlert(trx, { kind: 'notice_unread', detail: app }, now());
    }
    return read
      ? (await sight(trx, notice, read, now())).status
      : ('ignored' as const);
  });
}

export function recentNotices(db: Database) {
  return db.selectFrom('notices').selectAll().orderBy('id', 'desc');
}

/** They hold payers' names, and belong to no account that could be erased. */
export async function forgetOldNotices({ db, now }: DbAndClock): Promise<void> {
  await db
    .deleteFrom('notices')
    .where('receivedAt', '<', later(now(), -KEPT_MS))
    .execute();
}
