import type { Database } from '../../server/src/db/database';
import { sandboxClock } from './clock';
import {
  CALLBACK_SECRET,
  SMS_PASSWORD,
  SUPPLIER_CREDENTIALS,
} from './demoSettings';
import { startSmsStandIn } from './smsStandIn';
import { openStore, readState } from './store';
import { startSupplierStandIn } from './supplier/supplierStandIn';

export type OutsideWorld = Awaited<ReturnType<typeof startOutsideWorld>>;

/** The clock, the supplier and the SMS gateway that a sandbox's server lives among. */
export async function startOutsideWorld(
  db: Database,
  serverUrl: () => string,
  realNowMs: () => number
) {
  const store = await openStore(db);
  const clock = sandboxClock(store, realNowMs);
  const sms = await startSmsStandIn(SMS_PASSWORD);
  const supplier = await startSupplierStandIn({
    dialect: 'h2h',
    store,
    now: clock.now,
    credentials: SUPPLIER_CREDENTIALS,
    callbackUrl: () => `${serverUrl()}/hooks/supplier/${CALLBACK_SECRET}`,
  });

  /** Takes on the stored clock and supplier mode, which any process may have set. */
  async function sync() {
    const state = await readState(store);
    clock.follow(state);
    if (state.supplierMode !== 'hang') supplier.cutHungCalls();
    await supplier.setOpen(state.supplierMode !== 'down');
    return state;
  }
  await sync();

  return {
    store,
    clock,
    sms,
    supplier,
    serverUrl,
    sync,
    async tick(): Promise<void> {
      if ((await sync()).supplierMode !== 'down') await supplier.tick();
    },
    async stop(): Promise<void> {
      await Promise.all([supplier.setOpen(false), sms.setOpen(false)]);
    },
  };
}
