import { DAY_MS, SECOND_MS, startOfJakartaDayMs } from '@topup/contract';
import { request } from 'undici';
import type { Clock } from '../../../server/src/context';
import { signBalance, signOrder } from '../../../server/src/suppliers/h2h/encode';
import type { Credentials } from '../../../server/src/suppliers/h2h/encode';
import { later } from '../../../server/src/util/time';
import { QUESTION_PREFIX } from '../catalogue/otherProducts';
import { serveLocally } from '../serveLocally';
import type { Answer } from '../serveLocally';
import { readState } from '../store';
import type { Purchase, Store } from '../store';
import { inventSn } from './inventSn';
import { scriptFor } from './scripts';
import { answerQuestion, BALANCE, reportAgainOn, reportOn } from './wording';
import type { Call } from './wording';

export interface Result {
  status: 'success' | 'failed';
  /** Invented when absent; empty for a success without one. */
  sn?: string;
  notify?: boolean;
}

interface StandInParts {
  store: Store;
  now: Clock;
  credentials: Credentials;
  callbackUrl(): string;
}

const STEP_MS = 1.2 * SECOND_MS;
const STEPS_PER_TICK = 100;

/** Like a real supplier's records, and shorter than the wait for erasure. */
const DETAILS_KEPT_MS = 7 * DAY_MS;

const STATUS_CODES = { pending: '2', success: '20', failed: '40' };
const REFUSED = { text: 'R#0 GAGAL. Pin Salah' };

/** An H2H supplier on loopback. Call `tick` a few times a second to move orders on. */
export async function startSupplierStandIn(parts: StandInParts) {
  const { store, now, credentials } = parts;
  const nextStep = () => later(new Date(), STEP_MS);

  function find(reference: number): Promise<Purchase | undefined> {
    return store
      .selectFrom('sandboxPurchases')
      .selectAll()
      .where('reference', '=', reference)
      .orderBy('id', 'desc')
      .executeTakeFirst();
  }

  function change({ id }: Purchase, changes: Partial<Omit<Purchase, 'id'>>) {
    return store
      .updateTable('sandboxPurchases')
      .set(changes)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async function buy(
    call: Call,
    isCheck: boolean,
    isAuto: boolean
  ): Promise<string> {
    const known = await find(call.reference);
    if (!known && isCheck) return 'TIDAK ADA transaksi. Tidak ada data.';
    // Like the worst real ones, it takes yesterday's reference for a new order.
    if (
      known &&
      known.boughtAt.getTime() >= startOfJakartaDayMs(now().getTime())
    ) {
      if (!isCheck) await change(known, { sends: known.sends + 1 });
      return reportAgainOn(known);
    }
    const movesOn = isAuto && scriptFor(call.destination) !== 'stall';
    const purchase = await store
      .insertInto('sandboxPurchases')
      .values({
        ...call,
        status: 'pending',
        sends: 1,
        boughtAt: now(),
        nextStepAt: movesOn ? nextStep() : null,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return reportOn(purchase);
  }

  async function handle({
    pathname,
    searchParams,
  }: URL): Promise<Answer | undefined> {
    const { supplierMode } = await readState(store);
    if (supplierMode === 'down') return undefined;
    const {
      product = '',
      dest = '',
      refID = '',
      sign,
      check,
    } = Object.fromEntries(searchParams);
    if (pathname === '/balance') {
      return sign === signBalance(credentials, 'empty_fields')
        ? { text: BALANCE }
        : REFUSED;
    }
    if (pathname !== '/trx') return { status: 404, text: '' };
    if (sign !== signOrder(credentials, { product, dest, refID }))
      return REFUSED;
    const call = { reference: Number(refID), product, destination: dest };
    const text = product.startsWith(QUESTION_PREFIX)
      ? answerQuestion(call, now())
      : await buy(call, check === '1', supplierMode === 'auto');
    return { text };
  }

  async function callBack(purchase: Purchase): Promise<void> {
    const query = new URLSearchParams({
      refid: String(purchase.reference),
      status: STATUS_CODES[purchase.status],
      message: reportOn(purchase),
    });
    const { statusCode, body } = await request(
      `${parts.callbackUrl()}?${query}`
    );
    await body.dump();
    if (statusCode !== 200) throw new Error(`The callback got ${statusCode}`);
  }

  async function finish(
    purchase: Purchase,
    { status, sn, notify = true }: Result,
    nextStepAt: Date | null = null
  ): Promise<void> {
    const { product, destination, boughtAt } = purchase;
    const serial =
      sn ?? purchase.sn ?? inventSn(product, destination, boughtAt);
    const finished = await change(purchase, {
      status,
      sn: status === 'success' ? serial || null : null,
      nextStepAt,
    });
    if (notify) await callBack(finished);
  }

  function step(purchase: Purchase): Promise<void> {
    const script = scriptFor(purchase.destination);
    if (script === 'lateSn' && purchase.status === 'pending') {
      return finish(purchase, { status: 'success', sn: '' }, nextStep());
    }
    const fails = script === 'wrongDestination' || script === 'outOfStock';
    return finish(purchase, { status: fails ? 'failed' : 'success' });
  }

  async function forgetOldDetails(): Promise<void> {
    await store
      .updateTable('sandboxPurchases')
      .set({ destination: '', sn: null })
      .where('destination', '<>', '')
      .where('boughtAt', '<', later(now(), -DETAILS_KEPT_MS))
      .execute();
  }

  async function tick(): Promise<void> {
    // A step that a crash cuts short is taken again when its time comes round.
    const due = await store
      .updateTable('sandboxPurchases')
      .set({ nextStepAt: later(new Date(), 4 * STEP_MS) })
      .where('id', 'in', (eb) =>
        eb
          .selectFrom('sandboxPurchases')
          .select('id')
          .where('nextStepAt', '<=', new Date())
          .limit(STEPS_PER_TICK)
          .forUpdate()
          .skipLocked()
      )
      .returningAll()
      .execute();
    for (const purchase of due) await step(purchase);
  }

  return {
    ...(await serveLocally(handle)),
    find,
    finish,
    tick,
    forgetOldDetails,
  };
}
