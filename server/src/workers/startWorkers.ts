import { SECOND_MS } from '@topup/contract';
import type { Logger } from 'pino';
import type { Context } from '../context';
import type { Lane } from '../db/tables';
import { claimDue, dispatch } from '../fulfilment/dispatch';
import type { Dispatcher } from '../fulfilment/dispatch';
import { expireUnsent } from '../fulfilment/expire';
import type { Queue } from '../fulfilment/lanes';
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

/** One supplier's share of the work, which waits for no other's. */
function supplierPumps(
  dispatcher: Dispatcher,
  lanePollMs: number,
  log: Logger
) {
  const queuePump = (queue: Queue, pollMs: number) =>
    new Pump(
      {
        capacity: () => capacityOf(dispatcher.supplier, queue),
        pollMs,
        claim: (limit) => claimDue(dispatcher, queue, limit),
        run: (attempt) => dispatch(dispatcher, queue, attempt),
      },
      log
    );
  return {
    watch: repeating(supplierWatch(dispatcher), SECOND_MS / 2, log),
    expiry: repeating(() => expireUnsent(dispatcher), SECOND_MS, log),
    single: queuePump('single', lanePollMs),
    batch: queuePump('batch', lanePollMs),
    check: queuePump('check', SECOND_MS),
  };
}

/** `isShared`: other processes may write sales, and only polling finds those. */
export async function startWorkers(
  context: Context,
  workerId: string,
  isShared: boolean
): Promise<Workers> {
  const { db, log, suppliers } = context;
  const lines = suppliers.map((supplier) =>
    supplierPumps(
      { ...context, supplier },
      isShared ? SHARED_POLL_MS : SECOND_MS,
      log
    )
  );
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
  const announce = () => announceWorker(db, workerId, suppliers);
  await announce();
  const heartbeat = repeating(announce, SECOND_MS, log);
  const pumps = [jobs, ...lines.flatMap((line) => Object.values(line))];
  for (const pump of [heartbeat, ...pumps]) pump.wake();

  return {
    wake: (lane) => lines.forEach((line) => line[lane].wake()),
    async runDue() {
      for (const { watch } of lines) await watch.drain();
      await heartbeat.drain();
      for (const { expiry } of lines) await expiry.drain();
      await jobs.drain();
      // A check can make a resend due, and any answer can send a sale to another supplier.
      for (let round = 0; round < lines.length; round += 1) {
        for (const { single, batch, check, watch } of lines) {
          for (const pump of [single, batch, check, single, batch, watch])
            await pump.drain();
        }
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
