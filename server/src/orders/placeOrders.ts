import { lockUsers } from '../accounts/lockUser';
import type { LockedUser } from '../accounts/lockUser';
import { judgePin } from '../accounts/pinGate';
import type { Offer } from '../catalogue/offers';
import type { Context } from '../context';
import { commit } from '../db/commit';
import type { Trx } from '../db/database';
import type { Row } from '../db/tables';
import { notFound, Refusal } from '../errors';
import { draftOrder } from './draftOrder';
import type { Draft } from './draftOrder';
import type { Order } from './order';
import { replayOrder } from './orderKeys';
import { readFacts } from './readFacts';
import type { Facts, KnownOffers } from './readFacts';
import { writeOrders } from './writeOrders';

export type Placed = Row<'transactions'>[] | Refusal;

type Decision = { drafts: Draft[] } | { answer: Placed };

interface Known {
  user: LockedUser | undefined;
  offer: Offer | undefined;
  facts: Facts;
  now: Date;
}

async function decide(
  trx: Trx,
  order: Order,
  { user, offer, facts, now }: Known
): Promise<Decision> {
  try {
    if (!user) throw new Refusal('session_invalid');
    if (facts.isKeyUsed) return { answer: await replayOrder(trx, order) };
    if (facts.isKeyAbandoned) throw new Refusal('key_abandoned');
    if (performance.now() > order.deadlineMs) throw new Refusal('service_busy');
    const pinRefusal = await judgePin(trx, user, order.verdict, now);
    if (pinRefusal) throw pinRefusal;
    if (!offer) throw notFound();
    const situation = { facts, offer, balance: user.balance, now };
    return { drafts: await draftOrder(trx, order, situation) };
  } catch (error) {
    // One order's refusal is its answer, and leaves the others' commit alone.
    if (error instanceof Refusal) return { answer: error };
    throw error;
  }
}

/** Places orders of different users in one commit, under their row locks. */
export function placeOrders(
  context: Context,
  known: KnownOffers,
  orders: Order[],
  locking: { wait: boolean }
): Promise<Placed[]> {
  const userIds = orders.map((order) => order.userId);
  if (new Set(userIds).size < orders.length) {
    throw new Error("A user's orders must take turns");
  }
  return commit(context.db, async (trx) => {
    const users = await lockUsers(trx, userIds, locking);
    const now = context.now();
    const { offers, facts } = await readFacts(trx, orders, known, now);

    const decisions: Decision[] = [];
    for (const [index, order] of orders.entries()) {
      decisions.push(
        await decide(trx, order, {
          user: users.find(({ id }) => id === order.userId),
          offer: offers[index],
          facts: facts[index] as Facts,
          now,
        })
      );
    }
    const drafts = decisions.flatMap((decision) =>
      'drafts' in decision ? decision.drafts : []
    );
    const asWritten = await writeOrders(trx, drafts, now);
    return decisions.map((decision) =>
      'drafts' in decision ? decision.drafts.map(asWritten) : decision.answer
    );
  });
}
