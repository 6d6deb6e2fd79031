import { HOUR_MS, SECOND_MS } from '@topup/contract';
import { sql } from 'kysely';
import { forgetOldEvents } from '../alarms/deliver';
import { syncIfDue } from '../catalogue/syncFeeds';
import type { Context } from '../context';
import { eraseAccounts } from '../deletion/eraseAccounts';
import { followLineage } from '../fulfilment/lineage';
import { PAYMENT_JOBS } from './paymentJobs';
import { sweepExpired } from './sweepExpired';

export interface Job {
  name: string;
  everyMs: number;
  run(context: Context): Promise<void>;
}

export const JOBS: Job[] = [
  ...PAYMENT_JOBS,
  {
    name: 'follow-lineage',
    everyMs: 5 * SECOND_MS,
    run: ({ db }) => followLineage(db),
  },
  {
    name: 'sync-feeds',
    everyMs: 10 * SECOND_MS,
    async run(context) {
      await Promise.all(context.suppliers.map((it) => syncIfDue(context, it)));
    },
  },
  { name: 'erase-accounts', everyMs: HOUR_MS, run: eraseAccounts },
  { name: 'sweep-expired', everyMs: HOUR_MS, run: sweepExpired },
  { name: 'forget-alarms', everyMs: HOUR_MS, run: forgetOldEvents },
];

/** Of all the processes on a database, one gets each job that is due. */
export async function claimDueJobs({ db, now }: Context): Promise<Job[]> {
  const at = now();
  const claimed = await db
    .insertInto('jobs')
    .expression(
      sql`select name, ${at}::timestamptz + every_ms * interval '1 millisecond'
        from unnest(${JOBS.map((job) => job.name)}::text[], ${JOBS.map((job) => job.everyMs)}::integer[]) job (name, every_ms)
        where name not in (select name from jobs where due_at > ${at})`
    )
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet((eb) => ({ dueAt: eb.ref('excluded.dueAt') }))
        .where('jobs.dueAt', '<=', at)
    )
    .returning('name')
    .execute();
  return JOBS.filter((job) => claimed.some(({ name }) => name === job.name));
}
