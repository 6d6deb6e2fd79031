import { strict as assert } from 'node:assert';
import { SUPPLIER_CREDENTIALS } from '../../sandbox/src/demoSettings';
import { customerClient } from '../../sandbox/src/testing/client';
import type { Customer } from '../../sandbox/src/testing/client';
import { startTestSandbox } from '../../sandbox/src/testing/startTestSandbox';
import { startSupplierLink } from '../../sandbox/src/testing/supplierLink';
import { signInToOffice } from '../../server/src/office/testing/staffClient';
import type { SupplierSettings } from '../../server/src/suppliers/settings';
import { copyOffers, startSeparateSupplier } from '../testing/separateSupplier';
import { startBank } from './bank';
import { dice } from './dice';
import { faultyLine } from './faultyLine';
import { Account, Model } from './model';
import type { ModelOrder, Verdict, Word } from './model';

export const RESERVE_SECRET = 'reserve';

const USERS = 24;
const START_MS = Date.parse('2027-01-04T01:00:00Z');

export interface Actor {
  account: Account;
  /** The same user at each of the two servers. */
  clients: [Customer, Customer];
}

export type World = Awaited<ReturnType<typeof startWorld>>;

/** Two real servers on one database, faulty lines to two suppliers, and a clock that stands still. */
export async function startWorld(url: string, seed: string) {
  const links = [await startSupplierLink(), await startSupplierLink()] as const;
  const reserve = await startSeparateSupplier({
    dialect: 'h2h',
    credentials: SUPPLIER_CREDENTIALS,
    now: (): Date => first.context.now(),
    // The simulation makes the callbacks itself.
    callbackUrl: () => '',
  });
  await reserve.set({ supplierMode: 'hold', balance: 1e12 });
  let bankTime = () => new Date(START_MS);
  const bank = await startBank(() => bankTime());
  const start = (runsWorkers: boolean) =>
    startTestSandbox({
      location: { url },
      realNowMs: () => START_MS,
      adjust(settings) {
        const main = settings.suppliers[0] as SupplierSettings;
        const other = {
          ...main,
          name: 'reserve',
          url: reserve.url,
          callbackSecret: RESERVE_SECRET,
        };
        const suppliers = runsWorkers
          ? [links[0].lead(main), links[1].lead(other)]
          : [main, other];
        return { ...bank.attach(settings), runsWorkers, suppliers };
      },
    });
  const first = await start(true);
  bankTime = first.context.now;
  const second = await start(false);
  await copyOffers(first.context.db);
  await first.setSupplier('hold', { balance: 1e12 });
  // The breaker runs on the real clock, so a run that opened it could not be replayed.
  for (const { health } of first.context.suppliers)
    health.guard = (call) => call();
  const now = () => first.context.now().getTime();

  const model = new Model();
  /** What the supplier now says of each reference that it has finished. */
  const results = new Map<string, Verdict>();
  const line = faultyLine(seed, now, results);
  for (const [place, link] of links.entries())
    link.meddle = line.meddlerAt(place);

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

  async function referencesOf(saleId: string): Promise<string[]> {
    const attempts = await first.context.db
      .selectFrom('attempts')
      .select('reference')
      .where('saleId', '=', saleId)
      .orderBy('supplierId')
      .execute();
    return attempts.map(({ reference }) => String(reference));
  }

  /** Tells the model what the server has just heard, and follows the order if it moves. */
  async function hear(order: ModelOrder, word: Word): Promise<void> {
    if (!model.hear(order, word, now())) return;
    const [, reference] = await referencesOf(order.id);
    assert(reference, `${order.reference} did not move to the second supplier`);
    model.move(order, reference);
  }

  return {
    model,
    bank,
    actors,
    results,
    waiting,
    servers: [first, second] as const,
    dice: dice(seed),
    line,
    now,
    /** A session lasts 12 hours, which one step can pass. */
    office: () => signInToOffice(first.url),
    reserve,
    referencesOf,
    hear,
    /** Things that are on their way and arrive in some later step. */
    delayed: [] as (() => Promise<void>)[],
    /** Lets the workers finish, and tells the model what reached the server meanwhile. */
    async settle(): Promise<void> {
      await first.workers.runDue();
      // References grow, so an order's first attempt is heard before its second.
      const log = line.log.splice(0).sort(([a], [b]) => a.localeCompare(b));
      const orderOf = (reference: string) => {
        const order = model.orders.get(reference);
        assert(order, `${reference} was sent without cause`);
        return order;
      };
      for (const [reference, passage] of log) {
        const order = orderOf(reference);
        if (passage === 'arrived') waiting.push(order);
        else if (passage === 'notFound') model.hearNotFound(order, now());
        else if (passage !== 'sent') await hear(order, passage);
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
          !model.orders.get(reference)?.isResendDue,
          `${reference} was not sent again`
        );
      }
      for (const { calls } of links) calls.length = 0;
    },
    async stop(): Promise<void> {
      await Promise.all([first.stop(), second.stop()]);
      await Promise.all([
        reserve.stop(),
        ...links.map((link) => link.setOpen(false)),
      ]);
      bank.snap.stop();
    },
  };
}
