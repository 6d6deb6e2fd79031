import { SECOND_MS } from '@topup/contract';
import { troubleKeeper } from '../alarms/supplierTroubles';
import type { Dispatcher } from '../fulfilment/dispatch';
import { recordSupplierState } from '../fulfilment/presence';
import type { Health } from '../suppliers/health';

function reviewGapMs({ isSound, fault }: Health): number {
  // A refused connection costs the supplier nothing.
  if (fault === 'no_connection') return 0;
  return (isSound ? 10 : 3) * SECOND_MS;
}

/** To be called often. It reviews the supplier when that is due, and tells staff of a change. */
export function supplierWatch(dispatcher: Dispatcher): () => Promise<void> {
  const { supplier, now } = dispatcher;
  let reviewedAtMs = -Infinity;
  let wasSound = true;
  const keepTrouble = troubleKeeper(dispatcher.db, supplier);
  return async () => {
    const isDue =
      now().getTime() - reviewedAtMs >= reviewGapMs(supplier.health);
    if (supplier.health.isSound !== wasSound) {
      await recordSupplierState(dispatcher, supplier);
    } else if (!isDue) {
      return;
    }
    await supplier.review();
    reviewedAtMs = now().getTime();
    wasSound = supplier.health.isSound;
    await recordSupplierState(dispatcher, supplier);
    await keepTrouble();
  };
}
