import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { openStore } from '../../sandbox/src/store';
import type { SandboxState } from '../../sandbox/src/store';
import { findPurchase } from '../../sandbox/src/supplier/orderBook';
import type { Result } from '../../sandbox/src/supplier/orderBook';
import { startSupplierStandIn } from '../../sandbox/src/supplier/supplierStandIn';
import type { StandInParts } from '../../sandbox/src/supplier/supplierStandIn';
import type { Database } from '../../server/src/db/database';
import { openDatabase } from '../../server/src/db/open';

/** The stand-in supplier with a memory of its own, so that a live server meets it only over HTTP. */
export async function startSeparateSupplier(
  parts: Omit<StandInParts, 'store' | 'now'> & Partial<StandInParts>
) {
  const database = await openDatabase({}, { mode: 'sandbox' });
  const store = await openStore(database.db);
  const standIn = await startSupplierStandIn({
    store,
    now: () => new Date(),
    ...parts,
  });
  let isRunning = true;
  const ticking = (async () => {
    // A callback to a server that is down is tried again by a later tick.
    while (isRunning) await Promise.allSettled([standIn.tick(), sleep(100)]);
  })();
  return {
    url: standIn.url,
    setOpen: standIn.setOpen,
    async conclude(reference: number, result: Result) {
      const purchase = await findPurchase(store, reference);
      if (!purchase)
        throw new Error(`${reference} has not reached this supplier`);
      await standIn.finish(purchase, result);
    },
    set: (changes: Partial<SandboxState>) =>
      store.updateTable('sandboxState').set(changes).execute(),
    purchases: () =>
      store.selectFrom('sandboxPurchases').selectAll().orderBy('id').execute(),
    async stop() {
      isRunning = false;
      await ticking;
      await standIn.setOpen(false);
      await database.close();
    },
  };
}

/** Gives each further supplier the first one's offers and look-ups, at Rp10 more for each place. */
export async function copyOffers(db: Database): Promise<void> {
  await sql`
    with first as (select id from suppliers where position = 1), copied as (
      insert into offers
      select product_code, s.id, lower(supplier_code), cost + (s.position - 1) * 10 * sign(cost),
        in_stock, closed_hours, inquiry_code, rp_includes_fee
      from offers, suppliers s where supplier_id = (table first) and s.position > 1
      on conflict do nothing
    )
    insert into lookups
    select category_code, operator, s.id, supplier_code
    from lookups, suppliers s where supplier_id = (table first) and s.position > 1
    on conflict do nothing
  `.execute(db);
}
