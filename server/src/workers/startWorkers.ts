import { SECOND_MS } from '@topup/contract';
import type { Context } from '../context';
import type { Lane } from '../db/tables';
import { claimDueOrders, dispatchOrder } from '../fulfilment/dispatch';
import { claimDueJobs, JOBS } from './jobs';
import { Pump } from './pump';

export interface Workers {
  /** Sends an order that this process has just committed, without waiting for a poll. */
  wake(lane: Lane): void;
  /** Resolves once everything that is due has been done. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

/** Calls to the supplier that one process may have under way. */
const LANE_CAPACITY: Record<Lane, number> = { single: 64, batch: 8, check: 16 };

const SHARED_POLL_MS = 50;

export const NO_WORKERS: Workers = {
  wake: () => {},
  runDue: async () => {},
  stop: async () => {},
};

/** `isShared`: other processes may write orders, and only polling finds those. */
export function startWorkers(context: Context, isShared: boolean): Workers {
  const lanePump = (lane: Lane, pollMs: number) =>
    new Pump(
      {
        capacity: LANE_CAPACITY[lane],
        pollMs,
        claim: (limit) => claimDueOrders(context, lane, limit),
        run: (order) => dispatchOrder(context, order),
      },
      context.log
    );
  const lanes = {
    single: lanePump('single', isShared ? SHARED_POLL_MS : SECOND_MS),
    batch: lanePump('batch', isShared ? SHARED_POLL_MS : SECOND_MS),
    check: lanePump('check', SECOND_MS),
  };
  const jobs = new Pump(
    {
      // Spare slots, so that a slow run never delays another job.
      capacity: 2 * JOBS.length,
      pollMs: SECOND_MS,
      claim: () => claimDueJobs(context),
      run: (job) => job.run(context),
    },
    context.log
  );
  const pumps = [jobs, ...Object.values(lanes)];
  for (const pump of pumps) pump.wake();

  return {
    wake: (lane) => lanes[lane].wake(),
    async runDue() {
      for (const pump of pumps) await pump.drain();
    },
    async stop() {
      await Promise.all(pumps.map((pump) => pump.stop()));
    },
  };
}
