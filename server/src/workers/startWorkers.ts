import { SECOND_MS } from '@topup/contract';
import type { Context } from '../context';
import type { Lane } from '../db/tables';
import { claimDue, dispatch } from '../fulfilment/dispatch';
import type { Queue } from '../fulfilment/dispatch';
import { expireUnsent } from '../fulfilment/expire';
import {
  announceWorker,
  capacityOf,
  withdrawWorker,
} from '../fulfilment/presence';
import { claimDueJobs, JOBS } from './jobs';
import { Pump, repeating } from './pump';
import { supplierWatch } from './supplierWatch';

export interface Workers {
  /** Sends a sale that this process has just committed, without waiting for a poll. */
  wake(lane: Lane): void;
  /** Resolves once everything that is due has been done. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

const SHARED_POLL_MS = 50;

export const NO_WORKERS: Workers = {
  wake: () => {},
  runDue: async () => {},
  stop: async () => {},
};

/** `isShared`: other processes may write sales, and only polling finds those. */
export async function startWorkers(
  context: Context,
  workerId: string,
  isShared: boolean
): Promise<Workers> {
  const { db, log, supplier } = context;
  const queuePump = (queue: Queue, pollMs: number) =>
    new Pump(
      {
        capacity: () => capacityOf(supplier, queue),
        pollMs,
        claim: (limit) => claimDue(context, queue, limit),
        run: (attempt) => dispatch(context, queue, attempt),
      },
      log
    );
  const lanes = {
    single: queuePump('single', isShared ? SHARED_POLL_MS : SECOND_MS),
    batch: queuePump('batch', isShared ? SHARED_POLL_MS : SECOND_MS),
  };
  const jobs = new Pump(
    {
      // Spare slots, so that a slow run never delays another job.
      capacity: () => 2 * JOBS.length,
      pollMs: SECOND_MS,
      claim: () => claimDueJobs(context),
      run: (job) => job.run(context),
    },
    log
  );
  const announce = () => announceWorker(db, workerId, supplier);
  await announce();
  const heartbeat = repeating(announce, SECOND_MS, log);
  const watch = repeating(supplierWatch(context), SECOND_MS / 2, log);
  const pumps = [
    watch,
    repeating(() => expireUnsent(context), SECOND_MS, log),
    jobs,
    ...Object.values(lanes),
    queuePump('check', SECOND_MS),
  ];
  for (const pump of [heartbeat, ...pumps]) pump.wake();

  return {
    wake: (lane) => lanes[lane].wake(),
    async runDue() {
      // A check can make a resend due, and a send can open the breaker.
      for (const pump of [...pumps, ...Object.values(lanes), watch]) {
        await pump.drain();
      }
    },
    async stop() {
      const withdrawn = heartbeat
        .stop()
        .then(() => withdrawWorker(db, workerId))
        .catch((err: unknown) => log.warn({ err }, 'could not sign off'));
      await Promise.all([withdrawn, ...pumps.map((pump) => pump.stop())]);
    },
  };
}
