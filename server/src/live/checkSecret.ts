import type { Database } from '../db/database';
import { SetupError } from '../util/errors';
import { keyedHash } from '../util/secrets';

const proofOf = (secret: string) => keyedHash(secret, 'secret check');

/** Under another secret every right PIN would count as wrong, and lock its owner out. */
export function refuseOtherSecret(stored: string | null, secret: string): void {
  if (stored === null || stored === proofOf(secret)) return;
  throw new SetupError(
    'APP_SECRET is not the one that this database was started with, so no PIN would work.'
  );
}

/** The first server to start ties the database to its secret. */
export async function checkSecret(db: Database, secret: string): Promise<void> {
  const { secretCheck } = await db
    .updateTable('installation')
    .set((eb) => ({
      secretCheck: eb.fn.coalesce('secretCheck', eb.val(proofOf(secret))),
    }))
    .returning('secretCheck')
    .executeTakeFirstOrThrow();
  refuseOtherSecret(secretCheck, secret);
}
