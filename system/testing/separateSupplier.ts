import { setTimeout as sleep } from 'node:timers/promises';
import { openStore } from '../../sandbox/src/store';
import type { SandboxState } from '../../sandbox/src/store';
import { startSupplierStandIn } from '../../sandbox/src/supplier/supplierStandIn';
import type { Credentials } from '../../sandbox/src/supplier/supplierStandIn';
import { openDatabase } from '../../server/src/db/open';

/** The stand-in supplier with a memory of its own, so that a live server meets it only over HTTP. */
export async function startSeparateSupplier(
  credentials: Credentials,
  callbackUrl: () => string
) {
  const database = await openDatabase({}, { mode: 'sandbox' });
  const store = await openStore(database.db);
  const standIn = await startSupplierStandIn({
    store,
    now: () => new Date(),
    credentials,
    callbackUrl,
  });
  let isRunning = true;
  const ticking = (async () => {
    // A callback to a server that is down is tried again by a later tick.
    while (isRunning) await Promise.allSettled([standIn.tick(), sleep(100)]);
  })();
  return {
    url: standIn.url,
    setOpen: standIn.setOpen,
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
