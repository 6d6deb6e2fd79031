import { customerClient } from '../../sandbox/src/testing/client';
import type { Customer } from '../../sandbox/src/testing/client';
import { startTestSandbox } from '../../sandbox/src/testing/startTestSandbox';
import { startSupplierLink } from '../../sandbox/src/testing/supplierLink';
import { dice } from './dice';
import { Account, Model } from './model';
import type { Verdict } from './model';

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
  await first.setSupplier('hold');

  const model = new Model();
  /** What the supplier now says of each reference that it has finished. */
  const results = new Map<string, Verdict>();
  const heard: [string, Verdict][] = [];
  const arrived: string[] = [];

  link.meddle = async ({ refID = '', product = '', check }, deliver) => {
    if (product.startsWith('CEK')) return deliver();
    // Calls overlap, so each one's fate comes from dice of its own.
    const fate = dice(
      `${seed}:${refID}:${first.context.now().getTime()}`
    ).below(100);
    if (fate < 2) return undefined;
    if (fate < 8 && !check) {
      heard.push([refID, 'failed']);
      return `R#${refID} GAGAL. Stok sedang kosong. Saldo 900.000`;
    }
    const reply = await deliver();
    if (!check) arrived.push(refID);
    if (fate >= 80) return fate >= 90 ? undefined : '<h1>502 Bad Gateway</h1>';
    const result = results.get(refID);
    if (result) heard.push([refID, result]);
    return reply;
  };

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
  const waiting: string[] = [];

  return {
    model,
    actors,
    results,
    waiting,
    servers: [first, second] as const,
    dice: dice(seed),
    now: () => first.context.now().getTime(),
    /** Things that are on their way and arrive in some later step. */
    delayed: [] as (() => Promise<void>)[],
    /** Lets the workers finish, and tells the model what reached the server meanwhile. */
    async settle(): Promise<void> {
      await first.workers.runDue();
      for (const result of heard.splice(0)) model.hear(...result);
      waiting.push(...arrived.splice(0).sort());
      link.calls.length = 0;
    },
    async stop(): Promise<void> {
      await Promise.all([first.stop(), second.stop()]);
      await link.setOpen(false);
    },
  };
}
