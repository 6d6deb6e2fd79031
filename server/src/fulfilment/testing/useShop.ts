import type { OrderRequest, Transaction } from '@topup/contract';
import { afterAll, beforeEach } from 'vitest';
import type { Customer } from '../../../../sandbox/src/testing/client';
import {
  FAITHFUL,
  startSupplierLink,
} from '../../../../sandbox/src/testing/supplierLink';
import { useSandbox } from '../../../../sandbox/src/testing/useSandbox';
import type { Database } from '../../db/database';
import type { SupplierSettings } from '../../suppliers/settings';

export function held() {
  let release = () => {};
  const promise = new Promise<void>((resolve) => (release = resolve));
  return { promise, release };
}

/** Those of a sale, or else those about no sale. */
export async function openAlertKinds(db: Database, sale?: Transaction) {
  const alerts = await db
    .selectFrom('alerts')
    .select('kind')
    .where('saleId', 'is not distinct from', sale?.id ?? null)
    .where('resolvedAt', 'is', null)
    .execute();
  return alerts.map(({ kind }) => kind);
}

/**
 * A sandbox whose clock stands still, a line to its supplier that a test can
 * meddle with, and for each test a new user with Rp100,000.
 */
export async function useShop(settings?: Partial<SupplierSettings>) {
  const link = await startSupplierLink(settings);
  const startMs = Date.parse('2027-01-04T01:00:00Z');
  const sandbox = useSandbox({ adjust: link.attach, realNowMs: () => startMs });
  const user = {} as Customer;
  afterAll(() => link.setOpen(false));
  beforeEach(async () => {
    link.meddle = FAITHFUL;
    await link.setOpen(true);
    for (const { health } of sandbox.context.suppliers) health.close();
    await sandbox.setSupplier('hold');
    // Yesterday's sales are no longer asked about.
    await sandbox.advanceToMidnight(3600);
    link.calls.length = 0;
    Object.assign(user, await sandbox.signUp({ balance: 100_000 }));
  });

  return {
    link,
    sandbox,
    user,
    async sent(fields?: Partial<OrderRequest>, buyer = user) {
      const sale = await buyer.buy(fields);
      await sandbox.workers.runDue();
      return sale;
    },
    /** The sale's status, the balance, and how often the supplier bought it. */
    async stateOf({ id }: Transaction) {
      const purchases = await sandbox.purchases();
      const bought = purchases.filter(
        ({ transactionId }) => transactionId === id
      );
      return [
        (await user.transaction(id)).status,
        await user.balance(),
        bought.length,
      ];
    },
    callsFor: ({ destination }: Transaction) =>
      link.calls.filter(({ dest }) => dest === destination),
    alertsFor: (sale?: Transaction) => openAlertKinds(sandbox.context.db, sale),
  };
}
