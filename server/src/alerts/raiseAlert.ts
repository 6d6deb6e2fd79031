import type { Database } from '../db/database';
import type { AlertKind, Claim } from '../db/tables';

export interface Alert {
  kind: AlertKind;
  saleId?: string;
  detail?: string;
  claim?: Claim;
}

/** Puts something before staff, once for as long as it stays open. */
export async function raiseAlert(
  db: Database,
  alert: Alert,
  at: Date
): Promise<void> {
  await db
    .insertInto('alerts')
    .values({ ...alert, createdAt: at })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
