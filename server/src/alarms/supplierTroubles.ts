import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Supplier } from '../suppliers/supplier';

/** Only what this process has seen for itself ends a trouble, whichever process met it. */
async function dropIfCured(
  db: Database,
  { id, health, dialect, balance }: Supplier
): Promise<void> {
  await db
    .deleteFrom('supplierTroubles')
    .where('supplierId', '=', id)
    .where((eb) => {
      const cures = [];
      if (health.wellAt) cures.push(eb('metAt', '<=', health.wellAt));
      if (health.isReachable) cures.push(eb('fault', '=', 'no_connection'));
      // Without a balance route, this process's figure may be the older one.
      if (dialect.hasBalance && balance !== undefined)
        cures.push(
          eb('fault', '=', 'deposit_empty').and('balance', '<', balance)
        );
      return eb.or(cures);
    })
    .execute();
}

/** To be called after each review of the supplier, when its balance is fresh. */
export function troubleKeeper(
  db: Database,
  supplier: Supplier
): () => Promise<void> {
  let kept: Supplier['health']['trouble'];
  return async () => {
    const { id: supplierId, health, balance = null } = supplier;
    const { trouble } = health;
    if (trouble && (trouble !== kept || !health.isSound)) {
      const row = { fault: trouble.fault, metAt: trouble.at, balance };
      await db
        .insertInto('supplierTroubles')
        .values({ supplierId, ...row })
        .onConflict((conflict) =>
          conflict.column('supplierId').doUpdateSet(row)
        )
        .execute();
      kept = trouble;
      return;
    }
    await dropIfCured(db, supplier);
    await db
      .updateTable('supplierTroubles')
      .set({ balance: sql`least(balance, ${balance})` })
      .where('supplierId', '=', supplierId)
      .execute();
  };
}
