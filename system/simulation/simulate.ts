import { activateSerials, buyTopUp, payBill } from './buying';
import { compareAccount, compareEverything } from './compare';
import { deposit } from './depositing';
import {
  somethingArrives,
  staffDecide,
  supplierFinishes,
  timePasses,
  windDown,
} from './happenings';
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
  [staffDecide, 3],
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
      await compareAccount(actor);
    }
    at = 'the end';
    const settledByLastChecks = await windDown(world);
    return { settledByLastChecks, ...(await compareEverything(world)) };
  } catch (cause) {
    throw new Error(`Seed ${seed} left the model at ${at}`, { cause });
  } finally {
    await world.stop();
  }
}
