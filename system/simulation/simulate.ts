import { strict as assert } from 'node:assert';
import { activateSerials, buyTopUp, payBill } from './buying';
import { compareEverything } from './compare';
import { deposit } from './depositing';
import { somethingArrives, supplierFinishes, timePasses } from './happenings';
import { startWorld } from './world';
import type { Actor, World } from './world';

type Operation = (world: World, actor: Actor) => Promise<void>;

const WEIGHTS: [Operation, number][] = [
  [buyTopUp, 22],
  [activateSerials, 3],
  [payBill, 5],
  [deposit, 9],
  [supplierFinishes, 35],
  [somethingArrives, 20],
  [timePasses, 6],
];
const OPERATIONS = WEIGHTS.flatMap(([operation, weight]) =>
  Array<Operation>(weight).fill(operation)
);

/** Throws at the first difference from the model, naming the seed and the step. */
export async function simulate(
  databaseUrl: string,
  seed: string,
  steps: number
) {
  const world = await startWorld(databaseUrl, seed);
  let at = 'the start';
  try {
    for (let step = 1; step <= steps; step += 1) {
      const operation = world.dice.pick(OPERATIONS);
      const actor = world.dice.pick(world.actors);
      at = `step ${step} (${operation.name})`;
      await operation(world, actor);
      assert.equal(
        await actor.clients[0].balance(),
        actor.account.balance,
        'the balance'
      );
    }
    at = 'the final comparison';
    return await compareEverything(world);
  } catch (cause) {
    throw new Error(`Seed ${seed} left the model at ${at}`, { cause });
  } finally {
    await world.stop();
  }
}
