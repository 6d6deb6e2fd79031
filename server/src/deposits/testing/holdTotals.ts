import type { DepositMethod } from '@topup/contract';
import type { Sandbox } from '../../../../sandbox/src/sandbox';
import { ownAccounts } from '../expectSources';

/** As if other users' deposits had these totals, at the bank's first account. */
export async function holdTotals(
  { context: { db, settings } }: Sandbox,
  method: DepositMethod,
  first: number,
  last: number
) {
  const own = ownAccounts(settings.deposits.banks).find(
    (it) => it.method === method
  );
  const held = Array.from({ length: last - first + 1 }, (_, at) => ({
    method,
    account: own?.account ?? '',
    payAmount: first + at,
    depositId: crypto.randomUUID(),
    reservedUntil: new Date('2100-01-01'),
  }));
  await db.insertInto('reservedAmounts').values(held).execute();
}
