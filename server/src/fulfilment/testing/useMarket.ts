import type { OrderRequest, Transaction } from '@topup/contract';
import { afterAll, beforeEach } from 'vitest';
import { SUPPLIER_CREDENTIALS } from '../../../../sandbox/src/demoSettings';
import type { Result } from '../../../../sandbox/src/supplier/orderBook';
import type { Customer } from '../../../../sandbox/src/testing/client';
import {
  FAITHFUL,
  startSupplierLink,
} from '../../../../sandbox/src/testing/supplierLink';
import { useSandbox } from '../../../../sandbox/src/testing/useSandbox';
import {
  copyOffers,
  startSeparateSupplier,
} from '../../../../system/testing/separateSupplier';
import type { SupplierSettings } from '../../suppliers/settings';

export const WEBHOOK_SECRET = 'webhook-secret';

/**
 * A sandbox whose clock stands still, with one supplier of each of these dialects, named
 * after it and dearer than the one before. Each test gets a new user with Rp500,000.
 */
export async function useMarket(...dialects: SupplierSettings['dialect'][]) {
  const startMs = Date.parse('2027-01-04T01:00:00Z');
  const credentials = {
    ...SUPPLIER_CREDENTIALS,
    webhookSecret: WEBHOOK_SECRET,
  };
  const suppliers = await Promise.all(
    dialects.map(async (dialect) => ({
      dialect,
      link: await startSupplierLink(),
      ...(await startSeparateSupplier({
        dialect,
        credentials,
        now: () => sandbox.context?.now() ?? new Date(startMs),
        callbackUrl: (): string => `${sandbox.url}/hooks/supplier/${dialect}`,
      })),
    }))
  );
  const sandbox = useSandbox({
    realNowMs: () => startMs,
    adjust: (settings) => ({
      ...settings,
      suppliers: suppliers.map(({ dialect, link, url }) =>
        link.lead({
          ...(settings.suppliers[0] as SupplierSettings),
          ...credentials,
          dialect,
          url,
          name: dialect,
          callbackSecret: dialect,
          readsFeed: false,
        })
      ),
    }),
  });
  const user = {} as Customer;
  afterAll(() =>
    Promise.all(suppliers.flatMap((it) => [it.link.setOpen(false), it.stop()]))
  );
  beforeEach(async () => {
    await copyOffers(sandbox.context.db);
    for (const { link, set } of suppliers) {
      link.meddle = FAITHFUL;
      await link.setOpen(true);
      await set({ supplierMode: 'hold', balance: 1e9 });
    }
    for (const { health } of sandbox.context.suppliers) health.close();
    // Earlier tests' sales are no longer asked about.
    await sandbox.advance(8 * 24 * 3600);
    await sandbox.advanceToMidnight(3600);
    for (const { link } of suppliers) link.calls.length = 0;
    Object.assign(user, await sandbox.signUp({ balance: 500_000 }));
  });

  const purchasesFor = ({ destination }: Transaction) =>
    Promise.all(
      suppliers.map(async (supplier) =>
        (await supplier.purchases()).filter(
          (it) => it.destination === destination
        )
      )
    );

  return {
    sandbox,
    user,
    suppliers,
    purchasesFor,
    async sent(fields?: Partial<OrderRequest>) {
      const sale = await user.buy(fields);
      await sandbox.workers.runDue();
      return sale;
    },
    /** The supplier at this place ends its latest purchase for the sale. */
    async finish(place: number, sale: Transaction, result: Result) {
      const purchase = (await purchasesFor(sale))[place]?.at(-1);
      await suppliers[place]?.conclude(purchase?.reference ?? 0, result);
      await sandbox.workers.runDue();
    },
    /** The sale's status, what it has cost the user, and how often each supplier took it. */
    async stateOf(sale: Transaction) {
      return [
        (await user.transaction(sale.id)).status,
        500_000 - (await user.balance()),
        (await purchasesFor(sale)).map(({ length }) => length),
      ];
    },
  };
}
