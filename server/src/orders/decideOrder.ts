import type { Standing } from '../accounts/lockUser';
import type { Database } from '../db/database';
import { notFound, Refusal } from '../util/errors';
import { draftOrder } from './draftOrder';
import type { Draft } from './draftOrder';
import type { Order } from './order';
import type { Situation } from './readSituations';

type PinJudge = (
  user: Standing
) => Promise<Refusal | undefined> | Refusal | undefined;

/** Every check on a new order, in turn. Gives the rows to add, or the first refusal. */
export async function decideOrder(
  db: Database,
  order: Order,
  situation: Situation | undefined,
  judgePin: PinJudge
): Promise<Draft[] | Refusal> {
  try {
    if (!situation) throw new Refusal('session_invalid');
    const { facts, listing } = situation;
    if (facts.isKeyUsed) throw new Refusal('key_reused');
    if (facts.isKeyAbandoned) throw new Refusal('key_abandoned');
    if (performance.now() > order.deadlineMs) throw new Refusal('service_busy');
    const pinRefusal = await judgePin(facts);
    if (pinRefusal) throw pinRefusal;
    if (!listing) throw notFound();
    return await draftOrder(db, order, listing, situation);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
