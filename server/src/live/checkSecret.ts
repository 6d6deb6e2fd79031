import type { Database } from '../db/database';
import { SetupError } from '../util/errors';
import { keyedHash } from '../util/secrets';

/** Under another secret every right PIN would count as wrong, and lock its owner out. */
export async function checkSecret(db: Database, secret: string): Promise<void> {
  const proof = keyedHash(secret, 'secret check');
  const { secretCheck } = await db
    .updateTable('installation')
    .set((eb) => ({
      secretCheck: eb.fn.coalesce('secretCheck', eb.val(proof)),
    }))
    .returning('secretCheck')
    .executeTakeFirstOrThrow();
  if (secretCheck === proof) return;
  throw new SetupError(
    'APP_SECRET is not the one that this database was started with, so no PIN would work.'
  );
}
