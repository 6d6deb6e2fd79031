import { strict as assert } from 'node:assert';
import { sendCallback } from '../../sandbox/src/testing/supplierLink';
import type { ModelOrder, Verdict } from './model';
import type { World } from './world';

function takeOne<Item>({ dice }: World, items: Item[]): Item | undefined {
  return items.splice(dice.below(Math.max(items.length, 1)), 1)[0];
}

/** The supplier's own record changes. Its callback may be lost, late or repeated. */
async function conclude(world: World, reference: string, verdict: Verdict) {
  const { dice, model, servers, delayed } = world;
  const order = model.orders.get(reference) as ModelOrder;
  order.isReversed = world.results.has(reference);
  const sn = `SN${reference}`;
  await servers[0].sendResult(order.id, verdict, { sn, notify: false });
  world.results.set(reference, verdict);

  const message =
    verdict === 'success' ? `SUKSES. SN: ${sn}` : 'GAGAL. Timeout';
  const callBack = async () => {
    const targets = dice.chance(20) ? servers : [dice.pick(servers)];
    const sent = targets.map(({ url }) =>
      sendCallback(url, { refid: reference, message })
    );
    for (const status of await Promise.all(sent)) assert.equal(status, 200);
    model.hear(reference, verdict);
  };
  if (dice.chance(65)) await callBack();
  if (dice.chance(20)) delayed.push(callBack);
}

export async function supplierFinishes(world: World): Promise<void> {
  const reference = takeOne(world, world.waiting);
  if (!reference) return;
  const succeeds = world.dice.chance(75);
  await conclude(world, reference, succeeds ? 'success' : 'failed');
  if (world.dice.chance(3)) {
    world.delayed.push(() =>
      conclude(world, reference, succeeds ? 'failed' : 'success')
    );
  }
}

export async function somethingArrives(world: World): Promise<void> {
  await takeOne(world, world.delayed)?.();
}

export async function timePasses(world: World): Promise<void> {
  const { dice, servers } = world;
  const longest = dice.chance(1)
    ? 100_000
    : dice.pick([30, 30, 130, 130, 1900]);
  await servers[0].advance(1 + dice.below(longest));
  await servers[1].world.sync();
  await world.settle();
}
