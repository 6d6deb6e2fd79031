import { DAY_MS, MINUTE_MS, SECOND_MS } from '@topup/contract';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { raiseAlert } from '../alerts/raiseAlert';
import { wholeRupiah } from '../banks/money';
import { SnapFault } from '../banks/snap/connection';
import type { QrisState } from '../banks/snap/messages';
import type { SnapBank } from '../banks/snap/snapBank';
import type { Database, DbAndClock } from '../db/database';
import { later } from '../util/time';
import { hearPayment } from './receivePayment';
import { noteFault, noteHeard } from './sources';

export const SNAP_QRIS = { source: 'snap', method: 'qris' } as const;

/** The notification usually comes first. */
export const QUERY_EVERY_MS = 30 * SECOND_MS;
const EXPIRED_QUERY_EVERY_MS = 10 * MINUTE_MS;
const QUERY_FOR_MS = 7 * DAY_MS;
const QUERIES_PER_RUN = 40;
const QUERIES_AT_ONCE = 8;

const PAID = '00';
const REFUNDED = '04';
/** Initiated, cancelled, failed or not found: nobody is in the middle of paying. */
const AT_REST = ['01', '05', '06', '07'];

function codes(db: Database) {
  return db
    .selectFrom('qrisCodes')
    .innerJoin('deposits', 'deposits.id', 'depositId')
    .select(['depositId', 'partnerReference', 'bankReference'])
    .select(['reference', 'payAmount', 'expiresAt']);
}

type Code = Awaited<ReturnType<ReturnType<typeof codes>['execute']>>[number];

export async function hasBankCode(db: Database, depositId: string) {
  const code = await codes(db)
    .where('depositId', '=', depositId)
    .executeTakeFirst();
  return code !== undefined;
}

function stopAsking(db: Database, { depositId }: Code) {
  return db
    .updateTable('qrisCodes')
    .set({ queryAt: null })
    .where('depositId', '=', depositId)
    .execute();
}

async function weigh(parts: DbAndClock, code: Code, state: QrisState) {
  const { db, now } = parts;
  const { status, sen, paidAt } = state;
  if (status === PAID) {
    await hearPayment(parts, 'snap', {
      key: `code ${code.partnerReference}`,
      method: 'qris',
      // The code fixes the amount, and the bank takes no payment after its time.
      amount: wholeRupiah(sen ?? null) ?? code.payAmount,
      paidAt: paidAt ?? new Date(Math.min(+now(), +code.expiresAt)),
      reference: code.reference,
    });
  } else if (status === REFUNDED) {
    const detail = code.reference;
    await raiseAlert(db, { kind: 'payment_refunded', detail }, now());
  }
  const expiredMs = +now() - +code.expiresAt;
  const isOver = expiredMs > EXPIRED_QUERY_EVERY_MS && AT_REST.includes(status);
  if (status === PAID || status === REFUNDED || isOver) {
    await stopAsking(db, code);
  }
}

async function query(parts: DbAndClock, bank: SnapBank, code: Code) {
  const state = await bank.queryQris(code);
  await noteHeard(parts.db, SNAP_QRIS, parts.now());
  await weigh(parts, code, state);
}

/** Notifications get lost, so each code is asked about until its end is known. */
export async function queryDueCodes(parts: DbAndClock, bank: SnapBank) {
  const { db, now } = parts;
  const at = now();
  const { rows } = await sql<{ depositId: string }>`
    update qris_codes set query_at = case
      when expires_at > ${at} then ${later(at, QUERY_EVERY_MS)}::timestamptz
      when expires_at > ${later(at, -QUERY_FOR_MS)} then ${later(at, EXPIRED_QUERY_EVERY_MS)}::timestamptz
    end
    from deposits where id = deposit_id and deposit_id = any(array(
      select deposit_id from qris_codes where query_at <= ${at}
      order by query_at limit ${QUERIES_PER_RUN} for update skip locked
    ))
    returning deposit_id
  `.execute(db);
  if (rows.length === 0) return;
  const due = await codes(db)
    .where(
      'depositId',
      'in',
      rows.map(({ depositId }) => depositId)
    )
    .execute();
  await pLimit(QUERIES_AT_ONCE).map(due, async (code) => {
    try {
      await query(parts, bank, code);
    } catch (error) {
      if (!(error instanceof SnapFault)) throw error;
      await noteFault(db, SNAP_QRIS, error.message);
    }
  });
}

/** What a notification leaves out, or says without a signature, is asked of the bank. */
export async function hearQrisNotice(
  parts: DbAndClock,
  bank: SnapBank,
  state: QrisState,
  { isBodySigned }: { isBodySigned: boolean }
): Promise<'heard' | 'unknown'> {
  const { bankReference = '', partnerReference = '', status, paidAt } = state;
  const code = await codes(parts.db)
    .where((eb) => eb.or({ bankReference, partnerReference }))
    .executeTakeFirst();
  const amount = isBodySigned && wholeRupiah(state.sen ?? null);
  if (code) {
    if (amount && paidAt) await weigh(parts, code, state);
    else await query(parts, bank, code);
    return 'heard';
  }
  // The merchant's static code, which is also what a deposit shows while the bank can make none.
  if (!amount || !bankReference || status !== PAID) return 'unknown';
  await hearPayment(parts, 'snap', {
    key: `qris ${bankReference}`,
    method: 'qris',
    amount,
    paidAt: paidAt ?? parts.now(),
    reference: partnerReference || null,
  });
  return 'heard';
}
