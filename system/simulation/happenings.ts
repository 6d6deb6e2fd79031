import { strict as assert } from 'node:assert';
import { sendCallback } from '../../sandbox/src/testing/supplierLink';
import { nextMidnight } from './model';
import type { ModelOrder, Verdict, Word } from './model';
import { RESERVE_SECRET } from './world';
import type { World } from './world';

function takeOne<Item>({ dice }: World, items: Item[]): Item | undefined {
  return items.splice(dice.below(Math.max(items.length, 1)), 1)[0];
}

/** The supplier's own record changes, and nobody is told. */
async function record(world: World, order: ModelOrder, verdict: Verdict) {
  order.isReversed = world.results.has(order.reference);
  const sn = `SN${order.reference}`;
  const result = { sn, notify: false };
  await (order.leftReference
    ? world.reserve.conclude(Number(order.reference), {
        status: verdict,
        ...result,
      })
    : world.servers[0].sendResult(order.id, verdict, result));
  world.results.set(order.reference, verdict);
  return sn;
}

/** Its callback may be lost, late or repeated. */
async function conclude(world: World, order: ModelOrder, word: Word) {
  const { dice, servers, delayed } = world;
  const { reference } = order;
  const secret = order.leftReference ? RESERVE_SECRET : undefined;
  const sn = await record(world, order, word === 'success' ? word : 'failed');
  const message = {
    success: `SUKSES. SN: ${sn}`,
    failed: 'GAGAL. Timeout',
    noStock: 'GAGAL. Stok kosong',
  }[word];
  const callBack = async () => {
    const targets = dice.chance(20) ? servers : [dice.pick(servers)];
    const sent = targets.map(({ url }) =>
      sendCallback(url, { refid: reference, message }, secret)
    );
    for (const status of await Promise.all(sent)) assert.equal(status, 200);
    // An attempt that the order has left changes nothing.
    if (reference !== order.reference) return;
    await world.hear(order, word);
    if (reference !== order.reference) await world.settle();
  };
  if (dice.chance(65)) await callBack();
  if (dice.chance(20)) delayed.push(callBack);
}

export async function supplierFinishes(world: World): Promise<void> {
  const { dice } = world;
  const order = takeOne(world, world.waiting);
  if (!order) return;
  const word = dice.chance(70)
    ? 'success'
    : dice.pick(['failed', 'noStock'] as const);
  await conclude(world, order, word);
  // A supplier that had no stock has delivered nothing, so it has no word to go back on.
  if (word !== 'noStock' && dice.chance(word === 'failed' ? 35 : 12)) {
    world.delayed.push(() =>
      conclude(world, order, word === 'success' ? 'failed' : 'success')
    );
  }
}

export async function somethingArrives(world: World): Promise<void> {
  await takeOne(world, world.delayed)?.();
}

export async function timePasses(world: World): Promise<void> {
  const { dice } = world;
  const longest = dice.chance(1)
    ? 100_000
    : dice.pick([30, 30, 130, 130, 1900]);
  await advance(world, 1 + dice.below(longest));
}

async function advance(world: World, seconds: number): Promise<void> {
  await world.servers[0].advance(seconds);
  await world.servers[1].world.sync();
  await world.settle();
}

export async function staffDecide(world: World): Promise<void> {
  const { dice, model } = world;
  const order = [...model.orders.values()].find(
    ({ contradiction }) => contradiction === 'open'
  );
  if (!order) return;
  const accepts = dice.chance(75);
  const { status } = await (
    await world.office()
  ).act(
    `/orders/${order.receiptNumber}`,
    accepts ? 'later report accepted' : 'alert closed'
  );
  assert.equal(status, 200);
  if (accepts) model.acceptContradiction(order);
  else order.contradiction = 'rejected';
}

/**
 * The line mends, and the supplier finishes every order without a callback.
 * Checks alone must then settle all that it took today. Gives their number.
 */
export async function windDown(world: World): Promise<number> {
  world.line.isMended = true;
  const pending = [...world.model.orders.values()].filter((it) => !it.verdict);
  for (let round = 0; round < 2; round += 1) {
    for (const order of world.waiting.splice(0)) {
      await record(world, order, 'success');
    }
    await advance(world, 601);
  }
  const answerable = pending.filter(
    ({ reference, placedAt }) =>
      world.results.has(reference) &&
      world.now() + 60_000 < nextMidnight(placedAt)
  );
  const left = answerable.filter(({ verdict }) => !verdict);
  assert.deepEqual(
    left.map(({ reference }) => reference),
    [],
    'left for staff'
  );
  return answerable.length;
}
