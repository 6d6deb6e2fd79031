import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { serveLocally } from '../serveLocally';
import type { Answer } from '../serveLocally';
import { readState } from '../store';
import type { Purchase } from '../store';
import { badDays } from './badDays';
import { callBack } from './callBack';
import type { FrontParts } from './front';
import type { CallbackRequest } from './telling';
import { h2hFront } from './h2h/front';
import { irsFront } from './irs/front';
import { jsonFront } from './json/front';
import { claimDueSteps, conclude, nextStep } from './orderBook';
import type { Result } from './orderBook';
import { scriptFor } from './scripts';

const FRONTS = { h2h: h2hFront, irs: irsFront, json: jsonFront };

export interface StandInParts extends Omit<FrontParts, 'callBack'> {
  dialect: keyof typeof FRONTS;
  callbackUrl(): string;
}

/** A supplier on loopback. Call `tick` a few times a second to move orders on. */
export async function startSupplierStandIn(parts: StandInParts) {
  const { store } = parts;
  const illness = badDays();
  const tell = (request: CallbackRequest) =>
    callBack(parts.callbackUrl(), request);
  const front = FRONTS[parts.dialect]({ ...parts, callBack: tell });

  async function handle(
    url: URL,
    request: IncomingMessage
  ): Promise<Answer | undefined> {
    const body = await text(request);
    const state = await readState(store);
    if (state.supplierMode === 'down') return undefined;
    const trouble =
      url.pathname === front.orderPath && illness.meet(state.supplierMode);
    if (trouble) return trouble;
    return (await front.answer(url, body, state)) ?? { status: 404, text: '' };
  }

  async function finish(
    purchase: Purchase,
    result: Result,
    nextStepAt: Date | null = null
  ): Promise<void> {
    const state = await readState(store);
    const told = await conclude(
      store,
      purchase,
      result,
      front.billLabels(state),
      nextStepAt
    );
    if (result.notify ?? true) await tell(front.callback(told, state));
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
