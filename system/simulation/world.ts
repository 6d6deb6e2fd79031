import { strict as assert } from 'node:assert';
import { customerClient } from '../../sandbox/src/testing/client';
import type { Customer } from '../../sandbox/src/testing/client';
import { startTestSandbox } from '../../sandbox/src/testing/startTestSandbox';
import { startSupplierLink } from '../../sandbox/src/testing/supplierLink';
import { signInToOffice } from '../../server/src/office/testing/staffClient';
import { dice } from './dice';
import { faultyLine } from './faultyLine';
import { Account, Model } from './model';
import type { ModelOrder, Verdict } from './model';

const USERS = 24;
const START_MS = Date.parse('2027-01-04T01:00:00Z');

export interface Actor {
  account: Account;
  /** The same user at each of the two servers. */
  clients: [Customer, Customer];
}

export type World = Awaited<ReturnType<typeof startWorld>>;

/** Two real servers on one database, a faulty line to the supplier, and a clock that stands still. */
export async function startWorld(url: string, seed: string) {
  const link = await startSupplierLink();
  const shared = { location: { url }, realNowMs: () => START_MS };
  const first = await startTestSandbox({ ...shared, adjust: link.attach });
  const second = await startTestSandbox({
    ...shared,
    adjust: (settings) => ({ ...settings, runsWorkers: false }),
  });
  await first.setSupplier('hold', { balance: 1e12 });
  // The breaker runs on the real clock, so a run that opened it could not be replayed.
  first.context.supplier.health.guard = (call) => call();
  const now = () => first.context.now().getTime();

  const model = new Model();
  /** What the supplier now says of each reference that it has finished. */
  const results = new Map<string, Verdict>();
  const line = faultyLine(seed, now, results);
  link.meddle = line.meddle;

  const actors: Actor[] = [];
  while (actors.length < USERS) {
    const user = await first.signUp({
      phone: `08130000${1000 + actors.length}`,
    });
    const clients: Actor['clients'] = [
      user,
      customerClient(second.url, user.token, user.phone),
    ];
    actors.push({ account: new Account(), clients });
  }

  /** At the supplier, and not yet finished. */
  const waiting: ModelOrder[] = [];

  return {
    model,
    actors,
    results,
    waiting,
    servers: [first, second] as const,
    dice: dice(seed),
    line,
    now,
    /** A session lasts 12 hours, which one step can pass. */
    office: () => signInToOffice(first.url),
    async referenceOf(saleId: string): Promise<string> {
      const { reference } = await first.context.db
        .selectFrom('attempts')
        .select('reference')
        .where('saleId', '=', saleId)
        .executeTakeFirstOrThrow();
      return String(reference);
    },
    /** Things that are on their way and arrive in some later step. */
    delayed: [] as (() => Promise<void>)[],
    /** Lets the workers finish, and tells the model what reached the server meanwhile. */
    async settle(): Promise<void> {
      await first.workers.runDue();
      const log = line.log.splice(0).sort(([a], [b]) => a.localeCompare(b));
      const orderOf = (reference: string) =>
        model.orders.get(reference) as ModelOrder;
      for (const [reference, passage] of log) {
        const order = orderOf(reference);
        if (passage === 'arrived') waiting.push(order);
        else if (passage === 'notFound') model.hearNotFound(order, now());
        else if (passage !== 'sent') model.hear(order, passage);
        else {
          assert(
            order.sends === 0 || order.isResendDue,
            `${reference} was sent again without cause`
          );
          order.sends += 1;
          order.isResendDue = false;
        }
      }
      for (const [reference] of log) {
        assert(
          !orderOf(reference).isResendDue,
          `${reference} was not sent again`
        );
      }
      link.calls.length = 0;
    },
    async stop(): Promise<void> {
      await Promise.all([first.stop(), second.stop()]);
      await link.setOpen(false);
    },
  };
}
