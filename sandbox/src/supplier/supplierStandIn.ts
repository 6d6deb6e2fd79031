import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@topup/contract';
import type { Clock } from '../../../server/src/util/time';
import { serveLocally } from '../serveLocally';
import type { Answer } from '../serveLocally';
import { readState } from '../store';
import type { Purchase, SandboxState, Store } from '../store';
import { badDays } from './badDays';
import { callBack } from './callBack';
import { claimDueSteps, conclude, nextStep, takeOrder } from './orderBook';
import type { Call, Result } from './orderBook';
import { answerQuestion, isQuestion } from './questions';
import { scriptFor } from './scripts';
import { wordingOf } from './wordings';

export interface Credentials {
  memberId: string;
  pin: string;
  password: string;
}

interface StandInParts {
  store: Store;
  now: Clock;
  credentials: Credentials;
  callbackUrl(): string;
}

type Fields = Partial<Record<string, string>>;

const SLOW_ANSWER_MS = 12 * SECOND_MS;

/** Checked from the protocol's description, with none of the server's code. */
function isMember({ memberId, pin, password }: Credentials, fields: Fields) {
  const { memberID = '', product = '', dest = '', refID = '', sign } = fields;
  const member = memberId.toUpperCase();
  if (memberID.toUpperCase() !== member) return false;
  if (!sign) return fields.pin === pin && fields.password === password;
  const signed = `OtomaX|${member}|${product.toUpperCase()}|${dest}|${refID}|${pin}|${password}`;
  return sign === hash('sha1', signed, 'base64url');
}

/** An H2H supplier on loopback. Call `tick` a few times a second to move orders on. */
export async function startSupplierStandIn(parts: StandInParts) {
  const { store, now, credentials } = parts;
  const illness = badDays();
  const slowly = () => sleep(SLOW_ANSWER_MS, undefined, { ref: false });

  async function answer(call: Call, state: SandboxState): Promise<string> {
    const wording = wordingOf(state);
    const told = {
      ...answerQuestion(call, wording.bill, now()),
      balance: state.balance,
    };
    const script = scriptFor(call.destination);
    if (script === 'slowReply') await slowly();
    if (script !== 'slowCallback') return wording.reply(told);
    slowly()
      .then(() => callBack(parts.callbackUrl(), wording.callback(told)))
      // Like a real one, it does not call twice.
      .catch(() => {});
    return wording.reply({ ...told, status: 'pending', code: 2 });
  }

  async function handle({
    pathname,
    searchParams,
  }: URL): Promise<Answer | undefined> {
    const state = await readState(store);
    const { supplierMode: mode } = state;
    const wording = wordingOf(state);
    const fields: Fields = Object.fromEntries(searchParams);
    if (mode === 'down') return undefined;
    if (!['/trx', '/balance'].includes(pathname))
      return { status: 404, text: '' };
    const trouble = pathname === '/trx' && illness.meet(mode);
    if (trouble) return trouble;
    if (mode === 'refuse_login' || !isMember(credentials, fields)) {
      return { text: wording.notice('R#0 GAGAL. Pin Salah', 49) };
    }
    if (pathname === '/balance')
      return { text: wording.balance(state.balance) };

    const { product, dest: destination, refID, counter = '1', check } = fields;
    if (!product || !destination || !refID) {
      return { text: wording.notice('R#0 GAGAL. Format salah', 42) };
    }
    const call = {
      reference: Number(refID),
      product,
      destination,
      counter: Number(counter),
    };
    if (isQuestion(call)) return { text: await answer(call, state) };
    const told = await takeOrder(store, call, check === '1', now());
    const notFound = `TIDAK ADA transaksi Tujuan ${destination}. Tidak ada data.`;
    return { text: told ? wording.reply(told) : wording.notice(notFound, 99) };
  }

  async function finish(
    purchase: Purchase,
    result: Result,
    nextStepAt: Date | null = null
  ): Promise<void> {
    const callback = await conclude(store, purchase, result, nextStepAt);
    if (result.notify ?? true) await callBack(parts.callbackUrl(), callback);
  }

  function step(purchase: Purchase): Promise<void> {
    const script = scriptFor(purchase.destination);
    if (script === 'lateSn' && purchase.status === 'pending') {
      return finish(purchase, { status: 'success', sn: '' }, nextStep());
    }
    const fails = script === 'wrongDestination' || script === 'outOfStock';
    return finish(purchase, { status: fails ? 'failed' : 'success' });
  }

  async function tick(): Promise<void> {
    for (const purchase of await claimDueSteps(store)) await step(purchase);
  }

  const { cutHungCalls } = illness;
  return { ...(await serveLocally(handle)), finish, tick, cutHungCalls };
}
